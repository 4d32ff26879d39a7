// Counts catches by row, without saying which lane makes them.
//
// Each row has `laneCount` first-prop slots and as many second-prop slots. A flight takes a
// first-prop slot on the row where it lands; a stacked prop or a joining hold takes a second-prop
// slot. A turn with fewer than two props takes the slots that its own hand leaves empty, as if it
// threw them a 0. Every turn thus takes two slots, and a full grid is valid exactly when no row's
// slots are exceeded. Slot index r stands for row r's first-prop slots, and `rowCount + r` for its
// second-prop slots.
//
// A landing time is a throw's row plus its height, without wrapping.

import type { SearchState } from './searchState';
import { isSecondProp, type Turn } from './turns';

/** Exceeds every sum of landing times. */
const UNREACHABLE_TIME = 10000;

/** The slots that a turn takes when it is thrown on a given row. */
interface TurnSlots {
  firstSlot: number;
  secondSlot: number;
  heightSum: number;
  /**
   * 1 for a split (two first-prop slots), −1 for a lone joining hold (two second-prop slots), or 0.
   */
  splitSurplus: number;
}

/** By slot index: the first and the last landing time at which it can be filled. */
interface LandingTimes {
  earliest: number[];
  latest: number[];
}

/** The constants for one depth of the turn stage. */
interface SlotTable {
  /** By turn index. */
  turnSlots: TurnSlots[];
  /** For the turns at the later depths. */
  laterTimes: LandingTimes;
  /** The sum of the rows of the later depths, once for each tracked slot that their turns take. */
  laterRowSum: number;
}

/** Without multiplex every turn takes its own row's second-prop slot, which constrains nothing. */
export function countTrackedSlots({ settings, grid }: SearchState): number {
  return settings.multiplex ? 2 * grid.rowCount : grid.rowCount;
}

/** Returns the slots of `turns` on `row`, and widens `times` in place to include their landings. */
function listTurnSlots(
  { settings, grid: { rowCount } }: SearchState,
  turns: Turn[],
  row: number,
  { earliest, latest }: LandingTimes,
): TurnSlots[] {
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
    const secondSlot = settings.multiplex ? recordLanding(turn, 1) : rowCount + row;
    const firstPropSlotCount = (firstSlot < rowCount ? 1 : 0) + (secondSlot < rowCount ? 1 : 0);
    return {
      firstSlot,
      secondSlot,
      heightSum: turn.heightSum,
      splitSurplus: firstPropSlotCount - 1,
    };
  });
}

/**
 * Returns a table for each depth. Depth 0 is the grid's last cell, so later depths are earlier
 * cells.
 */
export function createSlotTables(state: SearchState, turns: Turn[]): SlotTable[] {
  const { rowCount, laneCount } = state.grid;
  const trackedSlotCount = countTrackedSlots(state);
  const createTimes = (time: number): number[] =>
    new Array<number>(2 * rowCount).fill(0).fill(time, 0, trackedSlotCount);
  const tables: SlotTable[] = [];
  let laterTimes = {
    earliest: createTimes(UNREACHABLE_TIME),
    latest: createTimes(-UNREACHABLE_TIME),
  };
  let laterRowSum = 0;
  for (let row = 0; row < rowCount; row++) {
    const times = { earliest: laterTimes.earliest.slice(), latest: laterTimes.latest.slice() };
    const turnSlots = listTurnSlots(state, turns, row, times);
    for (let lane = 0; lane < laneCount; lane++) {
      tables.push({ turnSlots, laterTimes, laterRowSum });
      laterTimes = times;
      laterRowSum += row * (trackedSlotCount / rowCount);
    }
  }
  return tables.reverse();
}
