import type { Favourite, PatternList, PracticeProgress, StoredData } from '../types/storedData';
import type { StoredTrick } from '../types/trick';

const PREFERENCE_KEYS = ['settings', 'generatorPrefs', 'draft'] as const;
export type PreferenceKey = (typeof PREFERENCE_KEYS)[number];
export type Preferences = Pick<StoredData, PreferenceKey>;

export interface RecordChanges<Value> {
  /** Records to insert or replace. */
  putRecords: Value[];
  deletedKeys: string[];
}

export interface StorageChanges {
  lists: RecordChanges<PatternList>;
  tricks: RecordChanges<StoredTrick>;
  favourites: RecordChanges<Favourite>;
  progress: RecordChanges<PracticeProgress>;
  preferences: Partial<Preferences>;
}

function diffRecords<Value>(
  previous: ReadonlyMap<string, Value>,
  current: ReadonlyMap<string, Value>,
): RecordChanges<Value> {
  const changes: RecordChanges<Value> = { putRecords: [], deletedKeys: [] };
  if (previous === current) {
    return changes;
  }
  let insertedCount = 0;
  current.forEach((record, key) => {
    if (previous.get(key) !== record) {
      changes.putRecords.push(record);
      insertedCount += previous.has(key) ? 0 : 1;
    }
  });
  // The sizes show whether a key was deleted, which usually saves a second pass.
  if (current.size < previous.size + insertedCount) {
    previous.forEach((_record, key) => {
      if (!current.has(key)) {
        changes.deletedKeys.push(key);
      }
    });
  }
  return changes;
}

/** Returns the changes that turn `previous` into `current`. Values are compared by identity. */
export function diffStoredData(previous: StoredData, current: StoredData): StorageChanges {
  const changedKeys = PREFERENCE_KEYS.filter(key => previous[key] !== current[key]);
  return {
    lists: diffRecords(previous.listsById, current.listsById),
    tricks: diffRecords(previous.tricksById, current.tricksById),
    favourites: diffRecords(previous.favouritesByTrickId, current.favouritesByTrickId),
    progress: diffRecords(previous.progressByTrickId, current.progressByTrickId),
    preferences: Object.fromEntries(changedKeys.map(key => [key, current[key]])),
  };
}

export function hasChanges({ preferences, ...recordChanges }: StorageChanges): boolean {
  return (
    Object.keys(preferences).length > 0 ||
    Object.values(recordChanges).some(
      ({ putRecords, deletedKeys }) => putRecords.length > 0 || deletedKeys.length > 0,
    )
  );
}
