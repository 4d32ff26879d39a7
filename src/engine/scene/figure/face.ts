import { getSmoothstep } from '../../math/scalar';
import { addScaledVector, getDotProduct, type Vector3 } from '../../math/vector';
import { formatPoint, traceEllipse } from '../pathData';
import { getScreenPoint, getScreenVector, type ScreenBasis } from './basis';
import type { Side } from './gait';

/** A curved line that is pointed at both ends, on the right half of the head or across its middle. */
interface Stroke {
  /** The head's surface normal there. */
  normal: Vector3;
  /** The cosine of the angle between `normal` and the camera below which the stroke is hidden. */
  minFacing: number;
  start: Vector3;
  end: Vector3;
  /** The control points of the two edges are `control ± spread`. */
  control: Vector3;
  spread: Vector3;
}

const BROW: Stroke = {
  normal: { x: 0.42, y: 0.9, z: 0.1 },
  minFacing: 0.1,
  start: { x: 0.025, y: 0.094, z: 0.011 },
  end: { x: 0.057, y: 0.079, z: 0.006 },
  control: { x: 0.043, y: 0.089, z: 0.018 },
  spread: { x: 0, y: 0, z: 0.0045 },
};
const EAR: Stroke = {
  normal: { x: 1, y: 0, z: 0 },
  minFacing: 0.6,
  start: { x: 0.099, y: 0.018, z: -0.01 },
  end: { x: 0.097, y: 0.02, z: -0.046 },
  control: { x: 0.102, y: -0.008, z: -0.016 },
  spread: { x: 0, y: 0.004, z: 0 },
};
const MOUTH: Stroke = {
  normal: { x: 0, y: 0.92, z: -0.38 },
  minFacing: 0.04,
  start: { x: -0.028, y: 0.089, z: -0.061 },
  end: { x: 0.028, y: 0.089, z: -0.061 },
  control: { x: 0, y: 0.098, z: -0.083 },
  spread: { x: 0, y: 0, z: 0.008 },
};
const EYE = { normal: { x: 0.42, y: 0.9, z: -0.1 }, minFacing: 0.08 };
/** Metres by which the eyes move across the face for each unit of the gaze direction. */
const EYE_TRAVEL = 0.008;

/** Returns 1 for a feature that faces the camera, falling to 0 as it passes the silhouette. */
function getVisibility(
  { normal, minFacing }: Pick<Stroke, 'normal' | 'minFacing'>,
  side: Side,
  eyeDirection: Vector3,
): number {
  'worklet';
  const facing = getDotProduct({ x: side * normal.x, y: normal.y, z: normal.z }, eyeDirection);
  return getSmoothstep(facing, minFacing, minFacing + 0.25);
}

function traceStroke(head: ScreenBasis, eyeDirection: Vector3, stroke: Stroke, side: Side): string {
  'worklet';
  const visibility = getVisibility(stroke, side, eyeDirection);
  if (visibility === 0) {
    return '';
  }
  const formatVertex = ({ x, y, z }: Vector3): string => {
    const point = getScreenPoint(head, side * x, y, z);
    return formatPoint(point.x, point.y);
  };
  const start = formatVertex(stroke.start);
  const outer = formatVertex(addScaledVector(stroke.control, stroke.spread, side * visibility));
  const inner = formatVertex(addScaledVector(stroke.control, stroke.spread, -side * visibility));
  return `M${start}Q${outer}${formatVertex(stroke.end)}${inner}${start}z`;
}

function traceEye(head: ScreenBasis, eyeDirection: Vector3, gaze: Vector3, side: Side): string {
  'worklet';
  const visibility = getVisibility(EYE, side, eyeDirection);
  if (visibility === 0) {
    return '';
  }
  const x = side * 0.039 + gaze.x * EYE_TRAVEL;
  return traceEllipse({
    center: getScreenPoint(head, x, 0.086, -0.018 + gaze.z * EYE_TRAVEL),
    u: getScreenVector(head, 0.0086 * visibility, -side * 0.006 * visibility, 0),
    v: getScreenVector(head, 0, 0, 0.0118 * visibility),
  });
}

/** Traces the eyes, brows, ears and smile. `eyeDirection` points at the camera, in head coordinates. */
export function traceFace(head: ScreenBasis, eyeDirection: Vector3, gaze: Vector3): string {
  'worklet';
  const traceHalf = (side: Side): string =>
    traceEye(head, eyeDirection, gaze, side) +
    traceStroke(head, eyeDirection, BROW, side) +
    traceStroke(head, eyeDirection, EAR, side);
  return traceHalf(-1) + traceHalf(1) + traceStroke(head, eyeDirection, MOUTH, 1);
}
