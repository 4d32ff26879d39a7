import { clampNumber } from '../../math/scalar';
import {
  addScaledVector,
  addVectors,
  getCrossProduct,
  getDirection,
  getPerpendicularDirection,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../../math/vector';
import { HIP_HEIGHT } from '../../motion/dimensions';
import type { JugglerPose } from '../../motion/poseTypes';
import type { Timeline } from '../../motion/timelineTypes';
import { createTurnedBasis, getLocalDirection, getWorldPoint, type Basis } from './basis';
import { sampleFoot } from './gait';

/** The parts of a figure that `JugglerPose` does not specify. */
export interface Skeleton {
  pelvis: Basis;
  /** Its origin is midway between the shoulders. */
  chest: Basis;
  /** Its origin is the centre of the cranium. */
  head: Basis;
  /** The direction in which the eyes look, in the pelvis's coordinates. */
  gaze: Vector3;
  leftFoot: Basis;
  rightFoot: Basis;
}

/** How much more a prop attracts the gaze for each metre of height, as an exponent. */
const GAZE_HEIGHT_PREFERENCE = 1.6;
const MAX_GAZE_HEIGHT = 2.5;
/** Added to the forward distance of the props, so that the head turns less than the eyes. */
const GAZE_FOCUS_DISTANCE = 0.62;
const MIN_HEAD_ELEVATION = -0.2;
const MAX_HEAD_ELEVATION = 0.5;

/** Returns a weighted mean of the props that favours high and near ones, and so moves smoothly. */
function getGazeTarget(eyes: Vector3, propPositions: Vector3[]): Vector3 {
  'worklet';
  const target = { x: 0, y: 0, z: 0 };
  let weightSum = 0;
  for (let index = 0; index < propPositions.length; index++) {
    const { x, y, z } = propPositions[index];
    const squaredDistance = (x - eyes.x) * (x - eyes.x) + (y - eyes.y) * (y - eyes.y);
    const height = Math.min(z - eyes.z, MAX_GAZE_HEIGHT);
    const weight = Math.exp(GAZE_HEIGHT_PREFERENCE * height) / (1 + squaredDistance);
    target.x += x * weight;
    target.y += y * weight;
    target.z += z * weight;
    weightSum += weight;
  }
  return weightSum > 0 ? scaleVector(target, 1 / weightSum) : eyes;
}

function createChest(pose: JugglerPose, pelvis: Basis): Basis {
  'worklet';
  const origin = scaleVector(addVectors(pose.leftShoulder, pose.rightShoulder), 0.5);
  const up = getDirection(subtractVectors(origin, pelvis.origin));
  const right = getPerpendicularDirection(
    subtractVectors(pose.rightShoulder, pose.leftShoulder),
    up,
  );
  return { origin, right, forward: getCrossProduct(up, right), up };
}

export function createSkeleton(
  timeline: Timeline,
  jugglerIndex: number,
  time: number,
  pose: JugglerPose,
  propPositions: Vector3[],
): Skeleton {
  'worklet';
  const { position, angle } = pose.body;
  const pelvis = createTurnedBasis({ ...position, z: position.z + HIP_HEIGHT }, angle, 0);
  const chest = createChest(pose, pelvis);

  const neckTop = getWorldPoint(chest, 0, 0.004, 0.13);
  const eyes = getWorldPoint(chest, 0, 0, 0.1);
  const target = getGazeTarget(eyes, propPositions);
  const focus = addScaledVector(target, pelvis.forward, GAZE_FOCUS_DISTANCE);
  const direction = getLocalDirection({ ...pelvis, origin: eyes }, focus);
  const turn = Math.asin(direction.x);
  const elevation = clampNumber(
    0.1 + 0.6 * Math.asin(direction.z),
    MIN_HEAD_ELEVATION,
    MAX_HEAD_ELEVATION,
  );
  const neck = createTurnedBasis(neckTop, angle - 0.7 * turn, elevation);
  const head = { ...neck, origin: getWorldPoint(neck, 0, 0.012, 0.088) };

  return {
    pelvis,
    chest,
    head,
    gaze: direction,
    leftFoot: sampleFoot(timeline, jugglerIndex, -1, time),
    rightFoot: sampleFoot(timeline, jugglerIndex, 1, time),
  };
}
