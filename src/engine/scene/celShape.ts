// Two-tone shading. A solid is painted twice: its whole silhouette in the shade tone, then a smaller
// copy, moved toward the light, in the lit tone. The shade that stays visible is a crescent on one
// side and a thin contour on the other, which separates the solid from whatever lies behind it.
import { extendBounds, extendBoundsByEllipse, type Bounds } from './bounds';
import type { Point } from './geometry';
import {
  traceCapsule,
  traceCircle,
  traceEllipse,
  traceTangentBand,
  traceTubeSides,
  type Ellipse,
} from './pathData';
import type { ScreenPoint } from './projection';

/** Path data of the two tones, and the bounds of both. The `add` functions accumulate into it. */
export interface CelShape extends Bounds {
  shade: string;
  lit: string;
}

/** A projected sphere: its silhouette and its lit circle, in pixels. */
export interface Sphere extends Point {
  radius: number;
  litX: number;
  litY: number;
  litRadius: number;
  depth: number;
}

/** A projected cross-section of a tube, and its lit counterpart. */
export interface Section {
  outline: Ellipse;
  lit: Ellipse;
}

/** The direction of the light on screen: from the upper left. */
const LIGHT_X = -0.88;
const LIGHT_Y = -0.47;
/** The shade crescent's greatest width, as a fraction of the solid's diameter. */
export const SHADE_FRACTION = 0.17;
const CONTOUR_METRES = 0.0022;
/** Pixels per metre below which a finger is under 3 pixels wide and a muscle bulges by half a pixel. */
export const LOW_DETAIL_SCALE = 130;

export function createCelShape(): CelShape {
  'worklet';
  return { shade: '', lit: '', left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
}

export function createSphere(
  center: ScreenPoint,
  radiusMetres: number,
  shadeFraction: number,
): Sphere {
  'worklet';
  const radius = radiusMetres * center.scale;
  const shift = radius * shadeFraction;
  return {
    x: center.x,
    y: center.y,
    radius,
    litX: center.x + LIGHT_X * shift,
    litY: center.y + LIGHT_Y * shift,
    litRadius: Math.max(0, radius - shift - CONTOUR_METRES * center.scale),
    depth: center.depth,
  };
}

export function traceLitCircle(sphere: Sphere): string {
  'worklet';
  return traceCircle(sphere.litX, sphere.litY, sphere.litRadius);
}

export function traceShadeCapsule(start: Sphere, end: Sphere, isStartCovered: boolean): string {
  'worklet';
  return traceCapsule(start.x, start.y, start.radius, end.x, end.y, end.radius, isStartCovered);
}

export function traceLitCapsule(start: Sphere, end: Sphere, isStartCovered: boolean): string {
  'worklet';
  const { litX, litY, litRadius } = start;
  return traceCapsule(litX, litY, litRadius, end.litX, end.litY, end.litRadius, isStartCovered);
}

/** Adds only the lit circle, so that no contour crosses the neighbouring solid at a joint. */
export function addOpenJoint(shape: CelShape, sphere: Sphere): void {
  'worklet';
  shape.lit += traceLitCircle(sphere);
  extendBounds(shape, sphere, sphere.radius, sphere.radius);
}

export function addSphere(shape: CelShape, sphere: Sphere): void {
  'worklet';
  shape.shade += traceCircle(sphere.x, sphere.y, sphere.radius);
  addOpenJoint(shape, sphere);
}

/** Adds the tapered band between two spheres, without the spheres. */
export function addBand(shape: CelShape, start: Sphere, end: Sphere): void {
  'worklet';
  shape.shade += traceTangentBand(start.x, start.y, start.radius, end.x, end.y, end.radius);
  shape.lit += traceTangentBand(
    start.litX,
    start.litY,
    start.litRadius,
    end.litX,
    end.litY,
    end.litRadius,
  );
}

/**
 * Adds a chain of capsules through `spheres`, whose radii must decrease only slightly.
 * `isFirstCovered` is true when `shape` already contains the first sphere.
 */
export function addCapsules(shape: CelShape, spheres: Sphere[], isFirstCovered: boolean): void {
  'worklet';
  let start = spheres[0];
  extendBounds(shape, start, start.radius, start.radius);
  for (let index = 1; index < spheres.length; index++) {
    const end = spheres[index];
    const isStartCovered = isFirstCovered || index > 1;
    shape.shade += traceShadeCapsule(start, end, isStartCovered);
    shape.lit += traceLitCapsule(start, end, isStartCovered);
    extendBounds(shape, end, end.radius, end.radius);
    start = end;
  }
}

/** Adds a limb through `spheres`. The caller adds the first one, as a sphere or an open joint. */
export function addLimb(shape: CelShape, spheres: Sphere[]): void {
  'worklet';
  for (let index = 1; index < spheres.length; index++) {
    addBand(shape, spheres[index - 1], spheres[index]);
    addSphere(shape, spheres[index]);
  }
}

/** `u` and `v` are the projections of unit vectors along the section's two radii. */
export function createSection(
  center: ScreenPoint,
  axes: { u: Point; v: Point },
  uRadius: number,
  vRadius: number,
  shadeFraction: number,
): Section {
  'worklet';
  const { u, v } = axes;
  const shift = Math.min(uRadius, vRadius) * shadeFraction;
  const uLitRadius = uRadius - shift - CONTOUR_METRES;
  const vLitRadius = vRadius - shift - CONTOUR_METRES;
  return {
    outline: {
      center,
      u: { x: u.x * uRadius, y: u.y * uRadius },
      v: { x: v.x * vRadius, y: v.y * vRadius },
    },
    lit: {
      center: {
        x: center.x + LIGHT_X * shift * center.scale,
        y: center.y + LIGHT_Y * shift * center.scale,
      },
      u: { x: u.x * uLitRadius, y: u.y * uLitRadius },
      v: { x: v.x * vLitRadius, y: v.y * vLitRadius },
    },
  };
}

export function addSection(shape: CelShape, section: Section): void {
  'worklet';
  shape.shade += traceEllipse(section.outline);
  shape.lit += traceEllipse(section.lit);
  extendBoundsByEllipse(shape, section.outline);
}

/** True when a section reaches past neither end of a tube, so that the tube's sides enclose it. */
function isEnclosed({ center, u, v }: Ellipse, start: Point, end: Point): boolean {
  'worklet';
  const axisX = end.x - start.x;
  const axisY = end.y - start.y;
  const reach = Math.hypot(u.x * axisX + u.y * axisY, v.x * axisX + v.y * axisY);
  const position = (center.x - start.x) * axisX + (center.y - start.y) * axisY;
  return position > 2 * reach && axisX * axisX + axisY * axisY - position > 2 * reach;
}

export function addTubeSides(shape: CelShape, sections: Section[]): void {
  'worklet';
  shape.shade += traceTubeSides(sections.map(section => section.outline));
  shape.lit += traceTubeSides(sections.map(section => section.lit));
}

/** Adds a smooth solid through `sections`. */
export function addTube(shape: CelShape, sections: Section[]): void {
  'worklet';
  addTubeSides(shape, sections);
  const start = sections[0].outline.center;
  const end = sections[sections.length - 1].outline.center;
  sections.forEach(section => {
    if (isEnclosed(section.outline, start, end)) {
      extendBoundsByEllipse(shape, section.outline);
    } else {
      addSection(shape, section);
    }
  });
}
