import type { Vector3 } from '../../motion/poseTypes';
import { formatPoint, traceEllipse } from '../pathData';
import { getSmoothstep } from '../../motion/scalar';
import type { ScreenBasis } from './basis';
import { getScreenPoint, getScreenVector } from './basis';
import type { Side } from './gait';

/** Metres by which the eyes move across the face for each unit of the gaze direction. */
const EYE_TRAVEL = 0.008;

/** Returns 1 for a feature that faces the eye, falling to 0 as it passes the silhouette. */
function getVisibility(normal: Vector3, eyeDirection: Vector3): number {
  'worklet';
  const facing = normal.x * eyeDirection.x + normal.y * eyeDirection.y + normal.z * eyeDirection.z;
  return getSmoothstep(facing, -0.05, 0.25);
}

/** Traces a crescent between two points of the face, whose edges bend toward two control points. */
function traceCrescent(
  head: ScreenBasis,
  start: Vector3,
  end: Vector3,
  control: Vector3,
  thickness: number,
): string {
  'worklet';
  const format = ({ x, y, z }: Vector3, rise: number): string => {
    const point = getScreenPoint(head, x, y, z + rise);
    return formatPoint(point.x, point.y);
  };
  const startPoint = format(start, 0);
  return `M${startPoint}Q${format(control, thickness)}${format(end, 0)}${format(control, -thickness)}${startPoint}z`;
}

function traceEye(head: ScreenBasis, eyeDirection: Vector3, gaze: Vector3, side: Side): string {
  'worklet';
  const visibility = getVisibility({ x: side * 0.42, y: 0.9, z: -0.1 }, eyeDirection);
  if (visibility === 0) {
    return '';
  }
  const x = side * 0.039 + gaze.x * EYE_TRAVEL;
  const eye = traceEllipse({
    center: getScreenPoint(head, x, 0.086, -0.016 + gaze.z * EYE_TRAVEL),
    u: getScreenVector(head, 0.0088 * visibility, -side * 0.0065 * visibility, 0),
    v: getScreenVector(head, 0, 0, 0.0135 * visibility),
  });
  const brow = traceCrescent(
    head,
    { x: side * 0.023, y: 0.093, z: 0.015 },
    { x: side * 0.06, y: 0.075, z: 0.01 },
    { x: side * 0.043, y: 0.087, z: 0.025 },
    0.005 * visibility,
  );
  return eye + brow;
}

/** Traces the eyes, brows and smile. Both directions are in the head's coordinates. */
export function traceFace(head: ScreenBasis, eyeDirection: Vector3, gaze: Vector3): string {
  'worklet';
  const mouthVisibility = getVisibility({ x: 0, y: 0.92, z: -0.38 }, eyeDirection);
  const mouth = traceCrescent(
    head,
    { x: -0.028, y: 0.087, z: -0.069 },
    { x: 0.028, y: 0.087, z: -0.069 },
    { x: 0, y: 0.098, z: -0.09 },
    0.008 * mouthVisibility,
  );
  return (
    traceEye(head, eyeDirection, gaze, -1) +
    traceEye(head, eyeDirection, gaze, 1) +
    (mouthVisibility > 0 ? mouth : '')
  );
}
