import type { ParseFailure } from './types';

/** Centimetres from the hands' rest position: x outward on that hand's side, y forward, z up. */
export interface HandPoint {
  x: number;
  y: number;
  z: number;
}

/** One hand's path from its throw to its next throw. */
export interface HandEntry {
  /** Time slots in order; `null` is a `-`. The throw (index 0) and the catch are never `null`. */
  points: (HandPoint | null)[];
  /** Index of the catch in `points`. Later points are the carry. */
  catchIndex: number;
}

/** Degrees and world centimetres; z is the hands' rest height. */
export interface BodyPoint {
  angle: number;
  x: number;
  y: number;
  z: number;
}

/** The time slots of one beat; `null` is interpolated. An empty beat is `[null]`. */
export type BodyEntry = (BodyPoint | null)[];

/** Each outer array has one sequence per written juggler and is reused cyclically. */
export interface Coordinates {
  hands?: HandEntry[][];
  body?: BodyEntry[][];
}

export type CoordinatesAnalysis = { isValid: true; coordinates: Coordinates } | ParseFailure;
