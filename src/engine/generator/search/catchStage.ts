// Stage 3: distributes the flights that land on each row among its lanes. A flight fits a cell when
// it brings the props that the cell's turn throws, the pattern can still pass through the ground
// state where that is required, and the passes can still connect every juggler.

import type { SearchStage } from './backtracking';
import { listRowFlights, type Flight } from './flights';
import { getJugglerIndex } from './grid';
import { connectsEveryJuggler, createLink } from './jugglerLinks';
import type { Relabelling } from './relabellings';
import { createRowPermutationStage } from './rowPermutationStage';
import type { SearchState } from './searchState';

const SETUP_WORK_UNITS_PER_CELL = 3;

export function createCatchStage(state: SearchState): SearchStage {
  const { settings, grid, cellTurns, targetLanes } = state;
  const { laneCount, cellCount, holdHeight } = grid;
  const { getFirstPropMask, getSecondPropMask } = state.groundMasks;
  const [identity] = state.relabellings;
  let flights: Flight[] = [];
  /** By cell: the number of props in the flight that it catches. */
  let caughtPropCounts: number[] = [];
  // By cell: the links and the ground mask of the earlier cells.
  const links = new Array<number>(cellCount + 1).fill(0);
  const groundMasks = new Array<number>(cellCount + 1).fill(0);
  /** By cell: the links that it and the later cells could make. */
  const possibleLinks = new Array<number>(cellCount + 1).fill(0);

  /** Keys descend with the source lane, so the first permutations tried have the fewest passes. */
  function getFlightKey(
    { height, propCount, sourceLane }: Flight,
    { newLanes }: Relabelling,
  ): number {
    return propCount === 0 ? 1 : -(newLanes[sourceLane] * (settings.maxThrow + 1) + height);
  }

  function getLink(flight: Flight, lane: number): number {
    return flight.propCount === 0
      ? 0
      : createLink(flight.sourceJuggler, getJugglerIndex(grid, lane));
  }

  /** A joining hold stays in its lane, so the cell that it reaches catches one prop fewer. */
  function assignJoiningHolds(): void {
    cellTurns.forEach(({ heights, hasJoiningHold }, cell) => {
      if (hasJoiningHold) {
        targetLanes[cell][heights.length - 1] = cell % laneCount;
        caughtPropCounts[(cell + holdHeight * laneCount) % cellCount]--;
      }
    });
  }

  function updatePossibleLinks(): void {
    for (let cell = cellCount - 1; cell >= 0; cell--) {
      const lane = cell % laneCount;
      const rowStart = cell - lane;
      possibleLinks[cell] = possibleLinks[cell + 1];
      for (let index = rowStart; index < rowStart + laneCount; index++) {
        if (flights[index].propCount === caughtPropCounts[cell]) {
          possibleLinks[cell] |= getLink(flights[index], lane);
        }
      }
    }
  }

  function prepareItems(): Relabelling[] {
    state.budget.unitsLeft -= SETUP_WORK_UNITS_PER_CELL * cellCount;
    flights = listRowFlights(grid, cellTurns).flatMap(row =>
      row.sort((first, second) => getFlightKey(second, identity) - getFlightKey(first, identity)),
    );
    caughtPropCounts = cellTurns.map(turn => turn.heights.length);
    assignJoiningHolds();
    updatePossibleLinks();
    groundMasks[0] = state.turnGroundMask;
    return state.cellSymmetries;
  }

  /** The turn stage could not know which flight shares a hand with a joining hold. */
  function getCatchMask(cell: number, { height, propCount }: Flight): number {
    const row = Math.floor(cell / laneCount);
    const sharesHandWithHold = propCount < cellTurns[cell].heights.length;
    return sharesHandWithHold
      ? getFirstPropMask(row, Math.max(height, holdHeight)) &
          getSecondPropMask(row, Math.min(height, holdHeight))
      : getFirstPropMask(row, height);
  }

  function tryAssignItem(cell: number, flightIndex: number): boolean {
    const flight = flights[flightIndex];
    const { propCount, propIndex, sourceCell } = flight;
    if (propCount !== caughtPropCounts[cell]) {
      return false;
    }
    const lane = cell % laneCount;
    links[cell + 1] = links[cell] | getLink(flight, lane);
    groundMasks[cell + 1] = groundMasks[cell] & getCatchMask(cell, flight);
    targetLanes[sourceCell].fill(lane, propIndex, propIndex + propCount);
    return (
      (!settings.groundOnly || groundMasks[cell + 1] !== 0) &&
      connectsEveryJuggler(links[cell + 1] | possibleLinks[cell + 1], settings.jugglers)
    );
  }

  return createRowPermutationStage(state, {
    prepareItems,
    getItemKey: (flightIndex, relabelling) => getFlightKey(flights[flightIndex], relabelling),
    tryAssignItem,
    finishStage() {
      state.groundMask = groundMasks[cellCount];
    },
  });
}
