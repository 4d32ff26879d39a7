import type { Vector3 } from '../../motion/poseTypes';
import type { CelShape, Section, Sphere } from '../celShape';
import {
  SHADE_FRACTION,
  addLimb,
  addSphere,
  addTube,
  createCelShape,
  createSection,
  createSphere,
} from '../celShape';
import type { Projection } from '../projection';
import { projectPoint } from '../projection';
import type { Basis, ScreenBasis } from './basis';
import { getScreenPoint, getWorldPoint, projectBasis } from './basis';
import type { Side } from './gait';
import type { Skeleton } from './skeleton';

export const SHOULDER_RADIUS = 0.056;
const TORSO_SHADE_FRACTION = 0.24;

/** The centre of the drawn shoulder, inside and below the joint so that the shoulders slope. */
export function getShoulderCenter(chest: Basis, side: Side): Vector3 {
  'worklet';
  return getWorldPoint(chest, side * 0.166, 0, -0.03);
}

function getTorsoSection(
  basis: ScreenBasis,
  y: number,
  z: number,
  halfWidth: number,
  halfDepth: number,
): Section {
  'worklet';
  const axes = { u: basis.right, v: basis.forward };
  const center = getScreenPoint(basis, 0, y, z);
  return createSection(center, axes, halfWidth, halfDepth, TORSO_SHADE_FRACTION);
}

export function createTorsoShape(projection: Projection, skeleton: Skeleton): CelShape {
  'worklet';
  const shape = createCelShape();
  const pelvis = projectBasis(projection, skeleton.pelvis);
  const chest = projectBasis(projection, skeleton.chest);
  addTube(shape, [
    getTorsoSection(pelvis, 0, 0.005, 0.157, 0.108),
    getTorsoSection(chest, 0.004, -0.33, 0.138, 0.096),
    getTorsoSection(chest, 0.004, -0.15, 0.157, 0.11),
    getTorsoSection(chest, -0.004, -0.025, 0.158, 0.082),
  ]);

  const getShoulder = (side: Side): Sphere =>
    createSphere(
      projectPoint(projection, getShoulderCenter(skeleton.chest, side)),
      SHOULDER_RADIUS,
      SHADE_FRACTION,
    );
  const leftShoulder = getShoulder(-1);
  const neckBase = createSphere(getScreenPoint(chest, 0, -0.008, -0.012), 0.078, SHADE_FRACTION);
  addSphere(shape, leftShoulder);
  addLimb(shape, [leftShoulder, neckBase, getShoulder(1)]);
  return shape;
}
