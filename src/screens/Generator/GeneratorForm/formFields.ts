import {
  MAX_THROW_HEIGHT,
  readExcludedHeights,
} from '../../../engine/generator/readExcludedHeights';
import { NUMBER_FIELD_RANGES } from '../../../engine/generator/resolveSettings';
import type { NumberFieldName } from '../../../engine/generator/types';
import { clampNumber } from '../../../engine/math/scalar';

export interface FieldState {
  text: string;
  placeholder: string;
  errorMessage?: string;
  onChangeText: (text: string) => void;
}

/** Empty text is valid and has no value, which selects the default. */
export function readNumberField(
  name: NumberFieldName,
  text: string,
): { value?: number; errorMessage?: string } {
  const { min, max } = NUMBER_FIELD_RANGES[name];
  const digits = text.normalize('NFKC').trim();
  if (digits === '') {
    return {};
  }
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= min && value <= max
    ? { value }
    : { errorMessage: `Use ${min} to ${max}.` };
}

/** Returns the value `offset` away from `text`, or from the default when `text` is no number. */
export function getSteppedValue(name: NumberFieldName, text: string, offset: number): number {
  const { min, max, defaultValue } = NUMBER_FIELD_RANGES[name];
  const value = parseInt(text, 10);
  return clampNumber((Number.isNaN(value) ? defaultValue : value) + offset, min, max);
}

export function getExcludedError(text: string): string | undefined {
  const { invalidCharacter } = readExcludedHeights(text);
  return invalidCharacter && `Use 0 to ${MAX_THROW_HEIGHT}, not “${invalidCharacter}”.`;
}
