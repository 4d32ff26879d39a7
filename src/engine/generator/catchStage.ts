// Stage 3: distributes the flights that land on each row among its lanes.
import type { SearchStage } from './backtracking';
import { getJugglerIndex } from './grid';
import { connectsEveryJuggler, createLink } from './jugglerLinks';
import type { Relabelling } from './relabellings';
import { createRowPermutationStage } from './rowPermutationStage';
import type { SearchState } from './searchState';

const START_COST_PER_CELL = 3;

interface Flight {
  height: number;
  /** 2 for stacked props. A flight of no props stands for an empty hand. */
  propCount: number;
  sourceLane: number;
  sourceJuggler: number;
  sourceCell: number;
  /** The index of its first prop in the turn that throws it. */
  propIndex: number;
}

const NO_FLIGHT: Flight = {
  height: 0,
  propCount: 0,
  sourceLane: 0,
  sourceJuggler: 0,
  sourceCell: 0,
  propIndex: 0,
};

export function createCatchStage(state: SearchState): SearchStage {
  const { settings, grid, cellTurns, targetLanes } = state;
  const { rowCount, laneCount, cellCount, holdHeight } = grid;
  const { getFirstPropMask, getSecondPropMask } = state.groundMasks;
  const [identity] = state.relabellings;
  let flights: Flight[] = [];
  /** By cell: the number of props in the flight that it catches. */
  let caughtCounts: number[] = [];
  // By cell: the links made and the ground mask left by the earlier cells, and the links that it
  // and the later cells could make.
  const links = new Array<number>(cellCount + 1).fill(0);
  const groundMasks = new Array<number>(cellCount + 1).fill(0);
  const possibleLinks = new Array<number>(cellCount + 1).fill(0);

  /** Lower source lanes sort first, so the first permutations tried have the fewest passes. */
  function getFlightKey(
    { height, propCount, sourceLane }: Flight,
    { newLanes }: Relabelling,
  ): number {
    return propCount === 0 ? 1 : -(newLanes[sourceLane] * (settings.maxThrow + 1) + height);
  }

  function collectFlights(): void {
    const rowFlights: Flight[][] = Array.from({ length: rowCount }, () => []);
    caughtCounts = cellTurns.map(turn => turn.heights.length);
    cellTurns.forEach(({ heights, isStacked, hasJoiningHold }, cell) => {
      const sourceLane = cell % laneCount;
      const row = (cell - sourceLane) / laneCount;
      if (heights.length === 0) {
        rowFlights[row].push(NO_FLIGHT);
      }
      if (hasJoiningHold) {
        caughtCounts[(cell + holdHeight * laneCount) % cellCount]--;
        targetLanes[cell][heights.length - 1] = sourceLane;
      }
      const flightCount = heights.length - Number(isStacked || hasJoiningHold);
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
    flights = rowFlights.flatMap(row =>
      row.sort((left, right) => getFlightKey(right, identity) - getFlightKey(left, identity)),
    );
  }

  function getLink(flight: Flight, lane: number): number {
    return flight.propCount === 0
      ? 0
      : createLink(flight.sourceJuggler, getJugglerIndex(grid, lane));
  }

  function collectPossibleLinks(): void {
    for (let cell = cellCount - 1; cell >= 0; cell--) {
      const lane = cell % laneCount;
      possibleLinks[cell] = possibleLinks[cell + 1];
      for (let index = cell - lane; index < cell - lane + laneCount; index++) {
        if (flights[index].propCount === caughtCounts[cell]) {
          possibleLinks[cell] |= getLink(flights[index], lane);
        }
      }
    }
  }

  /** Only the catch of a single prop beside a joining hold, or of a lone 1, was left undecided. */
  function getCatchMask(cell: number, { height, propCount }: Flight): number {
    const row = Math.floor(cell / laneCount);
    return propCount === cellTurns[cell].heights.length
      ? getFirstPropMask(row, height)
      : getFirstPropMask(row, Math.max(height, holdHeight)) &
          getSecondPropMask(row, Math.min(height, holdHeight));
  }

  function tryAssign(cell: number, flightIndex: number): boolean {
    const flight = flights[flightIndex];
    if (flight.propCount !== caughtCounts[cell]) {
      return false;
    }
    const lane = cell % laneCount;
    links[cell + 1] = links[cell] | getLink(flight, lane);
    groundMasks[cell + 1] = groundMasks[cell] & getCatchMask(cell, flight);
    targetLanes[flight.sourceCell].fill(
      lane,
      flight.propIndex,
      flight.propIndex + flight.propCount,
    );
    return (
      (!settings.groundOnly || groundMasks[cell + 1] !== 0) &&
      connectsEveryJuggler(links[cell + 1] | possibleLinks[cell + 1], settings.jugglers)
    );
  }

  return createRowPermutationStage(state, {
    start() {
      state.budget.remaining -= START_COST_PER_CELL * cellCount;
      collectFlights();
      collectPossibleLinks();
      groundMasks[0] = state.turnGroundMask;
      return state.cellSymmetries;
    },
    getItemKey: (flightIndex, relabelling) => getFlightKey(flights[flightIndex], relabelling),
    tryAssign,
    finish() {
      state.groundMask = groundMasks[cellCount];
    },
  });
}
