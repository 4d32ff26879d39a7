import {
  getCrossProduct,
  getDirection,
  getDotProduct,
  interpolatePoint,
  subtractVectors,
  type Vector3,
} from '../../math/vector';
import { extendBounds } from '../bounds';
import {
  addSection,
  addTubeSides,
  createCelShape,
  createSection,
  createSphere,
  SHADE_FRACTION,
  traceLitCircle,
  type CelShape,
  type Section,
  type Sphere,
} from '../celShape';
import { traceTubeSides } from '../pathData';
import { projectPoint, projectVector, type Projection, type ScreenPoint } from '../projection';
import { getWorldPoint, type Basis } from './basis';
import type { Side } from './gait';

export interface UpperArm {
  /** The centre of the drawn shoulder, inside and below the joint so that the shoulders slope. */
  shoulder: Vector3;
  elbow: Vector3;
  shoulderSphere: Sphere;
  elbowSphere: Sphere;
  /** From the sleeve's hem to the elbow, without the elbow. */
  skin: CelShape;
  /** The sleeve as a part of the shirt's silhouette. */
  sleeve: CelShape;
  /** The sleeve for painting over the torso. Its contour fades out toward the shoulder. */
  sleeveOverlay: CelShape;
  /** True when the arm points toward the eye, and so comes out of the sleeve in front of it. */
  isSleeveOpenToEye: boolean;
}

const SHOULDER_RADIUS = 0.058;
const SLEEVE_RADIUS = 0.053;
const BICEPS_RADIUS = 0.044;
const ELBOW_RADIUS = 0.037;
/** The share of the upper arm that the sleeve covers. */
const SLEEVE_FRACTION = 0.52;

export function createUpperArm(
  projection: Projection,
  chest: Basis,
  elbow: Vector3,
  side: Side,
): UpperArm {
  'worklet';
  const shoulder = getWorldPoint(chest, side * 0.162, 0, -0.036);
  const axis = getDirection(subtractVectors(elbow, shoulder));
  const sightLine = subtractVectors(shoulder, projection.eye);
  const across = getDirection(getCrossProduct(axis, sightLine));
  const shoulderPoint = projectPoint(projection, shoulder);
  const hemPoint = projectPoint(projection, interpolatePoint(shoulder, elbow, SLEEVE_FRACTION));
  const elbowPoint = projectPoint(projection, elbow);
  const axes = {
    u: projectVector(projection, hemPoint, across),
    v: projectVector(projection, hemPoint, getCrossProduct(axis, across)),
  };
  const getSection = (point: ScreenPoint, radius: number): Section =>
    createSection(point, axes, radius, radius, SHADE_FRACTION);

  const shoulderSphere = createSphere(shoulderPoint, SHOULDER_RADIUS, SHADE_FRACTION);
  const top = getSection(shoulderPoint, SHOULDER_RADIUS);
  const hem = getSection(hemPoint, SLEEVE_RADIUS);
  const sleeve = createCelShape();
  addSection(sleeve, hem);
  extendBounds(sleeve, shoulderSphere, shoulderSphere.radius, shoulderSphere.radius);
  const overlayShade = sleeve.shade + traceTubeSides([top.lit, hem.outline]);
  addTubeSides(sleeve, [top, hem]);

  const skin = createCelShape();
  const biceps = getSection(hemPoint, BICEPS_RADIUS);
  addSection(skin, biceps);
  addTubeSides(skin, [biceps, getSection(elbowPoint, ELBOW_RADIUS)]);

  return {
    shoulder,
    elbow,
    shoulderSphere,
    elbowSphere: createSphere(elbowPoint, ELBOW_RADIUS, SHADE_FRACTION),
    skin,
    sleeve,
    sleeveOverlay: {
      ...sleeve,
      shade: overlayShade,
      lit: sleeve.lit + traceLitCircle(shoulderSphere),
    },
    isSleeveOpenToEye: getDotProduct(axis, sightLine) < 0,
  };
}
