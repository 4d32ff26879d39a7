import { clampNumber } from '../math/scalar';
import type { Vector3 } from '../math/vector';
import { GRAVITY } from './dimensions';
import { findSpan } from './sampleSpline';
import type { Flight, FlightArc } from './timelineTypes';

/** `elapsed` is in seconds since the start of `arc`. */
export function sampleArcPosition(arc: FlightArc, elapsed: number): Vector3 {
  'worklet';
  const { startPosition, startVelocity } = arc;
  return {
    x: startPosition.x + startVelocity.x * elapsed,
    y: startPosition.y + startVelocity.y * elapsed,
    z: startPosition.z + (startVelocity.z - 0.5 * GRAVITY * elapsed) * elapsed,
  };
}

/** `elapsed` is in seconds since the throw, from 0 to `flight.duration`. */
export function sampleFlightPosition(flight: Flight, elapsed: number): Vector3 {
  'worklet';
  const { arcs } = flight;
  const arc = arcs.length === 1 ? arcs[0] : findSpan(arcs, elapsed);
  return sampleArcPosition(arc, elapsed - arc.startTime);
}

export function getCatchVelocity({ arcs }: Flight): Vector3 {
  const { startVelocity, duration } = arcs[arcs.length - 1];
  return { x: startVelocity.x, y: startVelocity.y, z: startVelocity.z - GRAVITY * duration };
}

/**
 * Returns the seconds from the start of `arc` to its highest point, which may be one of its ends.
 */
export function getApexTime({ startVelocity, duration }: FlightArc): number {
  return clampNumber(startVelocity.z / GRAVITY, 0, duration);
}
