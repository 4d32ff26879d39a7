import { useDeferredValue, useMemo } from 'react';
import { toggleFavourite } from '../store/favouriteActions';
import { selectFavourites, useFavouriteStore } from '../store/favouriteStore';
import { selectIdentifiedTrick, type IdentifiedTrick } from '../store/trickLookup';
import { useTrickStore } from '../store/trickStore';
import type { TrickReference } from '../types/trick';
import { useServices } from './useServices';
import { useTrickId } from './useTrick';

interface FavouriteControl {
  isFavourite: boolean;
  toggleFavourite: () => void;
}

export function useFavourite(reference: TrickReference): FavouriteControl {
  const { haptics } = useServices();
  const trickId = useTrickId(reference);
  const isFavourite = useFavouriteStore(
    ({ favouritesByTrickId }) => trickId !== undefined && favouritesByTrickId.has(trickId),
  );
  return {
    isFavourite,
    toggleFavourite: () => {
      toggleFavourite(reference);
      haptics.playEvent('star');
    },
  };
}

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
