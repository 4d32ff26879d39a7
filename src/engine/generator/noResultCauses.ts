import { NUMBER_FIELD_RANGES } from './resolveSettings';
import { createGrid, getMinHighestThrow } from './search/grid';
import type { GeneratorSettings, NoResultCause } from './types';

function listIntegers(min: number, max: number): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

/** Returns the height, in beats, that the number of balls alone requires. */
function getRequiredMaxThrow(settings: GeneratorSettings): number {
  const grid = createGrid(settings);
  return getMinHighestThrow(settings, grid) * grid.beatsPerRow;
}

function createMaxThrowCause(settings: GeneratorSettings, maxThrow: number): NoResultCause {
  const ballsSubject = settings.balls === 1 ? '1 ball needs' : `${settings.balls} balls need`;
  const subject = maxThrow === getRequiredMaxThrow(settings) ? ballsSubject : 'These settings need';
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
export function listPossibleCauses(settings: GeneratorSettings): NoResultCause[] {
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

/** A highest throw that is too low for the balls is a cause even when there is a second one. */
export function findCertainCause(settings: GeneratorSettings): NoResultCause | undefined {
  const requiredMaxThrow = getRequiredMaxThrow(settings);
  return settings.maxThrow < requiredMaxThrow
    ? createMaxThrowCause(settings, requiredMaxThrow)
    : undefined;
}
