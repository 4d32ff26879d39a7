// Ground masks for turns that have no lanes yet.
//
// Only one question depends on lanes. In an asynchronous pattern a joining hold can share its hand
// with a 1, which makes the hold the first prop and the 1 the second. Either therefore gets the
// weaker of its two masks at first. Once both rows are chosen, as many as possible are taken to
// share a hand, and the surplus gets the mask of a throw that does not.
import type { SearchState } from './searchState';
import { isSecondProp, type Turn } from './turns';

export interface TurnGroundFilter {
  /** Returns the mask that the turn at `cell` adds, once it and the later cells are chosen. */
  getMask(cell: number, turnIndex: number): number;
  /** Returns what later surplus masks read from the turns chosen for `cell` and the cells after. */
  getPendingKey(cell: number): string;
}

function countSingleOnes({ heights, isStacked }: Turn): number {
  return isStacked ? 0 : Number(heights[0] === 1) + Number(heights[1] === 1);
}

function countJoiningHolds(turn: Turn): number {
  return Number(turn.hasJoiningHold);
}

export function createTurnGroundFilter(state: SearchState, turns: Turn[]): TurnGroundFilter {
  const { settings, grid, chosenTurns } = state;
  const { rowCount, laneCount } = grid;
  const { allRows, getFirstPropMask, getSecondPropMask } = state.groundMasks;
  const canShareHand = settings.multiplex && !settings.sync;

  const turnMasks = new Array<number | undefined>(rowCount * turns.length).fill(undefined);

  function getSharedHandMask(landingRow: number): number {
    return getFirstPropMask(landingRow, 2) & getSecondPropMask(landingRow, 1);
  }

  function computeTurnMask(row: number, turn: Turn): number {
    let mask = turn.heights.length === 0 ? getFirstPropMask(row, 0) : allRows;
    turn.heights.forEach((height, propIndex) => {
      const isSecond = isSecondProp(turn, propIndex);
      const propMask = (isSecond ? getSecondPropMask : getFirstPropMask)(row + height, height);
      const isUndecided = canShareHand && !turn.isStacked && (isSecond || height === 1);
      mask &= isUndecided ? propMask | getSharedHandMask(row + height) : propMask;
    });
    return mask;
  }

  function sumRow(row: number, firstCell: number, count: (turn: Turn) => number): number {
    let sum = 0;
    const rowStart = (row % rowCount) * laneCount;
    for (let cell = Math.max(rowStart, firstCell); cell < rowStart + laneCount; cell++) {
      sum += count(chosenTurns[cell]);
    }
    return sum;
  }

  /** Returns the mask for the joining holds of `row` and the 1s of the next row. */
  function getSurplusMask(row: number): number {
    const surplus = sumRow(row, 0, countJoiningHolds) - sumRow(row + 1, 0, countSingleOnes);
    if (surplus === 0) {
      return allRows;
    }
    return surplus > 0 ? getSecondPropMask(row + 2, 2) : getFirstPropMask(row + 2, 1);
  }

  function getMask(cell: number, turnIndex: number): number {
    const lane = cell % laneCount;
    const row = (cell - lane) / laneCount;
    let mask = (turnMasks[row * turns.length + turnIndex] ??= computeTurnMask(
      row,
      turns[turnIndex],
    ));
    if (canShareHand && lane === 0) {
      mask &= row < rowCount - 1 ? getSurplusMask(row) : allRows;
      mask &= row === 0 ? getSurplusMask(rowCount - 1) : allRows;
    }
    return mask;
  }

  function getPendingKey(cell: number): string {
    if (!canShareHand) {
      return '';
    }
    const row = Math.floor(cell / laneCount);
    return String.fromCharCode(
      sumRow(rowCount - 1, cell, countJoiningHolds),
      sumRow(row, cell, countSingleOnes),
      cell % laneCount === 0 ? 0 : sumRow(row, cell, countJoiningHolds),
      cell % laneCount === 0 ? 0 : sumRow(row + 1, cell, countSingleOnes),
    );
  }

  return { getMask, getPendingKey };
}
