import type { GeneratorPrefs } from '../engine/generator/types';
import type { EditorDraft, Settings, StoredData } from '../types/storedData';

export const DEFAULT_SETTINGS: Settings = {
  bgColor: '#150730',
  propColor: '#FFD24A',
  jugglerColor: '#E9DFFF',
  floorColor: '#5B2BB8',
  defaultSpeed: 1,
};

export const EMPTY_GENERATOR_PREFS: GeneratorPrefs = {
  sync: false,
  multiplex: false,
  groundOnly: false,
};

export const EMPTY_DRAFT: EditorDraft = {
  name: '',
  siteswap: '',
  description: '',
  handPreset: 'normal',
  customHands: '',
};

/** The data of a fresh install. */
export const EMPTY_STORED_DATA: StoredData = {
  listsById: new Map(),
  tricksById: new Map(),
  favouritesByTrickId: new Map(),
  progressByTrickId: new Map(),
  settings: DEFAULT_SETTINGS,
  generatorPrefs: EMPTY_GENERATOR_PREFS,
  draft: EMPTY_DRAFT,
};
