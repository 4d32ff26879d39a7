// Stepping as a pure function of time. Each foot alternates between a stance, in which it stays
// where the body is at the middle of that stance, and a swing to the next such position. The two
// feet are half a cycle apart. A body that does not move gives the same position every time.
import { clampNumber, getSmoothstep, interpolateNumber } from '../../math/scalar';
import { sampleBodyPlacement } from '../../motion/samplePose';
import type { Timeline } from '../../motion/timelineTypes';
import { createTurnedBasis, type Basis } from './basis';

/** −1 for the juggler's left and 1 for the right. */
export type Side = -1 | 1;

const PREFERRED_CYCLE_SECONDS = 0.8;
const SWING_FRACTION = 0.44;
const STANCE_HALF_WIDTH = 0.125;
const TOE_OUT_RADIANS = 0.34;
const MAX_LIFT = 0.075;
const LIFT_PER_METRE = 0.35;
const MAX_HEEL_RADIANS = 0.45;
/** How far the body may turn and travel from a foot before the foot has to follow: in a pirouette. */
const MAX_TWIST_RADIANS = 0.9;
const MAX_TRAILING_DISTANCE = 0.5;

/** Returns the basis of a sole, with its origin under the ankle. */
export function sampleFoot(
  timeline: Timeline,
  jugglerIndex: number,
  side: Side,
  time: number,
): Basis {
  'worklet';
  // A whole number of cycles per loop makes the steps repeat with the pattern.
  const cycleCount = Math.max(1, Math.round(timeline.loopDuration / PREFERRED_CYCLE_SECONDS));
  const cycleDuration = timeline.loopDuration / cycleCount;
  const cycles = time / cycleDuration + side / 4;
  const phase = cycles - Math.floor(cycles);
  const stanceTime = time - phase * cycleDuration;
  const body = sampleBodyPlacement(timeline, jugglerIndex, time);
  const start = sampleBodyPlacement(timeline, jugglerIndex, stanceTime);
  const end = sampleBodyPlacement(timeline, jugglerIndex, stanceTime + cycleDuration);

  const progress = getSmoothstep(phase, 0.5 - SWING_FRACTION / 2, 0.5 + SWING_FRACTION / 2);
  const twist = interpolateNumber(start.angle, end.angle, progress) - body.angle;
  const angle = body.angle + clampNumber(twist, -MAX_TWIST_RADIANS, MAX_TWIST_RADIANS);
  const offsetX = interpolateNumber(start.position.x, end.position.x, progress) - body.position.x;
  const offsetY = interpolateNumber(start.position.y, end.position.y, progress) - body.position.y;
  const offsetFactor = Math.min(1, MAX_TRAILING_DISTANCE / Math.hypot(offsetX, offsetY));

  const stepLength =
    Math.hypot(end.position.x - start.position.x, end.position.y - start.position.y) +
    STANCE_HALF_WIDTH * Math.abs(end.angle - start.angle);
  const lift = Math.min(MAX_LIFT, stepLength * LIFT_PER_METRE) * Math.sin(Math.PI * progress);
  const origin = {
    x: body.position.x + offsetX * offsetFactor + side * STANCE_HALF_WIDTH * Math.cos(angle),
    y: body.position.y + offsetY * offsetFactor + side * STANCE_HALF_WIDTH * Math.sin(angle),
    // A lowered body crouches with its feet on the floor; a raised one takes its feet with it.
    z: lift + Math.max(0, body.position.z),
  };
  const elevation = (MAX_HEEL_RADIANS * lift * (progress - 1)) / MAX_LIFT;
  return createTurnedBasis(origin, angle - side * TOE_OUT_RADIANS, elevation);
}
