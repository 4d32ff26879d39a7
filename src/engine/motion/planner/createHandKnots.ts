// Gives each waypoint a time and a velocity. At an event the hand has the mean velocity of the
// event's props. A prop at r in body space with world velocity v has the body-space velocity
//
//   R(−θ)·(v − V) − ω × r
//
// where θ, V and ω are the body's angle, velocity and angular velocity.

import { addScaledVector, addVectors, getMeanVector, type Vector3 } from '../../math/vector';
import { rotateVector } from '../bodySpace';
import { sampleBodyAngle } from '../sampleBody';
import { getCatchVelocity } from '../sampleFlight';
import { sampleHermiteVelocity } from '../sampleSpline';
import type { BodyTrack, Flight } from '../timelineTypes';
import { estimateKnotVelocity, padPeriodicPoints, type Knot } from './createSpline';
import type { HandPlan } from './planHands';
import type { LoopPlan } from './planLoop';
import { getEventSlotOffset } from './slotOffsets';
import type { EventKind, Waypoint } from './waypoints';

/** A waypoint with its time in seconds and its velocity in body space. */
export interface HandKnot extends Knot, Omit<Waypoint, 'beat'> {
  /** The body-space velocity of the prop in each of the event's slots. */
  propVelocities: Vector3[];
}

function getWorldVelocity(flight: Flight, kind: EventKind): Vector3 {
  return kind === 'throw' ? flight.arcs[0].startVelocity : getCatchVelocity(flight);
}

function listPropVelocities(
  { beat, position, event }: Waypoint,
  { hand }: HandPlan,
  body: BodyTrack,
  { flights, beatsPerSecond }: LoopPlan,
): Vector3[] {
  if (event === null) {
    return [];
  }
  return event.slots.map(({ toss }, slotIndex) => {
    const worldVelocity = getWorldVelocity(flights[toss.index], event.kind);
    if (!body.isMoving) {
      return rotateVector(worldVelocity, -body.placement.angle);
    }
    // The body's splines are parameterised in beats.
    const bodyVelocityPerBeat = sampleHermiteVelocity(body.position, beat);
    const angularSpeed = sampleHermiteVelocity(body.rotation, beat).z * beatsPerSecond;
    const { x, y, z } = rotateVector(
      addScaledVector(worldVelocity, bodyVelocityPerBeat, -beatsPerSecond),
      -sampleBodyAngle(body, beat),
    );
    const offset = getEventSlotOffset(event, hand, event.retainedCount + slotIndex);
    const propPosition = addVectors(position, offset);
    return { x: x + angularSpeed * propPosition.y, y: y - angularSpeed * propPosition.x, z };
  });
}

export function createHandKnots(plan: HandPlan, body: BodyTrack, loop: LoopPlan): HandKnot[] {
  const points = padPeriodicPoints(
    plan.waypoints.map(({ beat, position }) => ({ time: beat / loop.beatsPerSecond, position })),
    loop.loopDuration,
  );
  return plan.waypoints.map((waypoint, index) => {
    const { position, event, maxRise, maxDip } = waypoint;
    const point = points[index + 1];
    const propVelocities = listPropVelocities(waypoint, plan, body, loop);
    const velocity =
      event === null
        ? estimateKnotVelocity(points[index], point, points[index + 2])
        : getMeanVector(propVelocities);
    return { time: point.time, position, velocity, event, maxRise, maxDip, propVelocities };
  });
}
