import { addScaledVector, getDistance, type Vector3 } from '../math/vector';
import { toWorldSpace } from '../motion/bodySpace';
import { GRAVITY } from '../motion/dimensions';
import type { BodyPlacement } from '../motion/poseTypes';
import { getApexTime, sampleArcPosition } from '../motion/sampleFlight';
import { sampleBodyPlacement, sampleHandPosition } from '../motion/samplePose';
import type { FlightArc, Timeline } from '../motion/timelineTypes';

export interface BoundingSphere {
  center: Vector3;
  radius: number;
}

/** Spheres whose convex hull contains everything that is drawn at any time in a pattern. */
export interface Extents {
  /** The props, the hands and the bodies from the hips up. */
  upperSpheres: BoundingSphere[];
  /** The feet and the shadows. */
  floorSpheres: BoundingSphere[];
}

/** Spheres of one size whose centres round to the same multiple of this length are stored once. */
const GRID_SIZE = 0.02;
/** The radix of a cell's key: more cells than any scene spans along x or y. */
const GRID_RADIX = 10_000;
/** More cells than the largest radius. */
const RADIUS_RADIX = 32;
const PROP_CLEARANCE = 0.07;
const HAND_CLEARANCE = 0.14;
const HAND_SAMPLES_PER_BEAT = 6;
const BODY_SAMPLES_PER_BEAT = 4;
const MAX_SAMPLE_COUNT = 3000;

/** In body space: the head with a margin for the lean, and the elbows. */
const BODY_SPHERES: BoundingSphere[] = [
  { center: { x: -0.08, y: 0.03, z: 1.62 }, radius: 0.17 },
  { center: { x: 0.08, y: 0.03, z: 1.62 }, radius: 0.17 },
  { center: { x: -0.24, y: 0, z: 1.22 }, radius: 0.3 },
  { center: { x: 0.24, y: 0, z: 1.22 }, radius: 0.3 },
];
const FOOT_CLEARANCE = 0.06;
/** Half the side of the square under a body that holds its feet and its shadow. */
const STANDING_REACH = 0.23;
/** The same with a margin for bent knees, and for the turn between two samples. */
const WALKING_REACH = 0.34;

function getSampleTimes(timeline: Timeline, samplesPerBeat: number): number[] {
  const count = Math.min(MAX_SAMPLE_COUNT, timeline.loopBeatCount * samplesPerBeat);
  return Array.from({ length: count }, (_, index) => (index * timeline.loopDuration) / count);
}

/** Returns the Bézier control points of the arc's rising and falling halves, which enclose it. */
function getArcHull(arc: FlightArc): Vector3[] {
  const { startPosition, startVelocity, duration } = arc;
  const apexTime = getApexTime(arc);
  const apexVelocity = { ...startVelocity, z: startVelocity.z - GRAVITY * apexTime };
  return [
    startPosition,
    addScaledVector(startPosition, startVelocity, apexTime / 2),
    addScaledVector(sampleArcPosition(arc, apexTime), apexVelocity, (duration - apexTime) / 2),
    sampleArcPosition(arc, duration),
  ];
}

function getFootPoints(body: BodyPlacement, reach: number): Vector3[] {
  return [-reach, reach].flatMap(x =>
    [-reach, reach].map(y => ({ ...toWorldSpace(body, { x, y, z: 0 }), z: 0 })),
  );
}

function addBoundingSphere(
  spheres: Map<number, BoundingSphere>,
  center: Vector3,
  radius: number,
): void {
  const x = Math.round(center.x / GRID_SIZE);
  const y = Math.round(center.y / GRID_SIZE);
  const z = Math.round(center.z / GRID_SIZE);
  const cellKey = (z * GRID_RADIX + y) * GRID_RADIX + x;
  spheres.set(cellKey * RADIUS_RADIX + Math.round(radius / GRID_SIZE), { center, radius });
}

export function measureExtents(timeline: Timeline): Extents {
  const upper = new Map<number, BoundingSphere>();
  const floor = new Map<number, BoundingSphere>();
  const addPropPoint = (point: Vector3, clearance: number): void => {
    addBoundingSphere(upper, point, clearance);
    addBoundingSphere(floor, { x: point.x, y: point.y, z: 0 }, FOOT_CLEARANCE);
  };

  for (const flight of timeline.flights) {
    flight.arcs.flatMap(getArcHull).forEach(point => addPropPoint(point, PROP_CLEARANCE));
  }
  timeline.jugglers.forEach(({ body: { isMoving } }, jugglerIndex) => {
    for (const time of getSampleTimes(timeline, HAND_SAMPLES_PER_BEAT)) {
      addPropPoint(sampleHandPosition(timeline, jugglerIndex, 'L', time), HAND_CLEARANCE);
      addPropPoint(sampleHandPosition(timeline, jugglerIndex, 'R', time), HAND_CLEARANCE);
    }
    for (const time of isMoving ? getSampleTimes(timeline, BODY_SAMPLES_PER_BEAT) : [0]) {
      const body = sampleBodyPlacement(timeline, jugglerIndex, time);
      for (const { center, radius } of BODY_SPHERES) {
        addBoundingSphere(upper, toWorldSpace(body, center), radius);
      }
      for (const point of getFootPoints(body, isMoving ? WALKING_REACH : STANDING_REACH)) {
        addBoundingSphere(floor, point, FOOT_CLEARANCE);
      }
    }
  });
  return { upperSpheres: [...upper.values()], floorSpheres: [...floor.values()] };
}

/** Returns a sphere that contains `spheres`, centred in the box of their centres. */
export function getEnclosingSphere(spheres: BoundingSphere[]): BoundingSphere {
  const getMiddle = (axis: keyof Vector3): number => {
    let min = Infinity;
    let max = -Infinity;
    for (const sphere of spheres) {
      min = Math.min(min, sphere.center[axis]);
      max = Math.max(max, sphere.center[axis]);
    }
    return (min + max) / 2;
  };
  const center = { x: getMiddle('x'), y: getMiddle('y'), z: getMiddle('z') };
  const radius = spheres.reduce(
    (max, sphere) => Math.max(max, getDistance(sphere.center, center) + sphere.radius),
    0,
  );
  return { center, radius };
}
