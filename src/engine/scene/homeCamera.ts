import { toBodySpace } from '../motion/bodySpace';
import { sampleBodyPlacement } from '../motion/samplePose';
import type { Timeline } from '../motion/timelineTypes';
import type { Camera } from './camera';

/** Jugglers who are all this close to the first one's line of sight stand in a line. */
const LINE_HALF_WIDTH = 0.4;

/** Returns the yaw relative to the first juggler's front, and the pitch. */
function getHomeAngles(timeline: Timeline, isOwnView: boolean): [yaw: number, pitch: number] {
  const { jugglerCount } = timeline;
  if (jugglerCount === 1) {
    return [isOwnView ? 180 : 0, 8];
  }
  if (isOwnView) {
    return [180, 16];
  }
  if (jugglerCount === 2) {
    return [30, 25];
  }
  const bodies = timeline.jugglers.map((_, index) => sampleBodyPlacement(timeline, index, 0));
  if (bodies.every(body => Math.abs(toBodySpace(bodies[0], body.position).x) < LINE_HALF_WIDTH)) {
    return [50, 25];
  }
  // On a circle, these yaws look through a gap between two jugglers.
  return [jugglerCount % 2 === 0 ? 180 / jugglerCount : 12, 30];
}

/** Returns the camera that a pattern opens with, and that a double tap returns to. */
export function getHomeCamera(timeline: Timeline, isOwnView: boolean): Camera {
  const frontYaw = (sampleBodyPlacement(timeline, 0, 0).angle * 180) / Math.PI;
  const [yaw, pitch] = getHomeAngles(timeline, isOwnView);
  return { yaw: frontYaw + yaw, pitch, zoom: 1, panX: 0, panY: 0 };
}
