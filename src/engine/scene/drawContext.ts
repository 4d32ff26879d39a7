// Depth order. A body is tall, so one depth cannot order it against parts above or below its
// centre. Bodies therefore divide the scene into bands by ground depth, and everything else is
// ordered first by its band, then by its true depth.
import type { Vector3 } from '../math/vector';
import type { Palette } from './palette';
import { getGroundDepth, type Projection } from './projection';

export interface DrawContext {
  projection: Projection;
  palette: Palette;
  /** The ground depth of each juggler's torso. */
  bodyDepths: number[];
}

/** The range of `Part.order` that one band takes: more than any depth in metres. */
const BAND_SIZE = 1e5;

/** Returns the number of bodies behind `point`. */
export function getBand(context: DrawContext, point: Vector3): number {
  'worklet';
  const { bodyDepths } = context;
  const groundDepth = getGroundDepth(context.projection, point);
  let band = 0;
  for (let index = 0; index < bodyDepths.length; index++) {
    band += bodyDepths[index] > groundDepth ? 1 : 0;
  }
  return band;
}

/** Returns the number of bodies behind a juggler's body. The index breaks ties. */
export function getBodyBand(context: DrawContext, jugglerIndex: number): number {
  'worklet';
  const ownDepth = context.bodyDepths[jugglerIndex];
  return context.bodyDepths.filter(
    (depth, index) => depth > ownDepth || (depth === ownDepth && index < jugglerIndex),
  ).length;
}

/** Returns the `Part.order` of a part in `band` at `depth`. A body closes its band at depth 0. */
export function getOrder(band: number, depth: number): number {
  'worklet';
  return (band + 1) * BAND_SIZE - depth;
}
