// A hand's coordinates: the origin is the centre of a held prop, x points to the thumb's side,
// y along the fingers and z out of the palm.
import type { Vector3 } from '../../motion/poseTypes';
import { addScaledVector, scaleVector, subtractVectors } from '../../motion/vector';
import type { CelShape, Sphere } from '../celShape';
import { SHADE_FRACTION, addBand, addLimb, addOpenJoint, createSphere } from '../celShape';
import { getSmoothstep } from '../../motion/scalar';
import type { Basis, ScreenBasis } from './basis';
import {
  WORLD_UP,
  getCrossProduct,
  getDirection,
  getPerpendicularDirection,
  getScreenPoint,
} from './basis';
import type { Side } from './gait';

export interface Hand {
  wrist: Sphere;
  /** The knuckle, middle joint and tip of the thumb, then of each finger. */
  digits: Sphere[][];
}

/** A joint's radius, its position around a prop, and how far it moves as the hand opens. */
interface Joint {
  radius: number;
  closed: Vector3;
  opening: Vector3;
}

type Coordinates = [x: number, y: number, z: number];

function createJoint(radius: number, closed: Coordinates, open: Coordinates): Joint {
  const [x, y, z] = closed;
  return {
    radius,
    closed: { x, y, z },
    opening: { x: open[0] - x, y: open[1] - y, z: open[2] - z },
  };
}

function createFinger(x: number, length: number): Joint[] {
  return [
    createJoint(0.014, [x * 0.9, 0.004, -0.05], [x * 0.9, 0.004, -0.05]),
    createJoint(0.0112, [x * 1.05, 0.036 * length, -0.036], [x * 1.25, 0.044 * length, -0.046]),
    createJoint(0.0096, [x * 1.02, 0.044 * length, -0.012], [x * 1.5, 0.074 * length, -0.026]),
  ];
}

const DIGITS: Joint[][] = [
  [
    createJoint(0.02, [0.02, -0.048, -0.042], [0.02, -0.048, -0.042]),
    createJoint(0.0135, [0.046, -0.026, -0.026], [0.052, -0.03, -0.036]),
    createJoint(0.0108, [0.046, -0.002, -0.002], [0.074, -0.008, -0.018]),
  ],
  createFinger(0.031, 0.9),
  createFinger(0.0105, 1),
  createFinger(-0.0105, 0.97),
  createFinger(-0.031, 0.78),
];

export const WRIST_POSITION: Vector3 = { x: 0, y: -0.078, z: -0.042 };
const WRIST_RADIUS = 0.0245;
/** The share of the forearm's slope that the palm takes on. */
const PALM_SLOPE_FACTOR = 0.45;
/** Distances from the nearest prop at which the hand is fully closed and fully open. */
const CLOSED_DISTANCE = 0.04;
const OPEN_DISTANCE = 0.15;

export function createHandBasis(hand: Vector3, elbow: Vector3, chest: Basis, side: Side): Basis {
  'worklet';
  // The chest's direction keeps the fingers' heading steady when the forearm is vertical.
  const heading = addScaledVector(subtractVectors(hand, elbow), chest.forward, 0.08);
  const forward = getDirection({ ...heading, z: heading.z * PALM_SLOPE_FACTOR });
  const up = getPerpendicularDirection(WORLD_UP, forward);
  return { origin: hand, right: scaleVector(getCrossProduct(forward, up), side), forward, up };
}

/** Returns 0 for a hand that holds a prop, rising to 1 as the nearest prop leaves it. */
export function getOpenness(hand: Vector3, propPositions: Vector3[]): number {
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

export function createHand(basis: ScreenBasis, openness: number): Hand {
  'worklet';
  const getSphere = ({ radius, closed, opening }: Joint): Sphere => {
    const x = closed.x + opening.x * openness;
    const y = closed.y + opening.y * openness;
    const z = closed.z + opening.z * openness;
    return createSphere(getScreenPoint(basis, x, y, z), radius, 0.08);
  };
  const { x, y, z } = WRIST_POSITION;
  return {
    wrist: createSphere(getScreenPoint(basis, x, y, z), WRIST_RADIUS, SHADE_FRACTION),
    digits: DIGITS.map(joints => joints.map(getSphere)),
  };
}

export function addHand(shape: CelShape, { wrist, digits }: Hand): void {
  'worklet';
  addOpenJoint(shape, wrist);
  digits.forEach(joints => addLimb(shape, [wrist, joints[0], joints[1], joints[2]]));
  addBand(shape, digits[0][1], digits[1][0]);
}

/** Adds the digits that are nearer than `depth`: those that cover a held prop. */
export function addNearDigits(shape: CelShape, { digits }: Hand, depth: number): void {
  'worklet';
  digits.forEach(joints => {
    if (joints[1].depth + joints[2].depth < 2 * depth) {
      addOpenJoint(shape, joints[0]);
      addLimb(shape, joints);
    }
  });
}
