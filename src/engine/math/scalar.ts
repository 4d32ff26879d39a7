export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

/** Rises from 0 to 1, with zero slope at both ends, as `value` goes from `start` to `end`. */
export function getSmoothstep(value: number, start: number, end: number): number {
  'worklet';
  const fraction = clampNumber((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Close to `value` near zero, and approaches ±`limit` smoothly. */
export function saturateNumber(value: number, limit: number): number {
  'worklet';
  return limit * Math.tanh(value / limit);
}

export function interpolateNumber(start: number, end: number, fraction: number): number {
  'worklet';
  return start + (end - start) * fraction;
}

export function convertToRadians(degrees: number): number {
  'worklet';
  return (degrees * Math.PI) / 180;
}

export function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? Math.abs(first) : getGreatestCommonDivisor(second, first % second);
}
