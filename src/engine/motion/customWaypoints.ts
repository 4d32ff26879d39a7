import type { HandEntry, HandPoint } from '../notation/coordinateTypes';
import type { Hand } from '../notation/types';
import { getSideSign } from './bodySpace';
import { DWELL_BEATS, HAND_REST_HEIGHT, METRES_PER_CENTIMETRE } from './dimensions';
import type { Vector3 } from './poseTypes';
import type { HandSchedule, Turn } from './schedule';
import {
  createEventWaypoint,
  createWaypoint,
  getMirrorDepthOffset,
  getRestPosition,
  REST_DEPTH,
  type EventKind,
  type Waypoint,
} from './waypoints';

function toHandPosition(point: HandPoint, hand: Hand): Vector3 {
  return {
    x: getSideSign(hand) * point.x * METRES_PER_CENTIMETRE,
    y: REST_DEPTH + point.y * METRES_PER_CENTIMETRE,
    z: HAND_REST_HEIGHT + point.z * METRES_PER_CENTIMETRE,
  };
}

/**
 * Returns a waypoint for every point of the entries that the hand's turns use. The throw and catch
 * points of a hold or a 0 are waypoints without an event.
 */
export function createCustomWaypoints(
  { hand, turns }: HandSchedule,
  entries: HandEntry[],
  loopBeatCount: number,
): Waypoint[] {
  if (turns.length === 0) {
    return [createWaypoint(0, getRestPosition(hand))];
  }

  const waypoints: Waypoint[] = [];
  function addPoint(
    point: HandPoint | null,
    beat: number,
    event?: { turn: Turn; kind: EventKind },
  ): void {
    if (point === null) {
      return;
    }
    const position = toHandPosition(point, hand);
    const eventWaypoint =
      event &&
      createEventWaypoint(event.turn, event.kind, beat, toss => ({
        x: position.x,
        y: position.y + getMirrorDepthOffset(toss),
        z: position.z,
      }));
    waypoints.push(eventWaypoint ?? createWaypoint(beat, position));
  }

  turns.forEach((turn, turnIndex) => {
    const isLastTurn = turnIndex === turns.length - 1;
    const nextTurn = turns[isLastTurn ? 0 : turnIndex + 1];
    const catchBeat = nextTurn.beat - DWELL_BEATS + (isLastTurn ? loopBeatCount : 0);
    const entryIndex = turn.beat + (turn.isSynchronous && hand === 'R' ? 1 : 0);
    const { points, catchIndex } = entries[entryIndex % entries.length];

    addPoint(points[0], turn.beat, { turn, kind: 'throw' });
    for (let index = 1; index < catchIndex; index++) {
      addPoint(points[index], turn.beat + ((catchBeat - turn.beat) * index) / catchIndex);
    }
    addPoint(points[catchIndex], catchBeat, { turn: nextTurn, kind: 'catch' });
    for (let index = catchIndex + 1; index < points.length; index++) {
      const carryFraction = (index - catchIndex) / (points.length - catchIndex);
      addPoint(points[index], catchBeat + DWELL_BEATS * carryFraction);
    }
  });
  return waypoints;
}
