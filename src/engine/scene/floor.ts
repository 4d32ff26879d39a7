import { getSmoothstep, interpolateNumber } from '../motion/scalar';
import type { BoundingSphere } from './extents';
import type { Palette } from './palette';
import { formatPoint, traceEllipseArc } from './pathData';
import { projectPoint, type Projection } from './projection';

export interface GradientStop {
  offset: number;
  color: string;
  opacity: number;
}

export interface FloorPaths {
  /** Filled with a radial gradient of `getFloorStops`. */
  disc: string;
  /** The floor is faint when seen from underneath. */
  discOpacity: number;
  /** Stroked. */
  rings: string;
}

const UNDERSIDE_OPACITY = 0.3;
const RING_FRACTIONS = [0.46, 0.74];
/** Android cannot create a radial gradient for a shape with no height. */
const MIN_HALF_HEIGHT_PIXELS = 1;

export function getFloorStops({ floor, floorCenter }: Palette): GradientStop[] {
  return [
    { offset: 0, color: floorCenter, opacity: 1 },
    { offset: 0.42, color: floor, opacity: 0.95 },
    { offset: 0.66, color: floor, opacity: 0.56 },
    { offset: 0.86, color: floor, opacity: 0.15 },
    { offset: 1, color: floor, opacity: 0 },
  ];
}

/** A circle on the floor near the line of sight projects to an ellipse with a horizontal axis. */
function traceFloorCircle(projection: Projection, floor: BoundingSphere, fraction: number): string {
  'worklet';
  const { center } = floor;
  const radius = floor.radius * fraction;
  const x = -projection.right.y * radius;
  const y = projection.right.x * radius;
  const far = projectPoint(projection, { x: center.x + x, y: center.y + y, z: 0 });
  const near = projectPoint(projection, { x: center.x - x, y: center.y - y, z: 0 });
  const ellipse = {
    center: { x: (far.x + near.x) / 2, y: (far.y + near.y) / 2 },
    u: { x: radius * Math.sqrt(far.scale * near.scale), y: 0 },
    v: { x: 0, y: Math.max(MIN_HALF_HEIGHT_PIXELS, Math.abs(near.y - far.y) / 2) },
  };
  // Four quarter arcs keep the control points inside the bounds that a native gradient is fitted to.
  const start = formatPoint(ellipse.center.x + ellipse.u.x, ellipse.center.y);
  return `M${start}${traceEllipseArc(ellipse, 0, 2 * Math.PI)}z`;
}

export function traceFloor(projection: Projection, floor: BoundingSphere): FloorPaths {
  'worklet';
  return {
    disc: traceFloorCircle(projection, floor, 1),
    discOpacity: interpolateNumber(UNDERSIDE_OPACITY, 1, getSmoothstep(projection.eye.z, -1, 0)),
    rings: RING_FRACTIONS.map(fraction => traceFloorCircle(projection, floor, fraction)).join(''),
  };
}
