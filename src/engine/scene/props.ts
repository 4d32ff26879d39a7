import { PROP_RADIUS } from '../motion/dimensions';
import type { Vector3 } from '../motion/poseTypes';
import { samplePropPosition } from '../motion/samplePose';
import type { Timeline } from '../motion/timelineTypes';
import type { Point } from './camera';
import { addSphere, createBounds, createCelShape, createSphere, extendBounds } from './celShape';
import type { DrawContext } from './drawContext';
import { getBand, getOrder } from './drawContext';
import type { Part } from './layers';
import { traceCircle, traceRibbon } from './pathData';
import type { ScreenPoint } from './projection';
import { projectPoint } from './projection';

/** A little over life size, which is easier to follow and still fits a multiplex hand. */
export const DRAWN_PROP_RADIUS = PROP_RADIUS * 1.12;
export const MIN_PROP_DIAMETER_PIXELS = 6;

const TRAIL = { seconds: 0.13, sampleCount: 4 };
const FOLLOWED_TRAIL = { seconds: 0.9, sampleCount: 36 };
/** Trails are ordered behind the arms and props of their band, so that they share layers. */
const TRAIL_DEPTH = 10;

export interface Prop {
  index: number;
  position: Vector3;
  isFollowed: boolean;
}

function getRadiusMetres(center: ScreenPoint): number {
  'worklet';
  return Math.max(DRAWN_PROP_RADIUS, MIN_PROP_DIAMETER_PIXELS / 2 / center.scale);
}

export function createPropPart(context: DrawContext, { position, isFollowed }: Prop): Part {
  'worklet';
  const { projection, palette } = context;
  const center = projectPoint(projection, position);
  const sphere = createSphere(center, getRadiusMetres(center), 0.13);
  const shape = createCelShape();
  addSphere(shape, sphere);
  const { x, y, radius } = sphere;
  const highlight = traceCircle(x - radius * 0.34, y - radius * 0.36, radius * 0.2);
  return {
    order: getOrder(getBand(context, position), center.depth),
    bounds: shape,
    material: (isFollowed ? palette.followedProp : palette.prop).ball,
    paths: [shape.shade, shape.lit, highlight],
  };
}

/** Traces a ribbon along `points` that narrows from `radius` at the first to nothing at the last. */
function traceTaperedRibbon(points: Point[], radius: number): string {
  'worklet';
  const lastIndex = points.length - 1;
  const leftEdge: Point[] = [];
  const rightEdge: Point[] = [];
  for (let index = 0; index <= lastIndex; index++) {
    const { x, y } = points[index];
    const previous = points[index > 0 ? index - 1 : 0];
    const next = points[index < lastIndex ? index + 1 : lastIndex];
    const deltaX = next.x - previous.x;
    const deltaY = next.y - previous.y;
    const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY) || 1;
    const factor = (radius * (1 - index / lastIndex)) / length;
    leftEdge.push({ x: x + deltaY * factor, y: y - deltaX * factor });
    rightEdge.push({ x: x - deltaY * factor, y: y + deltaX * factor });
  }
  return traceRibbon(leftEdge, rightEdge);
}

export function createTrailPart(
  context: DrawContext,
  { index, position, isFollowed }: Prop,
  timeline: Timeline,
  time: number,
): Part {
  'worklet';
  const { projection, palette } = context;
  const { seconds, sampleCount } = isFollowed ? FOLLOWED_TRAIL : TRAIL;
  const center = projectPoint(projection, position);
  const radius = getRadiusMetres(center) * center.scale * 0.66;
  const bounds = createBounds();
  const points = [center];
  extendBounds(bounds, center, radius, radius);
  for (let sampleIndex = 1; sampleIndex <= sampleCount; sampleIndex++) {
    const sampleTime = time - (seconds * sampleIndex) / sampleCount;
    const point = projectPoint(projection, samplePropPosition(timeline, index, sampleTime));
    points.push(point);
    extendBounds(bounds, point, radius, radius);
  }
  return {
    order: getOrder(getBand(context, position), center.depth + TRAIL_DEPTH),
    bounds,
    material: (isFollowed ? palette.followedProp : palette.prop).trail,
    paths: [
      traceTaperedRibbon(points, radius),
      traceTaperedRibbon(points.slice(0, Math.ceil(points.length * 0.55)), radius * 0.8),
    ],
  };
}
