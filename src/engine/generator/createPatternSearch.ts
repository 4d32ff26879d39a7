// Lists patterns by depth-first search over a grid of turns (search/grid.ts defines the terms).
//
// There is one search for each highest throw, lowest first (search/highestThrowSearch.ts). Each
// pattern that it finds is written in canonical form (search/patternWriter.ts). The search pauses
// when a step's work budget is spent, so it reads no clock and is the same on every device.
//
// The tests compare the results with a brute-force enumeration that shares no code with this one.

import { resolveSettings } from './resolveSettings';
import { getMinHighestThrow } from './search/grid';
import { createHighestThrowSearch, type HighestThrowSearch } from './search/highestThrowSearch';
import { createPatternWriter } from './search/patternWriter';
import { createSearchState } from './search/searchState';
import type { GeneratorPrefs, PatternSearch, SearchStep } from './types';

const WORK_UNITS_PER_STEP = 1500;

/** Lists each pattern that meets `prefs` once, in order of the highest throw. */
export function createPatternSearch(prefs: GeneratorPrefs): PatternSearch {
  const settings = resolveSettings(prefs);
  const state = createSearchState(settings);
  const { grid, budget } = state;
  const writePattern = createPatternWriter(state);
  const minHighestThrow = getMinHighestThrow(settings, grid);
  const maxHighestThrow = Math.floor(settings.maxThrow / grid.beatsPerRow);
  // The stages prune nearly all duplicates. The rest are rotations of a pattern whose turns repeat,
  // and a held [22] built both as stacked props and around a joining hold.
  const foundSiteswaps = new Set<string>();
  let highestThrow = minHighestThrow;
  let currentSearch: HighestThrowSearch | undefined;
  let progress = 0;

  function isDone(): boolean {
    return highestThrow > maxHighestThrow || foundSiteswaps.size >= settings.limit;
  }

  /** Each highest throw has an equal share. */
  function getProgress(): number {
    if (highestThrow > maxHighestThrow) {
      return 1;
    }
    const finishedCount = highestThrow - minHighestThrow + (currentSearch?.getProgress() ?? 0);
    return finishedCount / (maxHighestThrow - minHighestThrow + 1);
  }

  function runStep(): SearchStep {
    const siteswaps: string[] = [];
    const groundStateFlags: boolean[] = [];
    budget.unitsLeft = WORK_UNITS_PER_STEP;
    while (budget.unitsLeft > 0 && !isDone()) {
      currentSearch ??= createHighestThrowSearch(state, highestThrow);
      const outcome = currentSearch?.findNextSolution() ?? 'exhausted';
      if (outcome === 'exhausted') {
        highestThrow++;
        currentSearch = undefined;
      } else if (outcome === 'found') {
        const siteswap = writePattern();
        if (!foundSiteswaps.has(siteswap)) {
          foundSiteswaps.add(siteswap);
          siteswaps.push(siteswap);
          groundStateFlags.push(state.groundMask !== 0);
        }
      }
    }
    // A pause just after backtracking reports the start of the subtree that it has just left.
    progress = Math.max(progress, getProgress());
    return { siteswaps, groundStateFlags, progress, isDone: isDone() };
  }

  return { runStep };
}
