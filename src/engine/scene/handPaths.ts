import type { Vector3 } from '../math/vector';
import { sampleHandPosition } from '../motion/samplePose';
import type { Timeline } from '../motion/timelineTypes';
import { formatPoint } from './pathData';
import { projectPoint, type Projection } from './projection';

const SAMPLES_PER_BEAT = 32;
const MIN_SAMPLES_PER_BEAT = 12;
/** Every point is projected again on each frame of a gesture. A longer loop is cut short. */
const MAX_POINT_COUNT = 2400;

/** Returns the path of every hand through one loop, as polylines in world space. */
export function sampleHandPaths(timeline: Timeline): Vector3[][] {
  const { jugglerCount, loopBeatCount, beatsPerSecond } = timeline;
  const stepCount = Math.min(
    loopBeatCount * SAMPLES_PER_BEAT,
    Math.floor(MAX_POINT_COUNT / (2 * jugglerCount)),
  );
  const beatCount = Math.min(loopBeatCount, stepCount / MIN_SAMPLES_PER_BEAT);
  const stepSeconds = beatCount / beatsPerSecond / stepCount;
  return timeline.jugglers.flatMap((_juggler, jugglerIndex) =>
    (['L', 'R'] as const).map(hand =>
      Array.from({ length: stepCount + 1 }, (_point, index) =>
        sampleHandPosition(timeline, jugglerIndex, hand, index * stepSeconds),
      ),
    ),
  );
}

export function traceHandPaths(projection: Projection, handPaths: Vector3[][]): string {
  'worklet';
  let pathData = '';
  for (const handPath of handPaths) {
    pathData += 'M';
    for (const position of handPath) {
      const { x, y } = projectPoint(projection, position);
      pathData += formatPoint(x, y);
    }
  }
  return pathData;
}
