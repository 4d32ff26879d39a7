import { create } from 'zustand';
import { EMPTY_GENERATOR_PREFS } from '../constants/storedDefaults';
import type { GeneratorPrefs } from '../engine/generator/types';
import type { StoredData } from '../types/storedData';

export const useGeneratorPrefsStore = create<Pick<StoredData, 'generatorPrefs'>>(() => ({
  generatorPrefs: EMPTY_GENERATOR_PREFS,
}));

export function getGeneratorPrefs(): GeneratorPrefs {
  return useGeneratorPrefsStore.getState().generatorPrefs;
}

export function updateGeneratorPrefs(changedFields: Partial<GeneratorPrefs>): void {
  useGeneratorPrefsStore.setState(({ generatorPrefs }) => ({
    generatorPrefs: { ...generatorPrefs, ...changedFields },
  }));
}
