// Stepping as a pure function of time. Each foot alternates between a stance, in which it stays
// where the body is at the middle of that stance, and a swing to the next such position. The two
// feet are half a cycle apart. A body that does not move gives the same position every time.
import type { BodyPlacement } from '../../motion/poseTypes';
import { sampleBodyPlacement } from '../../motion/samplePose';
import type { Timeline } from '../../motion/timelineTypes';
import { getSmoothstep } from '../../motion/scalar';
import { interpolateNumber } from '../scalar';
import type { Basis } from './basis';
import { createTurnedBasis } from './basis';

/** −1 for the juggler's left and 1 for the right. */
export type Side = -1 | 1;

const PREFERRED_CYCLE_SECONDS = 0.8;
const SWING_FRACTION = 0.44;
const STANCE_HALF_WIDTH = 0.125;
const TOE_OUT_RADIANS = 0.34;
const MAX_LIFT = 0.075;
const LIFT_PER_METRE = 0.35;
const MAX_HEEL_RADIANS = 0.45;

function getFootprint(body: BodyPlacement, side: Side): BodyPlacement {
  'worklet';
  return {
    position: {
      x: body.position.x + side * STANCE_HALF_WIDTH * Math.cos(body.angle),
      y: body.position.y + side * STANCE_HALF_WIDTH * Math.sin(body.angle),
      z: 0,
    },
    angle: body.angle - side * TOE_OUT_RADIANS,
  };
}

/** Returns the basis of a sole, with its origin under the ankle, for a body at floor level. */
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
  const start = getFootprint(sampleBodyPlacement(timeline, jugglerIndex, stanceTime), side);
  const end = getFootprint(
    sampleBodyPlacement(timeline, jugglerIndex, stanceTime + cycleDuration),
    side,
  );

  const progress = getSmoothstep(phase, 0.5 - SWING_FRACTION / 2, 0.5 + SWING_FRACTION / 2);
  const stepLength = Math.hypot(
    end.position.x - start.position.x,
    end.position.y - start.position.y,
  );
  const lift = Math.min(MAX_LIFT, stepLength * LIFT_PER_METRE) * Math.sin(Math.PI * progress);
  const turn = Math.atan2(Math.sin(end.angle - start.angle), Math.cos(end.angle - start.angle));
  const origin = {
    x: interpolateNumber(start.position.x, end.position.x, progress),
    y: interpolateNumber(start.position.y, end.position.y, progress),
    z: lift,
  };
  const elevation = (MAX_HEEL_RADIANS * lift * (progress - 1)) / MAX_LIFT;
  return createTurnedBasis(origin, start.angle + turn * progress, elevation);
}
