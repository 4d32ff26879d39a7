import type { HandEntry } from '../../notation/coordinateTypes';
import { createByHand } from '../../notation/hands';
import type { Hand } from '../../notation/types';
import { PROP_RADIUS } from '../dimensions';
import type { BodyTrack } from '../timelineTypes';
import { getHighestFloorLevel } from './createBodyTrack';
import { createCustomWaypoints } from './createCustomWaypoints';
import { createPresetWaypoints } from './createPresetWaypoints';
import type { HandSchedule } from './createSchedule';
import type { BuiltInPreset } from './presetPositions';
import { separateCrossedArms } from './separateCrossedArms';
import type { Waypoint } from './waypoints';

/** Keeps a held prop, with its offset's overshoot, above the floor. */
const FLOOR_MARGIN = PROP_RADIUS + 0.01;
/** The minimum of a waypoint's `maxDip` near the floor. */
const MIN_DIP = 0.015;

/** One hand's waypoints over a loop, which do not depend on the tempo. */
export interface HandPlan extends HandSchedule {
  waypoints: Waypoint[];
}

/**
 * Raises a waypoint that is too low, and limits its dip, so that held props stay above the floor.
 */
function clampWaypointToFloor(waypoint: Waypoint, minHeight: number): void {
  if (waypoint.position.z < minHeight + MIN_DIP) {
    waypoint.position = { ...waypoint.position, z: minHeight + MIN_DIP };
  }
  waypoint.maxDip = Math.min(waypoint.maxDip, waypoint.position.z - minHeight);
}

/**
 * Returns the plans of one juggler's hands, from a preset or from that juggler's custom entries.
 */
export function planHands(
  schedules: Record<Hand, HandSchedule>,
  handSource: BuiltInPreset | HandEntry[],
  body: BodyTrack,
  loopBeatCount: number,
): Record<Hand, HandPlan> {
  const isPreset = typeof handSource === 'string';
  const waypoints = createByHand(hand =>
    isPreset
      ? createPresetWaypoints(schedules[hand], handSource, loopBeatCount)
      : createCustomWaypoints(schedules[hand], handSource, loopBeatCount),
  );
  if (!isPreset || handSource === 'windmill') {
    separateCrossedArms(waypoints, loopBeatCount);
  }

  const minHeight = getHighestFloorLevel(body) + FLOOR_MARGIN;
  return createByHand(hand => {
    waypoints[hand].forEach(waypoint => clampWaypointToFloor(waypoint, minHeight));
    const { jugglerIndex, turns } = schedules[hand];
    return { jugglerIndex, hand, turns, waypoints: waypoints[hand] };
  });
}
