// Finds the patterns with one highest throw, in three stages that each fill every cell of the grid:
//
//   1. turnStage    the turns of each row, without lanes
//   2. laneStage    the lane that makes each turn
//   3. catchStage   the lane that catches each flight
//
// Nearly all dead ends are in stage 1, so each is explored once, not once for every way to
// distribute its turns among the lanes. A grid with one lane needs only that stage.

import { getGreatestCommonDivisor } from '../../math/scalar';
import { createBacktracking, type SearchOutcome } from './backtracking';
import { createCatchStage } from './catchStage';
import { createLaneStage } from './laneStage';
import type { SearchState } from './searchState';
import { listTurns, type Turn } from './turns';
import { createTurnStage } from './turnStage';

export interface HighestThrowSearch {
  /** After `found`, the pattern is in the `SearchState`. */
  findNextSolution(): SearchOutcome;
  /** Returns the share of the search tree that has been passed, from 0 to 1. */
  getProgress(): number;
}

/**
 * The heights must add up to `balls * rowCount`, and replacing one turn by another changes the sum
 * by a multiple of `sumStep`. Eleven odd throws, for example, cannot add up to 44.
 */
function canReachHeightSum({ settings, grid }: SearchState, turns: Turn[]): boolean {
  const baseSum = turns[0].heightSum;
  const sumStep = turns.reduce(
    (divisor, turn) => getGreatestCommonDivisor(divisor, turn.heightSum - baseSum),
    0,
  );
  const difference = settings.balls * grid.rowCount - baseSum * grid.cellCount;
  return difference === 0 || difference % sumStep === 0;
}

function canFormPattern(state: SearchState, turns: Turn[], highestThrow: number): boolean {
  // The ground state has no hand with two props, and only a joining hold brings two together.
  const needsJoiningHold = state.settings.multiplex && state.settings.groundOnly;
  return (
    turns.some(turn => turn.heights.includes(highestThrow)) &&
    canReachHeightSum(state, turns) &&
    (!needsJoiningHold || turns.some(turn => turn.hasJoiningHold))
  );
}

/** Returns `undefined` when no pattern can have `highestThrow`, in rows, as its highest throw. */
export function createHighestThrowSearch(
  state: SearchState,
  highestThrow: number,
): HighestThrowSearch | undefined {
  const { settings, grid, budget } = state;
  const turns = listTurns(settings, grid, highestThrow);
  budget.unitsLeft -= turns.length;
  if (!canFormPattern(state, turns, highestThrow)) {
    return undefined;
  }
  budget.unitsLeft -= turns.length * grid.rowCount;
  const turnStage = createTurnStage(state, turns, highestThrow);
  const laterStages =
    grid.laneCount > 1 ? [createLaneStage(state, turns), createCatchStage(state)] : [];
  const { findNextSolution, getChoices } = createBacktracking(
    [turnStage, ...laterStages],
    grid.cellCount,
    budget,
  );
  return { findNextSolution, getProgress: () => turnStage.getProgress(getChoices()) };
}
