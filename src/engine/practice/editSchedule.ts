import { analyzeSiteswap } from '../notation/analyzeSiteswap';
import { formatPattern } from '../notation/formatPattern';
import { getBeatThrows, isHeldByDefault, mirrorThrow, type ThrowSchedule } from '../notation/hands';
import type { ParsedPattern, Throw } from '../notation/types';

/** Returns the pattern of `siteswap` as an array of one element, or none when it is invalid. */
export function parseIfValid(siteswap: string): ParsedPattern[] {
  const analysis = analyzeSiteswap(siteswap);
  return analysis.isValid ? [analysis.pattern] : [];
}

/** Returns the pattern of `schedule` as an array of one element, or none when it is invalid. */
export function buildIfValid(schedule: ThrowSchedule): ParsedPattern[] {
  return parseIfValid(formatPattern(schedule));
}

/**
 * Returns `beatCount` beats from `startBeatIndex`, which may run past the period. A slice from an
 * odd beat is mirrored, so that it too starts with the right hand. Every throw is a new object.
 */
export function sliceSchedule(
  schedule: ThrowSchedule,
  startBeatIndex: number,
  beatCount: number,
): ThrowSchedule {
  const { jugglers } = schedule;
  const isMirrored = startBeatIndex % 2 === 1;
  const beats = Array.from({ length: beatCount }, (_, offset) =>
    getBeatThrows(schedule, startBeatIndex + offset).map(toss =>
      isMirrored ? mirrorThrow(toss) : { ...toss },
    ),
  );
  return { jugglers, period: beatCount, beats, swapsHandsOnRepeat: beatCount % 2 === 1 };
}

/** Replaces each throw. A replacement is held if the original was, or if notation holds it by default. */
export function mapThrows(
  schedule: ThrowSchedule,
  replaceThrow: (toss: Throw) => Throw,
): ThrowSchedule {
  const mapped = { ...schedule, beats: schedule.beats.map(beat => beat.map(replaceThrow)) };
  const beats = mapped.beats.map((beat, beatIndex) =>
    beat.map((toss, index) =>
      toss === schedule.beats[beatIndex][index]
        ? toss
        : { ...toss, isHeld: toss.isHeld || isHeldByDefault(mapped, beatIndex, toss) },
    ),
  );
  return { ...schedule, beats };
}

/** Starts `pattern` on its highest throw, as jugglers write it: `030` becomes `300`. */
export function rotateToHighestThrow(pattern: ParsedPattern): ParsedPattern {
  const heights = pattern.beats.map(beat => Math.max(0, ...beat.map(toss => toss.height)));
  const startBeatIndex = heights.indexOf(Math.max(...heights));
  const [rotated = pattern] =
    startBeatIndex === 0
      ? []
      : buildIfValid(sliceSchedule(pattern, startBeatIndex, pattern.period));
  return rotated;
}
