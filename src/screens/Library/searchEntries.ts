import { tricksByDifficulty } from '../../data/catalogQueries';
import { createSearchEntry, type SearchEntry } from '../../data/search/searchEntry';
import { isUserOwnedTrick, type IdentifiedTrick } from '../../store/trickLookup';
import { useTrickStore, type TrickState } from '../../store/trickStore';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity';
import { scheduleSteps } from '../../utils/scheduleSteps';

const getSearchEntry = memoizeByIdentity(createSearchEntry<IdentifiedTrick>);

/** Returns the entries of the user's own tricks, then of the catalog's, easiest first. */
export const selectSearchEntries = memoizeByIdentity(
  ({ tricksById }: TrickState): SearchEntry<IdentifiedTrick>[] => {
    const userTricks = Array.from(tricksById.values()).filter(isUserOwnedTrick);
    return [...userTricks, ...tricksByDifficulty].map(getSearchEntry);
  },
);

/** Caches the entries in short tasks, which run while the keyboard opens. */
export function prepareSearchEntries(): void {
  const pendingTricks = [...useTrickStore.getState().tricksById.values(), ...tricksByDifficulty];
  scheduleSteps(() => {
    const trick = pendingTricks.pop();
    if (trick) {
      getSearchEntry(trick);
    }
    return pendingTricks.length === 0;
  });
}
