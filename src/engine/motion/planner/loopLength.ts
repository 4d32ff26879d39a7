import { getGreatestCommonDivisor } from '../../math/scalar';
import type { Coordinates } from '../../notation/coordinateTypes';
import { getHandPeriod } from '../../notation/hands';
import {
  formatLimit,
  MAX_LOOP_BEAT_COUNT,
  MAX_LOOP_THROW_COUNT,
  THROW_LIMIT_MESSAGE,
} from '../../notation/limits';
import type { ParsedPattern } from '../../notation/types';

/** Returns the least common multiple of the lengths of the pattern and of the sequences in use. */
export function getLoopBeatCount(pattern: ParsedPattern, coordinates: Coordinates): number {
  const { hands = [], body = [] } = coordinates;
  return [...hands.slice(0, pattern.jugglers), ...body.slice(0, pattern.jugglers)].reduce(
    (beatCount, { length }) => (beatCount / getGreatestCommonDivisor(beatCount, length)) * length,
    getHandPeriod(pattern),
  );
}

/** The time to build a timeline grows with its throws, so they are limited as well as its beats. */
export function getLoopLimitMessage(
  pattern: ParsedPattern,
  loopBeatCount: number,
): string | undefined {
  if (loopBeatCount > MAX_LOOP_BEAT_COUNT) {
    return `The pattern, hands and body must repeat together within ${formatLimit(MAX_LOOP_BEAT_COUNT)} beats.`;
  }
  const periodThrowCount = pattern.beats.reduce((count, throws) => count + throws.length, 0);
  if (periodThrowCount * (loopBeatCount / pattern.period) > MAX_LOOP_THROW_COUNT) {
    return THROW_LIMIT_MESSAGE;
  }
  return undefined;
}
