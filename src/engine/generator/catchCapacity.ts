// Counts catches per row without saying which lane makes them.
//
// Each row has `laneCount` first-prop slots and as many second-prop slots. A flight takes a
// first-prop slot where it lands; a twin or a joining hold takes a second-prop slot. A turn with
// fewer than two props takes the slots that its own hand leaves empty, as if it threw them a 0.
// Every turn thus takes two slots, and a full grid is valid exactly when no slot count is exceeded.
//
// The heights must also add up to `balls * rowCount`. That fixes the sum of the times, in rows, at
// which the free slots are filled, and each slot can only be reached at certain times.
import type { SearchState } from './searchState';
import { isSecondProp, type Turn } from './turns';

const UNREACHABLE = 10000;

/** A turn, the row that it is thrown on, and so the slots that it takes. */
interface Placement {
  firstSlot: number;
  secondSlot: number;
  heightSum: number;
}

/** By slot: the first and last time at which it can be filled. */
interface LandingTimes {
  earliest: number[];
  latest: number[];
}

/** What the choice at one depth leaves for the later depths. */
interface Remainder {
  placements: Placement[];
  laterTimes: LandingTimes;
  /** The sum of the rows from which the later turns fill their slots. */
  laterThrowTimeSum: number;
  /** The heights left for this turn and the later ones. */
  heightSum: number;
  /** How far the free slots' landing times can move from their earliest and their latest. */
  earliestSlack: number;
  latestSlack: number;
}

export interface CatchCapacity {
  /** Returns the first turn from `start` to `end` that fits at `depth`, or else `end`. */
  findFittingTurn(depth: number, start: number, end: number): number;
  reserve(depth: number, turnIndex: number): void;
  release(depth: number, turnIndex: number): void;
  /** Returns a key for the free slots and the height sum that are left at `depth`. */
  getKey(depth: number): string;
}

/** `depthRows` is the row that each depth throws on, in descending order. */
export function createCatchCapacity(
  { settings, grid }: SearchState,
  turns: Turn[],
  depthRows: number[],
): CatchCapacity {
  const { rowCount, laneCount, cellCount } = grid;
  const freeCounts = new Array<number>(2 * rowCount).fill(laneCount);
  // Without multiplex every turn takes its own row's second-prop slot, which decides nothing.
  const slotCount = settings.multiplex ? 2 * rowCount : rowCount;
  const minTurnSum = Math.min(...turns.map(turn => turn.heightSum));
  const maxTurnSum = Math.max(...turns.map(turn => turn.heightSum));

  const remainders = new Array<Remainder>(cellCount);
  let times: LandingTimes = {
    earliest: freeCounts.map((_, slot) => (slot < slotCount ? UNREACHABLE : 0)),
    latest: freeCounts.map((_, slot) => (slot < slotCount ? -UNREACHABLE : 0)),
  };

  function recordLanding(row: number, turn: Turn, propIndex: number): number {
    const time = row + (turn.heights[propIndex] ?? 0);
    const slot = (time % rowCount) + (isSecondProp(turn, propIndex) ? rowCount : 0);
    times.earliest[slot] = Math.min(times.earliest[slot], time);
    times.latest[slot] = Math.max(times.latest[slot], time);
    return slot;
  }

  let placements: Placement[] = [];
  for (let depth = cellCount - 1, laterThrowTimeSum = 0; depth >= 0; depth--) {
    const row = depthRows[depth];
    const laterTimes = times;
    if (row !== depthRows[depth + 1]) {
      times = { earliest: times.earliest.slice(), latest: times.latest.slice() };
      placements = turns.map(turn => ({
        firstSlot: recordLanding(row, turn, 0),
        secondSlot: settings.multiplex ? recordLanding(row, turn, 1) : rowCount + row,
        heightSum: turn.heightSum,
      }));
    }
    remainders[depth] = {
      placements,
      laterTimes,
      laterThrowTimeSum,
      heightSum: 0,
      earliestSlack: 0,
      latestSlack: 0,
    };
    laterThrowTimeSum += (row * slotCount) / rowCount;
  }

  function updateRemainder(remainder: Remainder, heightSum: number): void {
    const { earliest, latest } = remainder.laterTimes;
    let earliestSlack = remainder.laterThrowTimeSum + heightSum;
    let latestSlack = -earliestSlack;
    for (let slot = 0; slot < slotCount; slot++) {
      const freeCount = freeCounts[slot];
      if (freeCount > 0) {
        earliestSlack -= freeCount * earliest[slot];
        latestSlack += freeCount * latest[slot];
      }
    }
    remainder.heightSum = heightSum;
    remainder.earliestSlack = earliestSlack;
    remainder.latestSlack = latestSlack;
  }

  function findFittingTurn(depth: number, start: number, end: number): number {
    const remainder = remainders[depth];
    const { earliest, latest } = remainder.laterTimes;
    const laterCellCount = cellCount - 1 - depth;
    const minSum = remainder.heightSum - laterCellCount * maxTurnSum;
    const maxSum = remainder.heightSum - laterCellCount * minTurnSum;
    const candidates = remainder.placements;
    for (let turnIndex = start; turnIndex < end; turnIndex++) {
      const placement = candidates[turnIndex];
      const { heightSum } = placement;
      if (heightSum < minSum || heightSum > maxSum) {
        continue;
      }
      const { firstSlot, secondSlot } = placement;
      if (
        freeCounts[firstSlot] > 0 &&
        heightSum - earliest[firstSlot] - earliest[secondSlot] <= remainder.earliestSlack &&
        latest[firstSlot] + latest[secondSlot] - heightSum <= remainder.latestSlack &&
        freeCounts[secondSlot] > (firstSlot === secondSlot ? 1 : 0)
      ) {
        return turnIndex;
      }
    }
    return end;
  }

  function reserve(depth: number, turnIndex: number): void {
    const remainder = remainders[depth];
    const { firstSlot, secondSlot, heightSum } = remainder.placements[turnIndex];
    freeCounts[firstSlot]--;
    freeCounts[secondSlot]--;
    if (depth + 1 < cellCount) {
      updateRemainder(remainders[depth + 1], remainder.heightSum - heightSum);
    }
  }

  function release(depth: number, turnIndex: number): void {
    const { firstSlot, secondSlot } = remainders[depth].placements[turnIndex];
    freeCounts[firstSlot]++;
    freeCounts[secondSlot]++;
  }

  function getKey(depth: number): string {
    return (
      String.fromCharCode.apply(null, freeCounts) + String.fromCharCode(remainders[depth].heightSum)
    );
  }

  updateRemainder(remainders[0], settings.balls * rowCount);
  return { findFittingTurn, reserve, release, getKey };
}
