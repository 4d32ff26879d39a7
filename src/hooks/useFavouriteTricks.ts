import { useDeferredValue, useMemo } from 'react';
import { selectFavourites, useFavouriteStore } from '../store/favouriteStore';
import { selectIdentifiedTrick, type IdentifiedTrick } from '../store/trickLookup';
import { useTrickStore } from '../store/trickStore';

/**
 * Returns the starred tricks, newest first, and skips an id that the catalog lacks. A change is
 * rendered in the background.
 */
export function useFavouriteTricks(): IdentifiedTrick[] {
  const favourites = selectFavourites(useDeferredValue(useFavouriteStore()));
  const trickState = useDeferredValue(useTrickStore());
  return useMemo(
    () => favourites.flatMap(({ trickId }) => selectIdentifiedTrick(trickState, { trickId }) ?? []),
    [favourites, trickState],
  );
}
