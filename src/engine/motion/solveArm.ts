// Two-bone inverse kinematics in chest space: body space moved to the midpoint of the shoulders and
// turned with them. The elbow lies on a circle about the line from shoulder to hand. Its direction
// is chosen for an arm that points forward, and parallel-transported to the real direction d:
//
//   b' = b − (d·b)/(1 + d·f)·(d + f)        f = (0, 1, 0)
//
// That is continuous for every d except straight backward, which a shoulder cannot reach. A
// projected pole vector would have a second singularity, inside the space where hands juggle.

import { clampNumber, getSmoothstep, saturateNumber } from '../math/scalar';
import {
  addScaledVector,
  getLength,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../math/vector';
import {
  ARM_REACH,
  FOREARM_LENGTH,
  HAND_REST_HEIGHT,
  SHOULDER_HALF_WIDTH,
  SHOULDER_HEIGHT,
  TORSO_HALF_DEPTH,
  TORSO_HALF_WIDTH,
  UPPER_ARM_LENGTH,
} from './dimensions';

const SHRUG_PER_HAND_HEIGHT = 0.07;
const MAX_SHRUG = 0.05;

/** Past this the arm stretches, because the elbow's speed is unbounded as an arm straightens. */
const MAX_UNSTRETCHED_DISTANCE = ARM_REACH - 0.005;
// The shoulder slides toward a distant hand, so that the arm's span approaches that limit smoothly.
// It slides only in y and z, so the distance between the shoulders in x is constant.
const PROTRACTION_START_DISTANCE = 0.55;
const PROTRACTION_SPAN_RANGE = MAX_UNSTRETCHED_DISTANCE - PROTRACTION_START_DISTANCE;
const MAX_PROTRACTION = 0.12;
/** A hand nearer to the shoulder than this shortens the arm, which cannot fold any further. */
const MIN_UNSHORTENED_DISTANCE = 0.12;
/** Keeps the transport finite for a hand that is exactly on or behind its shoulder. */
const EPSILON = 1e-9;

// The swivel is the elbow's angle outward from straight down, in radians.
const REST_SWIVEL = 0.32;
const CROSSING_SWIVEL = 0.95;
const CROSSING_START_OUTWARD = 0.14;
const CROSSING_FULL_OUTWARD = -0.2;

const ELBOW_RADIUS = 0.02;

const UPPER_ARM_LENGTH_SQUARED = UPPER_ARM_LENGTH ** 2;
const FOREARM_LENGTH_SQUARED = FOREARM_LENGTH ** 2;

interface ArmJoints {
  shoulder: Vector3;
  elbow: Vector3;
}

function getShoulderPosition(hand: Vector3, sideSign: number, tilt: number): Vector3 {
  'worklet';
  const handLift = hand.z + SHOULDER_HEIGHT - HAND_REST_HEIGHT;
  const x = sideSign * SHOULDER_HALF_WIDTH;
  const z = saturateNumber(SHRUG_PER_HAND_HEIGHT * handLift, MAX_SHRUG) - tilt * x;
  const shoulder = { x, y: 0, z };
  const toHand = subtractVectors(hand, shoulder);
  const distance = getLength(toHand);
  if (distance <= PROTRACTION_START_DISTANCE) {
    return shoulder;
  }
  const excess = distance - PROTRACTION_START_DISTANCE;
  const span = PROTRACTION_START_DISTANCE + saturateNumber(excess, PROTRACTION_SPAN_RANGE);
  const sagittalDistance = Math.hypot(toHand.y, toHand.z) + EPSILON;
  const sagittalSpan = Math.sqrt(Math.max(0, span * span - toHand.x * toHand.x));
  const fraction = Math.min(sagittalDistance - sagittalSpan, MAX_PROTRACTION) / sagittalDistance;
  return { x, y: fraction * toHand.y, z: z + fraction * toHand.z };
}

/** A crossing arm lifts its elbow outward to clear the chest, or turns it inward to pass behind. */
function getSwivel(hand: Vector3, sideSign: number): number {
  'worklet';
  const crossing = getSmoothstep(sideSign * hand.x, CROSSING_START_OUTWARD, CROSSING_FULL_OUTWARD);
  return REST_SWIVEL + CROSSING_SWIVEL * crossing * clampNumber(hand.y / TORSO_HALF_DEPTH, -1, 1);
}

function getBendDirection(armDirection: Vector3, swivel: number, sideSign: number): Vector3 {
  'worklet';
  const x = sideSign * Math.sin(swivel);
  const z = -Math.cos(swivel);
  const alignment = armDirection.x * x + armDirection.z * z;
  const factor = alignment / (1 + armDirection.y + EPSILON);
  return { x: x - factor * armDirection.x, y: -alignment, z: z - factor * armDirection.z };
}

/** Moves an elbow that custom coordinates would put inside the torso out to its surface. */
function projectElbowOutOfTorso(elbow: Vector3): Vector3 {
  'worklet';
  const relativeX = elbow.x / (TORSO_HALF_WIDTH + ELBOW_RADIUS);
  const relativeY = elbow.y / (TORSO_HALF_DEPTH + ELBOW_RADIUS);
  const relativeRadius = Math.sqrt(relativeX * relativeX + relativeY * relativeY);
  if (relativeRadius >= 1) {
    return elbow;
  }
  const factor = 1 / (relativeRadius + EPSILON);
  return { x: elbow.x * factor, y: elbow.y * factor, z: elbow.z };
}

/**
 * `hand` and the result are in chest space. `tilt` is how far the shoulders fall per metre of x.
 */
export function solveArm(hand: Vector3, sideSign: number, tilt: number): ArmJoints {
  'worklet';
  const shoulder = getShoulderPosition(hand, sideSign, tilt);
  const toHand = subtractVectors(hand, shoulder);
  const distance = getLength(toHand) + EPSILON;
  const armDirection = scaleVector(toHand, 1 / distance);

  // Solve the triangle at a distance that the arm can span, and scale it to the real distance.
  const span = clampNumber(distance, MIN_UNSHORTENED_DISTANCE, MAX_UNSTRETCHED_DISTANCE);
  const stretch = distance / span;
  const alongLength =
    (span * span + UPPER_ARM_LENGTH_SQUARED - FOREARM_LENGTH_SQUARED) / (2 * span);
  const bendLength = Math.sqrt(UPPER_ARM_LENGTH_SQUARED - alongLength * alongLength);

  const bendDirection = getBendDirection(armDirection, getSwivel(hand, sideSign), sideSign);
  const bendOrigin = addScaledVector(shoulder, armDirection, alongLength * stretch);
  const elbow = addScaledVector(bendOrigin, bendDirection, bendLength * stretch);
  return { shoulder, elbow: projectElbowOutOfTorso(elbow) };
}
