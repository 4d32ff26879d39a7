import type { JugglerPose, Vector3 } from '../../motion/poseTypes';
import type { DrawContext } from '../drawContext';
import { getBodyBand, getOrder } from '../drawContext';
import type { Part } from '../layers';
import { createCelPart } from '../layers';
import { createArmParts } from './arm';
import { createHeadPart, isHeadOverTorso } from './head';
import { createLegShapes } from './legs';
import type { Skeleton } from './skeleton';
import { createTorsoShape } from './torso';

/** A step in `Part.order` between the parts of one body: less than any depth. */
const STACKING_STEP = 0.01;

/** Each part of the body covers the one below it, unless the eye is under the plane between them. */
function createBodyParts(context: DrawContext, skeleton: Skeleton, jugglerIndex: number): Part[] {
  'worklet';
  const { projection, palette } = context;
  const getStep = (isOver: boolean): number => (isOver ? STACKING_STEP : -STACKING_STEP);
  const torsoOrder = getOrder(getBodyBand(context, jugglerIndex), 0);
  const headOrder = torsoOrder + getStep(isHeadOverTorso(projection, skeleton));
  const trousersOrder = torsoOrder + 2 * getStep(projection.eye.z < skeleton.pelvis.origin.z);
  const shoesOrder = trousersOrder + getStep(projection.eye.z < skeleton.leftFoot.origin.z - 0.5);
  const { trousers, shoes } = createLegShapes(projection, skeleton);
  return [
    createCelPart(shoesOrder, shoes, palette.skin),
    createCelPart(trousersOrder, trousers, palette.trousers),
    createCelPart(torsoOrder, createTorsoShape(projection, skeleton), palette.shirt),
    createHeadPart(context, skeleton, headOrder),
  ];
}

/** Replaces `parts` by their common silhouette in the colour `fill`. */
function createSilhouetteParts(parts: Part[], fill: string): Part[] {
  'worklet';
  const d = parts.map(part => part.layers.map(layer => layer.d).join('')).join('');
  return [{ order: 0, bounds: parts[0].bounds, layers: [{ fill, d }] }];
}

export interface Figure {
  jugglerIndex: number;
  pose: JugglerPose;
  skeleton: Skeleton;
  /** True when the camera looks through this juggler's body. The arms stay opaque. */
  isTranslucent: boolean;
}

export function createFigureParts(
  context: DrawContext,
  { jugglerIndex, pose, skeleton, isTranslucent }: Figure,
  propPositions: Vector3[],
): Part[] {
  'worklet';
  const body = createBodyParts(context, skeleton, jugglerIndex);
  return (
    isTranslucent ? createSilhouetteParts(body, context.palette.translucentBody) : body
  ).concat(
    createArmParts(context, pose, skeleton.chest, -1, propPositions),
    createArmParts(context, pose, skeleton.chest, 1, propPositions),
  );
}
