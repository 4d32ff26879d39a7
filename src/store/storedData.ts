import type { StoredData } from '../types/storedData';
import { useDraftStore } from './draftStore';
import { useFavouriteStore } from './favouriteStore';
import { useGeneratorPrefsStore } from './generatorPrefsStore';
import { useListStore } from './listStore';
import { usePracticeStore } from './practiceStore';
import { useSettingsStore } from './settingsStore';
import { replaceAllTricks, useTrickStore } from './trickStore';

/** Returns a snapshot of all stores whose data survives a restart. */
export function getStoredData(): StoredData {
  return {
    ...useListStore.getState(),
    tricksById: useTrickStore.getState().tricksById,
    ...useFavouriteStore.getState(),
    ...usePracticeStore.getState(),
    ...useSettingsStore.getState(),
    ...useGeneratorPrefsStore.getState(),
    ...useDraftStore.getState(),
  };
}

export function setStoredData(data: StoredData): void {
  useListStore.setState({ listsById: data.listsById });
  replaceAllTricks(data.tricksById);
  useFavouriteStore.setState({ favouritesByTrickId: data.favouritesByTrickId });
  usePracticeStore.setState({ progressByTrickId: data.progressByTrickId });
  useSettingsStore.setState({ settings: data.settings });
  useGeneratorPrefsStore.setState({ generatorPrefs: data.generatorPrefs });
  useDraftStore.setState({ draft: data.draft });
}

/** Subscribes to each store of `getStoredData` except the draft. Returns the unsubscribers. */
export function subscribeExceptDraft(listener: () => void): (() => void)[] {
  return [
    useListStore,
    useTrickStore,
    useFavouriteStore,
    usePracticeStore,
    useSettingsStore,
    useGeneratorPrefsStore,
  ].map(store => store.subscribe(listener));
}
