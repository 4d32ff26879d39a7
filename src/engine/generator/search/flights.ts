import { getJugglerIndex, type Grid } from './grid';
import type { Turn } from './turns';

/** What one hand catches on one row, apart from a joining hold. */
export interface Flight {
  height: number;
  /** 2 for stacked props. A flight of no props stands for an empty hand. */
  propCount: number;
  sourceLane: number;
  sourceJuggler: number;
  sourceCell: number;
  /** The index of its first prop in the turn that throws it. */
  propIndex: number;
}

const EMPTY_FLIGHT: Flight = {
  height: 0,
  propCount: 0,
  sourceLane: 0,
  sourceJuggler: 0,
  sourceCell: 0,
  propIndex: 0,
};

/** Returns, for each row, the `laneCount` flights that land on it. */
export function listRowFlights(grid: Grid, cellTurns: Turn[]): Flight[][] {
  const { rowCount, laneCount } = grid;
  const rowFlights: Flight[][] = Array.from({ length: rowCount }, () => []);
  cellTurns.forEach(({ heights, isStacked, hasJoiningHold }, cell) => {
    const sourceLane = cell % laneCount;
    const row = (cell - sourceLane) / laneCount;
    if (heights.length === 0) {
      rowFlights[row].push(EMPTY_FLIGHT);
    }
    const flightCount = isStacked || hasJoiningHold ? heights.length - 1 : heights.length;
    for (let propIndex = 0; propIndex < flightCount; propIndex++) {
      rowFlights[(row + heights[propIndex]) % rowCount].push({
        height: heights[propIndex],
        propCount: isStacked ? 2 : 1,
        sourceLane,
        sourceJuggler: getJugglerIndex(grid, sourceLane),
        sourceCell: cell,
        propIndex,
      });
    }
  });
  return rowFlights;
}
