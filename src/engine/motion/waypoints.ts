import type { Hand } from '../notation/types';
import { getSideSign } from './bodySpace';
import { HAND_REST_HEIGHT } from './dimensions';
import type { Vector3 } from './poseTypes';
import type { Toss, Turn } from './schedule';
import { getMeanVector } from './vector';

export type EventKind = 'throw' | 'catch';

export const OPPOSITE_EVENT_KIND: Record<EventKind, EventKind> = { throw: 'catch', catch: 'throw' };

/** One prop of an event. */
export interface Slot {
  toss: Toss;
  /** How far the prop is in front of the hand, so that each toss of a multiplex keeps its plane. */
  depthOffset: number;
}

/** A real throw or catch of one or more props. */
export interface HandEvent {
  kind: EventKind;
  slots: Slot[];
  /** Props in the hand that take no part in the event. */
  retainedCount: number;
}

/** A point in body space that a hand passes through. A hand's waypoints span less than one loop. */
export interface Waypoint {
  beat: number;
  position: Vector3;
  event: HandEvent | null;
  /** How far the hand may rise above `position`, and dip below it, on the segments beside it. */
  maxRise: number;
  maxDip: number;
}

export function createWaypoint(
  beat: number,
  position: Vector3,
  event: HandEvent | null = null,
): Waypoint {
  return { beat, position, event, maxRise: Infinity, maxDip: Infinity };
}

const REST_OUTWARD = 0.22;
export const REST_DEPTH = 0.25;
/** How far two mirror-image flights each move from their common plane, so that they do not meet. */
export const MIRROR_OFFSET = 0.04;

export function getRestPosition(hand: Hand): Vector3 {
  return { x: getSideSign(hand) * REST_OUTWARD, y: REST_DEPTH, z: HAND_REST_HEIGHT };
}

/** Synchronous crossings and crossing bounces fly further out from the right hand than the left. */
export function getMirrorDepthOffset(toss: Toss): number {
  const isCrossing = toss.fromJuggler === toss.toJuggler && toss.fromHand !== toss.toHand;
  return isCrossing && (toss.isSynchronous || toss.bounces > 0)
    ? getSideSign(toss.fromHand) * MIRROR_OFFSET
    : 0;
}

export function getEventTosses(turn: Turn, kind: EventKind): Toss[] {
  return kind === 'throw' ? turn.throws : turn.catches;
}

/** Returns the turn's throw or catch at the mean position of its tosses, or `null` without any. */
export function createEventWaypoint(
  turn: Turn,
  kind: EventKind,
  beat: number,
  getTossPosition: (toss: Toss) => Vector3,
): Waypoint | null {
  const tosses = getEventTosses(turn, kind);
  if (tosses.length === 0) {
    return null;
  }
  const tossPositions = tosses.map(getTossPosition);
  const position = getMeanVector(tossPositions);
  const slots = tosses.map((toss, index) => ({
    toss,
    depthOffset: tossPositions[index].y - position.y,
  }));
  const dwellPropCount = turn.retainedCount + turn.throws.length;
  return createWaypoint(beat, position, {
    kind,
    slots,
    retainedCount: dwellPropCount - tosses.length,
  });
}
