import { getSmoothstep, interpolateNumber } from '../math/scalar';
import type { BoundingSphere } from './extents';
import type { Point } from './geometry';
import { projectPoint, type Projection } from './projection';

/** A circle on the floor near the line of sight projects to an ellipse with a horizontal axis. */
interface FloorEllipse {
  center: Point;
  radiusX: number;
  radiusY: number;
}

/** The radii of the rings, as fractions of the floor's radius. */
export const RING_FRACTIONS = [0.46, 0.74];

const UNDERSIDE_OPACITY = 0.3;
/** Seen edge-on the floor is a line. A height of zero would make its view's transform singular. */
const MIN_RADIUS_PIXELS = 1;

/** Projects the circle whose radius is `fraction` of the floor's. */
export function projectFloorCircle(
  projection: Projection,
  floor: BoundingSphere,
  fraction: number,
): FloorEllipse {
  'worklet';
  const { center } = floor;
  const radius = floor.radius * fraction;
  const x = -projection.right.y * radius;
  const y = projection.right.x * radius;
  const far = projectPoint(projection, { x: center.x + x, y: center.y + y, z: 0 });
  const near = projectPoint(projection, { x: center.x - x, y: center.y - y, z: 0 });
  return {
    center: { x: (far.x + near.x) / 2, y: (far.y + near.y) / 2 },
    radiusX: radius * Math.sqrt(far.scale * near.scale),
    radiusY: Math.max(MIN_RADIUS_PIXELS, Math.abs(near.y - far.y) / 2),
  };
}

/** The floor is faint when seen from underneath. */
export function getFloorOpacity(projection: Projection): number {
  'worklet';
  return interpolateNumber(UNDERSIDE_OPACITY, 1, getSmoothstep(projection.eye.z, -1, 0));
}
