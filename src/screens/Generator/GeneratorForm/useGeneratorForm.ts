import { useState } from 'react';
import { NUMBER_FIELD_RANGES } from '../../../engine/generator/resolveSettings';
import type { GeneratorPrefs, NumberFieldName } from '../../../engine/generator/types';
import { updateGeneratorPrefs, useGeneratorPrefsStore } from '../../../store/generatorPrefsStore';
import { clearEmptySearch } from '../../../store/generatorStore';
import { getExcludedError, readNumberField, type FieldState } from './formFields';

interface GeneratorFormState {
  prefs: GeneratorPrefs;
  hasError: boolean;
  excludedField: FieldState;
  getNumberField: (name: NumberFieldName) => FieldState;
  updatePrefs: (changes: Partial<GeneratorPrefs>) => void;
}

/** The stored preferences are the form's state. Only invalid number texts are local state. */
export function useGeneratorForm(): GeneratorFormState {
  const prefs = useGeneratorPrefsStore(state => state.generatorPrefs);
  const [invalidTexts, setInvalidTexts] = useState<Partial<Record<NumberFieldName, string>>>({});

  function updatePrefs(changes: Partial<GeneratorPrefs>): void {
    updateGeneratorPrefs(changes);
    clearEmptySearch();
  }

  function changeNumber(name: NumberFieldName, text: string): void {
    const { value, errorMessage } = readNumberField(name, text);
    setInvalidTexts({ ...invalidTexts, [name]: errorMessage === undefined ? undefined : text });
    updatePrefs({ [name]: value });
  }

  function getNumberField(name: NumberFieldName): FieldState {
    const text = invalidTexts[name] ?? String(prefs[name] ?? '');
    return {
      text,
      placeholder: String(NUMBER_FIELD_RANGES[name].defaultValue),
      errorMessage: readNumberField(name, text).errorMessage,
      onChangeText: newText => changeNumber(name, newText),
    };
  }

  const excludedField: FieldState = {
    text: prefs.excluded ?? '',
    placeholder: 'none',
    errorMessage: getExcludedError(prefs.excluded ?? ''),
    onChangeText: excluded => updatePrefs({ excluded }),
  };
  const hasError =
    excludedField.errorMessage !== undefined ||
    Object.values(invalidTexts).some(text => text !== undefined);

  return { prefs, hasError, excludedField, getNumberField, updatePrefs };
}
