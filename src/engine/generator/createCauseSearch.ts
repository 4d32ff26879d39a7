import { createPatternSearch } from './createPatternSearch';
import { createGrid, getMinHighestThrow } from './grid';
import { NUMBER_FIELD_RANGES, resolveSettings } from './resolveSettings';
import type { GeneratorPrefs, GeneratorSettings, PatternSearch } from './types';

/** Why a search has no results, and the change that removes that obstacle. */
export interface NoResultCause {
  message: string;
  fixLabel: string;
  fix: Partial<GeneratorPrefs>;
}

export interface CauseSearch {
  /** `cause` is set on the last step, when one was found. */
  runStep(): { isDone: boolean; cause?: NoResultCause };
}

function listIntegers(min: number, max: number): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

function getMinMaxThrow(settings: GeneratorSettings): number {
  const grid = createGrid(settings);
  return getMinHighestThrow(settings, grid) * grid.beatsPerRow;
}

function createMaxThrowCause(settings: GeneratorSettings, maxThrow: number): NoResultCause {
  const balls = settings.balls === 1 ? '1 ball needs' : `${settings.balls} balls need`;
  const subject = maxThrow === getMinMaxThrow(settings) ? balls : 'These settings need';
  return {
    message: `${subject} a highest throw of at least ${maxThrow}.`,
    fixLabel: `Raise it to ${maxThrow}`,
    fix: { maxThrow },
  };
}

function listExclusionCauses({ excludedHeights }: GeneratorSettings): NoResultCause[] {
  const causes = excludedHeights.map(height => ({
    message: 'Every pattern that fits has a throw that you left out.',
    fixLabel: `Allow ${height}s`,
    fix: { excluded: excludedHeights.filter(other => other !== height).join(' ') },
  }));
  return causes.length > 1
    ? [...causes, { ...causes[0], fixLabel: 'Allow every throw', fix: { excluded: '' } }]
    : causes;
}

/** Returns the single changes that could give results, the smallest first. */
function listPossibleCauses(settings: GeneratorSettings): NoResultCause[] {
  const causes = listExclusionCauses(settings);
  if (settings.groundOnly) {
    causes.push({
      message: 'No pattern that fits passes through the ground state.',
      fixLabel: 'Turn off Ground state',
      fix: { groundOnly: false },
    });
  }
  for (const maxThrow of listIntegers(settings.maxThrow + 1, NUMBER_FIELD_RANGES.maxThrow.max)) {
    causes.push(createMaxThrowCause(settings, maxThrow));
  }
  for (const period of listIntegers(settings.period + 1, NUMBER_FIELD_RANGES.period.max)) {
    if (!settings.sync || period % 2 === 0) {
      causes.push({
        message: `Nothing that fits repeats after a period of ${settings.period}.`,
        fixLabel: `Use period ${period}`,
        fix: { period },
      });
    }
  }
  if (settings.multiplex) {
    causes.push({
      message: 'No pattern that fits has a multiplex.',
      fixLabel: 'Turn off Multiplex',
      fix: { multiplex: false },
    });
  }
  return causes;
}

/** For `prefs` without results, looks for one change of a setting that gives some. */
export function createCauseSearch(prefs: GeneratorPrefs): CauseSearch {
  const settings = resolveSettings(prefs);
  const causes = listPossibleCauses(settings);
  // A highest throw that is too low is a certain cause even when there is a second one.
  const minMaxThrow = getMinMaxThrow(settings);
  const certainCause =
    settings.maxThrow < minMaxThrow ? createMaxThrowCause(settings, minMaxThrow) : undefined;
  let causeIndex = 0;
  let search: PatternSearch | undefined;

  return {
    runStep() {
      if (causeIndex === causes.length) {
        return { isDone: true, cause: certainCause };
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
