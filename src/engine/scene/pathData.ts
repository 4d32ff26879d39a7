// SVG path data for the primitives that the scene is made of. Every closed subpath runs clockwise
// on screen, so concatenated subpaths fill as their union under the nonzero rule.

import type { Point, Region } from './geometry';

/** Coordinates are written as integers, which convert to text fastest, in tenths of a pixel. */
export const PATH_UNITS_PER_PIXEL = 10;

/** Paints nothing. On iOS, react-native-svg would give the view of an empty path infinite bounds. */
export const BLANK_PATH_DATA = 'M0 0';

/** The points `center + u·cos(angle) + v·sin(angle)`. */
export interface Ellipse {
  center: Point;
  u: Point;
  v: Point;
}

export function formatPoint(x: number, y: number): string {
  'worklet';
  return Math.round(x * PATH_UNITS_PER_PIXEL) + ' ' + Math.round(y * PATH_UNITS_PER_PIXEL) + ' ';
}

export function traceCircle(x: number, y: number, radius: number): string {
  'worklet';
  // The chord is exactly twice the rounded radius; any other chord would move the arc's centre.
  const units = Math.round(radius * PATH_UNITS_PER_PIXEL);
  if (units < 1) {
    return '';
  }
  const left = Math.round(x * PATH_UNITS_PER_PIXEL) - units;
  const middle = Math.round(y * PATH_UNITS_PER_PIXEL);
  const arc = 'a' + units + ' ' + units + ' 0 0 1 ';
  return 'M' + left + ' ' + middle + arc + 2 * units + ' 0' + arc + -2 * units + ' 0z';
}

/** Traces the quadrilateral between the common outer tangents of two circles. */
export function traceTangentBand(
  startX: number,
  startY: number,
  startRadius: number,
  endX: number,
  endY: number,
  endRadius: number,
): string {
  'worklet';
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const taper = startRadius - endRadius;
  if (squaredLength <= taper * taper + 0.01) {
    return '';
  }
  const along = taper / squaredLength;
  const across = Math.sqrt(squaredLength - taper * taper) / squaredLength;
  const leftX = deltaX * along + deltaY * across;
  const leftY = deltaY * along - deltaX * across;
  const rightX = deltaX * along - deltaY * across;
  const rightY = deltaY * along + deltaX * across;
  return (
    'M' +
    formatPoint(startX + leftX * startRadius, startY + leftY * startRadius) +
    formatPoint(endX + leftX * endRadius, endY + leftY * endRadius) +
    formatPoint(endX + rightX * endRadius, endY + rightY * endRadius) +
    formatPoint(startX + rightX * startRadius, startY + rightY * startRadius) +
    'z'
  );
}

/** SVG enlarges an arc's radius until it spans its chord, so this is a semicircle of any size. */
const SEMICIRCLE = 'A1 1 0 0 1 ';

/**
 * Traces a band with a round end. It is cheaper than circles and a band, but only for a slight
 * taper. The start is round too unless `isStartCovered` says that another subpath covers its circle.
 */
export function traceCapsule(
  startX: number,
  startY: number,
  startRadius: number,
  endX: number,
  endY: number,
  endRadius: number,
  isStartCovered: boolean,
): string {
  'worklet';
  const deltaX = endX - startX || 1e-6;
  const deltaY = endY - startY;
  const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  const normalX = deltaY / length;
  const normalY = -deltaX / length;
  const start = formatPoint(startX + normalX * startRadius, startY + normalY * startRadius);
  return (
    'M' +
    start +
    formatPoint(endX + normalX * endRadius, endY + normalY * endRadius) +
    SEMICIRCLE +
    formatPoint(endX - normalX * endRadius, endY - normalY * endRadius) +
    'L' +
    formatPoint(startX - normalX * startRadius, startY - normalY * startRadius) +
    (isStartCovered ? 'z' : SEMICIRCLE + start)
  );
}

export function getEllipsePoint({ center, u, v }: Ellipse, angle: number): Point {
  'worklet';
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: center.x + u.x * cosine + v.x * sine, y: center.y + u.y * cosine + v.y * sine };
}

