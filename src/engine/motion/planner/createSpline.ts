// Builds the segments that sampleSpline.ts evaluates. That file states the formula.

import {
  ZERO_VECTOR,
  addScaledVector,
  getLength,
  subtractVectors,
  type Vector3,
} from '../../math/vector';
import type { Spline, SplineSegment } from '../timelineTypes';

export interface TimedPoint {
  time: number;
  position: Vector3;
}

export interface Knot extends TimedPoint {
  velocity: Vector3;
}

export function createHermiteSegment(start: Knot, end: Knot): SplineSegment {
  const duration = end.time - start.time;
  return {
    startTime: start.time,
    duration,
    startPosition: start.position,
    startVelocity: start.velocity,
    startHandleDuration: duration,
    endPosition: end.position,
    endVelocity: end.velocity,
    endHandleDuration: duration,
    archHeight: 0,
  };
}

/** Returns the Hermite segment with its handles shortened to the given positive lengths. */
export function createClampedSegment(
  start: Knot,
  end: Knot,
  maxStartHandleLength: number,
  maxEndHandleLength: number,
): SplineSegment {
  const segment = createHermiteSegment(start, end);
  const { duration } = segment;
  segment.startHandleDuration = Math.min(
    duration,
    (3 * maxStartHandleLength) / getLength(start.velocity),
  );
  segment.endHandleDuration = Math.min(
    duration,
    (3 * maxEndHandleLength) / getLength(end.velocity),
  );
  return segment;
}

/** Returns the z component of the handle at the start of `segment`. */
export function getStartHandleHeight(segment: SplineSegment): number {
  return (segment.startVelocity.z * segment.startHandleDuration) / 3;
}

/** Returns the z component of the handle at the end of `segment`. */
export function getEndHandleHeight(segment: SplineSegment): number {
  return (-segment.endVelocity.z * segment.endHandleDuration) / 3;
}

/**
 * Returns the velocity at `current` when nothing else fixes it: H·m·(2 − |m|²), where H is the
 * harmonic mean of the two chord speeds and m is the mean of their unit directions. In one
 * dimension this is the monotone Fritsch–Butland slope, so the curve stops at a reversal or a
 * repeated point. The last factor keeps a circle of only four points round.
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
  const x = (incomingChord.x / incomingLength + outgoingChord.x / outgoingLength) / 2;
  const y = (incomingChord.y / incomingLength + outgoingChord.y / outgoingLength) / 2;
  const z = (incomingChord.z / incomingLength + outgoingChord.z / outgoingLength) / 2;
  const factor = meanSpeed * (2 - x * x - y * y - z * z);
  return { x: x * factor, y: y * factor, z: z * factor };
}

/**
 * Returns `points` between the last point of the previous period and the first of the next, so that
 * `points[index]` has its neighbours at `index` and `index + 2`. Each period adds `drift`.
 */
export function padPeriodicPoints(
  points: TimedPoint[],
  period: number,
  drift = ZERO_VECTOR,
): TimedPoint[] {
  const shiftPoint = ({ time, position }: TimedPoint, periodCount: number): TimedPoint => ({
    time: time + periodCount * period,
    position: addScaledVector(position, drift, periodCount),
  });
  return [shiftPoint(points[points.length - 1], -1), ...points, shiftPoint(points[0], 1)];
}

/**
 * Returns the Hermite spline through `points` that ends, one period later, `drift` from its start.
 */
export function createPeriodicSpline(
  points: TimedPoint[],
  period: number,
  drift = ZERO_VECTOR,
): Spline {
  const paddedPoints = padPeriodicPoints(points, period, drift);
  const knots = points.map((point, index) => ({
    time: point.time,
    position: point.position,
    velocity: estimateKnotVelocity(paddedPoints[index], point, paddedPoints[index + 2]),
  }));
  const { time, position } = paddedPoints[points.length + 1];
  const closingKnot = { time, position, velocity: knots[0].velocity };
  const segments = knots.map((knot, index) =>
    createHermiteSegment(knot, knots[index + 1] ?? closingKnot),
  );
  return { period, segments };
}
