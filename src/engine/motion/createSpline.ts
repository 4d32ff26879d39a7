import type { Vector3 } from './poseTypes';
import type { Spline, SplineSegment } from './timelineTypes';
import {
  addScaledVector,
  addVectors,
  getDotProduct,
  getLength,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
} from './vector';

export interface TimedPoint {
  time: number;
  position: Vector3;
}

export interface Knot extends TimedPoint {
  velocity: Vector3;
}

function getHandleDuration(velocity: Vector3, duration: number, maxHandleLength: number): number {
  return Math.min(duration, (3 * maxHandleLength) / getLength(velocity));
}

/** Without handle limits, which must be positive, the result is the cubic Hermite spline. */
export function createSegment(
  start: Knot,
  end: Knot,
  maxStartHandleLength = Infinity,
  maxEndHandleLength = maxStartHandleLength,
): SplineSegment {
  const duration = end.time - start.time;
  const startHandleDuration = getHandleDuration(start.velocity, duration, maxStartHandleLength);
  const endHandleDuration = getHandleDuration(end.velocity, duration, maxEndHandleLength);
  const startHandle = scaleVector(start.velocity, startHandleDuration / 3);
  const endHandle = scaleVector(end.velocity, -endHandleDuration / 3);
  return {
    startTime: start.time,
    duration,
    startControl: addVectors(start.position, startHandle),
    startHandle,
    startHandleDuration,
    endControl: addVectors(end.position, endHandle),
    endHandle,
    endHandleDuration,
    archHeight: 0,
  };
}

/**
 * Returns the velocity for a free knot: H·m·(2 − |m|²), where H is the harmonic mean of the two
 * chord speeds and m is the mean of their unit directions. In one dimension this is the monotone
 * Fritsch–Butland slope, so the curve stops at a reversal or a repeated point. The last factor
 * keeps a circle of only four points round.
 */
export function estimateKnotVelocity(
  previous: TimedPoint,
  current: TimedPoint,
  next: TimedPoint,
): Vector3 {
  const incomingChord = subtractVectors(current.position, previous.position);
  const outgoingChord = subtractVectors(next.position, current.position);
  const incomingLength = getLength(incomingChord);
  const outgoingLength = getLength(outgoingChord);
  if (incomingLength === 0 || outgoingLength === 0) {
    return ZERO_VECTOR;
  }
  const meanSpeed =
    2 /
    ((current.time - previous.time) / incomingLength + (next.time - current.time) / outgoingLength);
  const meanDirection = addScaledVector(
    scaleVector(incomingChord, 0.5 / incomingLength),
    outgoingChord,
    0.5 / outgoingLength,
  );
  return scaleVector(meanDirection, meanSpeed * (2 - getDotProduct(meanDirection, meanDirection)));
}

/** Returns element `index` of the periodic extension of `points`, which gains `drift` per period. */
export function getPeriodicPoint(
  points: TimedPoint[],
  index: number,
  period: number,
  drift = ZERO_VECTOR,
): TimedPoint {
  const periodIndex = Math.floor(index / points.length);
  const point = points[index - periodIndex * points.length];
  return periodIndex === 0
    ? point
    : {
        time: point.time + periodIndex * period,
        position: addScaledVector(point.position, drift, periodIndex),
      };
}

/** Returns the Hermite spline through `points` that ends, one period later, `drift` from its start. */
export function createPeriodicSpline(
  points: TimedPoint[],
  period: number,
  drift = ZERO_VECTOR,
): Spline {
  const knots: Knot[] = [];
  for (let index = 0; index <= points.length; index++) {
    const point = getPeriodicPoint(points, index, period, drift);
    const velocity = estimateKnotVelocity(
      getPeriodicPoint(points, index - 1, period, drift),
      point,
      getPeriodicPoint(points, index + 1, period, drift),
    );
    knots.push({ time: point.time, position: point.position, velocity });
  }
  return {
    period,
    segments: points.map((_, index) => createSegment(knots[index], knots[index + 1])),
  };
}
