import type { Locator, Page } from '@playwright/test';
import type { Point } from '../../src/engine/scene/geometry';
import { tapButton } from './app';
import { recordFrames, toggleViewAid } from './canvas';

const FRAME_BATCH_SIZE = 30;

export async function followOneBall(page: Page): Promise<void> {
  await toggleViewAid(page, 'Follow one ball');
  await tapButton(page, 'Close');
}

/** Records the followed ball until `isComplete` accepts its path. */
export async function recordFollowedBall(
  canvas: Locator,
  isComplete: (path: Point[]) => boolean,
): Promise<Point[]> {
  const path: Point[] = [];
  while (!isComplete(path)) {
    const frames = await recordFrames(canvas, FRAME_BATCH_SIZE);
    path.push(...frames.flatMap(frame => frame.followedProps));
  }
  return path;
}

/** Returns the horizontal direction, 1 or -1, of each visit of `path` to the zone below `limitY`. */
export function listVisitDirections(path: Point[], limitY: number): number[] {
  const directions: number[] = [];
  let entry: Point | undefined;
  for (let index = 1; index < path.length; index++) {
    const isBelow = path[index].y > limitY;
    if (isBelow && path[index - 1].y <= limitY) {
      entry = path[index - 1];
    } else if (!isBelow && entry) {
      directions.push(Math.sign(path[index].x - entry.x));
      entry = undefined;
    }
  }
  return directions;
}
