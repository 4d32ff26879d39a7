import type { Locator, Page } from '@playwright/test';
import type { Point } from '../../src/engine/scene/geometry';
import { tapButton } from './app';
import { recordFrames, toggleViewAid } from './canvas';

const INITIAL_FRAME_COUNT = 180;

export async function followOneBall(page: Page): Promise<void> {
  await toggleViewAid(page, 'Follow one ball');
  await tapButton(page, 'Close');
}

/**
 * Makes longer and longer recordings of the followed ball until `isComplete` accepts one. They are
 * not concatenated, because the ball keeps moving between two of them.
 */
export async function recordFollowedBall(
  canvas: Locator,
  isComplete: (path: Point[]) => boolean,
): Promise<Point[]> {
  let path: Point[] = [];
  for (let frameCount = INITIAL_FRAME_COUNT; !isComplete(path); frameCount *= 2) {
    const frames = await recordFrames(canvas, frameCount);
    path = frames.flatMap(frame => frame.followedProps);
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
