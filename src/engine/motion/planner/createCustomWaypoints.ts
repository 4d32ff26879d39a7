import type { Vector3 } from '../../math/vector';
import type { HandEntry, HandPoint } from '../../notation/coordinateTypes';
import type { Hand } from '../../notation/types';
import { getSideSign } from '../bodySpace';
import { DWELL_BEATS, HAND_REST_HEIGHT, METRES_PER_CENTIMETRE } from '../dimensions';
import type { HandSchedule, Toss, Turn } from './createSchedule';
import { getMirrorDepthOffset, getRestPosition, REST_DEPTH } from './presetPositions';
import { createEventWaypoint, createWaypoint, type EventKind, type Waypoint } from './waypoints';

function toHandPosition(point: HandPoint, hand: Hand): Vector3 {
  return {
    x: getSideSign(hand) * point.x * METRES_PER_CENTIMETRE,
    y: REST_DEPTH + point.y * METRES_PER_CENTIMETRE,
    z: HAND_REST_HEIGHT + point.z * METRES_PER_CENTIMETRE,
  };
}

/** The throw or catch point of a hold or a 0 is a waypoint without an event. */
function createTurnWaypoint(
  turn: Turn,
  kind: EventKind,
  beat: number,
  position: Vector3,
): Waypoint {
  const { x, y, z } = position;
  const getTossPosition = (toss: Toss): Vector3 => ({ x, y: y + getMirrorDepthOffset(toss), z });
  return createEventWaypoint(turn, kind, beat, getTossPosition) ?? createWaypoint(beat, position);
}

/** Spaces the points evenly from the throw to the catch, and from there to the hand's next turn. */
function getPointBeat(
  { points, catchIndex }: HandEntry,
  pointIndex: number,
  throwBeat: number,
  catchBeat: number,
): number {
  return pointIndex < catchIndex
    ? throwBeat + ((catchBeat - throwBeat) * pointIndex) / catchIndex
    : catchBeat + (DWELL_BEATS * (pointIndex - catchIndex)) / (points.length - catchIndex);
}

/** Returns a waypoint for every point of the entries that the hand's turns use. */
export function createCustomWaypoints(
  { hand, turns }: HandSchedule,
  entries: HandEntry[],
  loopBeatCount: number,
): Waypoint[] {
  if (turns.length === 0) {
    return [createWaypoint(0, getRestPosition(hand))];
  }

  const waypoints: Waypoint[] = [];
  turns.forEach((turn, turnIndex) => {
    const isLastTurn = turnIndex === turns.length - 1;
    const nextTurn = turns[isLastTurn ? 0 : turnIndex + 1];
    const catchBeat = nextTurn.beat - DWELL_BEATS + (isLastTurn ? loopBeatCount : 0);
    // In a pair, the left hand takes the entry of the beat and the right hand the next one.
    const entryIndex = turn.beat + (turn.isSynchronous && hand === 'R' ? 1 : 0);
    const entry = entries[entryIndex % entries.length];

    entry.points.forEach((point, pointIndex) => {
      if (point === null) {
        return;
      }
      const beat = getPointBeat(entry, pointIndex, turn.beat, catchBeat);
      const position = toHandPosition(point, hand);
      if (pointIndex === 0) {
        waypoints.push(createTurnWaypoint(turn, 'throw', beat, position));
      } else if (pointIndex === entry.catchIndex) {
        waypoints.push(createTurnWaypoint(nextTurn, 'catch', beat, position));
      } else {
        waypoints.push(createWaypoint(beat, position));
      }
    });
  });
  return waypoints;
}
