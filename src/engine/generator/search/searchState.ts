import type { GeneratorSettings } from '../types';
import type { WorkBudget } from './backtracking';
import { createGrid, type Grid } from './grid';
import { createGroundMasks, type GroundMasks } from './groundMasks';
import { listRelabellings, type Relabelling } from './relabellings';
import type { Turn } from './turns';

/** What the stages share. Each stage writes its part of the current pattern for the next. */
export interface SearchState {
  settings: GeneratorSettings;
  grid: Grid;
  groundMasks: GroundMasks;
  relabellings: Relabelling[];
  budget: WorkBudget;
  /** From the turn stage: the turns by cell, each in the right row but in an arbitrary lane. */
  rowTurns: Turn[];
  turnGroundMask: number;
  /** From the lane stage: the turns by cell, and the relabellings that leave them unchanged. */
  cellTurns: Turn[];
  cellSymmetries: Relabelling[];
  /** From the catch stage: the lane that each prop lands in, by cell and prop index. */
  targetLanes: number[][];
  /** From the last stage: the ground mask of the finished pattern. */
  groundMask: number;
}

export function createSearchState(settings: GeneratorSettings): SearchState {
  const grid = createGrid(settings);
  const rowTurns = new Array<Turn>(grid.cellCount);
  return {
    settings,
    grid,
    groundMasks: createGroundMasks(settings.balls, grid),
    relabellings: listRelabellings(grid),
    budget: { unitsLeft: 0 },
    rowTurns,
    turnGroundMask: 0,
    // With one lane there is no lane stage, because every turn is already in its cell.
    cellTurns: grid.laneCount === 1 ? rowTurns : new Array<Turn>(grid.cellCount),
    cellSymmetries: [],
    targetLanes: Array.from({ length: grid.cellCount }, () => [0, 0]),
    groundMask: 0,
  };
}
