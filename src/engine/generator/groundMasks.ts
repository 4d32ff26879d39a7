// A ground mask has bit r set while the pattern can still be in the ground state just before row r.
//
// A prop that lands on row u from height h is part of the state before the rows u - h + 1 to u. So
// each catch rules out, on its own, the rows before which its cell would hold the wrong number of
// props, and the rows that no catch rules out are exactly those in the ground state.
import type { Grid } from './grid';

export interface GroundMasks {
  allRows: number;
  /** For a hand's only prop or the one from higher up. Height 0 is an empty hand. */
  getFirstPropMask(landingRow: number, height: number): number;
  getSecondPropMask(landingRow: number, height: number): number;
}

export function createGroundMasks(balls: number, { rowCount, laneCount }: Grid): GroundMasks {
  const allRows = (1 << rowCount) - 1;
  // The ground state fills its first `fullRowCount` rows and is empty from `usedRowCount` on.
  const fullRowCount = Math.floor(balls / laneCount);
  const usedRowCount = Math.ceil(balls / laneCount);

  /** Clears the rows from `start` up to, but not including, `end` rows before `landingRow`. */
  function clearRowsBefore(landingRow: number, start: number, end: number): number {
    if (end <= start) {
      return allRows;
    }
    const firstRow = (((landingRow - end + 1) % rowCount) + rowCount) % rowCount;
    const rows = ((1 << Math.min(end - start, rowCount)) - 1) << firstRow;
    return allRows & ~(rows | (rows >> rowCount));
  }

  return {
    allRows,
    getFirstPropMask: (landingRow, height) =>
      height < fullRowCount
        ? clearRowsBefore(landingRow, height, fullRowCount)
        : clearRowsBefore(landingRow, usedRowCount, height),
    getSecondPropMask: (landingRow, height) => clearRowsBefore(landingRow, 0, height),
  };
}
