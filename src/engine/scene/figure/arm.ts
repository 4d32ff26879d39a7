import type { JugglerPose, Vector3 } from '../../motion/poseTypes';
import { addScaledVector, getDotProduct, subtractVectors } from '../../motion/vector';
import type { CelShape, Sphere } from '../celShape';
import {
  SHADE_FRACTION,
  addBand,
  addLimb,
  addOpenJoint,
  addSection,
  addSphere,
  createCelShape,
  createSection,
  createSphere,
} from '../celShape';
import type { DrawContext } from '../drawContext';
import { getBand, getOrder } from '../drawContext';
import type { Part } from '../layers';
import { createCelPart } from '../layers';
import { traceTubeSides } from '../pathData';
import type { Projection } from '../projection';
import { projectPoint, projectVector } from '../projection';
import { clampNumber } from '../../motion/scalar';
import type { Basis } from './basis';
import { getCrossProduct, getDirection, getWorldPoint, projectBasis } from './basis';
import type { Side } from './gait';
import type { Hand } from './hand';
import {
  WRIST_POSITION,
  addHand,
  addNearDigits,
  createHand,
  createHandBasis,
  getOpenness,
} from './hand';
import { SHOULDER_RADIUS, getShoulderCenter } from './torso';

const ELBOW_RADIUS = 0.036;
const SLEEVE_FRACTION = 0.5;
const SLEEVE_RADIUS = 0.049;
/** An upper arm is drawn over its torso until it is this far behind it, so a twist cannot swap them. */
const UPPER_ARM_DEPTH_BIAS = 0.09;
/** Metres by which a hand is ordered behind the prop that it holds, and its near digits in front. */
const GRIP_DEPTH = 0.004;

function interpolatePoint(start: Vector3, end: Vector3, fraction: number): Vector3 {
  'worklet';
  return addScaledVector(start, subtractVectors(end, start), fraction);
}

function projectSphere(projection: Projection, center: Vector3, radius: number): Sphere {
  'worklet';
  return createSphere(projectPoint(projection, center), radius, SHADE_FRACTION);
}

/** Returns the point of a bone that appears nearest to the spine, which decides what covers what. */
function getPointNearestSpine(
  projection: Projection,
  spine: Vector3,
  start: Vector3,
  end: Vector3,
): Vector3 {
  'worklet';
  const startOffset = getDotProduct(subtractVectors(start, spine), projection.right);
  const endOffset = getDotProduct(subtractVectors(end, spine), projection.right);
  const fraction = startOffset === endOffset ? 0 : startOffset / (startOffset - endOffset);
  return interpolatePoint(start, end, clampNumber(fraction, 0, 1));
}

function createSleeveShape(projection: Projection, shoulder: Vector3, hem: Vector3): CelShape {
  'worklet';
  const shape = createCelShape();
  const axis = getDirection(subtractVectors(hem, shoulder));
  const across = getDirection(getCrossProduct(axis, projection.forward));
  const shoulderPoint = projectPoint(projection, shoulder);
  const axes = {
    u: projectVector(projection, shoulderPoint, across),
    v: projectVector(projection, shoulderPoint, getCrossProduct(axis, across)),
  };
  const hemPoint = projectPoint(projection, hem);
  const top = createSection(shoulderPoint, axes, SHOULDER_RADIUS, SHOULDER_RADIUS, SHADE_FRACTION);
  const bottom = createSection(hemPoint, axes, SLEEVE_RADIUS, SLEEVE_RADIUS, SHADE_FRACTION);
  addOpenJoint(shape, createSphere(shoulderPoint, SHOULDER_RADIUS, SHADE_FRACTION));
  addSection(shape, bottom);
  shape.shade += traceTubeSides([top.outline, bottom.outline]);
  shape.lit += traceTubeSides([top.lit, bottom.lit]);
  return shape;
}

