import { getStoredData } from '../../src/store/storedData';

function sortByKey<Value>(valuesByKey: ReadonlyMap<string, Value>): Value[] {
  return [...valuesByKey.keys()].sort().map(key => valuesByKey.get(key)!);
}

/** Returns what must survive a restart, in a form that a test can read from the page and compare. */
export function takeDataSnapshot() {
  const { listsById, tricksById, favouritesByTrickId, progressByTrickId, ...preferences } =
    getStoredData();
  return {
    lists: sortByKey(listsById),
    // A launch deletes the tricks that nothing refers to.
    tricks: sortByKey(tricksById).filter(
      ({ id, listId }) => listId || favouritesByTrickId.has(id) || progressByTrickId.has(id),
    ),
    favourites: sortByKey(favouritesByTrickId),
    progress: sortByKey(progressByTrickId),
    preferences,
  };
}

export type DataSnapshot = ReturnType<typeof takeDataSnapshot>;
