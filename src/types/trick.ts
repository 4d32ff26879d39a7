export const HAND_PRESETS = ['normal', 'reverse', 'windmill', 'custom'] as const;
export type HandPreset = (typeof HAND_PRESETS)[number];

export interface Movement {
  handPreset: HandPreset;
  /** Hand and body coordinates. Read only when `handPreset` is `custom`. */
  customHands?: string;
}

/** Everything that the animation of a trick depends on. */
export interface TrickPattern extends Movement {
  siteswap: string;
}

/** The fields that the Editor writes. */
export interface TrickContent extends TrickPattern {
  name: string;
  description?: string;
}

/** A typed, generated or derived pattern that has no database row. */
export interface UnsavedTrick extends TrickContent {
  source: 'user' | 'generated';
}

/** A user or generated trick in the database. */
export interface StoredTrick extends UnsavedTrick {
  id: string;
  /** Absent for a trick that is stored only because it is starred or practised. */
  listId?: string;
  sortIndex: number;
  createdAt: string;
  updatedAt: string;
}

/** Identifies a catalog or stored trick by id, or carries an unsaved trick by value. */
export type TrickReference = { trickId: string } | { unsavedTrick: UnsavedTrick };
