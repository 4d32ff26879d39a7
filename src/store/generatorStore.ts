import { create } from 'zustand';
import { createCauseSearch } from '../engine/generator/createCauseSearch';
import { createPatternSearch } from '../engine/generator/createPatternSearch';
import { resolveSettings } from '../engine/generator/resolveSettings';
import type { GeneratorPrefs, NoResultCause } from '../engine/generator/types';
import { scheduleSteps } from '../utils/scheduleSteps';

export type SearchStatus = 'idle' | 'running' | 'cancelled' | 'exhausted' | 'limitReached';

export interface GeneratorResult {
  siteswap: string;
  isGroundState: boolean;
}

interface GeneratorState {
  status: SearchStatus;
  results: readonly GeneratorResult[];
  /** From 0 to 1. */
  progress: number;
  /** The preferences that `results` belong to. */
  searchedPrefs: GeneratorPrefs | undefined;
  /** Set shortly after a search ends without results, when a cause is known. */
  cause: NoResultCause | undefined;
}

/** Each store update renders synchronously, and restarts the background render of the rows. */
const PUBLISH_INTERVAL_MS = 250;

const INITIAL_STATE: GeneratorState = {
  status: 'idle',
  results: [],
  progress: 0,
  searchedPrefs: undefined,
  cause: undefined,
};

export const useGeneratorStore = create<GeneratorState>(() => INITIAL_STATE);

let stopSteps: (() => void) | undefined;

function startCauseSearch(prefs: GeneratorPrefs): void {
  const causeSearch = createCauseSearch(prefs);
  stopSteps = scheduleSteps(() => {
    const { isDone, cause } = causeSearch.runStep();
    if (isDone) {
      useGeneratorStore.setState({ cause });
    }
    return isDone;
  });
}

/** Replaces the results with those of a new search, and stops any search that is running. */
export function startSearch(prefs: GeneratorPrefs): void {
  stopSteps?.();
  const { limit } = resolveSettings(prefs);
  // One result past the limit distinguishes a complete list from a truncated one.
  const search = createPatternSearch({ ...prefs, limit: limit + 1 });
  useGeneratorStore.setState({ ...INITIAL_STATE, status: 'running', searchedPrefs: prefs });

  const foundResults: GeneratorResult[] = [];
  let publishTime = -Infinity;

  stopSteps = scheduleSteps(() => {
    const { siteswaps, groundStateFlags, progress, isDone } = search.runStep();
    siteswaps.forEach((siteswap, index) => {
      foundResults.push({ siteswap, isGroundState: groundStateFlags[index] });
    });
    if (isDone || Date.now() - publishTime >= PUBLISH_INTERVAL_MS) {
      publishTime = Date.now();
      const endStatus = foundResults.length > limit ? 'limitReached' : 'exhausted';
      useGeneratorStore.setState(({ results }) => ({
        status: isDone ? endStatus : 'running',
        results: foundResults.length > results.length ? foundResults.slice(0, limit) : results,
        progress,
      }));
    }
    if (isDone && foundResults.length === 0) {
      startCauseSearch(prefs);
    }
    return isDone;
  });
}

/** Stops a running search and keeps the results that it has published. */
export function cancelSearch(): void {
  stopSteps?.();
  if (useGeneratorStore.getState().status === 'running') {
    useGeneratorStore.setState({ status: 'cancelled' });
  }
}

/** Resets a search without results, whose message no longer applies once a setting has changed. */
export function clearEmptySearch(): void {
  if (useGeneratorStore.getState().results.length === 0) {
    stopSteps?.();
    useGeneratorStore.setState(INITIAL_STATE);
  }
}
