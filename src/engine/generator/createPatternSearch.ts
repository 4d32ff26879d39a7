import { getGreatestCommonDivisor } from '../getGreatestCommonDivisor';
import { createBacktracking, type SearchOutcome, type SearchStage } from './backtracking';
import { createCatchStage } from './catchStage';
import { getMinHighestThrow } from './grid';
import { createLaneStage } from './laneStage';
import { createPatternWriter } from './patternWriter';
import { resolveSettings } from './resolveSettings';
import { createSearchState, type SearchState } from './searchState';
import { createTurnStage } from './turnStage';
import { listTurns, type Turn } from './turns';
import type { GeneratorPrefs, PatternSearch, SearchStep } from './types';

const WORK_PER_STEP = 1500;

/** The search for the patterns with one highest throw. */
interface LevelSearch {
  findNext(): SearchOutcome;
  getProgress(): number;
}

/** The heights add up to `balls * rowCount`, and turns can change the sum only in certain steps. */
function canReachHeightSum({ settings, grid }: SearchState, turns: Turn[]): boolean {
  const baseSum = turns[0].heightSum;
  const sumStep = turns.reduce(
    (divisor, turn) => getGreatestCommonDivisor(divisor, turn.heightSum - baseSum),
    0,
  );
  const difference = settings.balls * grid.rowCount - baseSum * grid.cellCount;
  return difference === 0 || difference % sumStep === 0;
}

/** Returns `undefined` when no pattern can have `highestThrow`, in rows, as its highest throw. */
function createLevelSearch(state: SearchState, highestThrow: number): LevelSearch | undefined {
  const { settings, grid, budget } = state;
  const turns = listTurns(settings, grid, highestThrow);
  budget.remaining -= turns.length;
  // The ground state has no hand with two props, and only a joining hold brings two together.
  const needsJoiningHold = settings.multiplex && settings.groundOnly;
  if (
    !turns.some(turn => turn.heights.includes(highestThrow)) ||
    !canReachHeightSum(state, turns) ||
    (needsJoiningHold && !turns.some(turn => turn.hasJoiningHold))
  ) {
    return undefined;
  }
  budget.remaining -= turns.length * grid.rowCount;
  const turnStage = createTurnStage(state, turns, highestThrow);
  const stages: SearchStage[] = [turnStage];
  if (grid.laneCount > 1) {
    stages.push(createLaneStage(state, turns), createCatchStage(state));
  }
  const { findNext, getChoices } = createBacktracking(stages, grid.cellCount, budget);
  return { findNext, getProgress: () => turnStage.getProgress(getChoices()) };
}

/** Lists each pattern that meets `prefs` once, in order of the highest throw. */
export function createPatternSearch(prefs: GeneratorPrefs): PatternSearch {
  const settings = resolveSettings(prefs);
  const state = createSearchState(settings);
  const { grid, budget } = state;
  const writePattern = createPatternWriter(state);
  const firstLevel = getMinHighestThrow(settings, grid);
  const levelEnd = Math.floor(settings.maxThrow / grid.beatsPerRow) + 1;
  // The stages prune nearly all repeats. The rest are rotations of a pattern whose turns repeat, and
  // a held [22] built both as stacked props and around a joining hold.
  const foundSiteswaps = new Set<string>();
  let level = firstLevel;
  let levelSearch: LevelSearch | undefined;
  let progress = 0;

  function isDone(): boolean {
    return level >= levelEnd || foundSiteswaps.size >= settings.limit;
  }

  function recordPattern(step: SearchStep): void {
    const hasLaneStages = grid.laneCount > 1;
    const groundMask = hasLaneStages ? state.groundMask : state.turnGroundMask;
    const siteswap = writePattern(hasLaneStages ? state.cellTurns : state.chosenTurns, groundMask);
    if (!foundSiteswaps.has(siteswap)) {
      foundSiteswaps.add(siteswap);
      step.siteswaps.push(siteswap);
      step.groundStateFlags.push(groundMask !== 0);
    }
  }

  function getProgress(): number {
    if (level >= levelEnd) {
      return 1;
    }
    return (level - firstLevel + (levelSearch?.getProgress() ?? 0)) / (levelEnd - firstLevel);
  }

  function runStep(): SearchStep {
    const step: SearchStep = { siteswaps: [], groundStateFlags: [], progress, isDone: false };
    budget.remaining = WORK_PER_STEP;
    while (budget.remaining > 0 && !isDone()) {
      levelSearch ??= createLevelSearch(state, level);
      const outcome = levelSearch?.findNext() ?? 'exhausted';
      if (outcome === 'found') {
        recordPattern(step);
      } else if (outcome === 'exhausted') {
        level++;
        levelSearch = undefined;
      }
    }
    // A pause just after backtracking reports the start of the subtree that it has just passed.
    progress = Math.max(progress, getProgress());
    return { ...step, progress, isDone: isDone() };
  }

  return { runStep };
}
