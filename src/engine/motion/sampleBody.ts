import type { BodyPlacement } from './poseTypes';
import { sampleSpline, wrapTime } from './sampleSpline';
import type { BodyTrack, MovingBody } from './timelineTypes';

/** The angle is continuous in `beat`, so it grows without bound for a juggler who keeps turning. */
export function sampleBodyAngle({ rotation, anglePerPeriod }: MovingBody, beat: number): number {
  'worklet';
  const wrappedBeat = wrapTime(beat, rotation.segments[0].startTime, rotation.period);
  const periodIndex = Math.round((beat - wrappedBeat) / rotation.period);
  return sampleSpline(rotation, wrappedBeat).z + periodIndex * anglePerPeriod;
}

export function sampleBodyTrack(body: BodyTrack, beat: number): BodyPlacement {
  'worklet';
  return body.isMoving
    ? { position: sampleSpline(body.position, beat), angle: sampleBodyAngle(body, beat) }
    : body.placement;
}
