import type { Timeline } from '../../engine/motion/timelineTypes';
import { isPass } from '../../engine/notation/throwKinds';
import { formatCount } from '../../utils/formatCount';

/** Returns what a screen reader says for the canvas. */
export function describeTimeline({ jugglerCount, propCount, flights }: Timeline): string {
  const heights = [...new Set(flights.map(flight => flight.height))].sort(
    (left, right) => right - left,
  );
  const hasPasses = flights.some(isPass);
  const hasBounces = flights.some(flight => flight.arcs.length > 1);
  return [
    `Animation of ${formatCount(jugglerCount, 'juggler')} with ${formatCount(propCount, 'prop')}.`,
    heights.length > 0 &&
      `Throw ${heights.length > 1 ? 'heights' : 'height'} ${heights.join(', ')}.`,
    hasPasses && 'The jugglers pass to each other.',
    hasBounces && 'Props bounce off the floor.',
  ]
    .filter(Boolean)
    .join(' ');
}
