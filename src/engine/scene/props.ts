import { PROP_RADIUS } from '../motion/dimensions';
import type { Vector3 } from '../motion/poseTypes';
import { samplePropPosition } from '../motion/samplePose';
import type { Timeline } from '../motion/timelineTypes';
import type { Point } from './camera';
import {
  LIGHT_X,
  LIGHT_Y,
  addSphere,
  createCelShape,
  createSphere,
  extendBounds,
} from './celShape';
import type { DrawContext } from './drawContext';
import { getBand, getOrder } from './drawContext';
import type { Part } from './layers';
import { createCelPart } from './layers';
import { traceCircle, traceRibbon } from './pathData';
import type { ScreenPoint } from './projection';
import { projectPoint } from './projection';

/** A little over life size, which is easier to follow and still fits a multiplex hand. */
export const DRAWN_PROP_RADIUS = PROP_RADIUS * 1.12;
export const MIN_PROP_DIAMETER_PIXELS = 6;

const TRAIL = { seconds: 0.16, sampleCount: 6 };
const FOLLOWED_TRAIL = { seconds: 0.9, sampleCount: 36 };
/** Metres by which a trail is ordered behind its prop, and so behind the hand that holds it. */
const TRAIL_DEPTH = 0.01;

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
  const order = getOrder(getBand(context, position), center.depth);
  const part = createCelPart(order, shape, isFollowed ? palette.followedProp : palette.prop);
  const { x, y, radius } = sphere;
  part.layers.push({
    fill: palette.highlight,
    d: traceCircle(x + LIGHT_X * radius * 0.4, y + LIGHT_Y * radius * 0.72, radius * 0.21),
  });
  return part;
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
  const radius = getRadiusMetres(center) * center.scale * 0.8;
  const bounds = createCelShape();
  const points = [center];
  extendBounds(bounds, center, radius, radius);
  for (let sampleIndex = 1; sampleIndex <= sampleCount; sampleIndex++) {
    const sampleTime = time - (seconds * sampleIndex) / sampleCount;
    const point = projectPoint(projection, samplePropPosition(timeline, index, sampleTime));
    points.push(point);
    extendBounds(bounds, point, radius, radius);
  }
  const fill = (isFollowed ? palette.followedProp : palette.prop).trail;
  return {
    order: getOrder(getBand(context, position), center.depth + TRAIL_DEPTH),
    bounds,
    layers: [{ fill, d: traceTaperedRibbon(points, radius) }],
  };
}
