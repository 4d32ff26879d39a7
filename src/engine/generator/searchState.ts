import type { WorkBudget } from './backtracking';
import { createGrid, type Grid } from './grid';
import { createGroundMasks, type GroundMasks } from './groundMasks';
import { listRelabellings, type Relabelling } from './relabellings';
import type { Turn } from './turns';
import type { GeneratorSettings } from './types';

/** What the stages share. Each stage fills in its part of the pattern for the next. */
export interface SearchState {
  settings: GeneratorSettings;
  grid: Grid;
  groundMasks: GroundMasks;
  relabellings: Relabelling[];
  budget: WorkBudget;
  /** From the turn stage: the turns by cell, in no particular lane yet, and their ground mask. */
  chosenTurns: Turn[];
  turnGroundMask: number;
  /** From the lane stage: the turns by cell, and the relabellings that leave them unchanged. */
  cellTurns: Turn[];
  cellSymmetries: Relabelling[];
  /** From the catch stage: the lane that each prop lands in, by cell and prop index. */
  targetLanes: number[][];
  groundMask: number;
}

export function createSearchState(settings: GeneratorSettings): SearchState {
  const grid = createGrid(settings);
  return {
    settings,
    grid,
    groundMasks: createGroundMasks(settings.balls, grid),
    relabellings: listRelabellings(grid),
    budget: { remaining: 0 },
    chosenTurns: new Array<Turn>(grid.cellCount),
    turnGroundMask: 0,
    cellTurns: new Array<Turn>(grid.cellCount),
    cellSymmetries: [],
    targetLanes: Array.from({ length: grid.cellCount }, () => [0, 0]),
    groundMask: 0,
  };
}
