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

interface GeneratorModel {
  form: GeneratorFormState;
  results: readonly GeneratorResult[];
  scroll: ResultsScroll;
  generatePatterns: () => void;
  applyFix: (fix: Partial<GeneratorPrefs>) => void;
}

export function useGenerator(): GeneratorModel {
  const form = useGeneratorForm();
  const results = useGeneratorStore(state => state.results);
  const scroll = useResultsScroll();

  useFocusEffect(useCallback(() => cancelSearch, []));

  function runSearch(prefs: GeneratorPrefs): void {
    Keyboard.dismiss();
    startSearch(prefs);
    scroll.revealResults();
  }

  function applyFix(fix: Partial<GeneratorPrefs>): void {
    form.updatePrefs(fix);
    runSearch({ ...form.prefs, ...fix });
  }

  return { form, results, scroll, generatePatterns: () => runSearch(form.prefs), applyFix };
}
