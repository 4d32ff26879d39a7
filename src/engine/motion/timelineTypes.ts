import type { Vector3 } from '../math/vector';
import type { Hand } from '../notation/types';
import type { BodyPlacement } from './poseTypes';

/** One span of a spline. `sampleSpline.ts` states the formula. */
export interface SplineSegment {
  startTime: number;
  duration: number;
  startPosition: Vector3;
  startVelocity: Vector3;
  /** `duration` for a Hermite segment, and less where the segment is clamped. */
  startHandleDuration: number;
  endPosition: Vector3;
  endVelocity: Vector3;
  endHandleDuration: number;
  /** Height added at the middle of the segment. */
  archHeight: number;
}

/** A periodic curve. The segments cover one `period` from the first segment's start time. */
export interface Spline {
  period: number;
  segments: SplineSegment[];
}

/** A parabola between the throw, floor contacts and the catch, in world space. */
export interface FlightArc {
  /** Seconds since the throw. */
  startTime: number;
  duration: number;
  startPosition: Vector3;
  startVelocity: Vector3;
}

/** A throw that leaves the hand. Held throws and 0s have no flight. */
export interface Flight {
  /** The siteswap height. */
  height: number;
  fromJuggler: number;
  fromHand: Hand;
  toJuggler: number;
  toHand: Hand;
  /** Seconds from the start of the loop. */
  throwTime: number;
  duration: number;
  /** One arc, plus one for each bounce. */
  arcs: FlightArc[];
}

interface FlightPhase {
  kind: 'flight';
  startTime: number;
  flightIndex: number;
}

export interface HeldPhase {
  kind: 'held';
  startTime: number;
  jugglerIndex: number;
  hand: Hand;
  /** The prop's offset from the hand in body space, or `null` when it is zero throughout. */
  offset: SplineSegment | null;
}

export type PropPhase = FlightPhase | HeldPhase;

/**
 * One cycle of the permutation that a loop applies to the props. Its `period` is one loop for each
 * of its props, and the phases cover that period from the first phase's start time.
 */
export interface Orbit {
  period: number;
  phases: PropPhase[];
}

export interface PropTrack {
  orbitIndex: number;
  /** Seconds by which the prop is ahead of its orbit's phases: a whole number of loops. */
  timeOffset: number;
}

interface StationaryBody {
  isMoving: false;
  placement: BodyPlacement;
}

/** Its splines are parameterised in beats, because the tempo depends on the body's height. */
export interface MovingBody {
  isMoving: true;
  position: Spline;
  /** The rotation vector, whose z component is the body's angle. */
  rotation: Spline;
  /** Radians gained in each period of `rotation`: a multiple of 2π. */
  anglePerPeriod: number;
}

export type BodyTrack = StationaryBody | MovingBody;

export interface JugglerTrack {
  body: BodyTrack;
  /** Body space: x to the juggler's right, y forward, z up from `BodyPlacement.position`. */
  handPaths: Record<Hand, Spline>;
  /** x and y are the lean of the shoulders' midpoint in metres, and z is their twist in radians. */
  posture: Spline;
}

/** One loop of a pattern as plain data. Time 0 is the throw on beat 0. */
export interface Timeline {
  beatsPerSecond: number;
  /**
   * Timeline seconds per real second at speed 1.0×. Below 1 when the tempo is too fast to follow.
   */
  playbackFactor: number;
  /** Beats until the hands and bodies repeat. */
  loopBeatCount: number;
  /** `loopBeatCount` in seconds. */
  loopDuration: number;
  propCount: number;
  jugglerCount: number;
  /** The flights that start during one loop, in order of `throwTime`. */
  flights: Flight[];
  orbits: Orbit[];
  /** Prop 0 is the first prop thrown. */
  props: PropTrack[];
  jugglers: JugglerTrack[];
}