function createUpperArmParts(
  context: DrawContext,
  shoulder: Vector3,
  elbow: Vector3,
  order: number,
  isOverForearm: boolean,
): Part[] {
  'worklet';
  const { projection, palette } = context;
  const hem = interpolatePoint(shoulder, elbow, SLEEVE_FRACTION);
  const elbowSphere = projectSphere(projection, elbow, ELBOW_RADIUS);
  const biceps = projectSphere(projection, hem, 0.042);
  const skin = createCelShape();
  addSphere(skin, biceps);
  addBand(skin, biceps, elbowSphere);
  (isOverForearm ? addOpenJoint : addSphere)(skin, elbowSphere);
  // An elbow that points at the eye comes out of the sleeve in front of it.
  const axis = getDirection(subtractVectors(elbow, shoulder));
  const isSkinOverSleeve = getDotProduct(axis, projection.forward) < -0.7;
  const sleeve = createSleeveShape(projection, shoulder, hem);
  return [
    createCelPart(order, skin, palette.skin),
    createCelPart(order + (isSkinOverSleeve ? -1e-5 : 1e-5), sleeve, palette.shirt),
  ];
}

function addForearm(shape: CelShape, elbow: Sphere, muscle: Sphere, hand: Hand): void {
  'worklet';
  addLimb(shape, [elbow, muscle]);
  addBand(shape, muscle, hand.wrist);
  addOpenJoint(shape, hand.wrist);
}

export function createArmParts(
  context: DrawContext,
  pose: JugglerPose,
  chest: Basis,
  side: Side,
  propPositions: Vector3[],
): Part[] {
  'worklet';
  const { projection, palette } = context;
  const shoulder = getShoulderCenter(chest, side);
  const elbow = side < 0 ? pose.leftElbow : pose.rightElbow;
  const palm = side < 0 ? pose.leftHand : pose.rightHand;
  const handBasis = createHandBasis(palm, elbow, chest, side);
  const wrist = getWorldPoint(handBasis, WRIST_POSITION.x, WRIST_POSITION.y, WRIST_POSITION.z);
  const screenBasis = projectBasis(projection, handBasis);
  const palmDepth = screenBasis.origin.depth;
  const openness = getOpenness(palm, propPositions);
  const hand = createHand(screenBasis, openness);
  const elbowSphere = projectSphere(projection, elbow, ELBOW_RADIUS);
  const muscle = projectSphere(projection, interpolatePoint(elbow, wrist, 0.24), 0.037);

  const towardEye = { x: projection.right.y, y: -projection.right.x, z: 0 };
  const upperArmMiddle = interpolatePoint(shoulder, elbow, 0.4);
  const upperArmOrder = getOrder(
    getBand(context, addScaledVector(upperArmMiddle, towardEye, UPPER_ARM_DEPTH_BIAS)),
    elbowSphere.depth,
  );
  const handBand = getBand(context, palm);
  const forearmBand = getBand(context, getPointNearestSpine(projection, chest.origin, elbow, palm));
  const isJoined = forearmBand === handBand && hand.wrist.depth > palmDepth;
  const handOrder = getOrder(handBand, palmDepth + GRIP_DEPTH);
  const forearmOrder = isJoined ? handOrder : getOrder(forearmBand, hand.wrist.depth);
  const isOverForearm = upperArmOrder > forearmOrder;
  const parts = createUpperArmParts(context, shoulder, elbow, upperArmOrder, isOverForearm);

  const forearm = createCelShape();
  (isOverForearm ? addSphere : addOpenJoint)(forearm, elbowSphere);
  addForearm(forearm, elbowSphere, muscle, hand);
  const handShape = isJoined ? forearm : createCelShape();
  addHand(handShape, hand);
  parts.push(createCelPart(handOrder, handShape, palette.skin));
  if (!isJoined) {
    parts.push(createCelPart(forearmOrder, forearm, palette.skin));
  }

  if (openness < 1) {
    const grip = createCelShape();
    addNearDigits(grip, hand, palmDepth);
    parts.push(createCelPart(getOrder(handBand, palmDepth - GRIP_DEPTH), grip, palette.skin));
  }
  return parts;
}
