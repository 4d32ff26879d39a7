import { create } from 'zustand';
import { DEFAULT_SETTINGS } from '../constants/storedDefaults';
import type { Settings, StoredData } from '../types/storedData';

export const useSettingsStore = create<Pick<StoredData, 'settings'>>(() => ({
  settings: DEFAULT_SETTINGS,
}));

export function updateSettings(changedSettings: Partial<Settings>): void {
  useSettingsStore.setState(({ settings }) => ({ settings: { ...settings, ...changedSettings } }));
}

export function resetSettings(): void {
  useSettingsStore.setState({ settings: DEFAULT_SETTINGS });
}
