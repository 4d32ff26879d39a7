import type { Vector3 } from '../math/vector';
import { createBounds } from './bounds';
import type { DrawContext } from './drawContext';
import { getWorldPoint, type Basis } from './figure/basis';
import type { Skeleton } from './figure/skeleton';
import type { Part } from './layers';
import { traceEllipse } from './pathData';
import { projectPoint, projectVector, type Projection } from './projection';
import { DRAWN_PROP_RADIUS } from './props';

const WORLD_AXES = { right: { x: 1, y: 0, z: 0 }, forward: { x: 0, y: 1, z: 0 } };
/** A prop's shadow has half its size when the prop is this high. */
const HALF_SIZE_HEIGHT = 3;

/** Traces an ellipse on the floor under `center`, with its radii along `axes`. */
function traceShadow(
  projection: Projection,
  center: Vector3,
  axes: Pick<Basis, 'right' | 'forward'>,
  halfWidth: number,
  halfLength: number,
): string {
  'worklet';
  const { right, forward } = axes;
  const point = projectPoint(projection, { x: center.x, y: center.y, z: 0 });
  return traceEllipse({
    center: point,
    u: projectVector(projection, point, { x: right.x * halfWidth, y: right.y * halfWidth, z: 0 }),
    v: projectVector(projection, point, {
      x: forward.x * halfLength,
      y: forward.y * halfLength,
      z: 0,
    }),
  });
}

/** Creates the shadows that a light overhead casts. They are not visible from under the floor. */
export function createShadowPart(
  { projection, palette }: DrawContext,
  skeletons: Skeleton[],
  propPositions: Vector3[],
): Part {
  'worklet';
  let pathData = '';
  if (projection.eye.z > 0) {
    skeletons.forEach(({ pelvis, leftFoot, rightFoot }) => {
      pathData += traceShadow(projection, getWorldPoint(pelvis, 0, 0.02, 0), pelvis, 0.29, 0.18);
      [leftFoot, rightFoot].forEach(foot => {
        pathData += traceShadow(projection, getWorldPoint(foot, 0, 0.06, 0), foot, 0.065, 0.15);
      });
    });
    propPositions.forEach(position => {
      const radius = (1.5 * DRAWN_PROP_RADIUS) / (1 + position.z / HALF_SIZE_HEIGHT);
      pathData += traceShadow(projection, position, WORLD_AXES, radius, radius);
    });
  }
  // The first part takes the bottom layer, so it needs no bounds to stay under the others.
  return { order: -1, bounds: createBounds(), material: palette.shadow, paths: [pathData] };
}
