import {
  getDirection,
  getDotProduct,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../../math/vector';
import type { Point } from '../geometry';
import { projectPoint, projectVector, type Projection, type ScreenPoint } from '../projection';

/** A local coordinate system: x along `right`, y along `forward` and z along `up`. */
export interface Basis {
  origin: Vector3;
  right: Vector3;
  forward: Vector3;
  up: Vector3;
}

/** A `Basis` on screen. Each axis is in pixels per metre, and its z is depth per metre. */
export interface ScreenBasis {
  origin: ScreenPoint;
  right: Vector3;
  forward: Vector3;
  up: Vector3;
}

/** Creates a basis that is turned by `angle` as in `BodyPlacement`, then tilted up by `elevation`. */
export function createTurnedBasis(origin: Vector3, angle: number, elevation: number): Basis {
  'worklet';
  const sine = Math.sin(angle);
  const cosine = Math.cos(angle);
  const rise = Math.sin(elevation);
  const run = Math.cos(elevation);
  return {
    origin,
    right: { x: cosine, y: sine, z: 0 },
    forward: { x: -sine * run, y: cosine * run, z: rise },
    up: { x: sine * rise, y: -cosine * rise, z: run },
  };
}

export function getWorldPoint(basis: Basis, x: number, y: number, z: number): Vector3 {
  'worklet';
  const { origin, right, forward, up } = basis;
  return {
    x: origin.x + right.x * x + forward.x * y + up.x * z,
    y: origin.y + right.y * x + forward.y * y + up.y * z,
    z: origin.z + right.z * x + forward.z * y + up.z * z,
  };
}

/** Returns the unit vector from the origin of `basis` toward `point`, in local coordinates. */
export function getLocalDirection(basis: Basis, point: Vector3): Vector3 {
  'worklet';
  const offset = subtractVectors(point, basis.origin);
  return getDirection({
    x: getDotProduct(offset, basis.right),
    y: getDotProduct(offset, basis.forward),
    z: getDotProduct(offset, basis.up),
  });
}

/** Linearises the projection about the origin of `basis`, which is accurate across a body part. */
export function projectBasis(projection: Projection, basis: Basis): ScreenBasis {
  'worklet';
  const origin = projectPoint(projection, basis.origin);
  const projectAxis = (axis: Vector3): Vector3 => {
    const { x, y } = projectVector(projection, origin, axis);
    return { x, y, z: getDotProduct(axis, projection.forward) };
  };
  return {
    origin,
    right: projectAxis(basis.right),
    forward: projectAxis(basis.forward),
    up: projectAxis(basis.up),
  };
}

export function getScreenPoint(basis: ScreenBasis, x: number, y: number, z: number): ScreenPoint {
  'worklet';
  const { origin, right, forward, up } = basis;
  return {
    x: origin.x + right.x * x + forward.x * y + up.x * z,
    y: origin.y + right.y * x + forward.y * y + up.y * z,
    depth: origin.depth + right.z * x + forward.z * y + up.z * z,
    scale: origin.scale,
  };
}

export function getScreenVector(basis: ScreenBasis, x: number, y: number, z: number): Point {
  'worklet';
  const { right, forward, up } = basis;
  return { x: right.x * x + forward.x * y + up.x * z, y: right.y * x + forward.y * y + up.y * z };
}

/** Returns a basis in which everything is drawn `factor` times as large. */
export function scaleBasis(
  { origin, right, forward, up }: ScreenBasis,
  factor: number,
): ScreenBasis {
  'worklet';
  return {
    origin: { x: origin.x, y: origin.y, depth: origin.depth, scale: origin.scale * factor },
    right: scaleVector(right, factor),
    forward: scaleVector(forward, factor),
    up: scaleVector(up, factor),
  };
}
