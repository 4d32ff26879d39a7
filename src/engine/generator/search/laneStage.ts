// Stage 2: distributes the turns of each row among its lanes. A turn fits a cell when every joining
// hold reaches a turn with two props, and every juggler can still get a prop.

import type { SearchStage } from './backtracking';
import { getJugglerIndex } from './grid';
import { createRowPermutationStage } from './rowPermutationStage';
import type { SearchState } from './searchState';
import type { Turn } from './turns';

function countSetBits(mask: number): number {
  let count = 0;
  for (let bits = mask; bits > 0; bits >>= 1) {
    count += bits & 1;
  }
  return count;
}

export function createLaneStage(state: SearchState, turns: Turn[]): SearchStage {
  const { settings, grid, rowTurns, cellTurns } = state;
  const { laneCount, cellCount, holdHeight } = grid;
  /** From the cell of a joining hold to the cell that it reaches. */
  const holdCellOffset = (holdHeight * laneCount) % cellCount;
  /** By item: the turn's index, negated because those of a row of `rowTurns` ascend. */
  let itemKeys: number[] = [];
  /** By cell: the number of turns with a prop that are left for it and the later cells. */
  const activeTurnCounts = new Array<number>(cellCount + 1).fill(0);
  /** By cell: a bit for each juggler who has no prop in any earlier cell. */
  const idleJugglerMasks = new Array<number>(cellCount + 1).fill((1 << settings.jugglers) - 1);

  function isValidHoldTarget(holdCell: number, targetCell: number): boolean {
    return !cellTurns[holdCell].hasJoiningHold || cellTurns[targetCell].heights.length === 2;
  }

  /** Each pair of cells is checked when the later of the two is assigned. */
  function fitsJoiningHolds(cell: number): boolean {
    const holdCell = (cell + cellCount - holdCellOffset) % cellCount;
    const targetCell = (cell + holdCellOffset) % cellCount;
    return (
      (holdCell > cell || isValidHoldTarget(holdCell, cell)) &&
      (targetCell > cell || isValidHoldTarget(cell, targetCell))
    );
  }

  function tryAssignItem(cell: number, itemIndex: number): boolean {
    cellTurns[cell] = rowTurns[itemIndex];
    const isActive = cellTurns[cell].heights.length > 0;
    const jugglerBit = isActive ? 1 << getJugglerIndex(grid, cell % laneCount) : 0;
    idleJugglerMasks[cell + 1] = idleJugglerMasks[cell] & ~jugglerBit;
    activeTurnCounts[cell + 1] = activeTurnCounts[cell] - (isActive ? 1 : 0);
    return (
      (!settings.multiplex || fitsJoiningHolds(cell)) &&
      countSetBits(idleJugglerMasks[cell + 1]) <= activeTurnCounts[cell + 1]
    );
  }

  return createRowPermutationStage(state, {
    prepareItems() {
      itemKeys = rowTurns.map(turn => -turns.indexOf(turn));
      activeTurnCounts[0] = rowTurns.filter(turn => turn.heights.length > 0).length;
      return state.relabellings;
    },
    getItemKey: itemIndex => itemKeys[itemIndex],
    tryAssignItem,
    finishStage(symmetries) {
      state.cellSymmetries = symmetries;
    },
  });
}
