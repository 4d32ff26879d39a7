import { findPropPhase, samplePropPosition } from '../motion/samplePose';
import type { Timeline } from '../motion/timelineTypes';
import { createBounds, extendBounds } from './bounds';
import { getBand, getOrder, type DrawContext } from './drawContext';
import type { Point } from './geometry';
import type { Part } from './layers';
import { traceRibbon } from './pathData';
import { projectPoint } from './projection';
import { getDrawnRadius, type Prop } from './props';

const TRAIL_SECONDS = 0.15;
const TRAIL_SAMPLE_COUNT = 4;
const FOLLOWED_TRAIL_SECONDS = 0.9;
const FOLLOWED_TRAIL_SAMPLE_COUNT = 36;
/** Before a catch the trail shortens this many times as fast as time passes, and ends with the flight. */
const RETRACTION_RATE = 3;
/** The trail's greatest width, as a fraction of the prop's diameter. */
const WIDTH_FRACTION = 0.72;
/** The share of the trail that a second, brighter ribbon covers, so that it fades toward its end. */
const BRIGHT_FRACTION = 0.55;
/** Metres by which a trail is ordered behind its prop: behind hands, in front of upper arms. */
const TRAIL_DEPTH = 0.12;

/** Returns how many seconds of its flight a prop's trail shows: 0 for a held prop. */
function getTrailSeconds(timeline: Timeline, propIndex: number, time: number): number {
  'worklet';
  const { phase, orbitTime } = findPropPhase(timeline, propIndex, time);
  if (phase.kind === 'held') {
    return 0;
  }
  const elapsed = orbitTime - phase.startTime;
  const remaining = timeline.flights[phase.flightIndex].duration - elapsed;
  return Math.min(TRAIL_SECONDS, elapsed, RETRACTION_RATE * remaining);
}

/** Traces a ribbon along `points` that narrows from `radius` at the first to nothing at the last. */
function traceTaperedRibbon(points: Point[], radius: number): string {
  'worklet';
  const lastIndex = points.length - 1;
  const leftEdge: Point[] = [];
  const rightEdge: Point[] = [];
  for (let index = 0; index <= lastIndex; index++) {
    const { x, y } = points[index];
    const previous = points[index > 0 ? index - 1 : 0];
    const next = points[index < lastIndex ? index + 1 : lastIndex];
    const deltaX = next.x - previous.x;
    const deltaY = next.y - previous.y;
    const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY) || 1;
    const factor = (radius * (1 - index / lastIndex)) / length;
    leftEdge.push({ x: x + deltaY * factor, y: y - deltaX * factor });
    rightEdge.push({ x: x - deltaY * factor, y: y + deltaX * factor });
  }
  return traceRibbon(leftEdge, rightEdge);
}

/** Creates a prop's trail. A followed prop has a long one, which continues through the hands. */
export function createTrailParts(
  context: DrawContext,
  { index, position, isFollowed }: Prop,
  timeline: Timeline,
  time: number,
): Part[] {
  'worklet';
  const { projection, palette } = context;
  const seconds = isFollowed ? FOLLOWED_TRAIL_SECONDS : getTrailSeconds(timeline, index, time);
  if (seconds <= 0) {
    return [];
  }
  const sampleCount = isFollowed ? FOLLOWED_TRAIL_SAMPLE_COUNT : TRAIL_SAMPLE_COUNT;
  const center = projectPoint(projection, position);
  const radius = getDrawnRadius(center) * center.scale * WIDTH_FRACTION;
  const points = [center];
  for (let sampleIndex = 1; sampleIndex <= sampleCount; sampleIndex++) {
    const sampleTime = time - (seconds * sampleIndex) / sampleCount;
    points.push(projectPoint(projection, samplePropPosition(timeline, index, sampleTime)));
  }
  const bounds = createBounds();
  points.forEach(point => extendBounds(bounds, point, radius, radius));
  const brightPoints = points.slice(0, Math.ceil(points.length * BRIGHT_FRACTION));
  return [
    {
      order: getOrder(getBand(context, position), center.depth + TRAIL_DEPTH),
      bounds,
      material: (isFollowed ? palette.followedProp : palette.prop).trail,
      paths: [traceTaperedRibbon(points, radius), traceTaperedRibbon(brightPoints, radius)],
    },
  ];
}
