import { convertToRadians } from '../math/scalar';
import { addScaledVector, type Vector3 } from '../math/vector';
import type { Camera } from './camera';
import type { Point } from './geometry';

/** How the scene maps to the viewport at zoom 1. It does not change while a pattern plays. */
export interface Lens {
  /** The world point that the camera orbits. */
  target: Vector3;
  /** Metres from the eye to `target`. */
  distance: number;
  /** The pixel at which `target` is drawn. */
  origin: Point;
  /** Pixels per metre at the depth of `target`. */
  scale: number;
}

/** A perspective projection with no roll. */
export interface Projection {
  eye: Vector3;
  right: Vector3;
  up: Vector3;
  forward: Vector3;
  originX: number;
  originY: number;
  /** Pixels per metre at a depth of one metre. */
  focalLength: number;
}

export interface ScreenPoint extends Point {
  /** Metres in front of the eye. */
  depth: number;
  /** Pixels per metre at `depth`. */
  scale: number;
}

export function createProjection(lens: Lens, camera: Camera): Projection {
  'worklet';
  const yawSine = Math.sin(convertToRadians(camera.yaw));
  const yawCosine = Math.cos(convertToRadians(camera.yaw));
  const pitchSine = Math.sin(convertToRadians(camera.pitch));
  const pitchCosine = Math.cos(convertToRadians(camera.pitch));
  const forward = { x: yawSine * pitchCosine, y: -yawCosine * pitchCosine, z: -pitchSine };
  return {
    eye: addScaledVector(lens.target, forward, -lens.distance),
    right: { x: -yawCosine, y: -yawSine, z: 0 },
    up: { x: yawSine * pitchSine, y: -yawCosine * pitchSine, z: pitchCosine },
    forward,
    originX: lens.origin.x + camera.panX,
    originY: lens.origin.y + camera.panY,
    focalLength: lens.scale * lens.distance * camera.zoom,
  };
}

export function projectPoint(projection: Projection, point: Vector3): ScreenPoint {
  'worklet';
  const { eye, right, up, forward } = projection;
  const x = point.x - eye.x;
  const y = point.y - eye.y;
  const z = point.z - eye.z;
  const depth = x * forward.x + y * forward.y + z * forward.z;
  const scale = projection.focalLength / depth;
  return {
    x: projection.originX + (x * right.x + y * right.y) * scale,
    y: projection.originY - (x * up.x + y * up.y + z * up.z) * scale,
    depth,
    scale,
  };
}

/** Projects a short vector that starts at `start`: the derivative of the projection there. */
export function projectVector(projection: Projection, start: ScreenPoint, vector: Vector3): Point {
  'worklet';
  const { right, up, forward } = projection;
  const { x, y, z } = vector;
  const depthRatio = (x * forward.x + y * forward.y + z * forward.z) / start.depth;
  return {
    x: (x * right.x + y * right.y) * start.scale - (start.x - projection.originX) * depthRatio,
    y:
      -(x * up.x + y * up.y + z * up.z) * start.scale - (start.y - projection.originY) * depthRatio,
  };
}

/** Returns the depth of `point` measured horizontally, which orders parts around upright bodies. */
export function getGroundDepth(projection: Projection, point: Vector3): number {
  'worklet';
  return point.y * projection.right.x - point.x * projection.right.y;
}
