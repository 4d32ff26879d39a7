/** Metres in world space: x sideways, y forward, z up, floor at z = 0. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export const ZERO_VECTOR: Vector3 = { x: 0, y: 0, z: 0 };
export const WORLD_UP: Vector3 = { x: 0, y: 0, z: 1 };

export function addVectors(first: Vector3, second: Vector3): Vector3 {
  'worklet';
  return { x: first.x + second.x, y: first.y + second.y, z: first.z + second.z };
}

export function subtractVectors(first: Vector3, second: Vector3): Vector3 {
  'worklet';
  return { x: first.x - second.x, y: first.y - second.y, z: first.z - second.z };
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  'worklet';
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

/** Returns `origin + factor · vector`. */
export function addScaledVector(origin: Vector3, vector: Vector3, factor: number): Vector3 {
  'worklet';
  return {
    x: origin.x + vector.x * factor,
    y: origin.y + vector.y * factor,
    z: origin.z + vector.z * factor,
  };
}

export function getDotProduct(first: Vector3, second: Vector3): number {
  'worklet';
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function getLength(vector: Vector3): number {
  'worklet';
  return Math.sqrt(vector.x * vector.x + vector.y * vector.y + vector.z * vector.z);
}

export function getDistance(first: Vector3, second: Vector3): number {
  'worklet';
  const x = first.x - second.x;
  const y = first.y - second.y;
  const z = first.z - second.z;
  return Math.sqrt(x * x + y * y + z * z);
}

export function isZeroVector({ x, y, z }: Vector3): boolean {
  return x === 0 && y === 0 && z === 0;
}

export function getMeanVector(vectors: Vector3[]): Vector3 {
  'worklet';
  return vectors.length === 1
    ? vectors[0]
    : scaleVector(vectors.reduce(addVectors), 1 / vectors.length);
}

/** Returns the unit vector along `vector`, or `WORLD_UP` for the zero vector. */
export function getDirection(vector: Vector3): Vector3 {
  'worklet';
  const length = getLength(vector);
  return length > 0 ? scaleVector(vector, 1 / length) : WORLD_UP;
}

/** Returns the unit vector along the component of `vector` at right angles to the unit `axis`. */
export function getPerpendicularDirection(vector: Vector3, axis: Vector3): Vector3 {
  'worklet';
  return getDirection(addScaledVector(vector, axis, -getDotProduct(vector, axis)));
}

export function interpolatePoint(start: Vector3, end: Vector3, fraction: number): Vector3 {
  'worklet';
  return addScaledVector(start, subtractVectors(end, start), fraction);
}

export function getCrossProduct(first: Vector3, second: Vector3): Vector3 {
  'worklet';
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}
