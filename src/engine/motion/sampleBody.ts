import { rotateVector } from './bodySpace';
import type { BodyPlacement, Vector3 } from './poseTypes';
import { sampleHermiteVelocity, sampleSpline, wrapTime } from './spline';
import type { BodyTrack } from './timelineTypes';
import { addScaledVector, subtractVectors } from './vector';

export function sampleBodyTrack(body: BodyTrack, beat: number): BodyPlacement {
  'worklet';
  if (!body.isMoving) {
    return body.placement;
  }
  const { rotation } = body;
  const wrappedBeat = wrapTime(beat, rotation.segments[0].startTime, rotation.period);
  const periodIndex = Math.round((beat - wrappedBeat) / rotation.period);
  return {
    position: sampleSpline(body.position, beat),
    angle: sampleSpline(rotation, wrappedBeat).z + periodIndex * body.anglePerPeriod,
  };
}

/** Returns the velocity in body space of a point that has the given world position and velocity. */
export function toBodyVelocity(
  body: BodyTrack,
  beat: number,
  beatsPerSecond: number,
  worldPosition: Vector3,
  worldVelocity: Vector3,
): Vector3 {
  const placement = sampleBodyTrack(body, beat);
  if (!body.isMoving) {
    return rotateVector(worldVelocity, -placement.angle);
  }
  const radius = subtractVectors(worldPosition, placement.position);
  const frameVelocityPerBeat = addScaledVector(
    sampleHermiteVelocity(body.position, beat),
    { x: -radius.y, y: radius.x, z: 0 },
    sampleHermiteVelocity(body.rotation, beat).z,
  );
  const relativeVelocity = addScaledVector(worldVelocity, frameVelocityPerBeat, -beatsPerSecond);
  return rotateVector(relativeVelocity, -placement.angle);
}
