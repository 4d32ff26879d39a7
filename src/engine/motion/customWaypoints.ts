import type { HandEntry, HandPoint } from '../notation/coordinateTypes';
import { getSideSign } from './bodySpace';
import { DWELL_BEATS, HAND_REST_HEIGHT, METRES_PER_CENTIMETRE } from './dimensions';
import type { HandSchedule } from './schedule';
import {
  getCatchBeat,
  getCatchEvent,
  getMirrorDepthOffset,
  getRestPosition,
  getThrowEvent,
  REST_DEPTH,
  type HandEvent,
  type Waypoint,
} from './waypoints';

function getMeanDepthOffset(event: HandEvent | null): number {
  if (event === null) {
    return 0;
  }
  const offsetSum = event.tosses.reduce((sum, toss) => sum + getMirrorDepthOffset(toss), 0);
  return offsetSum / event.tosses.length;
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
    return [{ beat: 0, position: getRestPosition(hand), event: null }];
  }

  const waypoints: Waypoint[] = [];
  function addPoint(beat: number, point: HandPoint | null, event: HandEvent | null): void {
    if (point !== null) {
      const position = {
        x: getSideSign(hand) * point.x * METRES_PER_CENTIMETRE,
        y: REST_DEPTH + point.y * METRES_PER_CENTIMETRE + getMeanDepthOffset(event),
        z: HAND_REST_HEIGHT + point.z * METRES_PER_CENTIMETRE,
      };
      waypoints.push({ beat, position, event });
    }
  }

  turns.forEach((turn, turnIndex) => {
    const isLastTurn = turnIndex === turns.length - 1;
    const nextTurn = turns[isLastTurn ? 0 : turnIndex + 1];
    const catchBeat = getCatchBeat(nextTurn.beat) + (isLastTurn ? loopBeatCount : 0);
    const entryIndex = turn.beat + (turn.isSynchronous && hand === 'R' ? 1 : 0);
    const { points, catchIndex } = entries[entryIndex % entries.length];

    addPoint(turn.beat, points[0], getThrowEvent(turn));
    for (let index = 1; index < catchIndex; index++) {
      addPoint(turn.beat + ((catchBeat - turn.beat) * index) / catchIndex, points[index], null);
    }
    addPoint(catchBeat, points[catchIndex], getCatchEvent(nextTurn));
    for (let index = catchIndex + 1; index < points.length; index++) {
      const carryFraction = (index - catchIndex) / (points.length - catchIndex);
      addPoint(catchBeat + DWELL_BEATS * carryFraction, points[index], null);
    }
  });
  return waypoints;
}
