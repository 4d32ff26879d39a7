// An orbit is a cycle of throws in which each prop that one throw delivers leaves on the next. Its
// heights sum to its prop count times the period, and replacing them with 0 leaves a valid pattern.
import { groupBy } from '../../utils/maps';
import { getSlotIndex, type ThrowSchedule } from '../notation/hands';
import { isFlight } from '../notation/throwKinds';
import type { ParsedPattern, Throw } from '../notation/types';
import { buildIfValid, sliceSchedule } from './editSchedule';

const MAX_GAP_PATTERN_PERIOD = 9;
const MAX_RESULT_COUNT = 2;

interface Orbit {
  throws: Throw[];
  propCount: number;
}

function traceOrbits(schedule: ThrowSchedule): Orbit[] {
  const propThrows = schedule.beats.flatMap((beat, beatIndex) =>
    beat.filter(({ height }) => height > 0).map(toss => ({ toss, beatIndex })),
  );
  const unvisitedBySlot = groupBy(propThrows, ({ toss, beatIndex }) =>
    getSlotIndex(schedule, beatIndex, toss.fromJuggler, toss.fromHand),
  );

  const orbits: Orbit[] = [];
  unvisitedBySlot.forEach((startThrows, startSlotIndex) => {
    while (startThrows.length > 0) {
      const throws: Throw[] = [];
      let next = startThrows.pop();
      while (next) {
        const { toss, beatIndex } = next;
        throws.push(toss);
        const slotIndex = getSlotIndex(
          schedule,
          beatIndex + toss.height,
          toss.toJuggler,
          toss.toHand,
        );
        next = slotIndex === startSlotIndex ? undefined : unvisitedBySlot.get(slotIndex)?.pop();
      }
      const heightSum = throws.reduce((sum, toss) => sum + toss.height, 0);
      orbits.push({ throws, propCount: heightSum / schedule.period });
    }
  });
  return orbits;
}

function removeOrbits(schedule: ThrowSchedule, orbits: Orbit[]): ThrowSchedule {
  const removedThrows = new Set(orbits.flatMap(orbit => orbit.throws));
  const beats = schedule.beats.map(beat =>
    beat.flatMap((toss, index) => {
      if (!removedThrows.has(toss)) {
        return toss;
      }
      const isHandStillUsed = beat.some(
        (other, otherIndex) =>
          other.fromJuggler === toss.fromJuggler &&
          other.fromHand === toss.fromHand &&
          (otherIndex < index || !removedThrows.has(other)),
      );
      return isHandStillUsed ? [] : { ...toss, height: 0, cross: false, bounces: 0, isHeld: false };
    }),
  );
  return { ...schedule, beats };
}

function countProps(orbits: Orbit[]): number {
  return orbits.reduce((sum, orbit) => sum + orbit.propCount, 0);
}

/** Higher for an orbit that has more of what makes the pattern hard: height and bounces. */
function getOrbitDifficulty({ throws }: Orbit): number {
  return Math.max(0, ...throws.filter(isFlight).map(toss => toss.height + toss.bounces));
}

/**
 * Returns up to two patterns that keep at least half the props of `pattern` on the same beats, most
 * props first: `531` gives `501`. A cascade or fountain has one orbit, so its period is repeated
 * until each prop has its own: `5` gives `55550` and `55500`.
 */
export function removeProps(pattern: ParsedPattern): ParsedPattern[] {
  const maxHeight = Math.max(...pattern.beats[0].map(toss => toss.height));
  const isRepeated =
    pattern.period === 1 && pattern.swapsHandsOnRepeat && maxHeight <= MAX_GAP_PATTERN_PERIOD;
  const schedule = isRepeated ? sliceSchedule(pattern, 0, maxHeight) : pattern;
  // Among equally difficult orbits the last goes first, so that the result starts with a throw.
  const orbits = traceOrbits(schedule)
    .reverse()
    .sort((left, right) => getOrbitDifficulty(left) - getOrbitDifficulty(right));
  const removals: Orbit[][] = [];
  for (const orbit of orbits.slice(0, -1)) {
    const previousRemoval = removals.at(-1) ?? [];
    const removal = [[...previousRemoval, orbit], [orbit]].find(
      candidate =>
        countProps(candidate) > countProps(previousRemoval) &&
        countProps(candidate) <= pattern.balls / 2,
    );
    if (removal && removals.length < MAX_RESULT_COUNT) {
      removals.push(removal);
    }
  }
  return removals.flatMap(removal => buildIfValid(removeOrbits(schedule, removal)));
}
