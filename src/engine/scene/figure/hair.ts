import type { Vector3 } from '../../motion/poseTypes';
import { getDotProduct } from '../../motion/vector';
import type { CelShape } from '../celShape';
import { addLimb, addSphere, createCelShape, createSphere, extendBounds } from '../celShape';
import type { ScreenBasis } from './basis';
import { getDirection, getScreenPoint, getScreenVector } from './basis';
import { traceSphereCap } from './sphereCap';

/** Caps of spheres in the head's coordinates: the back and sides, then the crown and the fringe. */
const CAPS = [
  { height: 0, radius: 0.103, axis: getDirection({ x: 0, y: -1, z: 0.32 }), offset: 0.1 },
  { height: 0.008, radius: 0.106, axis: getDirection({ x: 0.1, y: -0.42, z: 1 }), offset: 0.02 },
];
/** The lit hair stops short of the hairline by this fraction of the radius. */
const HAIRLINE_SHADE_WIDTH = 0.07;

/** The spheres of the lock over the forehead. */
export const QUIFF = [
  { x: 0.034, y: 0.012, z: 0.072, radius: 0.05 },
  { x: 0.008, y: 0.064, z: 0.086, radius: 0.044 },
  { x: -0.04, y: 0.076, z: 0.09, radius: 0.032 },
  { x: -0.082, y: 0.086, z: 0.104, radius: 0.008 },
];

export function createHairShape(head: ScreenBasis, eyeDirection: Vector3): CelShape {
  'worklet';
  const hair = createCelShape();
  CAPS.forEach(({ height, radius, axis, offset }) => {
    const sphere = createSphere(getScreenPoint(head, 0, 0, height), radius, 0.03);
    const litCenter = { x: sphere.litX, y: sphere.litY };
    const { x, y } = getScreenVector(head, axis.x, axis.y, axis.z);
    const screenAxis = { x, y, z: getDotProduct(axis, eyeDirection) };
    const litOffset = offset + HAIRLINE_SHADE_WIDTH;
    hair.shade += traceSphereCap(sphere, sphere.radius, screenAxis, offset);
    hair.lit += traceSphereCap(litCenter, sphere.litRadius, screenAxis, litOffset);
    extendBounds(hair, sphere, sphere.radius, sphere.radius);
  });

  const quiff = QUIFF.map(({ x, y, z, radius }) =>
    createSphere(getScreenPoint(head, x, y, z), radius, 0.08),
  );
  addSphere(hair, quiff[0]);
  addLimb(hair, quiff);
  return hair;
}
