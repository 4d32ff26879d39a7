import { MAX_THROW_HEIGHT, readExcludedHeights } from './readExcludedHeights';
import type { GeneratorPrefs, GeneratorSettings, NumberFieldName } from './types';

interface NumberFieldRange {
  min: number;
  max: number;
  defaultValue: number;
}

export const NUMBER_FIELD_RANGES: Record<NumberFieldName, NumberFieldRange> = {
  balls: { min: 1, max: 12, defaultValue: 3 },
  maxThrow: { min: 1, max: MAX_THROW_HEIGHT, defaultValue: 5 },
  period: { min: 1, max: 12, defaultValue: 3 },
  jugglers: { min: 1, max: 4, defaultValue: 1 },
  limit: { min: 1, max: 500, defaultValue: 100 },
};

/** Fills in the defaults, and rounds a synchronous period up to a whole number of pairs. */
export function resolveSettings(prefs: GeneratorPrefs): GeneratorSettings {
  const getNumber = (name: NumberFieldName): number =>
    prefs[name] ?? NUMBER_FIELD_RANGES[name].defaultValue;
  const period = getNumber('period');
  return {
    balls: getNumber('balls'),
    maxThrow: getNumber('maxThrow'),
    period: prefs.sync ? period + (period % 2) : period,
    jugglers: getNumber('jugglers'),
    limit: getNumber('limit'),
    sync: prefs.sync,
    multiplex: prefs.multiplex,
    groundOnly: prefs.groundOnly,
    excludedHeights: readExcludedHeights(prefs.excluded ?? '').heights,
  };
}
