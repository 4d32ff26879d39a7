import { clampNumber, getSmoothstep } from '../../math/scalar';
import {
  addScaledVector,
  getDotProduct,
  interpolatePoint,
  subtractVectors,
  type Vector3,
} from '../../math/vector';
import { createBounds, extendBounds } from '../bounds';
import {
  addBand,
  addLimb,
  addOpenJoint,
  addSphere,
  createCelShape,
  createSphere,
  LOW_DETAIL_SCALE,
  SHADE_FRACTION,
  type CelShape,
  type Sphere,
} from '../celShape';
import { getBand, getOrder, type DrawContext } from '../drawContext';
import { createCelPart, type Part } from '../layers';
import { projectPoint, type Projection } from '../projection';
import { addHand, traceNearDigits, type ProjectedHand } from './hand';
import type { UpperArm } from './upperArm';

export interface Arm {
  upperArm: UpperArm;
  hand: ProjectedHand;
  /** A point of the juggler's spine. */
  spine: Vector3;
  /** The band that the juggler's body closes. */
  bodyBand: number;
}

const FOREARM_RADIUS = 0.039;
/** An arm beside its torso is drawn over it until it is this far behind, so a twist cannot swap them. */
const SHOULDER_BIAS = 0.09;
const SLEEVE_DEPTH = 1e-5;
/** Metres by which a hand is ordered behind the prop that it holds, and its near digits in front. */
const GRIP_DEPTH = 0.004;
const GRIP_RADIUS = 0.06;
/** Pixels per metre above which the fingers are wide enough for contours of their own. */
const CLOSE_UP_SCALE = 290;
/** A wrist covers a held prop once it is this much nearer to the eye. */
const WRIST_CLEARANCE = 0.03;
/** A hand that appears nearer than this to its shoulder may cover the upper arm. */
const FOLDED_DISTANCE = 0.26;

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

/** Adds a joint. The bone that is painted first has its contour, and the other covers that. */
function addJoint(shape: CelShape, sphere: Sphere, isPaintedFirst: boolean): void {
  'worklet';
  (isPaintedFirst ? addSphere : addOpenJoint)(shape, sphere);
}

/** Adds the forearm between the elbow and the wrist, without those joints. */
function addForearm(shape: CelShape, projection: Projection, { upperArm, hand }: Arm): void {
  'worklet';
  const { elbow, elbowSphere } = upperArm;
  if (hand.center.scale < LOW_DETAIL_SCALE) {
    addBand(shape, elbowSphere, hand.wrist);
    return;
  }
  const musclePoint = projectPoint(projection, interpolatePoint(elbow, hand.wristPosition, 0.26));
  const muscle = createSphere(musclePoint, FOREARM_RADIUS, SHADE_FRACTION);
  addLimb(shape, [elbowSphere, muscle]);
  addBand(shape, muscle, hand.wrist);
}

function getUpperArmBand(context: DrawContext, { upperArm, spine }: Arm): number {
  'worklet';
  const { projection } = context;
  const { right } = projection;
  const point = getPointNearestSpine(projection, spine, upperArm.shoulder, upperArm.elbow);
  const sideDistance = Math.abs(getDotProduct(subtractVectors(point, spine), right));
  const bias = SHOULDER_BIAS * getSmoothstep(sideDistance, 0.1, 0.15);
  return getBand(context, addScaledVector(point, { x: right.y, y: -right.x, z: 0 }, bias));
}

function createGripPart({ palette }: DrawContext, hand: ProjectedHand, band: number): Part {
  'worklet';
  const { center } = hand;
  const hasContours = center.scale > CLOSE_UP_SCALE;
  const bounds = createBounds();
  extendBounds(bounds, center, GRIP_RADIUS * center.scale, GRIP_RADIUS * center.scale);
  return {
    order: getOrder(band, center.depth - GRIP_DEPTH),
    bounds,
    material: hasContours ? palette.skin : palette.grip,
    paths: traceNearDigits(hand, hasContours),
  };
}

export function createArmParts(context: DrawContext, arm: Arm): Part[] {
  'worklet';
  const { projection, palette } = context;
  const { upperArm, hand } = arm;
  const { elbow, elbowSphere, shoulderSphere } = upperArm;
  const { center, wrist } = hand;

  const upperArmBand = getUpperArmBand(context, arm);
  const forearmPoint = getPointNearestSpine(projection, arm.spine, elbow, hand.position);
  const forearmBand = getBand(context, forearmPoint);
  const handBand = getBand(context, hand.position);
  const upperArmOrder = getOrder(upperArmBand, (shoulderSphere.depth + elbowSphere.depth) / 2);
  const handOrder = getOrder(handBand, center.depth + GRIP_DEPTH);
  const forearmOrder = getOrder(
    forearmBand,
    wrist.depth > center.depth - WRIST_CLEARANCE ? center.depth + 2 * GRIP_DEPTH : wrist.depth,
  );

  addJoint(upperArm.skin, elbowSphere, upperArmOrder <= forearmOrder);
  const forearm = createCelShape();
  addJoint(forearm, elbowSphere, upperArmOrder > forearmOrder);
  addForearm(forearm, projection, arm);
  addJoint(forearm, wrist, forearmOrder <= handOrder);
  const palm = createCelShape();
  addJoint(palm, wrist, forearmOrder > handOrder);
  addHand(palm, hand);

  const reach = Math.hypot(center.x - shoulderSphere.x, center.y - shoulderSphere.y);
  const parts = [
    createCelPart(
      upperArmOrder,
      upperArm.skin,
      palette.skin,
      reach < FOLDED_DISTANCE * center.scale ? undefined : arm,
    ),
    createCelPart(forearmOrder, forearm, palette.skin, arm),
    createCelPart(handOrder, palm, palette.skin, arm),
  ];
  if (upperArmBand > arm.bodyBand) {
    const order = upperArmOrder + (upperArm.isSleeveOpenToEye ? -SLEEVE_DEPTH : SLEEVE_DEPTH);
    parts.push(createCelPart(order, upperArm.sleeveOverlay, palette.shirt));
  }
  if (hand.isNearProp || center.scale > CLOSE_UP_SCALE) {
    parts.push(createGripPart(context, hand, handBand));
  }
  return parts;
}
