import { create } from 'zustand';
import { createCauseSearch, type NoResultCause } from '../engine/generator/createCauseSearch';
import { createPatternSearch } from '../engine/generator/createPatternSearch';
import { resolveSettings } from '../engine/generator/resolveSettings';
import type { GeneratorPrefs } from '../engine/generator/types';
import { scheduleSteps } from './scheduleSteps';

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
  /** Arrives shortly after a search ends without results, when a cause is known. */
  cause: NoResultCause | undefined;
}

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
  // One result past the limit tells a list that is complete from one that was cut short.
  const search = createPatternSearch({ ...prefs, limit: limit + 1 });
  useGeneratorStore.setState({ ...INITIAL_STATE, status: 'running', searchedPrefs: prefs });

  stopSteps = scheduleSteps(() => {
    const { siteswaps, groundStateFlags, progress, isDone } = search.runStep();
    const { results } = useGeneratorStore.getState();
    const newResults = siteswaps.map((siteswap, index) => ({
      siteswap,
      isGroundState: groundStateFlags[index],
    }));
    const foundCount = results.length + newResults.length;
    const endStatus = foundCount > limit ? 'limitReached' : 'exhausted';
    useGeneratorStore.setState({
      status: isDone ? endStatus : 'running',
      results: newResults.length > 0 ? [...results, ...newResults].slice(0, limit) : results,
      progress,
    });
    if (isDone && foundCount === 0) {
      startCauseSearch(prefs);
    }
    return isDone;
  });
}

/** Stops a running search and keeps its results. */
export function cancelSearch(): void {
  stopSteps?.();
  if (useGeneratorStore.getState().status === 'running') {
    useGeneratorStore.setState({ status: 'cancelled' });
  }
}

/** Forgets a search without results, whose message no longer applies once a setting has changed. */
export function clearEmptySearch(): void {
  if (useGeneratorStore.getState().results.length === 0) {
    stopSteps?.();
    useGeneratorStore.setState(INITIAL_STATE);
  }
}
