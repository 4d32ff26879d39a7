// A hand's coordinates: the origin is the centre of a held prop, x points to the thumb's side,
// y along the fingers and z out of the palm.
import { clampNumber, getSmoothstep } from '../../math/scalar';
import {
  WORLD_UP,
  addScaledVector,
  getCrossProduct,
  getDirection,
  getPerpendicularDirection,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../../math/vector';
import {
  addBand,
  addCapsules,
  createSphere,
  LOW_DETAIL_SCALE,
  SHADE_FRACTION,
  traceLitCapsule,
  traceShadeCapsule,
  type CelShape,
  type Sphere,
} from '../celShape';
import type { Projection, ScreenPoint } from '../projection';
import { getScreenPoint, getWorldPoint, projectBasis, type Basis } from './basis';
import type { Side } from './gait';

export interface ProjectedHand {
  position: Vector3;
  wristPosition: Vector3;
  /** The projection of `position`. */
  center: ScreenPoint;
  wrist: Sphere;
  /** The knuckle, middle joint and tip of the thumb, then of each finger. */
  digits: Sphere[][];
  isNearProp: boolean;
}

/** A joint's radius, its position around a prop, and how far it moves as the hand opens. */
interface Joint {
  radius: number;
  closed: Vector3;
  opening: Vector3;
}

type PointTuple = [x: number, y: number, z: number];

function createJoint(radius: number, closed: PointTuple, open: PointTuple): Joint {
  const [x, y, z] = closed;
  return {
    radius,
    closed: { x, y, z },
    opening: { x: open[0] - x, y: open[1] - y, z: open[2] - z },
  };
}

function createFinger(x: number, length: number, radius: number): Joint[] {
  return [
    createJoint(radius + 0.004, [x * 0.85, 0.004, -0.053], [x * 0.85, 0.004, -0.053]),
    createJoint(radius, [x * 1.04, 0.036 * length, -0.04], [x * 1.2, 0.048 * length, -0.047]),
    createJoint(radius * 0.9, [x, 0.046 * length, -0.016], [x * 1.45, 0.078 * length, -0.02]),
  ];
}

const THUMB = [
  createJoint(0.021, [0.014, -0.054, -0.044], [0.014, -0.054, -0.044]),
  createJoint(0.0148, [0.047, -0.024, -0.028], [0.053, -0.028, -0.034]),
  createJoint(0.012, [0.048, 0, -0.004], [0.072, -0.006, -0.012]),
];
const DIGITS = [
  THUMB,
  createFinger(0.033, 0.9, 0.012),
  createFinger(0.011, 1, 0.012),
  createFinger(-0.011, 0.97, 0.012),
  createFinger(-0.032, 0.78, 0.011),
];
/** Two broad fingers replace the four. */
const LOW_DETAIL_DIGITS = [
  THUMB,
  createFinger(0.02, 0.92, 0.019),
  createFinger(-0.02, 0.86, 0.019),
];

const WRIST_POSITION: Vector3 = { x: 0, y: -0.078, z: -0.044 };
const WRIST_RADIUS = 0.026;
const DIGIT_SHADE_FRACTION = 0.05;
/** The share of the forearm's slope that the palm takes on. */
const PALM_SLOPE_FACTOR = 0.5;
/** A raised hand keeps its palm up, where it does not hide the prop. */
const MAX_PALM_SLOPE = 0.1;
/** Distances from the nearest prop at which the hand is fully closed and fully open. */
const CLOSED_DISTANCE = 0.04;
const OPEN_DISTANCE = 0.15;

export function createHandBasis(hand: Vector3, elbow: Vector3, chest: Basis, side: Side): Basis {
  'worklet';
  // The chest's direction keeps the fingers' heading steady when the forearm is vertical.
  const heading = addScaledVector(subtractVectors(hand, elbow), chest.forward, 0.08);
  const level = getDirection({ x: heading.x, y: heading.y, z: 0 });
  const slope = clampNumber(getDirection(heading).z * PALM_SLOPE_FACTOR, -1, MAX_PALM_SLOPE);
  const forward = getDirection({ x: level.x, y: level.y, z: slope });
  const up = getPerpendicularDirection(WORLD_UP, forward);
  return { origin: hand, right: scaleVector(getCrossProduct(forward, up), side), forward, up };
}

/** Returns 0 for a hand that holds a prop, rising to 1 as the nearest prop leaves it. */
function getOpenness(hand: Vector3, propPositions: Vector3[]): number {
  'worklet';
  let minSquaredDistance = Infinity;
  for (let index = 0; index < propPositions.length; index++) {
    const x = propPositions[index].x - hand.x;
    const y = propPositions[index].y - hand.y;
    const z = propPositions[index].z - hand.z;
    minSquaredDistance = Math.min(minSquaredDistance, x * x + y * y + z * z);
  }
  return getSmoothstep(Math.sqrt(minSquaredDistance), CLOSED_DISTANCE, OPEN_DISTANCE);
}

export function createHand(
  projection: Projection,
  basis: Basis,
  propPositions: Vector3[],
): ProjectedHand {
  'worklet';
  const screenBasis = projectBasis(projection, basis);
  const openness = getOpenness(basis.origin, propPositions);
  const getSphere = ({ radius, closed, opening }: Joint): Sphere => {
    const x = closed.x + opening.x * openness;
    const y = closed.y + opening.y * openness;
    const z = closed.z + opening.z * openness;
    return createSphere(getScreenPoint(screenBasis, x, y, z), radius, DIGIT_SHADE_FRACTION);
  };
  const { x, y, z } = WRIST_POSITION;
  const digits = screenBasis.origin.scale < LOW_DETAIL_SCALE ? LOW_DETAIL_DIGITS : DIGITS;
  return {
    position: basis.origin,
    wristPosition: getWorldPoint(basis, x, y, z),
    center: screenBasis.origin,
    wrist: createSphere(getScreenPoint(screenBasis, x, y, z), WRIST_RADIUS, SHADE_FRACTION),
    digits: digits.map(joints => joints.map(getSphere)),
    isNearProp: openness < 1,
  };
}

/** Adds the palm and the digits, without the wrist. */
export function addHand(shape: CelShape, { wrist, digits }: ProjectedHand): void {
  'worklet';
  const [firstKnuckle] = digits[1];
  const [lastKnuckle] = digits[digits.length - 1];
  addBand(shape, wrist, firstKnuckle);
  addBand(shape, wrist, lastKnuckle);
  const [middleKnuckle] = digits[2];
  if (middleKnuckle !== lastKnuckle) {
    addBand(shape, wrist, middleKnuckle);
  }
  // This capsule covers the knuckle of every finger, but not that of the thumb.
  addCapsules(shape, [firstKnuckle, lastKnuckle], false);
  digits.forEach((joints, digitIndex) => addCapsules(shape, joints, digitIndex > 0));
}

/**
 * Traces the digits that are in front of the palm and of a held prop. With `hasContours` the
 * result is the shade of their tips and then the lit tone; without, only the lit tone.
 */
export function traceNearDigits({ digits, center }: ProjectedHand, hasContours: boolean): string[] {
  'worklet';
  let shade = '';
  let lit = '';
  digits.forEach(([knuckle, middle, tip]) => {
    if (middle.depth + tip.depth < 2 * center.depth) {
      lit += traceLitCapsule(knuckle, middle, false) + traceLitCapsule(middle, tip, true);
      shade += hasContours ? traceShadeCapsule(middle, tip, false) : '';
    }
  });
  return hasContours ? [shade, lit] : [lit];
}
