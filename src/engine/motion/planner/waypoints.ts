// A waypoint is a point that a hand passes through on a known beat. Where the hand throws or
// catches a toss, the waypoint has an event.

import { getMeanVector, type Vector3 } from '../../math/vector';
import type { Toss, Turn } from './createSchedule';

export type EventKind = 'throw' | 'catch';

export const OPPOSITE_EVENT_KIND: Record<EventKind, EventKind> = { throw: 'catch', catch: 'throw' };

/** One prop of an event. */
export interface EventSlot {
  toss: Toss;
  /** How far the prop is in front of the hand, so that each toss of a multiplex keeps its plane. */
  depthOffset: number;
}

/** The throw or the catch of one or more tosses. */
export interface HandEvent {
  kind: EventKind;
  slots: EventSlot[];
  /** Props in the hand that take no part in the event. */
  retainedCount: number;
}

/** A hand's waypoints are in order of `beat` and span less than one loop. */
export interface Waypoint {
  beat: number;
  /** In body space. */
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

/** Returns the turn's throw or catch at the mean position of its tosses, or `null` without any. */
export function createEventWaypoint(
  turn: Turn,
  kind: EventKind,
  beat: number,
  getTossPosition: (toss: Toss, isMultiplex: boolean) => Vector3,
): Waypoint | null {
  const tosses = kind === 'throw' ? turn.throws : turn.catches;
  if (tosses.length === 0) {
    return null;
  }
  const tossPositions = tosses.map(toss => getTossPosition(toss, tosses.length > 1));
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
