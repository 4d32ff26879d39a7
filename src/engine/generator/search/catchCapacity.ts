// Decides whether a turn fits the slots (see catchSlots.ts) that the earlier turns left free.
// Beyond its own two slots being free, three bounds prune turns after which the grid cannot be
// completed. They follow from the heights having to add up to `balls * rowCount`:
//
//   Height sum     The heights left must lie between the least and the most that the later turns
//                  can add.
//   Splits         There are as many slots of each kind, so every split needs a lone joining hold,
//                  which adds only `holdHeight`. That lowers the most that the later turns can add.
//   Landing times  The later turns' landing times add up to their rows plus the heights left. That
//                  must lie between the sums of the free slots' earliest and latest landing times.

import { countTrackedSlots, createSlotTables } from './catchSlots';
import type { SearchState } from './searchState';
import type { Turn } from './turns';

/** What the earlier depths leave for one depth and the later ones. */
interface Remainder {
  heightSum: number;
  /** The splits that still need a lone joining hold. */
  splitSurplus: number;
  /** The margins of the two landing-time bounds, before this depth's turn is subtracted. */
  earliestMargin: number;
  latestMargin: number;
}

interface CatchCapacity {
  /** Returns the first turn index from `start` to `end` that fits at `depth`, or else `end`. */
  findFittingTurn(depth: number, start: number, end: number): number;
  reserveSlots(depth: number, turnIndex: number): void;
  releaseSlots(depth: number, turnIndex: number): void;
  /** Returns a new array of the free slot counts and the height sum that are left at `depth`. */
  listStateValues(depth: number): number[];
}

export function createCatchCapacity(state: SearchState, turns: Turn[]): CatchCapacity {
  const { rowCount, laneCount, cellCount, holdHeight } = state.grid;
  const tables = createSlotTables(state, turns);
  const trackedSlotCount = countTrackedSlots(state);
  const minTurnSum = Math.min(...turns.map(turn => turn.heightSum));
  const maxTurnSum = Math.max(...turns.map(turn => turn.heightSum));
  const sumLostPerSplit = maxTurnSum - holdHeight;
  const freeCounts = new Array<number>(2 * rowCount).fill(laneCount);
  const remainders: Remainder[] = tables.map(() => ({
    heightSum: state.settings.balls * rowCount,
    splitSurplus: 0,
    earliestMargin: 0,
    latestMargin: 0,
  }));

  function updateMargins(depth: number): void {
    const remainder = remainders[depth];
    const {
      laterTimes: { earliest, latest },
      laterRowSum,
    } = tables[depth];
    let earliestSum = 0;
    let latestSum = 0;
    for (let slot = 0; slot < trackedSlotCount; slot++) {
      const freeCount = freeCounts[slot];
      if (freeCount > 0) {
        earliestSum += freeCount * earliest[slot];
        latestSum += freeCount * latest[slot];
      }
    }
    const landingTimeSum = laterRowSum + remainder.heightSum;
    remainder.earliestMargin = landingTimeSum - earliestSum;
    remainder.latestMargin = latestSum - landingTimeSum;
  }

  function findFittingTurn(depth: number, start: number, end: number): number {
    const remainder = remainders[depth];
    const {
      turnSlots,
      laterTimes: { earliest, latest },
    } = tables[depth];
    const laterCellCount = cellCount - 1 - depth;
    const minSum = remainder.heightSum - laterCellCount * maxTurnSum;
    const maxSum = remainder.heightSum - laterCellCount * minTurnSum;
    for (let turnIndex = start; turnIndex < end; turnIndex++) {
      const slots = turnSlots[turnIndex];
      const { heightSum } = slots;
      if (heightSum < minSum || heightSum > maxSum) {
        continue;
      }
      const { firstSlot, secondSlot } = slots;
      if (
        freeCounts[firstSlot] === 0 ||
        freeCounts[secondSlot] < (firstSlot === secondSlot ? 2 : 1)
      ) {
        continue;
      }
      if ((remainder.splitSurplus + slots.splitSurplus) * sumLostPerSplit > heightSum - minSum) {
        continue;
      }
      const fitsLandingTimes =
        heightSum - earliest[firstSlot] - earliest[secondSlot] <= remainder.earliestMargin &&
        latest[firstSlot] + latest[secondSlot] - heightSum <= remainder.latestMargin;
      if (fitsLandingTimes) {
        return turnIndex;
      }
    }
    return end;
  }

  function reserveSlots(depth: number, turnIndex: number): void {
    const { firstSlot, secondSlot, heightSum, splitSurplus } = tables[depth].turnSlots[turnIndex];
    freeCounts[firstSlot]--;
    freeCounts[secondSlot]--;
    if (depth + 1 < cellCount) {
      const remainder = remainders[depth];
      const nextRemainder = remainders[depth + 1];
      nextRemainder.heightSum = remainder.heightSum - heightSum;
      nextRemainder.splitSurplus = remainder.splitSurplus + splitSurplus;
      // The last turn needs no margins: it fits when its slots are free and it completes the sum.
      if (depth + 2 < cellCount) {
        updateMargins(depth + 1);
      }
    }
  }

  function releaseSlots(depth: number, turnIndex: number): void {
    const { firstSlot, secondSlot } = tables[depth].turnSlots[turnIndex];
    freeCounts[firstSlot]++;
    freeCounts[secondSlot]++;
  }

  function listStateValues(depth: number): number[] {
    return freeCounts.concat(remainders[depth].heightSum);
  }

  updateMargins(0);
  return { findFittingTurn, reserveSlots, releaseSlots, listStateValues };
}
