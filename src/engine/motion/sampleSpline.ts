// A segment runs from position p0 with velocity v0 to p1 with v1 in duration D. With smoothstep S,
// s = S(t/D), and handle durations τ0 and τ1 of at most D:
//
//   p(t) = (1 − s)·p0 + s·p1
//          + v0·(τ0/3)·(1 − s − max(0, 1 − t/τ0)³)
//          − v1·(τ1/3)·(s − max(0, 1 − (D − t)/τ1)³)
//   z   += archHeight·S(1 − |2t/D − 1|)
//
// It is piecewise cubic and C1. With τ0 = τ1 = D and no arch it is the cubic Hermite spline, whose
// Bézier handles are v0·τ0/3 and −v1·τ1/3. A shorter τ keeps the end's velocity and shortens its
// handle, so the curve overshoots less.

import type { Vector3 } from '../math/vector';
import type { Spline, SplineSegment } from './timelineTypes';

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
  const { duration, startPosition, startVelocity, startHandleDuration } = segment;
  const { endPosition, endVelocity, endHandleDuration } = segment;
  const elapsed = time - segment.startTime;
  const fraction = elapsed / duration;
  const endWeight = fraction * fraction * (3 - 2 * fraction);
  const startWeight = 1 - endWeight;
  const startDecay = 1 - elapsed / startHandleDuration;
  const endDecay = 1 - (duration - elapsed) / endHandleDuration;
  const startDecayCubed = startDecay > 0 ? startDecay * startDecay * startDecay : 0;
  const endDecayCubed = endDecay > 0 ? endDecay * endDecay * endDecay : 0;
  const startVelocityWeight = (startHandleDuration / 3) * (startWeight - startDecayCubed);
  const endVelocityWeight = (endHandleDuration / 3) * (endDecayCubed - endWeight);
  const archFraction = fraction < 0.5 ? 2 * fraction : 2 - 2 * fraction;
  return {
    x:
      startWeight * startPosition.x +
      endWeight * endPosition.x +
      startVelocityWeight * startVelocity.x +
      endVelocityWeight * endVelocity.x,
    y:
      startWeight * startPosition.y +
      endWeight * endPosition.y +
      startVelocityWeight * startVelocity.y +
      endVelocityWeight * endVelocity.y,
    z:
      startWeight * startPosition.z +
      endWeight * endPosition.z +
      startVelocityWeight * startVelocity.z +
      endVelocityWeight * endVelocity.z +
      segment.archHeight * archFraction * archFraction * (3 - 2 * archFraction),
  };
}

export function sampleSpline({ segments, period }: Spline, time: number): Vector3 {
  'worklet';
  const wrappedTime = wrapTime(time, segments[0].startTime, period);
  return sampleSegment(findSpan(segments, wrappedTime), wrappedTime);
}

/**
 * Returns the positions at the times `index * period / sampleCount`, in one pass over `segments`.
 */
export function sampleSplineEvenly({ segments, period }: Spline, sampleCount: number): Vector3[] {
  const positions = new Array<Vector3>(sampleCount);
  const step = period / sampleCount;
  const firstStepIndex = Math.ceil(segments[0].startTime / step);
  let segmentIndex = 0;
  for (let stepIndex = firstStepIndex; stepIndex < firstStepIndex + sampleCount; stepIndex++) {
    const time = stepIndex * step;
    while (segmentIndex + 1 < segments.length && segments[segmentIndex + 1].startTime <= time) {
      segmentIndex++;
    }
    positions[wrapTime(stepIndex, 0, sampleCount)] = sampleSegment(segments[segmentIndex], time);
  }
  return positions;
}

/** The derivative of `sampleSpline` for a spline of Hermite segments. */
export function sampleHermiteVelocity({ segments, period }: Spline, time: number): Vector3 {
  const wrappedTime = wrapTime(time, segments[0].startTime, period);
  const segment = findSpan(segments, wrappedTime);
  const { startPosition, startVelocity, endPosition, endVelocity, duration } = segment;
  const fraction = (wrappedTime - segment.startTime) / duration;
  const chordWeight = (6 * fraction * (1 - fraction)) / duration;
  const startWeight = (1 - fraction) * (1 - 3 * fraction);
  const endWeight = fraction * (3 * fraction - 2);
  return {
    x:
      chordWeight * (endPosition.x - startPosition.x) +
      startWeight * startVelocity.x +
      endWeight * endVelocity.x,
    y:
      chordWeight * (endPosition.y - startPosition.y) +
      startWeight * startVelocity.y +
      endWeight * endVelocity.y,
    z:
      chordWeight * (endPosition.z - startPosition.z) +
      startWeight * startVelocity.z +
      endWeight * endVelocity.z,
  };
}
