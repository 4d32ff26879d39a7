import type { Vector3 } from '../math/vector';
import { PROP_RADIUS } from '../motion/dimensions';
import { addSphere, createCelShape, createSphere } from './celShape';
import { getBand, getOrder, type DrawContext } from './drawContext';
import type { Part } from './layers';
import { traceCircle } from './pathData';
import { projectPoint, type ScreenPoint } from './projection';

/** A little over life size, which is easier to follow and still fits a multiplex hand. */
export const DRAWN_PROP_RADIUS = PROP_RADIUS * 1.12;
export const MIN_PROP_DIAMETER_PIXELS = 6;

export interface Prop {
  index: number;
  position: Vector3;
  isFollowed: boolean;
}

/** Returns the radius in metres that a prop at `center` is drawn with. */
export function getDrawnRadius(center: ScreenPoint): number {
  'worklet';
  return Math.max(DRAWN_PROP_RADIUS, MIN_PROP_DIAMETER_PIXELS / 2 / center.scale);
}

export function createPropPart(context: DrawContext, { position, isFollowed }: Prop): Part {
  'worklet';
  const { projection, palette } = context;
  const center = projectPoint(projection, position);
  const sphere = createSphere(center, getDrawnRadius(center), 0.13);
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
