import type { Vector3 } from '../../motion/poseTypes';
import { getDotProduct } from '../../motion/vector';
import type { CelShape } from '../celShape';
import { addLimb, addSphere, createCelShape, createSphere, extendBounds } from '../celShape';
import type { ScreenBasis } from './basis';
import { getDirection, getScreenPoint, getScreenVector } from './basis';
import { traceSphereCap } from './sphereCap';

const HAIR_RADIUS = 0.109;

/** The hair is the union of these caps of the cranium: the crown and nape, and a swept fringe. */
const HAIR_CAPS = [
  { axis: getDirection({ x: 0, y: -0.72, z: 0.7 }), offset: -0.03 },
  { axis: getDirection({ x: 0.4, y: 0.32, z: 0.86 }), offset: 0.64 },
];

/** The spheres of the lock over the forehead, in the head's coordinates. */
export const QUIFF = [
  { x: 0.052, y: 0.035, z: 0.068, radius: 0.036 },
  { x: 0.005, y: 0.052, z: 0.088, radius: 0.042 },
  { x: -0.058, y: 0.062, z: 0.106, radius: 0.014 },
];

export function createHairShape(head: ScreenBasis, eyeDirection: Vector3): CelShape {
  'worklet';
  const hair = createCelShape();
  const sphere = createSphere(getScreenPoint(head, 0, -0.003, 0.004), HAIR_RADIUS, 0.1);
  const litCenter = { x: sphere.litX, y: sphere.litY };
  HAIR_CAPS.forEach(({ axis, offset }) => {
    const { x, y } = getScreenVector(head, axis.x, axis.y, axis.z);
    const screenAxis = { x, y, z: getDotProduct(axis, eyeDirection) };
    hair.shade += traceSphereCap(sphere, sphere.radius, screenAxis, offset);
    hair.lit += traceSphereCap(litCenter, sphere.litRadius, screenAxis, offset + 0.1);
  });
  extendBounds(hair, sphere, sphere.radius, sphere.radius);

  const quiff = QUIFF.map(({ x, y, z, radius }) =>
    createSphere(getScreenPoint(head, x, y, z), radius, 0.2),
  );
  addSphere(hair, quiff[0]);
  addLimb(hair, quiff);
  return hair;
}
