import { getSmoothstep } from '../../math/scalar';
import { getDotProduct, type Vector3 } from '../../math/vector';
import { extendBoundsByEllipse, includeBounds } from '../bounds';
import {
  addLimb,
  addSphere,
  createCelShape,
  createSphere,
  type CelShape,
  type Sphere,
} from '../celShape';
import type { DrawContext } from '../drawContext';
import type { Part } from '../layers';
import { traceEllipse, traceTubeSides } from '../pathData';
import type { Projection } from '../projection';
import {
  getLocalDirection,
  getScreenPoint,
  getScreenVector,
  getWorldPoint,
  projectBasis,
  scaleBasis,
  type ScreenBasis,
} from './basis';
import { traceFace } from './face';
import { createHairShape } from './hair';
import type { Skeleton } from './skeleton';

/** The head is drawn larger than life, so that the face reads at a phone's size. */
const HEAD_SCALE = 1.12;
const CRANIUM_RADIUS = 0.1;
const HEAD_SHADE_FRACTION = 0.1;
const NECK_RADIUS = 0.038;
/** The collar is lower at the front. This is the normal of its plane, in the chest's coordinates. */
const COLLAR_NORMAL: Vector3 = { x: 0, y: 0.5, z: 0.866 };

function addNeck(skin: CelShape, chest: ScreenBasis, head: ScreenBasis): void {
  'worklet';
  const collar = {
    center: getScreenPoint(chest, 0, 0.012, 0.04),
    u: getScreenVector(chest, 0.05, 0, 0),
    v: getScreenVector(chest, 0, 0.058 * COLLAR_NORMAL.z, -0.058 * COLLAR_NORMAL.y),
  };
  const top = {
    center: getScreenPoint(head, 0, -0.014, -0.05),
    u: getScreenVector(head, NECK_RADIUS, 0, 0),
    v: getScreenVector(head, 0, NECK_RADIUS, 0),
  };
  skin.shade += traceEllipse(collar) + traceTubeSides([collar, top]);
  extendBoundsByEllipse(skin, collar);
}

function createSkinShape(head: ScreenBasis, eyeDirection: Vector3): CelShape {
  'worklet';
  const skin = createCelShape();
  const getSphere = (x: number, y: number, z: number, radius: number, shade: number): Sphere =>
    createSphere(getScreenPoint(head, x, y, z), radius, shade);
  // From behind, the neck hides the jaw. The jaw then takes the neck's tone.
  const jawShade = HEAD_SHADE_FRACTION + 0.8 * getSmoothstep(-eyeDirection.y, 0.2, 0.9);
  const cranium = getSphere(0, 0, 0, CRANIUM_RADIUS, HEAD_SHADE_FRACTION);
  addSphere(skin, cranium);
  addLimb(skin, [
    cranium,
    getSphere(0, 0.013, -0.034, 0.088, jawShade),
    getSphere(0, 0.032, -0.066, 0.06, jawShade),
  ]);
  addSphere(skin, getSphere(-0.096, 0.002, -0.026, 0.019, 0.2));
  addSphere(skin, getSphere(0.096, 0.002, -0.026, 0.019, 0.2));
  const bridge = getSphere(0, 0.09, -0.016, 0.008, 0);
  addLimb(skin, [bridge, getSphere(0, 0.103, -0.04, 0.012, 0)]);
  return skin;
}

/** True when the eye is above the collar's plane, so that the neck and head cover the torso. */
export function isHeadOverTorso(projection: Projection, { chest }: Skeleton): boolean {
  'worklet';
  const collar = { ...chest, origin: getWorldPoint(chest, 0, 0, 0.04) };
  return getDotProduct(getLocalDirection(collar, projection.eye), COLLAR_NORMAL) > 0;
}

export function createHeadPart(context: DrawContext, skeleton: Skeleton, order: number): Part {
  'worklet';
  const { projection, palette } = context;
  const head = scaleBasis(projectBasis(projection, skeleton.head), HEAD_SCALE);
  const eyeDirection = getLocalDirection(skeleton.head, projection.eye);
  const skin = createSkinShape(head, eyeDirection);
  addNeck(skin, projectBasis(projection, skeleton.chest), head);
  const hair = createHairShape(head, eyeDirection);
  const face = traceFace(head, eyeDirection, skeleton.gaze);
  includeBounds(skin, hair);
  return {
    order,
    bounds: skin,
    material: palette.head,
    paths: [skin.shade, skin.lit, face + hair.shade, hair.lit],
  };
}
