import { createPatternSearch } from './createPatternSearch';
import { findCertainCause, listPossibleCauses } from './noResultCauses';
import { resolveSettings } from './resolveSettings';
import type { GeneratorPrefs, NoResultCause, PatternSearch } from './types';

interface CauseSearch {
  /** `cause` is set on the last step, when one was found. */
  runStep(): { isDone: boolean; cause?: NoResultCause };
}

/** For `prefs` without results, looks for one change of a setting that gives some. */
export function createCauseSearch(prefs: GeneratorPrefs): CauseSearch {
  const settings = resolveSettings(prefs);
  const causes = listPossibleCauses(settings);
  let causeIndex = 0;
  let search: PatternSearch | undefined;

  return {
    runStep() {
      if (causeIndex === causes.length) {
        return { isDone: true, cause: findCertainCause(settings) };
      }
      search ??= createPatternSearch({ ...prefs, ...causes[causeIndex].fix, limit: 1 });
      const { siteswaps, isDone } = search.runStep();
      if (siteswaps.length > 0) {
        return { isDone: true, cause: causes[causeIndex] };
      }
      if (isDone) {
        causeIndex++;
        search = undefined;
      }
      return { isDone: false };
    },
  };
}
