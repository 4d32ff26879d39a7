// A ground mask has bit r set while the pattern can still be in the ground state just before row r.
//
// A prop that lands on row u from height h is part of the state before the rows u - h + 1 to u. So
// each catch rules out, on its own, the rows before which its cell would hold the wrong number of
// props, and the rows that no catch rules out are exactly those in the ground state.

import type { Grid } from './grid';

export interface GroundMasks {
  allRows: number;
  /**
   * For a hand's only prop, or the one of two from the greater height. Height 0 is an empty hand.
   */
  getFirstPropMask(landingRow: number, height: number): number;
  /** The ground state has no hand with two props, so this clears every row during the flight. */
  getSecondPropMask(landingRow: number, height: number): number;
}

export function createGroundMasks(balls: number, { rowCount, laneCount }: Grid): GroundMasks {
  const allRows = (1 << rowCount) - 1;
  // The ground state fills its first `fullRowCount` rows and is empty from `usedRowCount` on.
  const fullRowCount = Math.floor(balls / laneCount);
  const usedRowCount = Math.ceil(balls / laneCount);

  /** Returns every row except `landingRow − offset`, for `startOffset` ≤ offset < `endOffset`. */
  function getMaskWithoutRows(landingRow: number, startOffset: number, endOffset: number): number {
    if (endOffset <= startOffset) {
      return allRows;
    }
    const firstRow = (((landingRow - endOffset + 1) % rowCount) + rowCount) % rowCount;
    const clearedRows = ((1 << Math.min(endOffset - startOffset, rowCount)) - 1) << firstRow;
    // Bits past the last row wrap around to the first.
    return allRows & ~(clearedRows | (clearedRows >> rowCount));
  }

  return {
    allRows,
    // A low throw leaves a gap among the full rows, and a high one lands past the used rows.
    getFirstPropMask: (landingRow, height) =>
      height < fullRowCount
        ? getMaskWithoutRows(landingRow, height, fullRowCount)
        : getMaskWithoutRows(landingRow, usedRowCount, height),
    getSecondPropMask: (landingRow, height) => getMaskWithoutRows(landingRow, 0, height),
  };
}