/** Continues a subpath from the ellipse's point at `startAngle` to that at `endAngle`. */
export function traceEllipseArc(ellipse: Ellipse, startAngle: number, endAngle: number): string {
  'worklet';
  const { center, u, v } = ellipse;
  const segmentCount = Math.max(1, Math.ceil(Math.abs(endAngle - startAngle) / (Math.PI / 2)));
  const step = (endAngle - startAngle) / segmentCount;
  const handle = (4 / 3) * Math.tan(step / 4);
  const formatEllipsePoint = (uFactor: number, vFactor: number): string =>
    formatPoint(center.x + u.x * uFactor + v.x * vFactor, center.y + u.y * uFactor + v.y * vFactor);

  let cosine = Math.cos(startAngle);
  let sine = Math.sin(startAngle);
  let pathData = 'C' + formatEllipsePoint(cosine - handle * sine, sine + handle * cosine);
  for (let index = 1; index <= segmentCount; index++) {
    cosine = Math.cos(startAngle + index * step);
    sine = Math.sin(startAngle + index * step);
    pathData += index > 1 ? 'S' : '';
    pathData +=
      formatEllipsePoint(cosine + handle * sine, sine - handle * cosine) +
      formatEllipsePoint(cosine, sine);
  }
  return pathData;
}

/** Traces an ellipse as two cubic curves, which stray from it by less than 2% of its radius. */
export function traceEllipse({ center, u, v }: Ellipse): string {
  'worklet';
  const handle = u.x * v.y - u.y * v.x < 0 ? -4 / 3 : 4 / 3;
  const handleX = v.x * handle;
  const handleY = v.y * handle;
  const startX = center.x + u.x;
  const startY = center.y + u.y;
  const endX = center.x - u.x;
  const endY = center.y - u.y;
  const start = formatPoint(startX, startY);
  return (
    `M${start}C${formatPoint(startX + handleX, startY + handleY)}` +
    `${formatPoint(endX + handleX, endY + handleY)}${formatPoint(endX, endY)}` +
    `S${formatPoint(startX - handleX, startY - handleY)}${start}z`
  );
}

/** Continues a subpath from `points[0]` through the others, along a Catmull-Rom spline. */
export function traceSpline(points: Point[]): string {
  'worklet';
  const lastIndex = points.length - 1;
  if (lastIndex === 1) {
    return 'L' + formatPoint(points[1].x, points[1].y);
  }
  let pathData = '';
  for (let index = 0; index < lastIndex; index++) {
    const previous = points[index > 0 ? index - 1 : 0];
    const start = points[index];
    const end = points[index + 1];
    const next = points[index + 1 < lastIndex ? index + 2 : lastIndex];
    pathData +=
      index === 0
        ? 'C' + formatPoint(start.x + (end.x - previous.x) / 3, start.y + (end.y - previous.y) / 3)
        : 'S';
    pathData += formatPoint(end.x - (next.x - start.x) / 6, end.y - (next.y - start.y) / 6);
    pathData += formatPoint(end.x, end.y);
  }
  return pathData;
}

/** Traces the region between two smooth edges. `leftEdge` is on the left when following them. */
export function traceRibbon(leftEdge: Point[], rightEdge: Point[]): string {
  'worklet';
  const returnEdge = rightEdge.slice().reverse();
  return (
    `M${formatPoint(leftEdge[0].x, leftEdge[0].y)}${traceSpline(leftEdge)}` +
    `L${formatPoint(returnEdge[0].x, returnEdge[0].y)}${traceSpline(returnEdge)}z`
  );
}

/** Traces the sides of a tube through `sections`, without its ends. */
export function traceTubeSides(sections: Ellipse[]): string {
  'worklet';
  const first = sections[0].center;
  const last = sections[sections.length - 1].center;
  const normalX = last.y - first.y;
  const normalY = first.x - last.x;
  const leftEdge: Point[] = [];
  const rightEdge: Point[] = [];
  for (let index = 0; index < sections.length; index++) {
    // The section's extreme point along the normal of the tube's axis.
    const { center, u, v } = sections[index];
    const uExtent = u.x * normalX + u.y * normalY;
    const vExtent = v.x * normalX + v.y * normalY;
    const extent = Math.sqrt(uExtent * uExtent + vExtent * vExtent) || 1;
    const offsetX = (u.x * uExtent + v.x * vExtent) / extent;
    const offsetY = (u.y * uExtent + v.y * vExtent) / extent;
    leftEdge.push({ x: center.x + offsetX, y: center.y + offsetY });
    rightEdge.push({ x: center.x - offsetX, y: center.y - offsetY });
  }
  return traceRibbon(leftEdge, rightEdge);
}

/** Returns the `viewBox` of an SVG that covers `region` and draws paths in viewport coordinates. */
export function formatViewBox({ left, top, width, height }: Region): string {
  return [left, top, width, height].map(pixels => pixels * PATH_UNITS_PER_PIXEL).join(' ');
}
