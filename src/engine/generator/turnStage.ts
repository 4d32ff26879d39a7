// Stage 1: chooses the turns of each row, without lanes, so that a dead end costs the same however
// many ways there are to distribute its turns among the hands.
//
// Rows are filled from the last to the first, and the turn indices within a row never increase. The
// first turn contains the highest throw. Of the rotations that start this way, only the one that
// the search reaches first is completed.
import { NO_CHOICE, type SearchStage } from './backtracking';
import { createCatchCapacity } from './catchCapacity';
import type { SearchState } from './searchState';
import { createTurnGroundFilter } from './turnGroundFilter';
import type { Turn } from './turns';

/** A dead end with fewer nodes than this is cheaper to repeat than to remember. */
const MIN_DEAD_END_NODE_COUNT = 3;
/** Bounds the heap. */
const MAX_DEAD_END_COUNT = 75000;
const DEAD_END_KEY_COST = 2;
const TURNS_PER_WORK_UNIT = 16;
const NO_TIE = 0;
const EARLIER_ROTATION = -1;

/** The state before the choice at one depth. */
interface Frame {
  groundMask: number;
  hasMultiplex: boolean;
  /** The depth at which the earliest rotation starts that equals the choices so far. */
  tieDepth: number;
  nodeCountOnEntry: number;
  solutionCountOnEntry: number;
  deadEndKeys: Set<string>;
}

export interface TurnStage extends SearchStage {
  /** Returns the share of this stage's tree that comes before `choices`. */
  getProgress(choices: number[]): number;
}

export function createTurnStage(
  state: SearchState,
  turns: Turn[],
  highestThrow: number,
): TurnStage {
  const { settings, grid, budget, chosenTurns } = state;
  const { laneCount, cellCount } = grid;
  const { groundOnly, multiplex } = settings;
  const capacity = createCatchCapacity(state, turns);
  const groundFilter = createTurnGroundFilter(state, turns);
  const firstHighestIndex = turns.findIndex(turn => turn.heights.includes(highestThrow));
  const scanCost = Math.floor(turns.length / TURNS_PER_WORK_UNIT);
  const turnIndices = new Array<number>(cellCount).fill(0);
  const frames: Frame[] = Array.from({ length: cellCount + 1 }, () => ({
    groundMask: state.groundMasks.allRows,
    hasMultiplex: false,
    tieDepth: NO_TIE,
    nodeCountOnEntry: 0,
    solutionCountOnEntry: 0,
    deadEndKeys: new Set(),
  }));
  let nodeCount = 0;
  let solutionCount = 0;
  let deadEndCount = 0;

  function getChoiceEnd(depth: number): number {
    return depth % laneCount === 0 ? turns.length : turnIndices[depth - 1] + 1;
  }

  /** Compares the tied rotation with the start of the sequence, at the choice made at `depth`. */
  function advanceTie(depth: number, tieDepth: number): number {
    const turnIndex = turnIndices[depth % cellCount];
    if (tieDepth === NO_TIE) {
      if (depth % laneCount !== 0 || turnIndex < firstHighestIndex) {
        return NO_TIE;
      }
      tieDepth = depth;
    }
    const difference = turnIndex - turnIndices[depth - tieDepth];
    if (difference === 0) {
      return tieDepth;
    }
    return difference < 0 ? EARLIER_ROTATION : NO_TIE;
  }

  /** Follows the tied rotation around the end of the finished sequence. */
  function finishTie(tieDepth: number): number {
    for (let depth = cellCount; tieDepth > NO_TIE && depth < cellCount + tieDepth; depth++) {
      tieDepth = advanceTie(depth, tieDepth);
    }
    return tieDepth;
  }

  /** Returns a key for all that decides whether the choices before `depth` can be completed. */
  function getDeadEndKey(depth: number): string {
    const { hasMultiplex, groundMask } = frames[depth];
    budget.remaining -= DEAD_END_KEY_COST;
    return (
      capacity.getKey(depth) +
      String.fromCharCode(getChoiceEnd(depth), Number(hasMultiplex)) +
      (groundOnly ? groundFilter.getPendingKey(cellCount - depth) + groundMask : '')
    );
  }

  function tryTurn(depth: number, turnIndex: number): boolean {
    const frame = frames[depth];
    const next = frames[depth + 1];
    const isLast = depth === cellCount - 1;
    const cell = cellCount - 1 - depth;
    turnIndices[depth] = turnIndex;
    chosenTurns[cell] = turns[turnIndex];
    next.hasMultiplex = frame.hasMultiplex || turns[turnIndex].heights.length === 2;
    next.groundMask = frame.groundMask && frame.groundMask & groundFilter.getMask(cell, turnIndex);
    if ((groundOnly && next.groundMask === 0) || (isLast && next.hasMultiplex !== multiplex)) {
      return false;
    }
    next.tieDepth = advanceTie(depth, frame.tieDepth);
    if ((isLast ? finishTie(next.tieDepth) : next.tieDepth) === EARLIER_ROTATION) {
      // Any solution below is a rotation of an earlier one, so this is a certain dead end only
      // while there has been no solution.
      solutionCount += Math.sign(solutionCount);
      return false;
    }
    capacity.reserveSlots(depth, turnIndex);
    if (next.deadEndKeys.size > 0 && next.deadEndKeys.has(getDeadEndKey(depth + 1))) {
      capacity.releaseSlots(depth, turnIndex);
      return false;
    }
    next.nodeCountOnEntry = nodeCount;
    next.solutionCountOnEntry = solutionCount;
    if (isLast) {
      solutionCount++;
      state.turnGroundMask = next.groundMask;
    }
    return true;
  }

  function applyNextChoice(depth: number, minChoice: number): number {
    const end = getChoiceEnd(depth);
    const start = depth === 0 ? Math.max(minChoice, firstHighestIndex) : minChoice;
    budget.remaining -= scanCost;
    let turnIndex = capacity.findFittingTurn(depth, start, end);
    while (turnIndex < end) {
      nodeCount++;
      budget.remaining--;
      if (tryTurn(depth, turnIndex)) {
        return turnIndex;
      }
      turnIndex = capacity.findFittingTurn(depth, turnIndex + 1, end);
    }
    return NO_CHOICE;
  }

  function memoizeDeadEnd(depth: number): void {
    if (++deadEndCount % MAX_DEAD_END_COUNT === 0) {
      frames.forEach(frame => frame.deadEndKeys.clear());
    }
    frames[depth].deadEndKeys.add(getDeadEndKey(depth));
  }

  function undoChoice(depth: number, turnIndex: number): void {
    const next = frames[depth + 1];
    if (
      solutionCount === next.solutionCountOnEntry &&
      nodeCount - next.nodeCountOnEntry >= MIN_DEAD_END_NODE_COUNT
    ) {
      memoizeDeadEnd(depth + 1);
    }
    capacity.releaseSlots(depth, turnIndex);
  }

  function getProgress(choices: number[]): number {
    return choices.slice(0, cellCount).reduceRight((laterShare, choice, depth) => {
      const start = depth === 0 ? firstHighestIndex : 0;
      return (choice - start + laterShare) / (getChoiceEnd(depth) - start);
    }, 0);
  }

  return { applyNextChoice, undoChoice, getProgress };
}
