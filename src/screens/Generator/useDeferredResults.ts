import { startTransition, useEffect, useState } from 'react';
import { useGeneratorStore, type GeneratorResult } from '../../store/generatorStore';

/**
 * Returns the results from a background render, so that mounting rows does not delay Cancel. A new
 * search empties them at once, or its first commit would replace every mounted row.
 */
export function useDeferredResults(): readonly GeneratorResult[] {
  const [results, setResults] = useState(useGeneratorStore.getState().results);

  useEffect(
    () =>
      useGeneratorStore.subscribe(state => {
        if (state.results.length === 0) {
          setResults(state.results);
        } else {
          startTransition(() => setResults(state.results));
        }
      }),
    [],
  );

  return results;
}
