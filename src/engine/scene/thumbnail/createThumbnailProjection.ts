// An affine projection, so that a parabola in the world is an exact quadratic Bézier curve on
// screen. Width and height are scaled separately, which keeps a high pattern legible in a square.
import type { Vector3 } from '../../math/vector';
import { createBounds, extendBounds } from '../bounds';
import type { Point } from '../geometry';

export const THUMBNAIL_SIZE = 100;
const MARGIN = 11;
/** Metres. A smaller extent is not enlarged to fill the thumbnail. */
const MIN_WIDTH = 0.5;
const MIN_HEIGHT = 0.45;
/** Radians between the view and a side-on view of the first two jugglers. */
const PASSING_YAW_OFFSET = 0.2;
/** Metres up the picture per metre of depth, which separates jugglers who stand behind others. */
const PASSING_DEPTH_RISE = 0.55;

/** Returns the view of a solo juggler from the front, or of a group from the side and above. */
function createView(jugglerPositions: Vector3[]): (position: Vector3) => Point {
  if (jugglerPositions.length === 1) {
    return ({ x, z }) => ({ x: -x, y: -z });
  }
  const first = jugglerPositions[0];
  const second = jugglerPositions[1];
  const angle = Math.atan2(second.y - first.y, second.x - first.x) + PASSING_YAW_OFFSET;
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return ({ x, y, z }) => ({
    x: x * cosine + y * sine,
    y: -z - (y * cosine - x * sine) * PASSING_DEPTH_RISE,
  });
}

/** Returns a function that maps world positions into the thumbnail and fits `visiblePositions`. */
export function createThumbnailProjection(
  jugglerPositions: Vector3[],
  visiblePositions: Vector3[],
): (position: Vector3) => Point {
  const toView = createView(jugglerPositions);
  const bounds = createBounds();
  visiblePositions.forEach(position => extendBounds(bounds, toView(position), 0, 0));
  const { left, top, right, bottom } = bounds;
  const scaleX = (THUMBNAIL_SIZE - 2 * MARGIN) / Math.max(right - left, MIN_WIDTH);
  const scaleY = (THUMBNAIL_SIZE - 2 * MARGIN) / Math.max(bottom - top, MIN_HEIGHT);
  return position => {
    const { x, y } = toView(position);
    return {
      x: THUMBNAIL_SIZE / 2 + (x - (left + right) / 2) * scaleX,
      y: THUMBNAIL_SIZE / 2 + (y - (top + bottom) / 2) * scaleY,
    };
  };
}
