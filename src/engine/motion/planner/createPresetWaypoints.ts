import { DWELL_BEATS } from '../dimensions';
import type { HandSchedule, Turn } from './createSchedule';
import { getPresetPosition, getRestPosition, type BuiltInPreset } from './presetPositions';
import { createEventWaypoint, createWaypoint, type EventKind, type Waypoint } from './waypoints';

const MAX_GAP_BEATS_WITHOUT_REST = 5;
/** Beats that a hand takes to reach its rest position, and to leave it. */
const REST_TRANSITION_BEATS = 2;

/** Returns the hand's events, with a rest in each long gap between them. */
export function createPresetWaypoints(
  { hand, turns }: HandSchedule,
  preset: BuiltInPreset,
  loopBeatCount: number,
): Waypoint[] {
  const eventWaypoints: Waypoint[] = [];
  function addEvent(turn: Turn, kind: EventKind, beat: number): void {
    const waypoint = createEventWaypoint(turn, kind, beat, (toss, isMultiplex) =>
      getPresetPosition(preset, toss, kind, isMultiplex),
    );
    if (waypoint !== null) {
      eventWaypoints.push(waypoint);
    }
  }
  for (const turn of turns) {
    addEvent(turn, 'catch', turn.beat - DWELL_BEATS);
    addEvent(turn, 'throw', turn.beat);
  }

  const restPosition = getRestPosition(hand);
  if (eventWaypoints.length === 0) {
    return [createWaypoint(0, restPosition)];
  }
  const waypoints: Waypoint[] = [];
  eventWaypoints.forEach((waypoint, index) => {
    const nextBeat = eventWaypoints[index + 1]?.beat ?? eventWaypoints[0].beat + loopBeatCount;
    waypoints.push(waypoint);
    if (nextBeat - waypoint.beat > MAX_GAP_BEATS_WITHOUT_REST) {
      waypoints.push(
        createWaypoint(waypoint.beat + REST_TRANSITION_BEATS, restPosition),
        createWaypoint(nextBeat - REST_TRANSITION_BEATS, restPosition),
      );
    }
  });
  return waypoints;
}
