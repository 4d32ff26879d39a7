import type { Timeline } from '../motion/timelineTypes';

/** A longer gap between frames is a stall, and the pattern continues from where it stopped. */
const MAX_FRAME_MS = 100;
/** On a 120 Hz display this skips every second frame, and at 60 or 90 Hz none. */
export const MIN_FRAME_MS = 10;
/** Absorbs the rounding error of a time that was computed from a whole beat. */
const BEAT_TOLERANCE = 1e-6;

/** `rate` is timeline seconds per real second. */
export function advanceTime(time: number, frameMilliseconds: number, rate: number): number {
  'worklet';
  return time + (Math.min(frameMilliseconds, MAX_FRAME_MS) / 1000) * rate;
}

/** Returns the beat that `time` lies in. It is negative after stepping back past the start. */
export function getBeatIndex(beatsPerSecond: number, time: number): number {
  'worklet';
  return Math.floor(time * beatsPerSecond + BEAT_TOLERANCE);
}

/** Returns the time of the nearest whole beat after `time`, or before it when `direction` is −1. */
export function getStepTime({ beatsPerSecond }: Timeline, time: number, direction: -1 | 1): number {
  return (direction * (getBeatIndex(beatsPerSecond, direction * time) + 1)) / beatsPerSecond;
}
