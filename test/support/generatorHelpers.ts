import { EMPTY_GENERATOR_PREFS } from '../../src/constants/storedDefaults';
import { createPatternSearch } from '../../src/engine/generator/createPatternSearch';
import type { GeneratorPrefs, SearchStep } from '../../src/engine/generator/types';

export function createPrefs(prefs: Partial<GeneratorPrefs> = {}): GeneratorPrefs {
  return { ...EMPTY_GENERATOR_PREFS, ...prefs };
}

export function collectSteps(prefs: Partial<GeneratorPrefs>): SearchStep[] {
  const search = createPatternSearch(createPrefs(prefs));
  const steps = [search.runStep()];
  while (!steps[steps.length - 1].isDone) {
    steps.push(search.runStep());
  }
  return steps;
}

/** Without a limit in `prefs`, lists every result. */
export function listSiteswaps(prefs: Partial<GeneratorPrefs>): string[] {
  return collectSteps({ limit: Infinity, ...prefs }).flatMap(step => step.siteswaps);
}
