import { analyzeTrick, type AnimatedTrick } from '../../src/engine/analyzeTrick';
import {
  addScaledVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../../src/engine/math/vector';
import { sampleHandPosition } from '../../src/engine/motion/samplePose';
import type { Timeline } from '../../src/engine/motion/timelineTypes';
import type { Hand } from '../../src/engine/notation/types';
import type { HandPreset, TrickPattern } from '../../src/types/trick';

export type PositionSampler = (timeSeconds: number) => Vector3;

export const BUILT_IN_PRESETS = ['normal', 'reverse', 'windmill'] as const;
export const MILLS_MESS = '(-25)(2.5).(25)(-2.5).(-25)(0).';

const DIFFERENCE_STEP_SECONDS = 1e-7;

/** Throws when the siteswap or the coordinates of `trick` are invalid. */
export function buildTrick(trick: TrickPattern): AnimatedTrick {
  const analysis = analyzeTrick(trick);
  if (!analysis.isValid) {
    throw new Error(
      `Expected trick ${JSON.stringify(trick)} to be valid: ${analysis.error.message}`,
    );
  }
  return analysis;
}

export function buildPresetTimeline(siteswap: string, handPreset: HandPreset = 'normal'): Timeline {
  return buildTrick({ siteswap, handPreset }).timeline;
}

export function buildCustomTimeline(siteswap: string, customHands: string): Timeline {
  return buildTrick({ siteswap, handPreset: 'custom', customHands }).timeline;
}

/** Returns the second-order finite-difference velocity just before or just after `timeSeconds`. */
export function measureVelocity(
  sample: PositionSampler,
  timeSeconds: number,
  side: 'before' | 'after' = 'after',
): Vector3 {
  const step = side === 'after' ? DIFFERENCE_STEP_SECONDS : -DIFFERENCE_STEP_SECONDS;
  const origin = sample(timeSeconds);
  const oneStep = subtractVectors(sample(timeSeconds + step), origin);
  const twoSteps = subtractVectors(sample(timeSeconds + 2 * step), origin);
  return addScaledVector(scaleVector(oneStep, 2 / step), twoSteps, -0.5 / step);
}

/** Returns evenly spaced times that cover one loop. */
export function listLoopTimes(timeline: Timeline, samplesPerBeat: number): number[] {
  return Array.from(
    { length: timeline.loopBeatCount * samplesPerBeat },
    (_, index) => index / samplesPerBeat / timeline.beatsPerSecond,
  );
}

/** Returns the position of the first juggler's hand. */
export function sampleHandAtBeat(timeline: Timeline, hand: Hand, beat: number): Vector3 {
  return sampleHandPosition(timeline, 0, hand, beat / timeline.beatsPerSecond);
}

export function expectVectorCloseTo(actual: Vector3, { x, y, z }: Vector3): void {
  expect(actual).toEqual({
    x: expect.closeTo(x, 5),
    y: expect.closeTo(y, 5),
    z: expect.closeTo(z, 5),
  });
}
