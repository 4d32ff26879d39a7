// Joins a hand's knots into a closed spline. A carry, from a catch to the throw half a beat later,
// is a single Hermite cubic. Over a longer interval that cubic overshoots (the empty hand of `900`
// would rise by more than a metre), so every other segment is clamped, as is an infeasible carry.

import { getDistance, type Vector3 } from '../../math/vector';
import type { Hand } from '../../notation/types';
import { getSideSign } from '../bodySpace';
import {
  ARM_REACH,
  PROP_RADIUS,
  SHOULDER_HALF_WIDTH,
  SHOULDER_HEIGHT,
  TORSO_HALF_DEPTH,
} from '../dimensions';
import { sampleSegment } from '../sampleSpline';
import type { Spline, SplineSegment } from '../timelineTypes';
import type { HandKnot } from './createHandKnots';
import {
  createClampedSegment,
  createHermiteSegment,
  getEndHandleHeight,
  getStartHandleHeight,
} from './createSpline';
import type { LoopPlan } from './planLoop';

/** The furthest that a hand overshoots an event on a clamped segment. */
const MAX_HANDLE_LENGTH = 0.08;
/** The arch's height as a fraction of the sum of the two handles' heights. */
const ARCH_FRACTION = 0.25;
/** A clamped segment stays within this many handle lengths of the chord between its ends. */
const MAX_EXCURSION_IN_HANDLES = 1 + 2 * ARCH_FRACTION;
const MIN_CARRY_DEPTH = TORSO_HALF_DEPTH + PROP_RADIUS;
const CARRY_TEST_FRACTIONS = [0.25, 0.5, 0.75];

/** Returns how far the hand may move from `knot` in the vertical direction of `handleHeight`. */
function getVerticalClearance({ maxRise, maxDip }: HandKnot, handleHeight: number): number {
  return handleHeight > 0 ? maxRise : maxDip;
}

function isWithinClearance(knot: HandKnot, handleHeight: number): boolean {
  return Math.abs(handleHeight) <= getVerticalClearance(knot, handleHeight);
}

/** True when `carry` stays within reach of `shoulder` and in front of the torso. */
function isWithinReach(carry: SplineSegment, shoulder: Vector3): boolean {
  return CARRY_TEST_FRACTIONS.every(fraction => {
    const position = sampleSegment(carry, carry.startTime + fraction * carry.duration);
    return position.y >= MIN_CARRY_DEPTH && getDistance(position, shoulder) <= ARM_REACH;
  });
}

function getMaxHandleLength(knot: HandKnot, handleHeight: number): number {
  const clearanceLimit = getVerticalClearance(knot, handleHeight) / MAX_EXCURSION_IN_HANDLES;
  return knot.event === null ? clearanceLimit : Math.min(clearanceLimit, MAX_HANDLE_LENGTH);
}

function createHandSegment(
  start: HandKnot,
  end: HandKnot,
  shoulder: Vector3,
  beatDuration: number,
): SplineSegment {
  const isCarry =
    start.event?.kind === 'catch' &&
    end.event?.kind === 'throw' &&
    end.time - start.time < beatDuration;
  if (isCarry) {
    const carry = createHermiteSegment(start, end);
    if (
      isWithinClearance(start, getStartHandleHeight(carry)) &&
      isWithinClearance(end, getEndHandleHeight(carry)) &&
      isWithinReach(carry, shoulder)
    ) {
      return carry;
    }
  }
  const segment = createClampedSegment(
    start,
    end,
    getMaxHandleLength(start, start.velocity.z),
    getMaxHandleLength(end, -end.velocity.z),
  );
  if (start.event !== null && end.event !== null) {
    segment.archHeight =
      ARCH_FRACTION * (getStartHandleHeight(segment) + getEndHandleHeight(segment));
  }
  return segment;
}

export function createHandPath(
  hand: Hand,
  knots: HandKnot[],
  { beatsPerSecond, loopDuration }: LoopPlan,
): Spline {
  const shoulder = { x: getSideSign(hand) * SHOULDER_HALF_WIDTH, y: 0, z: SHOULDER_HEIGHT };
  const closingKnot = { ...knots[0], time: knots[0].time + loopDuration };
  const segments = knots.map((knot, index) =>
    createHandSegment(knot, knots[index + 1] ?? closingKnot, shoulder, 1 / beatsPerSecond),
  );
  return { period: loopDuration, segments };
}
