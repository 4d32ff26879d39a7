import { NO_CHOICE, type SearchStage } from './backtracking';
import { filterSymmetries, type Relabelling } from './relabellings';
import type { SearchState } from './searchState';

/** Says how the `laneCount` items of each row, indexed like the cells, may be put into its lanes. */
export interface RowPermutationRules {
  /** Prepares the items, and returns the relabellings that leave the earlier stages unchanged. */
  start(): Relabelling[];
  /** Items with equal keys are interchangeable. Keys must not increase within a row. */
  getItemKey(itemIndex: number, relabelling: Relabelling): number;
  /** Puts an item into `cell`, or returns false when that leads to no pattern. */
  tryAssign(cell: number, itemIndex: number): boolean;
  finish(symmetries: Relabelling[]): void;
}

/** Tries each distinct permutation of each row once, skipping relabellings of earlier ones. */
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

  function isRepeatedItem(itemIndex: number): boolean {
    return (
      itemIndex % laneCount > 0 &&
      !isItemUsed[itemIndex - 1] &&
      rules.getItemKey(itemIndex - 1, identity) === rules.getItemKey(itemIndex, identity)
    );
  }

  function finishRow(row: number): boolean {
    budget.remaining -= rowSymmetries[row].length;
    const symmetries = filterSymmetries(rowSymmetries[row], laneCount, (lane, relabelling) =>
      rules.getItemKey(cellItems[row * laneCount + relabelling.oldLanes[lane]], relabelling),
    );
    if (symmetries === undefined) {
      return false;
    }
    rowSymmetries[row + 1] = symmetries;
    if (row === grid.rowCount - 1) {
      rules.finish(symmetries);
    }
    return true;
  }

  function tryItem(cell: number, itemIndex: number): boolean {
    budget.remaining--;
    cellItems[cell] = itemIndex;
    const isRowFull = (cell + 1) % laneCount === 0;
    return (
      rules.tryAssign(cell, itemIndex) && (!isRowFull || finishRow(Math.floor(cell / laneCount)))
    );
  }

  return {
    start() {
      budget.remaining -= cellCount;
      rowSymmetries[0] = rules.start();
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
