import { delayPhases, type HandHolds, type Hold } from './heldPhases';
import type { Flight, Orbit, PropPhase, PropTrack } from './timelineTypes';

/**
 * Links flights and holds into the cycles of the loop's prop permutation. Each flight is stored
 * once: a cycle that lasts n loops is shared by n props, one loop apart.
 */
export function createOrbits(
  flights: Flight[],
  handHolds: HandHolds[],
  loopDuration: number,
): { orbits: Orbit[]; props: PropTrack[] } {
  const unlinkedHolds = new Map<number, Hold>();
  for (const { holds } of handHolds) {
    holds.forEach(hold => unlinkedHolds.set(hold.caughtFlightIndex, hold));
  }

  const orbits: Orbit[] = [];
  const props: PropTrack[] = [];
  function addOrbit(phases: PropPhase[], propCount: number): void {
    for (let loopIndex = 0; loopIndex < propCount; loopIndex++) {
      props.push({ orbitIndex: orbits.length, timeOffset: loopIndex * loopDuration });
    }
    orbits.push({ period: propCount * loopDuration, phases });
  }

  flights.forEach((_, firstFlightIndex) => {
    const phases: PropPhase[] = [];
    let loopCount = 0;
    let hold = unlinkedHolds.get(firstFlightIndex);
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
    if (phases.length > 0) {
      addOrbit(phases, loopCount);
    }
  });
  for (const { permanentHolds } of handHolds) {
    permanentHolds.forEach(phases => addOrbit(phases, 1));
  }
  return { orbits, props };
}
