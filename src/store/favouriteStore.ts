import { create } from 'zustand';
import type { Favourite, StoredData } from '../types/storedData';
import { omitKeys } from '../utils/maps';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import { sortNewestFirst } from '../utils/sortNewestFirst';

type FavouriteState = Pick<StoredData, 'favouritesByTrickId'>;

export const useFavouriteStore = create<FavouriteState>(() => ({ favouritesByTrickId: new Map() }));

/** Returns the favourites, newest first. */
export const selectFavourites = memoizeByIdentity(
  ({ favouritesByTrickId }: FavouriteState): readonly Favourite[] =>
    sortNewestFirst(favouritesByTrickId, favourite => favourite.addedAt),
);

export function getFavourite(trickId: string): Favourite | undefined {
  return useFavouriteStore.getState().favouritesByTrickId.get(trickId);
}

export function putFavourite(favourite: Favourite): void {
  useFavouriteStore.setState(({ favouritesByTrickId }) => ({
    favouritesByTrickId: new Map(favouritesByTrickId).set(favourite.trickId, favourite),
  }));
}

export function removeFavourites(trickIds: readonly string[]): void {
  useFavouriteStore.setState(({ favouritesByTrickId }) => ({
    favouritesByTrickId: omitKeys(favouritesByTrickId, trickIds),
  }));
}
