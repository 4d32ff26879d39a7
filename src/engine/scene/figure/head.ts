import type { Vector3 } from '../../motion/poseTypes';
import { getDotProduct } from '../../motion/vector';
import type { CelShape, Sphere } from '../celShape';
import {
  addLimb,
  addSphere,
  createCelShape,
  createSphere,
  extendBounds,
  extendBoundsByEllipse,
} from '../celShape';
import type { DrawContext } from '../drawContext';
import type { Part } from '../layers';
import { traceEllipse, traceTubeSides } from '../pathData';
import type { Projection } from '../projection';
import type { ScreenBasis } from './basis';
import {
  getLocalDirection,
  getScreenPoint,
  getScreenVector,
  getWorldPoint,
  projectBasis,
} from './basis';
import { traceFace } from './face';
import { createHairShape } from './hair';
import type { Skeleton } from './skeleton';

const CRANIUM_RADIUS = 0.1;
const HEAD_SHADE_FRACTION = 0.1;
const NECK_RADIUS = 0.041;
/** The collar is lower at the front. This is the normal of its plane, in the chest's coordinates. */
const COLLAR_NORMAL: Vector3 = { x: 0, y: 0.5, z: 0.866 };

function addNeck(skin: CelShape, chest: ScreenBasis, head: ScreenBasis): void {
  'worklet';
  const collar = {
    center: getScreenPoint(chest, 0, 0.012, 0.04),
    u: getScreenVector(chest, 0.052, 0, 0),
    v: getScreenVector(chest, 0, 0.062 * COLLAR_NORMAL.z, -0.062 * COLLAR_NORMAL.y),
  };
  const getSection = (basis: ScreenBasis, y: number, z: number): typeof collar => ({
    center: getScreenPoint(basis, 0, y, z),
    u: getScreenVector(basis, NECK_RADIUS, 0, 0),
    v: getScreenVector(basis, 0, NECK_RADIUS, 0),
  });
  const sections = [collar, getSection(chest, 0.002, 0.085), getSection(head, -0.012, -0.06)];
  skin.shade += traceEllipse(collar) + traceTubeSides(sections);
  extendBoundsByEllipse(skin, collar);
}

function createSkinShape(head: ScreenBasis): CelShape {
  'worklet';
  const skin = createCelShape();
  const getSphere = (x: number, y: number, z: number, radius: number): Sphere =>
    createSphere(getScreenPoint(head, x, y, z), radius, HEAD_SHADE_FRACTION);
  const cranium = getSphere(0, 0, 0, CRANIUM_RADIUS);
  addSphere(skin, cranium);
  addLimb(skin, [cranium, getSphere(0, 0.016, -0.046, 0.083), getSphere(0, 0.04, -0.086, 0.05)]);
  addSphere(skin, getSphere(-0.099, 0, -0.026, 0.02));
  addSphere(skin, getSphere(0.099, 0, -0.026, 0.02));
  addSphere(skin, getSphere(0, 0.103, -0.04, 0.015));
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
  const head = projectBasis(projection, skeleton.head);
  const eyeDirection = getLocalDirection(skeleton.head, projection.eye);
  const skin = createSkinShape(head);
  addNeck(skin, projectBasis(projection, skeleton.chest), head);
  const hair = createHairShape(head, eyeDirection);
  extendBounds(skin, { x: hair.left, y: hair.top }, 0, 0);
  extendBounds(skin, { x: hair.right, y: hair.bottom }, 0, 0);
  return {
    order,
    bounds: skin,
    layers: [
      { fill: palette.skin.shade, d: skin.shade },
      { fill: palette.skin.lit, d: skin.lit },
      { fill: palette.face, d: traceFace(head, eyeDirection, skeleton.gaze) },
      { fill: palette.hair.shade, d: hair.shade },
      { fill: palette.hair.lit, d: hair.lit },
    ],
  };
}
