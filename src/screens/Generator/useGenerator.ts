import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import type { GeneratorPrefs } from '../../engine/generator/types';
import {
  cancelSearch,
  startSearch,
  useGeneratorStore,
  type GeneratorResult,
} from '../../store/generatorStore';
import { useGeneratorForm, type GeneratorFormState } from './useGeneratorForm';
import { useResultsScroll, type ResultsScroll } from './useResultsScroll';

interface GeneratorScreenState {
  form: GeneratorFormState;
  results: readonly GeneratorResult[];
  scroll: ResultsScroll;
  generate: () => void;
  applyFix: (fix: Partial<GeneratorPrefs>) => void;
}

export function useGenerator(): GeneratorScreenState {
  const form = useGeneratorForm();
  const results = useGeneratorStore(state => state.results);
  const scroll = useResultsScroll();

  useFocusEffect(useCallback(() => cancelSearch, []));

  function generateWith(prefs: GeneratorPrefs): void {
    Keyboard.dismiss();
    startSearch(prefs);
    scroll.revealResults();
  }

  function applyFix(fix: Partial<GeneratorPrefs>): void {
    form.updatePrefs(fix);
    generateWith({ ...form.prefs, ...fix });
  }

  return { form, results, scroll, generate: () => generateWith(form.prefs), applyFix };
}
