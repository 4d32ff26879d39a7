export function interpolateNumber(start: number, end: number, fraction: number): number {
  'worklet';
  return start + (end - start) * fraction;
}

export function convertToRadians(degrees: number): number {
  'worklet';
  return (degrees * Math.PI) / 180;
}
