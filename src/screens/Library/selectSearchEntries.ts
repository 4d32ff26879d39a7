import { tricksByDifficulty } from '../../data/catalogQueries';
import { createSearchEntry, type SearchEntry } from '../../data/search/searchEntry';
import type { IdentifiedTrick } from '../../store/trickLookup';
import type { TrickState } from '../../store/trickStore';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity';

const getSearchEntry = memoizeByIdentity(createSearchEntry<IdentifiedTrick>);

/**
 * Returns the entries of the user's listed tricks, then of the catalog's, easiest first. A trick in
 * no list is only the record of a star or of practice progress, so it is left out.
 */
export const selectSearchEntries = memoizeByIdentity(
  ({ tricksById }: TrickState): SearchEntry<IdentifiedTrick>[] => {
    const listedTricks = Array.from(tricksById.values()).filter(
      trick => trick.listId !== undefined,
    );
    return [...listedTricks, ...tricksByDifficulty].map(getSearchEntry);
  },
);
