// Counts catches per row without saying which lane makes them.
//
// Each row has `laneCount` first-prop slots and as many second-prop slots. A flight takes a
// first-prop slot where it lands; a stacked prop or a joining hold takes a second-prop slot. A turn
// with fewer than two props takes the slots that its own hand leaves empty, as if it threw them a 0.
// Every turn thus takes two slots, and a full grid is valid exactly when no slot count is exceeded.
//
// The heights must also add up to `balls * rowCount`. That fixes the sum of the times, in rows, at
// which the free slots are filled, and each slot can only be reached at certain times. And since
// there are as many slots of each kind, every turn that takes two first-prop slots (a split) needs
// one that takes two second-prop slots (a lone joining hold), which adds little height.
import type { SearchState } from './searchState';
import { isSecondProp, type Turn } from './turns';

const UNREACHABLE = 10000;

/** A turn, the row that it is thrown on, and so the slots that it takes. */
interface Placement {
  firstSlot: number;
  secondSlot: number;
  heightSum: number;
  /** 1 for a split, -1 for a lone joining hold, otherwise 0. */
  splitSurplus: number;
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
  /** The sum over the earlier turns. */
  splitSurplus: number;
  /** How far the free slots' landing times can move from their earliest and their latest. */
  earliestSlack: number;
  latestSlack: number;
}

export interface CatchCapacity {
  /** Returns the first turn from `start` to `end` that fits at `depth`, or else `end`. */
  findFittingTurn(depth: number, start: number, end: number): number;
  reserveSlots(depth: number, turnIndex: number): void;
  releaseSlots(depth: number, turnIndex: number): void;
  /** Returns a key for the free slots and the height sum that are left at `depth`. */
  getKey(depth: number): string;
}

function countSlots({ settings, grid }: SearchState): number {
  // Without multiplex every turn takes its own row's second-prop slot, which decides nothing.
  return settings.multiplex ? 2 * grid.rowCount : grid.rowCount;
}

/** Returns the placements of `turns` on `row`, and extends the landing times by theirs. */
function createPlacements(
  state: SearchState,
  turns: Turn[],
  row: number,
  { earliest, latest }: LandingTimes,
): Placement[] {
  const { rowCount } = state.grid;
  function recordLanding(turn: Turn, propIndex: number): number {
    const time = row + (turn.heights[propIndex] ?? 0);
    const slot = (time % rowCount) + (isSecondProp(turn, propIndex) ? rowCount : 0);
    if (time < earliest[slot]) {
      earliest[slot] = time;
    }
    if (time > latest[slot]) {
      latest[slot] = time;
    }
    return slot;
  }
  return turns.map(turn => {
    const firstSlot = recordLanding(turn, 0);
    const secondSlot = state.settings.multiplex ? recordLanding(turn, 1) : rowCount + row;
    const splitSurplus = (firstSlot < rowCount ? 1 : 0) - (secondSlot < rowCount ? 0 : 1);
    return { firstSlot, secondSlot, heightSum: turn.heightSum, splitSurplus };
  });
}

function createRemainders(state: SearchState, turns: Turn[]): Remainder[] {
  const { rowCount, laneCount } = state.grid;
  const slotCount = countSlots(state);
  const createTimes = (time: number): number[] =>
    new Array<number>(2 * rowCount).fill(0).fill(time, 0, slotCount);
  const remainders: Remainder[] = [];
  let laterTimes = { earliest: createTimes(UNREACHABLE), latest: createTimes(-UNREACHABLE) };
  let laterThrowTimeSum = 0;
  for (let row = 0; row < rowCount; row++) {
    const times = { earliest: laterTimes.earliest.slice(), latest: laterTimes.latest.slice() };
    const placements = createPlacements(state, turns, row, times);
    for (let lane = 0; lane < laneCount; lane++) {
      remainders.push({
        placements,
        laterTimes,
        laterThrowTimeSum,
        heightSum: 0,
        splitSurplus: 0,
        earliestSlack: 0,
        latestSlack: 0,
      });
      laterTimes = times;
      laterThrowTimeSum += row * (slotCount / rowCount);
    }
  }
  return remainders.reverse();
}

/** Depth 0 is the grid's last cell, and the greatest depth its first. */
export function createCatchCapacity(state: SearchState, turns: Turn[]): CatchCapacity {
  const { rowCount, laneCount, cellCount, holdHeight } = state.grid;
  const freeCounts = new Array<number>(2 * rowCount).fill(laneCount);
  const slotCount = countSlots(state);
  const minTurnSum = Math.min(...turns.map(turn => turn.heightSum));
  const maxTurnSum = Math.max(...turns.map(turn => turn.heightSum));
  const remainders = createRemainders(state, turns);

  function updateSlack(remainder: Remainder): void {
    const { earliest, latest } = remainder.laterTimes;
    let earliestSlack = remainder.laterThrowTimeSum + remainder.heightSum;
    let latestSlack = -earliestSlack;
    for (let slot = 0; slot < slotCount; slot++) {
      const freeCount = freeCounts[slot];
      if (freeCount > 0) {
        earliestSlack -= freeCount * earliest[slot];
        latestSlack += freeCount * latest[slot];
      }
    }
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
        (remainder.splitSurplus + placement.splitSurplus) * (maxTurnSum - holdHeight) <=
          heightSum - minSum &&
        heightSum - earliest[firstSlot] - earliest[secondSlot] <= remainder.earliestSlack &&
        latest[firstSlot] + latest[secondSlot] - heightSum <= remainder.latestSlack &&
        freeCounts[secondSlot] > (firstSlot === secondSlot ? 1 : 0)
      ) {
        return turnIndex;
      }
    }
    return end;
  }

  function reserveSlots(depth: number, turnIndex: number): void {
    const remainder = remainders[depth];
    const { firstSlot, secondSlot, heightSum, splitSurplus } = remainder.placements[turnIndex];
    freeCounts[firstSlot]--;
    freeCounts[secondSlot]--;
    if (depth + 1 < cellCount) {
      const next = remainders[depth + 1];
      next.heightSum = remainder.heightSum - heightSum;
      next.splitSurplus = remainder.splitSurplus + splitSurplus;
      // The last turn fits whenever its slots are free and its heights complete the sum.
      if (depth + 2 < cellCount) {
        updateSlack(next);
      }
    }
  }

  function releaseSlots(depth: number, turnIndex: number): void {
    const { firstSlot, secondSlot } = remainders[depth].placements[turnIndex];
    freeCounts[firstSlot]++;
    freeCounts[secondSlot]++;
  }

  function getKey(depth: number): string {
    return (
      String.fromCharCode.apply(null, freeCounts) + String.fromCharCode(remainders[depth].heightSum)
    );
  }

  remainders[0].heightSum = state.settings.balls * rowCount;
  updateSlack(remainders[0]);
  return { findFittingTurn, reserveSlots, releaseSlots, getKey };
}
