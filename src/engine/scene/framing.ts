import { clampNumber } from '../math/scalar';
import type { Camera } from './camera';
import { createBounds, extendBounds, type Bounds } from './bounds';
import { getEnclosingSphere, type BoundingSphere, type Extents } from './extents';
import type { Region, Size } from './geometry';
import { createProjection, projectPoint, type Lens, type Projection } from './projection';
import { MIN_PROP_DIAMETER_PIXELS } from './props';

/** Pixels at each edge of the viewport that other controls cover. */
export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

/** `upperBody` lets the legs leave the picture, so that the pattern is larger. */
export type Crop = 'wholeFigure' | 'upperBody';

interface FramingOptions {
  viewport: Size;
  insets: Insets;
  crop: Crop;
  /** The camera for which the pattern fits the uncovered area. */
  camera: Camera;
}

export interface Framing {
  lens: Lens;
  /** The lit circle of the floor. */
  floor: BoundingSphere;
}

const MARGIN_FRACTION = 0.12;
/** The eye's distance in radii of the scene. Less than this exaggerates the perspective. */
const DISTANCE_IN_RADII = 4.5;
const FLOOR_SCALE = 1.35;
const FLOOR_MARGIN = 0.45;
/** Metres. On a tall screen this keeps a low pattern's redrawn area under 40% of the screen. */
const MIN_VISIBLE_WIDTH = 1.66;
const MIN_AREA_PIXELS = 40;

function projectBounds(projection: Projection, spheres: BoundingSphere[]): Bounds {
  const bounds = createBounds();
  for (const { center, radius } of spheres) {
    const point = projectPoint(projection, center);
    extendBounds(bounds, point, radius * point.scale, radius * point.scale);
  }
  return bounds;
}

/** Fits the whole loop into the part of the viewport that is not covered. */
export function createFraming(extents: Extents, options: FramingOptions): Framing {
  const { viewport, insets, crop, camera } = options;
  const allSpheres = extents.upperSpheres.concat(extents.floorSpheres);
  const fittedSpheres = crop === 'upperBody' ? extents.upperSpheres : allSpheres;
  const footprint = getEnclosingSphere(extents.floorSpheres);
  const unitLens = {
    target: getEnclosingSphere(fittedSpheres).center,
    distance: DISTANCE_IN_RADII * getEnclosingSphere(allSpheres).radius,
    origin: { x: 0, y: 0 },
    scale: 1,
  };
  const { left, top, right, bottom } = projectBounds(
    createProjection(unitLens, camera),
    fittedSpheres,
  );
  const width = Math.max(MIN_AREA_PIXELS, viewport.width - insets.left - insets.right);
  const height = Math.max(MIN_AREA_PIXELS, viewport.height - insets.top - insets.bottom);
  const fittedScale = Math.min(width / (right - left), height / (bottom - top));
  const maxScale = crop === 'upperBody' ? Infinity : viewport.width / MIN_VISIBLE_WIDTH;
  const scale = Math.min((1 - MARGIN_FRACTION) * fittedScale, maxScale);
  const origin = {
    x: insets.left + (width - scale * (left + right)) / 2,
    y: insets.top + (height - scale * (top + bottom)) / 2,
  };
  return {
    lens: { ...unitLens, origin, scale },
    floor: { center: footprint.center, radius: footprint.radius * FLOOR_SCALE + FLOOR_MARGIN },
  };
}

/** Returns the part of the viewport in which anything moves while the camera rests. */
export function getDrawnRegion(extents: Extents, projection: Projection, viewport: Size): Region {
  const bounds = projectBounds(projection, extents.upperSpheres.concat(extents.floorSpheres));
  const padding = MIN_PROP_DIAMETER_PIXELS;
  const getSpan = (start: number, end: number, length: number): [number, number] => {
    const limit = Math.floor(length);
    const first = clampNumber(Math.floor(start - padding), 0, limit - 1);
    return [first, Math.max(1, Math.min(limit, Math.ceil(end + padding)) - first)];
  };
  const [left, width] = getSpan(bounds.left, bounds.right, viewport.width);
  const [top, height] = getSpan(bounds.top, bounds.bottom, viewport.height);
  return { left, top, width, height };
}
