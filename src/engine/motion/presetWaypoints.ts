import type { HandPreset } from '../../types/trick';
import type { Hand } from '../notation/types';
import { getSideSign } from './bodySpace';
import { HAND_REST_HEIGHT } from './dimensions';
import type { Vector3 } from './poseTypes';
import type { HandSchedule, Toss } from './schedule';
import { getMeanVector } from './vector';
import {
  getCatchBeat,
  getCatchEvent,
  getMirrorDepthOffset,
  getRestPosition,
  getThrowEvent,
  type HandEvent,
  type Waypoint,
} from './waypoints';

export type BuiltInPreset = Exclude<HandPreset, 'custom'>;

// Distances outward from the centre line.
const INNER_OUTWARD = 0.07;
const OUTER_OUTWARD = 0.36;
const HAND_ACROSS_OUTWARD = 0.18;
const PASS_INNER_OUTWARD = 0.14;
const MULTIPLEX_OUTWARD_SHIFT = 0.04;

// Crossing and same-hand flights use different planes, which keeps them from colliding.
const CROSSING_DEPTH = 0.27;
const SAME_HAND_DEPTH = 0.195;
const PASS_DEPTH = 0.33;
const PASS_THROW_HEIGHT = HAND_REST_HEIGHT + 0.04;
const PASS_CATCH_HEIGHT = HAND_REST_HEIGHT + 0.16;

// The right hand throws under the left arm, and the left hand reaches over the right to catch.
const WINDMILL_SIDEWAYS = 0.18;
const WINDMILL_HEIGHT = HAND_REST_HEIGHT + 0.1;
const WINDMILL_DEPTHS: Record<Hand, number> = { R: 0.24, L: 0.33 };

const MAX_GAP_BEATS_WITHOUT_REST = 5;
/** Beats that a hand takes to reach its rest position, and to leave it. */
const REST_TRANSITION_BEATS = 2;

function getTossPosition(toss: Toss, event: HandEvent, hand: Hand, isReverse: boolean): Vector3 {
  const isThrow = event.kind === 'throw';
  const isInner = isThrow !== isReverse;
  const sideSign = getSideSign(hand);
  if (toss.fromJuggler !== toss.toJuggler) {
    return {
      x: sideSign * (isInner ? PASS_INNER_OUTWARD : OUTER_OUTWARD),
      y: PASS_DEPTH,
      z: isThrow ? PASS_THROW_HEIGHT : PASS_CATCH_HEIGHT,
    };
  }
  const isCrossing = toss.fromHand !== toss.toHand;
  const innerOutward = INNER_OUTWARD + (event.tosses.length > 1 ? MULTIPLEX_OUTWARD_SHIFT : 0);
  const scoopOutward = isInner ? innerOutward : OUTER_OUTWARD;
  return {
    x: sideSign * (toss.height === 1 && isCrossing ? HAND_ACROSS_OUTWARD : scoopOutward),
    y: (isCrossing ? CROSSING_DEPTH : SAME_HAND_DEPTH) + getMirrorDepthOffset(toss),
    z: HAND_REST_HEIGHT,
  };
}

function getEventPosition(event: HandEvent, hand: Hand, preset: BuiltInPreset): Vector3 {
  if (preset === 'windmill') {
    const x = event.kind === 'throw' ? -WINDMILL_SIDEWAYS : WINDMILL_SIDEWAYS;
    return { x, y: WINDMILL_DEPTHS[hand], z: WINDMILL_HEIGHT };
  }
  return getMeanVector(
    event.tosses.map(toss => getTossPosition(toss, event, hand, preset === 'reverse')),
  );
}

/** Returns the hand's real throws and catches, with a rest in each long gap between them. */
export function createPresetWaypoints(
  { hand, turns }: HandSchedule,
  preset: BuiltInPreset,
  loopBeatCount: number,
): Waypoint[] {
  const eventWaypoints: Waypoint[] = [];
  function addEvent(beat: number, event: HandEvent | null): void {
    if (event !== null) {
      eventWaypoints.push({ beat, position: getEventPosition(event, hand, preset), event });
    }
  }
  for (const turn of turns) {
    addEvent(getCatchBeat(turn.beat), getCatchEvent(turn));
    addEvent(turn.beat, getThrowEvent(turn));
  }

  const restPosition = getRestPosition(hand);
  if (eventWaypoints.length === 0) {
    return [{ beat: 0, position: restPosition, event: null }];
  }
  const waypoints: Waypoint[] = [];
  eventWaypoints.forEach((waypoint, index) => {
    const nextBeat = eventWaypoints[index + 1]?.beat ?? eventWaypoints[0].beat + loopBeatCount;
    waypoints.push(waypoint);
    if (nextBeat - waypoint.beat > MAX_GAP_BEATS_WITHOUT_REST) {
      waypoints.push(
        { beat: waypoint.beat + REST_TRANSITION_BEATS, position: restPosition, event: null },
        { beat: nextBeat - REST_TRANSITION_BEATS, position: restPosition, event: null },
      );
    }
  });
  return waypoints;
}
