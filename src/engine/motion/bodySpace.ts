// Body space has x to the juggler's right, y forward and z up, with its origin at the placement.

import type { Vector3 } from '../math/vector';
import type { Hand } from '../notation/types';
import type { BodyPlacement } from './poseTypes';

/** Returns the sign of x on the side of `hand`. */
export function getSideSign(hand: Hand): number {
  'worklet';
  return hand === 'R' ? 1 : -1;
}

/** Rotates `vector` anticlockwise about the z axis. */
export function rotateVector(vector: Vector3, angle: number): Vector3 {
  'worklet';
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return {
    x: vector.x * cosine - vector.y * sine,
    y: vector.x * sine + vector.y * cosine,
    z: vector.z,
  };
}

export function toWorldSpace({ position, angle }: BodyPlacement, point: Vector3): Vector3 {
  'worklet';
  const worldPoint = rotateVector(point, angle);
  worldPoint.x += position.x;
  worldPoint.y += position.y;
  worldPoint.z += position.z;
  return worldPoint;
}

export function toBodySpace({ position, angle }: BodyPlacement, point: Vector3): Vector3 {
  'worklet';
  const offset = { x: point.x - position.x, y: point.y - position.y, z: point.z - position.z };
  return rotateVector(offset, -angle);
}
