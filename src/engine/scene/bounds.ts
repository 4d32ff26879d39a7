import type { Point, Size } from './geometry';
import type { Ellipse } from './pathData';

/** A rectangle in pixels. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Creates bounds that contain nothing. */
export function createBounds(): Bounds {
  'worklet';
  return { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
}

export function getViewportBounds({ width, height }: Size): Bounds {
  return { left: 0, top: 0, right: width, bottom: height };
}

export function extendBounds(
  bounds: Bounds,
  center: Point,
  radiusX: number,
  radiusY: number,
): void {
  'worklet';
  const { x, y } = center;
  if (x - radiusX < bounds.left) {
    bounds.left = x - radiusX;
  }
  if (x + radiusX > bounds.right) {
    bounds.right = x + radiusX;
  }
  if (y - radiusY < bounds.top) {
    bounds.top = y - radiusY;
  }
  if (y + radiusY > bounds.bottom) {
    bounds.bottom = y + radiusY;
  }
}

export function extendBoundsByEllipse(bounds: Bounds, { center, u, v }: Ellipse): void {
  'worklet';
  extendBounds(bounds, center, Math.hypot(u.x, v.x), Math.hypot(u.y, v.y));
}

export function includeBounds(bounds: Bounds, other: Bounds): void {
  'worklet';
  extendBounds(bounds, { x: other.left, y: other.top }, 0, 0);
  extendBounds(bounds, { x: other.right, y: other.bottom }, 0, 0);
}

export function hasOverlap(first: Bounds, second: Bounds): boolean {
  'worklet';
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}
