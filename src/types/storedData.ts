import type { GeneratorPrefs } from '../engine/generator/types';
import type { HandPreset, StoredTrick } from './trick';

export interface PatternList {
  id: string;
  name: string;
  order: number;
  createdAt: string;
}

export interface Favourite {
  trickId: string;
  addedAt: string;
}

export interface PracticeProgress {
  targetTrickId: string;
  doneStepIds: readonly string[];
  lastPractisedAt: string;
}

export interface Settings {
  /** Each colour has the form `#RRGGBB`. */
  bgColor: string;
  propColor: string;
  jugglerColor: string;
  floorColor: string;
  defaultSpeed: number;
}

/** The Editor's fields as typed, valid or not. */
export interface EditorDraft {
  name: string;
  siteswap: string;
  description: string;
  handPreset: HandPreset;
  customHands: string;
  /** The stored trick that saving overwrites. Absent for a new trick. */
  editedTrickId?: string;
}

/** Everything that survives a restart. Values are immutable: a changed value is a new object. */
export interface StoredData {
  listsById: ReadonlyMap<string, PatternList>;
  tricksById: ReadonlyMap<string, StoredTrick>;
  favouritesByTrickId: ReadonlyMap<string, Favourite>;
  progressByTrickId: ReadonlyMap<string, PracticeProgress>;
  settings: Settings;
  generatorPrefs: GeneratorPrefs;
  draft: EditorDraft;
}
