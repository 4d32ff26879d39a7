import { getSmoothstep } from '../../math/scalar';
import { getDirection, getDotProduct, type Vector3 } from '../../math/vector';
import { extendBounds } from '../bounds';
import { addLimb, addSphere, createCelShape, createSphere, type CelShape } from '../celShape';
import { getScreenPoint, getScreenVector, type ScreenBasis } from './basis';
import { traceSphereCap } from './sphereCap';

/** Caps of spheres in the head's coordinates: the back of the head, and the top. */
const CAPS = [
  {
    height: 0,
    radius: 0.103,
    axis: getDirection({ x: 0, y: -1, z: 0.58 }),
    offset: 0.1,
    maxRecession: 0.7,
  },
  {
    height: 0.008,
    radius: 0.107,
    axis: getDirection({ x: 0.06, y: -0.56, z: 1 }),
    offset: 0.04,
    maxRecession: 0.12,
  },
];
/** The lit hair stops short of the hairline by this fraction of the radius. */
const HAIRLINE_SHADE_WIDTH = 0.06;

/** Chains of spheres: a fringe swept across the forehead, and a lock that stands up behind it. */
const LOCKS = [
  [
    { x: -0.03, y: 0.062, z: 0.084, radius: 0.036 },
    { x: 0.024, y: 0.078, z: 0.068, radius: 0.036 },
    { x: 0.084, y: 0.06, z: 0.022, radius: 0.009 },
  ],
  [
    { x: 0.018, y: 0.028, z: 0.086, radius: 0.04 },
    { x: -0.036, y: 0.066, z: 0.096, radius: 0.031 },
    { x: -0.082, y: 0.092, z: 0.106, radius: 0.008 },
  ],
];

export function createHairShape(head: ScreenBasis, eyeDirection: Vector3): CelShape {
  'worklet';
  const hair = createCelShape();
  // Seen from under the chin, the jaw and the neck hide the nape, so the caps recede.
  const recession =
    getSmoothstep(-eyeDirection.z, -0.05, 0.45) * getSmoothstep(eyeDirection.y, -0.1, 0.4);
  CAPS.forEach(({ height, radius, axis, offset: fullOffset, maxRecession }) => {
    const offset = fullOffset + recession * maxRecession;
    const sphere = createSphere(getScreenPoint(head, 0, 0, height), radius, 0.03);
    const litCenter = { x: sphere.litX, y: sphere.litY };
    const { x, y } = getScreenVector(head, axis.x, axis.y, axis.z);
    const screenAxis = { x, y, z: getDotProduct(axis, eyeDirection) };
    const litOffset = offset + HAIRLINE_SHADE_WIDTH;
    hair.shade += traceSphereCap(sphere, sphere.radius, screenAxis, offset);
    hair.lit += traceSphereCap(litCenter, sphere.litRadius, screenAxis, litOffset);
    extendBounds(hair, sphere, sphere.radius, sphere.radius);
  });

  LOCKS.forEach(lock => {
    const spheres = lock.map(point => {
      // The hair is painted over the face, so a lock shrinks away as it passes behind the head.
      const facing = getDotProduct(getDirection(point), eyeDirection);
      const radius = point.radius * getSmoothstep(facing, -0.5, 0);
      return createSphere(getScreenPoint(head, point.x, point.y, point.z), radius, 0.08);
    });
    addSphere(hair, spheres[0]);
    addLimb(hair, spheres);
  });
  return hair;
}
