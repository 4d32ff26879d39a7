// Stage 1: chooses the turns of each row, without lanes. A choice is an index into `turns`.
//
// Depth 0 fills the grid's last cell and the greatest depth its first. The indices within a row
// never increase, so each multiset of turns is tried once, and the turn at depth 0 contains the
// highest throw. A turn is accepted when it passes these tests, in order:
//
//   catchCapacity      its props have free catches, and the later turns can fill the rest
//   turnGroundFilter   the pattern can still pass through the ground state, when that is required
//   rotationFilter     no rotation of the pattern has been visited
//   deadEndCache       the resulting state has not been searched without a solution

import { NO_CHOICE, type SearchStage } from './backtracking';
import { createCatchCapacity } from './catchCapacity';
import { createDeadEndCache } from './deadEndCache';
import { createRotationFilter } from './rotationFilter';
import type { SearchState } from './searchState';
import { createTurnGroundFilter } from './turnGroundFilter';
import type { Turn } from './turns';

const WORK_UNITS_PER_STATE_KEY = 2;
const SCANNED_TURNS_PER_WORK_UNIT = 16;

interface TurnStage extends SearchStage {
  /** Returns the share of this stage's tree that comes before `choices`. */
  getProgress(choices: number[]): number;
}

export function createTurnStage(
  state: SearchState,
  turns: Turn[],
  highestThrow: number,
): TurnStage {
  const { settings, grid, budget, rowTurns } = state;
  const { laneCount, cellCount } = grid;
  const { groundOnly, multiplex } = settings;
  const firstHighestTurnIndex = turns.findIndex(turn => turn.heights.includes(highestThrow));
  const workUnitsPerScan = Math.floor(turns.length / SCANNED_TURNS_PER_WORK_UNIT);
  const turnIndices = new Array<number>(cellCount).fill(0);
  // By depth: the ground mask of the earlier turns, and whether one of them is a multiplex.
  const groundMasks = new Array<number>(cellCount + 1).fill(state.groundMasks.allRows);
  const multiplexFlags = new Array<boolean>(cellCount + 1).fill(false);
  const capacity = createCatchCapacity(state, turns);
  const groundFilter = createTurnGroundFilter(state, turns);
  const hasEarlierRotation = createRotationFilter(grid, turnIndices, firstHighestTurnIndex);
  const deadEnds = createDeadEndCache(cellCount, getStateKey);
  let nodeCount = 0;

  /** Returns the exclusive upper bound of the choices at `depth`. */
  function getChoiceEnd(depth: number): number {
    return depth % laneCount === 0 ? turns.length : turnIndices[depth - 1] + 1;
  }

  /** The key has one character for each value that the later choices depend on. */
  function getStateKey(depth: number): string {
    budget.unitsLeft -= WORK_UNITS_PER_STATE_KEY;
    const values = capacity.listStateValues(depth);
    values.push(getChoiceEnd(depth), Number(multiplexFlags[depth]));
    if (groundOnly) {
      values.push(groundMasks[depth], ...groundFilter.listStateValues(cellCount - depth));
    }
    return String.fromCharCode(...values);
  }

  function tryTurn(depth: number, turnIndex: number): boolean {
    const isLast = depth === cellCount - 1;
    const cell = cellCount - 1 - depth;
    turnIndices[depth] = turnIndex;
    rowTurns[cell] = turns[turnIndex];

    const hasMultiplex = multiplexFlags[depth] || turns[turnIndex].heights.length === 2;
    const earlierMask = groundMasks[depth];
    const groundMask =
      earlierMask === 0 ? 0 : earlierMask & groundFilter.getTurnMask(cell, turnIndex);
    if ((groundOnly && groundMask === 0) || (isLast && multiplex && !hasMultiplex)) {
      return false;
    }
    if (hasEarlierRotation(depth)) {
      deadEnds.recordSkippedRotation();
      return false;
    }

    multiplexFlags[depth + 1] = hasMultiplex;
    groundMasks[depth + 1] = groundMask;
    capacity.reserveSlots(depth, turnIndex);
    if (!deadEnds.tryEnterSubtree(depth + 1, nodeCount)) {
      capacity.releaseSlots(depth, turnIndex);
      return false;
    }
    if (isLast) {
      deadEnds.recordSolution();
      state.turnGroundMask = groundMask;
      state.groundMask = groundMask;
    }
    return true;
  }

  function applyNextChoice(depth: number, minChoice: number): number {
    const start = depth === 0 ? Math.max(minChoice, firstHighestTurnIndex) : minChoice;
    const end = getChoiceEnd(depth);
    budget.unitsLeft -= workUnitsPerScan;
    let turnIndex = capacity.findFittingTurn(depth, start, end);
    while (turnIndex < end) {
      nodeCount++;
      budget.unitsLeft--;
      if (tryTurn(depth, turnIndex)) {
        return turnIndex;
      }
      turnIndex = capacity.findFittingTurn(depth, turnIndex + 1, end);
    }
    return NO_CHOICE;
  }

  function undoChoice(depth: number, turnIndex: number): void {
    deadEnds.leaveSubtree(depth + 1, nodeCount);
    capacity.releaseSlots(depth, turnIndex);
  }

  /** Each choice at a depth has an equal share of its parent's. */
  function getProgress(choices: number[]): number {
    return choices.slice(0, cellCount).reduceRight((laterShare, choice, depth) => {
      const start = depth === 0 ? firstHighestTurnIndex : 0;
      return (choice - start + laterShare) / (getChoiceEnd(depth) - start);
    }, 0);
  }

  return { applyNextChoice, undoChoice, getProgress };
}
