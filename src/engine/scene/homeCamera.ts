import { toBodySpace } from '../motion/bodySpace';
import { sampleBodyPlacement } from '../motion/samplePose';
import type { Timeline } from '../motion/timelineTypes';
import type { Camera } from './camera';

/** A group whose width is less than this fraction of its length stands in a line. */
const MAX_LINE_ASPECT_RATIO = 0.35;

/** True when the jugglers start in a line along the first one's line of sight. */
function isLineFormation(timeline: Timeline): boolean {
  const bodies = timeline.jugglers.map((_, index) => sampleBodyPlacement(timeline, index, 0));
  const positions = bodies.map(body => toBodySpace(bodies[0], body.position));
  const getSpan = (axis: 'x' | 'y'): number => {
    const coordinates = positions.map(position => position[axis]);
    return Math.max(...coordinates) - Math.min(...coordinates);
  };
  return getSpan('x') < MAX_LINE_ASPECT_RATIO * getSpan('y');
}

/** Returns the yaw relative to a juggler's front, and the pitch. */
function getHomeAngles(timeline: Timeline, isOwnView: boolean): [yaw: number, pitch: number] {
  const { jugglerCount } = timeline;
  if (jugglerCount === 1) {
    return [isOwnView ? 180 : 0, 8];
  }
  if (isOwnView) {
    // A little to one side, so that an opposite partner is not directly behind the juggler's own arms.
    return [jugglerCount % 2 === 0 ? 196 : 180, 16];
  }
  if (jugglerCount === 2) {
    return [30, 25];
  }
  if (isLineFormation(timeline)) {
    return [50, 25];
  }
  // On a circle, these yaws look through a gap between two jugglers.
  return [jugglerCount % 2 === 0 ? 180 / jugglerCount : 12, 30];
}

/** Returns the yaw from which a juggler is seen from the front at the start. */
export function getFrontYaw(timeline: Timeline, jugglerIndex: number): number {
  return (sampleBodyPlacement(timeline, jugglerIndex, 0).angle * 180) / Math.PI;
}

/**
 * Returns the camera that a pattern opens with, and that a double tap returns to. It is behind the
 * juggler at `viewerIndex`, or at a spectator's position when that is `null`.
 */
export function getHomeCamera(timeline: Timeline, viewerIndex: number | null): Camera {
  const [yaw, pitch] = getHomeAngles(timeline, viewerIndex !== null);
  return { yaw: getFrontYaw(timeline, viewerIndex ?? 0) + yaw, pitch, zoom: 1, panX: 0, panY: 0 };
}
