import { convertToRadians } from '../../math/scalar';
import { ZERO_VECTOR, getDistance, type Vector3 } from '../../math/vector';
import type { BodyEntry, BodyPoint } from '../../notation/coordinateTypes';
import { HAND_REST_HEIGHT, METRES_PER_CENTIMETRE } from '../dimensions';
import type { BodyTrack } from '../timelineTypes';
import {
  createPeriodicSpline,
  getEndHandleHeight,
  getStartHandleHeight,
  type TimedPoint,
} from './createSpline';

const PAIR_CIRCLE_RADIUS = 1;
const RADIUS_PER_EXTRA_JUGGLER = 0.16;

/** Its time is in beats. */
interface Keyframe extends TimedPoint {
  degrees: number;
}

function createCircleFormationTrack(jugglerIndex: number, jugglerCount: number): BodyTrack {
  if (jugglerCount === 1) {
    return { isMoving: false, placement: { position: ZERO_VECTOR, angle: 0 } };
  }
  const radius = PAIR_CIRCLE_RADIUS + (jugglerCount - 2) * RADIUS_PER_EXTRA_JUGGLER;
  const angle = (2 * Math.PI * jugglerIndex) / jugglerCount;
  const position = { x: radius * Math.sin(angle), y: -radius * Math.cos(angle), z: 0 };
  return { isMoving: false, placement: { position, angle } };
}

function toBodyPosition(point: BodyPoint): Vector3 {
  return {
    x: point.x * METRES_PER_CENTIMETRE,
    y: point.y * METRES_PER_CENTIMETRE,
    z: point.z * METRES_PER_CENTIMETRE - HAND_REST_HEIGHT,
  };
}

/** Returns the angle equivalent to `degrees` that is nearest to `referenceDegrees`. */
function unwrapDegrees(degrees: number, referenceDegrees: number): number {
  const revolutionCount = (degrees - referenceDegrees) / 360;
  // Half a revolution is ambiguous, so it keeps the direction in which it is written.
  return degrees - 360 * Math.sign(revolutionCount) * Math.ceil(Math.abs(revolutionCount) - 0.5);
}

function toRotationVector(degrees: number): Vector3 {
  return { x: 0, y: 0, z: convertToRadians(degrees) };
}

/** Each angle is unwrapped, so that the body turns the shorter way from the previous keyframe. */
function listKeyframes(entries: BodyEntry[]): Keyframe[] {
  const keyframes: Keyframe[] = [];
  entries.forEach((slots, beat) => {
    slots.forEach((point, slotIndex) => {
      if (point !== null) {
        const previousDegrees = keyframes[keyframes.length - 1]?.degrees ?? point.angle;
        keyframes.push({
          time: beat + slotIndex / slots.length,
          position: toBodyPosition(point),
          degrees: unwrapDegrees(point.angle, previousDegrees),
        });
      }
    });
  });
  return keyframes;
}

/** `entries` is the juggler's `body` sequence. Without any point, the juggler joins the circle. */
export function createBodyTrack(
  entries: BodyEntry[],
  jugglerIndex: number,
  jugglerCount: number,
): BodyTrack {
  const keyframes = listKeyframes(entries);
  if (keyframes.length === 0) {
    return createCircleFormationTrack(jugglerIndex, jugglerCount);
  }

  const { position, degrees } = keyframes[0];
  const isStationary = keyframes.every(
    keyframe => keyframe.degrees === degrees && getDistance(keyframe.position, position) === 0,
  );
  if (isStationary) {
    return { isMoving: false, placement: { position, angle: convertToRadians(degrees) } };
  }

  const closingDegrees = unwrapDegrees(degrees, keyframes[keyframes.length - 1].degrees);
  const drift = toRotationVector(closingDegrees - degrees);
  const rotations = keyframes.map(keyframe => ({
    time: keyframe.time,
    position: toRotationVector(keyframe.degrees),
  }));
  return {
    isMoving: true,
    position: createPeriodicSpline(keyframes, entries.length),
    rotation: createPeriodicSpline(rotations, entries.length, drift),
    anglePerPeriod: drift.z,
  };
}

/** Returns the height of the floor in body space when the body is at its lowest. */
export function getHighestFloorLevel(body: BodyTrack): number {
  if (!body.isMoving) {
    return -body.placement.position.z;
  }
  // A Hermite segment lies in the convex hull of its control points, and each knot lies between
  // the two control points beside it.
  return body.position.segments.reduce(
    (level, segment) =>
      Math.max(
        level,
        -segment.startPosition.z - getStartHandleHeight(segment),
        -segment.endPosition.z - getEndHandleHeight(segment),
      ),
    -Infinity,
  );
}
