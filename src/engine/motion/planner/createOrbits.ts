// Each flight ends in a hold, and each hold ends in a flight, so the flights of a loop form cycles.
// A cycle that lasts n loops is one orbit, which n props share, one loop apart. Each flight is
// therefore stored once, however long the props take to return.

import type { Flight, Orbit, PropPhase, PropTrack } from '../timelineTypes';
import { delayPhases, type HandHolds, type Hold } from './traceHolds';

interface Cycle {
  phases: PropPhase[];
  loopCount: number;
}

/**
 * Follows the cycle that starts with `firstHold`'s flight, and deletes its holds from
 * `unlinkedHolds`.
 */
function linkCycle(
  firstHold: Hold,
  unlinkedHolds: Map<number, Hold>,
  flights: Flight[],
  loopDuration: number,
): Cycle {
  const phases: PropPhase[] = [];
  let loopCount = 0;
  let hold: Hold | undefined = firstHold;
  while (hold !== undefined) {
    const flightIndex = hold.caughtFlightIndex;
    const startTime = flights[flightIndex].throwTime + loopCount * loopDuration;
    const catchTime = startTime + flights[flightIndex].duration;
    delayPhases(hold.phases, catchTime);
    phases.push({ kind: 'flight', startTime, flightIndex }, ...hold.phases);

    // Counting whole loops keeps rounding errors from accumulating along the orbit.
    const nextThrowTime = flights[hold.thrownFlightIndex].throwTime;
    loopCount = Math.round((catchTime + hold.duration - nextThrowTime) / loopDuration);
    unlinkedHolds.delete(flightIndex);
    hold = unlinkedHolds.get(hold.thrownFlightIndex);
  }
  return { phases, loopCount };
}

export function createOrbits(
  flights: Flight[],
  handHolds: HandHolds[],
  loopDuration: number,
): { orbits: Orbit[]; props: PropTrack[] } {
  /** By `caughtFlightIndex`. */
  const unlinkedHolds = new Map<number, Hold>();
  for (const { holds } of handHolds) {
    holds.forEach(hold => unlinkedHolds.set(hold.caughtFlightIndex, hold));
  }

  const cycles: Cycle[] = [];
  for (let flightIndex = 0; flightIndex < flights.length; flightIndex++) {
    const hold = unlinkedHolds.get(flightIndex);
    if (hold !== undefined) {
      cycles.push(linkCycle(hold, unlinkedHolds, flights, loopDuration));
    }
  }
  for (const { permanentHolds } of handHolds) {
    permanentHolds.forEach(phases => cycles.push({ phases, loopCount: 1 }));
  }

  return {
    orbits: cycles.map(({ phases, loopCount }) => ({ period: loopCount * loopDuration, phases })),
    props: cycles.flatMap(({ loopCount }, orbitIndex) =>
      Array.from({ length: loopCount }, (_, loopIndex) => ({
        orbitIndex,
        timeOffset: loopIndex * loopDuration,
      })),
    ),
  };
}
