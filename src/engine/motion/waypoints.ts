import { DWELL_BEATS, HAND_REST_HEIGHT } from './dimensions';
import { getSideSign } from './bodySpace';
import type { Hand } from '../notation/types';
import type { Vector3 } from './poseTypes';
import type { Toss, Turn } from './schedule';

/** A real throw or catch of one or more props. */
export interface HandEvent {
  kind: 'throw' | 'catch';
  tosses: Toss[];
  /** Props in the hand that take no part in the event. */
  retainedCount: number;
}

/** A point in body space that a hand passes through. A hand's waypoints span less than one loop. */
export interface Waypoint {
  beat: number;
  position: Vector3;
  event: HandEvent | null;
}

const REST_OUTWARD = 0.22;
export const REST_DEPTH = 0.25;
/** How far each hand's mirror-image flights move from the common plane, so that they do not meet. */
const MIRROR_DEPTH_OFFSET = 0.04;

export function getRestPosition(hand: Hand): Vector3 {
  return { x: getSideSign(hand) * REST_OUTWARD, y: REST_DEPTH, z: HAND_REST_HEIGHT };
}

/** Synchronous crossings and crossing bounces fly further out from the right hand than the left. */
export function getMirrorDepthOffset(toss: Toss): number {
  const isCrossing = toss.fromJuggler === toss.toJuggler && toss.fromHand !== toss.toHand;
  return isCrossing && (toss.isSynchronous || toss.bounces > 0)
    ? getSideSign(toss.fromHand) * MIRROR_DEPTH_OFFSET
    : 0;
}

export function getThrowEvent({ throws, retainedCount }: Turn): HandEvent | null {
  return throws.length === 0 ? null : { kind: 'throw', tosses: throws, retainedCount };
}

export function getCatchEvent({ catches, throws, retainedCount }: Turn): HandEvent | null {
  return catches.length === 0
    ? null
    : {
        kind: 'catch',
        tosses: catches,
        retainedCount: retainedCount + throws.length - catches.length,
      };
}

export function getCatchBeat(turnBeat: number): number {
  return turnBeat - DWELL_BEATS;
}
