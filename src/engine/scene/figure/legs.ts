import { getSmoothstep, interpolateNumber } from '../../math/scalar';
import {
  addScaledVector,
  getDirection,
  getLength,
  getPerpendicularDirection,
  interpolatePoint,
  subtractVectors,
  type Vector3,
} from '../../math/vector';
import {
  addCapsules,
  addTube,
  createCelShape,
  createSection,
  createSphere,
  LOW_DETAIL_SCALE,
  SHADE_FRACTION,
  type CelShape,
  type Section,
  type Sphere,
} from '../celShape';
import { projectPoint, type Projection } from '../projection';
import {
  getLocalDirection,
  getScreenPoint,
  getWorldPoint,
  projectBasis,
  type Basis,
} from './basis';
import type { Side } from './gait';
import type { Skeleton } from './skeleton';

interface LegShapes {
  trousers: CelShape;
  shoes: CelShape;
}

/** The length of the thigh and of the shin. */
const BONE_LENGTH = 0.371;
const ANKLE_HEIGHT = 0.108;
/** The far leg of a figure seen from the side is mostly in shade, which sets it off from the near one. */
const HIDDEN_LEG_SHADE_FRACTION = 0.9;

/** Two-bone inverse kinematics with equal bones. A leg that cannot reach stays straight. */
function getKnee(hip: Vector3, ankle: Vector3, foot: Basis): Vector3 {
  'worklet';
  const offset = subtractVectors(ankle, hip);
  const halfLength = getLength(offset) / 2;
  const bend = Math.sqrt(Math.max(0, BONE_LENGTH * BONE_LENGTH - halfLength * halfLength));
  const bendDirection = getPerpendicularDirection(foot.forward, getDirection(offset));
  return addScaledVector(addScaledVector(hip, offset, 0.5), bendDirection, bend);
}

function addShoe(
  shape: CelShape,
  projection: Projection,
  foot: Basis,
  shadeFraction: number,
): void {
  'worklet';
  const basis = projectBasis(projection, foot);
  const getSphere = (y: number, z: number, radius: number): Sphere =>
    createSphere(getScreenPoint(basis, 0, y, z), radius, shadeFraction);
  const toe = getSphere(0.128, 0.04, 0.045);
  const heel = getSphere(-0.014, 0.042, 0.046);
  const ankle = getSphere(-0.006, 0.076, 0.04);
  addCapsules(shape, [heel, toe, ankle], false);
}

function addLeg(
  shapes: LegShapes,
  projection: Projection,
  skeleton: Skeleton,
  side: Side,
  shadeFraction: number,
): void {
  'worklet';
  const foot = side < 0 ? skeleton.leftFoot : skeleton.rightFoot;
  const hip = getWorldPoint(skeleton.pelvis, side * 0.066, 0, -0.075);
  const ankle = getWorldPoint(foot, 0, 0, ANKLE_HEIGHT);
  const knee = getKnee(hip, ankle, foot);
  const getSphere = (center: Vector3, radius: number): Sphere =>
    createSphere(projectPoint(projection, center), radius, shadeFraction);
  const spheres = [getSphere(hip, 0.085), getSphere(knee, 0.061)];
  if (projectPoint(projection, knee).scale >= LOW_DETAIL_SCALE) {
    const calf = interpolatePoint(knee, ankle, 0.36);
    spheres.push(getSphere(calf, 0.058));
  }
  spheres.push(getSphere(ankle, 0.042));
  addCapsules(shapes.trousers, spheres, false);
  addShoe(shapes.shoes, projection, foot, shadeFraction);
}

export function createLegShapes(projection: Projection, skeleton: Skeleton): LegShapes {
  'worklet';
  const shapes = { trousers: createCelShape(), shoes: createCelShape() };
  const eyeDirection = getLocalDirection(skeleton.pelvis, projection.eye);
  const nearSide = eyeDirection.x < 0 ? -1 : 1;
  const farShadeFraction = interpolateNumber(
    SHADE_FRACTION,
    HIDDEN_LEG_SHADE_FRACTION,
    getSmoothstep(Math.abs(eyeDirection.x), 0.55, 0.92),
  );
  addLeg(shapes, projection, skeleton, nearSide < 0 ? 1 : -1, farShadeFraction);
  addLeg(shapes, projection, skeleton, nearSide, SHADE_FRACTION);

  const basis = projectBasis(projection, skeleton.pelvis);
  const axes = { u: basis.right, v: basis.forward };
  const getSection = (z: number, halfWidth: number, halfDepth: number): Section =>
    createSection(getScreenPoint(basis, 0, 0, z), axes, halfWidth, halfDepth, SHADE_FRACTION);
  addTube(shapes.trousers, [getSection(0.025, 0.149, 0.1), getSection(-0.075, 0.152, 0.093)]);
  return shapes;
}
