// The torso follows the hands, but too slowly to follow each carry. Its target is therefore
// sampled twice a beat and low-pass filtered with the weights (1, 2, 1)/4, to one knot a beat.

import { clampNumber, saturateNumber } from '../../math/scalar';
import type { Vector3 } from '../../math/vector';
import type { Hand } from '../../notation/types';
import { getSideSign } from '../bodySpace';
import { HAND_REST_HEIGHT, TORSO_HALF_DEPTH } from '../dimensions';
import { sampleSplineEvenly } from '../sampleSpline';
import type { Spline } from '../timelineTypes';
import { createPeriodicSpline } from './createSpline';
import type { LoopPlan } from './planLoop';
import { REST_DEPTH } from './presetPositions';

// Radians of twist per metre.
const TWIST_PER_SIDEWAYS_OFFSET = 0.55;
const TWIST_PER_CROSSING = 1.4;
const TWIST_PER_DEPTH_DIFFERENCE = 0.5;
const MAX_TWIST = 0.55;
/** A hand nearer to the centre line than this twists the shoulders. */
const CROSSING_START_OUTWARD = 0.05;

// Metres of lean per metre.
const LEAN_PER_SIDEWAYS_OFFSET = 0.22;
const LEAN_PER_DEPTH = 0.2;
const LEAN_PER_HEIGHT = -0.08;
const MAX_LEAN = 0.1;

/** Returns how far the hand reaches across: positive in front of the body, and negative behind. */
function getCrossingDistance(position: Vector3, hand: Hand): number {
  const distance = Math.max(0, CROSSING_START_OUTWARD - getSideSign(hand) * position.x);
  return distance * clampNumber(position.y / TORSO_HALF_DEPTH, -1, 1);
}

function getTargetPosture(right: Vector3, left: Vector3): Vector3 {
  const meanX = (right.x + left.x) / 2;
  const forwardLean =
    LEAN_PER_DEPTH * ((right.y + left.y) / 2 - REST_DEPTH) +
    LEAN_PER_HEIGHT * ((right.z + left.z) / 2 - HAND_REST_HEIGHT);
  const twist =
    -TWIST_PER_SIDEWAYS_OFFSET * meanX +
    TWIST_PER_CROSSING * (getCrossingDistance(right, 'R') - getCrossingDistance(left, 'L')) +
    TWIST_PER_DEPTH_DIFFERENCE * (right.y - left.y);
  return {
    x: saturateNumber(LEAN_PER_SIDEWAYS_OFFSET * meanX, MAX_LEAN),
    y: saturateNumber(forwardLean, MAX_LEAN),
    z: saturateNumber(twist, MAX_TWIST),
  };
}

/** Returns the lean and twist of the shoulders over one loop. See `JugglerTrack.posture`. */
export function createPosture(
  handPaths: Record<Hand, Spline>,
  { beatsPerSecond, loopBeatCount, loopDuration }: LoopPlan,
): Spline {
  const sampleCount = 2 * loopBeatCount;
  const leftPositions = sampleSplineEvenly(handPaths.L, sampleCount);
  const targets = sampleSplineEvenly(handPaths.R, sampleCount).map((rightPosition, index) =>
    getTargetPosture(rightPosition, leftPositions[index]),
  );
  const points = Array.from({ length: loopBeatCount }, (_, beat) => {
    const previous = targets[(2 * beat + sampleCount - 1) % sampleCount];
    const current = targets[2 * beat];
    const next = targets[2 * beat + 1];
    const position = {
      x: (previous.x + 2 * current.x + next.x) / 4,
      y: (previous.y + 2 * current.y + next.y) / 4,
      z: (previous.z + 2 * current.z + next.z) / 4,
    };
    return { time: beat / beatsPerSecond, position };
  });
  return createPeriodicSpline(points, loopDuration);
}
