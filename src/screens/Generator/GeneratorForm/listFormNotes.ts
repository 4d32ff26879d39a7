import { NUMBER_FIELD_RANGES, resolveSettings } from '../../../engine/generator/resolveSettings';
import type { GeneratorPrefs } from '../../../engine/generator/types';
import { getExcludedError } from './formFields';

const USUAL_BALLS_PER_JUGGLER = 3;

function joinWithAnd(values: number[]): string {
  return values.join(', ').replace(/, (\d+)$/, ' and $1');
}

/** Returns a sentence for each preference that the user could misread. */
export function listFormNotes(prefs: GeneratorPrefs): string[] {
  const { balls, jugglers, period, excludedHeights } = resolveSettings(prefs);
  const requestedPeriod = prefs.period ?? NUMBER_FIELD_RANGES.period.defaultValue;
  const notes: string[] = [];
  const usualBallCount = USUAL_BALLS_PER_JUGGLER * jugglers;
  if (jugglers > 1 && balls < usualBallCount) {
    notes.push(`Balls is the total. For ${USUAL_BALLS_PER_JUGGLER} each, use ${usualBallCount}.`);
  }
  if (period !== requestedPeriod) {
    notes.push(`Synchronous rounds period ${requestedPeriod} up to ${period}.`);
  }
  if (excludedHeights.length > 0 && getExcludedError(prefs.excluded ?? '') === undefined) {
    const noun = excludedHeights.length === 1 ? 'height' : 'heights';
    notes.push(`Leaving out ${noun} ${joinWithAnd(excludedHeights)}.`);
  }
  return notes;
}
