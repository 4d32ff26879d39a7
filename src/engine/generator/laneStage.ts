// Stage 2: distributes the turns of each row among its lanes.
import type { SearchStage } from './backtracking';
import { getJugglerIndex } from './grid';
import { createRowPermutationStage } from './rowPermutationStage';
import type { SearchState } from './searchState';
import type { Turn } from './turns';

export function createLaneStage(state: SearchState, turns: Turn[]): SearchStage {
  const { settings, grid, chosenTurns, cellTurns } = state;
  const { laneCount, cellCount, holdHeight } = grid;
  const holdOffset = (holdHeight * laneCount) % cellCount;
  /** By item: the turn's index, negated because the chosen turns of a row are in ascending order. */
  let itemKeys: number[] = [];
  /** By cell: the number of turns with a prop that are left for it and the later cells. */
  const activeTurnCounts = new Array<number>(cellCount + 1).fill(0);
  /** By cell: a bit for each juggler who has no prop in any earlier cell. */
  const idleJugglerMasks = new Array<number>(cellCount + 1).fill((1 << settings.jugglers) - 1);

  /** A joining hold needs a later turn with two props in its own lane. */
  function fitsJoiningHolds(cell: number): boolean {
    const holdCell = (cell + cellCount - holdOffset) % cellCount;
    const joinCell = (cell + holdOffset) % cellCount;
    const isHoldCompatible = (from: number, to: number): boolean =>
      Math.max(from, to) > cell ||
      !cellTurns[from].hasJoiningHold ||
      cellTurns[to].heights.length === 2;
    return isHoldCompatible(holdCell, cell) && isHoldCompatible(cell, joinCell);
  }

  function canInvolveEveryJuggler(cell: number): boolean {
    const isActive = Number(cellTurns[cell].heights.length > 0);
    const idleMask =
      idleJugglerMasks[cell] & ~(isActive << getJugglerIndex(grid, cell % laneCount));
    idleJugglerMasks[cell + 1] = idleMask;
    activeTurnCounts[cell + 1] = activeTurnCounts[cell] - isActive;
    let idleCount = 0;
    for (let mask = idleMask; mask > 0; mask >>= 1) {
      idleCount += mask & 1;
    }
    return idleCount <= activeTurnCounts[cell + 1];
  }

  return createRowPermutationStage(state, {
    start() {
      itemKeys = chosenTurns.map(turn => -turns.indexOf(turn));
      activeTurnCounts[0] = chosenTurns.filter(turn => turn.heights.length > 0).length;
      return state.relabellings;
    },
    getItemKey: itemIndex => itemKeys[itemIndex],
    tryAssign(cell, itemIndex) {
      cellTurns[cell] = chosenTurns[itemIndex];
      return (!settings.multiplex || fitsJoiningHolds(cell)) && canInvolveEveryJuggler(cell);
    },
    finish(symmetries) {
      state.cellSymmetries = symmetries;
    },
  });
}
