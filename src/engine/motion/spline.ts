// A segment from (p0, v0) to (p1, v1) of duration D, with smoothstep S and handle limit F:
//
//   τi = min(D, 3F/|vi|)    A0 = v0·τ0/3    A1 = −v1·τ1/3
//   p(t) = (1 − S(t/D))·(p0 + A0) + S(t/D)·(p1 + A1)
//          − A0·max(0, 1 − t/τ0)³ − A1·max(0, 1 − (D − t)/τ1)³
//   z += archHeight·S(1 − |2t/D − 1|)
//
// It is piecewise cubic and C1. With τ0 = τ1 = D and no arch it is the cubic Hermite spline.

import type { Vector3 } from './poseTypes';
import type { Spline, SplineSegment } from './timelineTypes';
import { addScaledVector, scaleVector, subtractVectors } from './vector';

/** Returns the time in `[startTime, startTime + period]` that is congruent to `time`. */
export function wrapTime(time: number, startTime: number, period: number): number {
  'worklet';
  const remainder = (time - startTime) % period;
  return startTime + (remainder < 0 ? remainder + period : remainder);
}

/** Returns the last of the sorted `spans` that starts at or before `time`, or else the first. */
export function findSpan<Span extends { startTime: number }>(spans: Span[], time: number): Span {
  'worklet';
  let lowIndex = 0;
  let highIndex = spans.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (spans[middleIndex].startTime <= time) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return spans[lowIndex];
}

export function sampleSegment(segment: SplineSegment, time: number): Vector3 {
  'worklet';
  const { duration, startControl, startHandle, endControl, endHandle } = segment;
  const elapsed = time - segment.startTime;
  const fraction = elapsed / duration;
  const endWeight = fraction * fraction * (3 - 2 * fraction);
  const startWeight = 1 - endWeight;
  const startDecay = 1 - elapsed / segment.startHandleDuration;
  const endDecay = 1 - (duration - elapsed) / segment.endHandleDuration;
  const startHandleWeight = startDecay > 0 ? startDecay * startDecay * startDecay : 0;
  const endHandleWeight = endDecay > 0 ? endDecay * endDecay * endDecay : 0;
  const archFraction = fraction < 0.5 ? 2 * fraction : 2 - 2 * fraction;
  return {
    x:
      startWeight * startControl.x +
      endWeight * endControl.x -
      startHandleWeight * startHandle.x -
      endHandleWeight * endHandle.x,
    y:
      startWeight * startControl.y +
      endWeight * endControl.y -
      startHandleWeight * startHandle.y -
      endHandleWeight * endHandle.y,
    z:
      startWeight * startControl.z +
      endWeight * endControl.z -
      startHandleWeight * startHandle.z -
      endHandleWeight * endHandle.z +
      segment.archHeight * archFraction * archFraction * (3 - 2 * archFraction),
  };
}

export function sampleSpline(spline: Spline, time: number): Vector3 {
  'worklet';
  const wrappedTime = wrapTime(time, spline.segments[0].startTime, spline.period);
  return sampleSegment(findSpan(spline.segments, wrappedTime), wrappedTime);
}

/** The derivative of `sampleSpline` for a spline of plain Hermite segments. */
export function sampleHermiteVelocity(spline: Spline, time: number): Vector3 {
  const wrappedTime = wrapTime(time, spline.segments[0].startTime, spline.period);
  const segment = findSpan(spline.segments, wrappedTime);
  const fraction = (wrappedTime - segment.startTime) / segment.duration;
  const controlSpan = subtractVectors(segment.endControl, segment.startControl);
  const blendTerm = scaleVector(controlSpan, 2 * fraction * (1 - fraction));
  const withStartHandle = addScaledVector(blendTerm, segment.startHandle, (1 - fraction) ** 2);
  const withBothHandles = addScaledVector(withStartHandle, segment.endHandle, -(fraction ** 2));
  return scaleVector(withBothHandles, 3 / segment.duration);
}
