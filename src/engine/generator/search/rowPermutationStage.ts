// The lane stage and the catch stage both put a row's `laneCount` items into its lanes, one cell at
// each depth. This tries each distinct permutation once, and skips those that a relabelling maps to
// one that the search also reaches. A choice is an item's index, which runs like the cell indices.

import { NO_CHOICE, type SearchStage } from './backtracking';
import { filterSymmetries, type Relabelling } from './relabellings';
import type { SearchState } from './searchState';

interface RowPermutationRules {
  /** Prepares the items, and returns the relabellings that leave the earlier stages unchanged. */
  prepareItems(): Relabelling[];
  /** Items with equal keys are interchangeable. Keys must not increase within a row. */
  getItemKey(itemIndex: number, relabelling: Relabelling): number;
  /** Puts an item into `cell`, or returns false when that leads to no pattern. */
  tryAssignItem(cell: number, itemIndex: number): boolean;
  /** Receives the relabellings that leave this stage's solution unchanged too. */
  finishStage(symmetries: Relabelling[]): void;
}

export function createRowPermutationStage(
  { grid, relabellings, budget }: SearchState,
  rules: RowPermutationRules,
): SearchStage {
  const { laneCount, cellCount } = grid;
  const [identity] = relabellings;
  const isItemUsed = new Array<boolean>(cellCount).fill(false);
  const cellItems = new Array<number>(cellCount).fill(0);
  /** By row: the relabellings that leave all earlier rows unchanged. */
  const rowSymmetries: Relabelling[][] = [];

  /** Interchangeable items are used in order, so an item is skipped while its equal is unused. */
  function isRepeatedItem(itemIndex: number): boolean {
    return (
      itemIndex % laneCount > 0 &&
      !isItemUsed[itemIndex - 1] &&
      rules.getItemKey(itemIndex - 1, identity) === rules.getItemKey(itemIndex, identity)
    );
  }

  function tryFinishRow(row: number): boolean {
    budget.unitsLeft -= rowSymmetries[row].length;
    const symmetries = filterSymmetries(rowSymmetries[row], laneCount, (lane, relabelling) =>
      rules.getItemKey(cellItems[row * laneCount + relabelling.oldLanes[lane]], relabelling),
    );
    if (symmetries === undefined) {
      return false;
    }
    rowSymmetries[row + 1] = symmetries;
    if (row === grid.rowCount - 1) {
      rules.finishStage(symmetries);
    }
    return true;
  }

  function tryItem(cell: number, itemIndex: number): boolean {
    budget.unitsLeft--;
    cellItems[cell] = itemIndex;
    const isRowFull = (cell + 1) % laneCount === 0;
    return (
      rules.tryAssignItem(cell, itemIndex) &&
      (!isRowFull || tryFinishRow(Math.floor(cell / laneCount)))
    );
  }

  return {
    startStage() {
      budget.unitsLeft -= cellCount;
      rowSymmetries[0] = rules.prepareItems();
    },
    applyNextChoice(cell, minChoice) {
      const rowStart = cell - (cell % laneCount);
      for (let index = Math.max(minChoice, rowStart); index < rowStart + laneCount; index++) {
        if (!isItemUsed[index] && !isRepeatedItem(index) && tryItem(cell, index)) {
          isItemUsed[index] = true;
          return index;
        }
      }
      return NO_CHOICE;
    },
    undoChoice(_cell, itemIndex) {
      isItemUsed[itemIndex] = false;
    },
  };
}
