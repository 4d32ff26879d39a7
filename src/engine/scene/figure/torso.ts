import { includeBounds } from '../bounds';
import {
  addLimb,
  addSphere,
  addTube,
  createCelShape,
  createSection,
  createSphere,
  type CelShape,
  type Section,
} from '../celShape';
import type { Projection } from '../projection';
import { getScreenPoint, projectBasis, type ScreenBasis } from './basis';
import type { Skeleton } from './skeleton';
import type { UpperArm } from './upperArm';

const TORSO_SHADE_FRACTION = 0.19;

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

/** Creates the shirt: a tube from the hem to the chest, the shoulders and the sleeves. */
export function createTorsoShape(
  projection: Projection,
  skeleton: Skeleton,
  [leftArm, rightArm]: UpperArm[],
): CelShape {
  'worklet';
  const shape = createCelShape();
  const pelvis = projectBasis(projection, skeleton.pelvis);
  const chest = projectBasis(projection, skeleton.chest);
  addTube(shape, [
    getTorsoSection(pelvis, 0, 0.005, 0.156, 0.107),
    getTorsoSection(chest, 0.004, -0.32, 0.139, 0.097),
    getTorsoSection(chest, 0.004, -0.18, 0.153, 0.106),
    getTorsoSection(chest, -0.001, -0.065, 0.16, 0.098),
  ]);

  const neckBase = createSphere(getScreenPoint(chest, 0, -0.002, -0.042), 0.099, 0.17);
  addSphere(shape, leftArm.shoulderSphere);
  addLimb(shape, [leftArm.shoulderSphere, neckBase, rightArm.shoulderSphere]);
  [leftArm.sleeve, rightArm.sleeve].forEach(sleeve => {
    shape.shade += sleeve.shade;
    shape.lit += sleeve.lit;
    includeBounds(shape, sleeve);
  });
  return shape;
}
