// Computes ground masks (see groundMasks.ts) for turns that have no lanes yet.
//
// A prop's mask depends on lanes in one case only. In an asynchronous multiplex pattern, a joining
// hold and a 1 that land on the same row may or may not share a hand. If they do, the hold is that
// hand's first prop and the 1 its second. Each therefore gets the union of its two possible masks.
// Once both rows are chosen, as many as possible are assumed to share a hand, and the surplus gets
// the mask of a prop that does not. The result never lacks a row; the catch stage makes it exact.

import type { SearchState } from './searchState';
import { isSecondProp, type Turn } from './turns';

interface TurnGroundFilter {
  /** Returns the mask that the turn at `cell` adds, once it and the later cells are chosen. */
  getTurnMask(cell: number, turnIndex: number): number;
  /** Returns the counts, over `cell` and the later cells, that surplus masks have yet to read. */
  listStateValues(cell: number): number[];
}

function countUnstackedOnes({ heights, isStacked }: Turn): number {
  return isStacked ? 0 : Number(heights[0] === 1) + Number(heights[1] === 1);
}

function countJoiningHolds(turn: Turn): number {
  return Number(turn.hasJoiningHold);
}

export function createTurnGroundFilter(state: SearchState, turns: Turn[]): TurnGroundFilter {
  const { settings, grid, rowTurns } = state;
  const { rowCount, laneCount } = grid;
  const { allRows, getFirstPropMask, getSecondPropMask } = state.groundMasks;
  const canShareHand = settings.multiplex && !settings.sync;
  /** By row and turn index. Each is computed on first use. */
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

  /** Sums `countProps` over the cells of `row` from `firstCell` on. */
  function sumRow(row: number, firstCell: number, countProps: (turn: Turn) => number): number {
    let sum = 0;
    const rowStart = (row % rowCount) * laneCount;
    for (let cell = Math.max(rowStart, firstCell); cell < rowStart + laneCount; cell++) {
      sum += countProps(rowTurns[cell]);
    }
    return sum;
  }

  /** Returns the mask for the joining holds of `row` and the 1s of the next row. */
  function getSurplusMask(row: number): number {
    const surplus = sumRow(row, 0, countJoiningHolds) - sumRow(row + 1, 0, countUnstackedOnes);
    if (surplus === 0) {
      return allRows;
    }
    return surplus > 0 ? getSecondPropMask(row + 2, 2) : getFirstPropMask(row + 2, 1);
  }

  function getTurnMask(cell: number, turnIndex: number): number {
    const lane = cell % laneCount;
    const row = (cell - lane) / laneCount;
    const maskIndex = row * turns.length + turnIndex;
    let mask = turnMasks[maskIndex] ?? computeTurnMask(row, turns[turnIndex]);
    turnMasks[maskIndex] = mask;
    // Rows are filled from the last lane down, so lane 0 completes one.
    if (canShareHand && lane === 0) {
      mask &= row < rowCount - 1 ? getSurplusMask(row) : allRows;
      mask &= row === 0 ? getSurplusMask(rowCount - 1) : allRows;
    }
    return mask;
  }

  function listStateValues(cell: number): number[] {
    if (!canShareHand) {
      return [];
    }
    const row = Math.floor(cell / laneCount);
    const isRowComplete = cell % laneCount === 0;
    return [
      sumRow(rowCount - 1, cell, countJoiningHolds),
      sumRow(row, cell, countUnstackedOnes),
      isRowComplete ? 0 : sumRow(row, cell, countJoiningHolds),
      isRowComplete ? 0 : sumRow(row + 1, cell, countUnstackedOnes),
    ];
  }

  return { getTurnMask, listStateValues };
}
