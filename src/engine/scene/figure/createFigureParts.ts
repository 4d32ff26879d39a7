import type { Vector3 } from '../../math/vector';
import type { JugglerPose } from '../../motion/poseTypes';
import { createBounds, includeBounds } from '../bounds';
import { getBodyBand, getOrder, type DrawContext } from '../drawContext';
import { createCelPart, type Part } from '../layers';
import type { Material } from '../palette';
import { createArmParts, type Arm } from './arm';
import type { Side } from './gait';
import { createHand, createHandBasis } from './hand';
import { createHeadPart, isHeadOverTorso } from './head';
import { createLegShapes } from './legs';
import type { Skeleton } from './skeleton';
import { createTorsoShape } from './torso';
import { createUpperArm, type UpperArm } from './upperArm';

/** A step in `Part.order` between the parts of one body: less than any depth. */
const STACKING_STEP = 0.01;
/** Metres by which a translucent juggler's arms are ordered back, so that they hide no prop. */
const OWN_ARMS_DEPTH = 0.5;

/** Each part of the body covers the one below it, unless the eye is under the plane between them. */
function createBodyParts(
  context: DrawContext,
  skeleton: Skeleton,
  upperArms: UpperArm[],
  band: number,
): Part[] {
  'worklet';
  const { projection, palette } = context;
  const getStep = (isOver: boolean): number => (isOver ? STACKING_STEP : -STACKING_STEP);
  const torsoOrder = getOrder(band, 0);
  const headOrder = torsoOrder + getStep(isHeadOverTorso(projection, skeleton));
  const trousersOrder = torsoOrder + 2 * getStep(projection.eye.z < skeleton.pelvis.origin.z);
  const shoesOrder = trousersOrder + getStep(projection.eye.z < skeleton.leftFoot.origin.z - 0.5);
  const { trousers, shoes } = createLegShapes(projection, skeleton);
  return [
    createCelPart(shoesOrder, shoes, palette.skin),
    createCelPart(trousersOrder, trousers, palette.trousers),
    createCelPart(torsoOrder, createTorsoShape(projection, skeleton, upperArms), palette.shirt),
    createHeadPart(context, skeleton, headOrder),
  ];
}

/** Returns the common silhouette of `parts`, behind everything else. */
function createSilhouettePart(parts: Part[], material: Material): Part {
  'worklet';
  const bounds = createBounds();
  parts.forEach(part => includeBounds(bounds, part.bounds));
  return { order: 0, bounds, material, paths: [parts.map(part => part.paths.join('')).join('')] };
}

interface Figure {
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
  const { projection, palette } = context;
  const { chest } = skeleton;
  const bodyBand = getBodyBand(context, jugglerIndex);
  const createArm = (hand: Vector3, elbow: Vector3, side: Side): Arm => ({
    upperArm: createUpperArm(projection, chest, elbow, side),
    hand: createHand(projection, createHandBasis(hand, elbow, chest, side), propPositions),
    spine: chest.origin,
    bodyBand,
  });
  const leftArm = createArm(pose.leftHand, pose.leftElbow, -1);
  const rightArm = createArm(pose.rightHand, pose.rightElbow, 1);
  const body = createBodyParts(context, skeleton, [leftArm.upperArm, rightArm.upperArm], bodyBand);
  const arms = createArmParts(context, leftArm).concat(createArmParts(context, rightArm));
  if (isTranslucent) {
    const farArms = arms.map(part => ({ ...part, order: part.order - OWN_ARMS_DEPTH }));
    return farArms.concat(createSilhouettePart(body, palette.translucentBody));
  }
  return body.concat(arms);
}
