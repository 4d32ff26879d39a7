import type { Hand } from '../notation/types';
import { getSideSign } from './bodySpace';
import { createSegment, estimateKnotVelocity, getPeriodicPoint, type Knot } from './createSpline';
import {
  ARM_REACH,
  PROP_RADIUS,
  SHOULDER_HALF_WIDTH,
  SHOULDER_HEIGHT,
  TORSO_HALF_DEPTH,
} from './dimensions';
import type { HandPlan } from './planHands';
import type { LoopPlan } from './planLoop';
import type { Vector3 } from './poseTypes';
import { toBodyVelocity } from './sampleBody';
import { getCatchVelocity } from './sampleFlight';
import { sampleSegment } from './spline';
import type { Spline, SplineSegment } from './timelineTypes';
import { getDistance, getMeanVector } from './vector';
import type { Waypoint } from './waypoints';

/** The furthest that a clamped hand follows through after an event, or winds up before one. */
const MAX_HANDLE_LENGTH = 0.08;
/** The arch's height as a fraction of the sum of the two handles' heights. */
const ARCH_FRACTION = 0.25;
/** A clamped segment stays within this many handle lengths of the chord between its ends. */
const MAX_EXCURSION_IN_HANDLES = 1 + 2 * ARCH_FRACTION;
const MIN_CARRY_DEPTH = TORSO_HALF_DEPTH + PROP_RADIUS;
const CARRY_TEST_FRACTIONS = [0.25, 0.5, 0.75];

export interface HandKnot extends Knot, Omit<Waypoint, 'beat'> {
  /** The velocity in body space of the prop in each of the event's slots. */
  propVelocities: Vector3[];
}

/** Returns the hand's waypoints with their times in seconds and their velocities in body space. */
export function createHandKnots(
  { body, waypoints }: HandPlan,
  { flights, endpoints, beatsPerSecond, loopDuration }: LoopPlan,
): HandKnot[] {
  const points = waypoints.map(({ beat, position }) => ({ time: beat / beatsPerSecond, position }));
  return waypoints.map(({ beat, position, event, maxRise, maxDip }, index) => {
    const { time } = points[index];
    if (event === null) {
      const velocity = estimateKnotVelocity(
        getPeriodicPoint(points, index - 1, loopDuration),
        points[index],
        getPeriodicPoint(points, index + 1, loopDuration),
      );
      return { time, position, velocity, event, maxRise, maxDip, propVelocities: [] };
    }
    const propVelocities = event.slots.map(({ toss }) => {
      const flight = flights[toss.index];
      const velocity =
        event.kind === 'throw' ? flight.arcs[0].startVelocity : getCatchVelocity(flight);
      return toBodyVelocity(
        body,
        beat,
        beatsPerSecond,
        endpoints[toss.index][event.kind],
        velocity,
      );
    });
    return {
      time,
      position,
      velocity: getMeanVector(propVelocities),
      event,
      maxRise,
      maxDip,
      propVelocities,
    };
  });
}

/** Returns how far the hand may move from `knot` in the vertical direction of `handleHeight`. */
function getVerticalClearance({ maxRise, maxDip }: HandKnot, handleHeight: number): number {
  return handleHeight > 0 ? maxRise : maxDip;
}

/** True when the carry has vertical clearance, is within reach and stays in front of the torso. */
function isCarryFeasible(
  carry: SplineSegment,
  start: HandKnot,
  end: HandKnot,
  hand: Hand,
): boolean {
  const { startTime, duration, startHandle, endHandle } = carry;
  const shoulder = { x: getSideSign(hand) * SHOULDER_HALF_WIDTH, y: 0, z: SHOULDER_HEIGHT };
  return (
    Math.abs(startHandle.z) <= getVerticalClearance(start, startHandle.z) &&
    Math.abs(endHandle.z) <= getVerticalClearance(end, endHandle.z) &&
    CARRY_TEST_FRACTIONS.every(fraction => {
      const position = sampleSegment(carry, startTime + fraction * duration);
      return position.y >= MIN_CARRY_DEPTH && getDistance(position, shoulder) <= ARM_REACH;
    })
  );
}

function getMaxHandleLength(knot: HandKnot, handleHeight: number): number {
  const clearanceLimit = getVerticalClearance(knot, handleHeight) / MAX_EXCURSION_IN_HANDLES;
  return knot.event === null ? clearanceLimit : Math.min(clearanceLimit, MAX_HANDLE_LENGTH);
}

function createHandSegment(
  start: HandKnot,
  end: HandKnot,
  hand: Hand,
  beatDuration: number,
): SplineSegment {
  const isCarry =
    start.event?.kind === 'catch' &&
    end.event?.kind === 'throw' &&
    end.time - start.time < beatDuration;
  if (isCarry) {
    const carry = createSegment(start, end);
    if (isCarryFeasible(carry, start, end, hand)) {
      return carry;
    }
  }
  const segment = createSegment(
    start,
    end,
    getMaxHandleLength(start, start.velocity.z),
    getMaxHandleLength(end, -end.velocity.z),
  );
  if (start.event !== null && end.event !== null) {
    segment.archHeight = ARCH_FRACTION * (segment.startHandle.z + segment.endHandle.z);
  }
  return segment;
}

/** Joins `knots` into a closed path: a single cubic for each carry, and clamped splines elsewhere. */
export function createHandPath(
  hand: Hand,
  knots: HandKnot[],
  { beatsPerSecond, loopDuration }: LoopPlan,
): Spline {
  const closingKnot = { ...knots[0], time: knots[0].time + loopDuration };
  const segments = knots.map((knot, index) =>
    createHandSegment(knot, knots[index + 1] ?? closingKnot, hand, 1 / beatsPerSecond),
  );
  return { period: loopDuration, segments };
}
