import { getBeatThrows, getHandPeriod } from '../notation/hands';
import type { Hand, ParsedPattern } from '../notation/types';
import { countPendingArrivals } from './planner/createSchedule';

/**
 * Returns, for each juggler, the props that each hand holds when the pattern is started on beat 0:
 * those that earlier repetitions would have sent to that hand.
 */
export function countStartingProps(pattern: ParsedPattern): Record<Hand, number>[] {
  const counts = Array.from({ length: pattern.jugglers }, () => ({ L: 0, R: 0 }));
  const handPeriod = getHandPeriod(pattern);
  for (let beat = 0; beat < handPeriod; beat++) {
    for (const { height, toJuggler, toHand } of getBeatThrows(pattern, beat)) {
      counts[toJuggler][toHand] += countPendingArrivals(beat, height, handPeriod);
    }
  }
  return counts;
}
