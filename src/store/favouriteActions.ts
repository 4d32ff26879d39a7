import type { Favourite } from '../types/storedData';
import type { TrickReference } from '../types/trick';
import { getFavourite, putFavourite, removeFavourites } from './favouriteStore';
import { ensureTrickId } from './trickActions/saveTricks';
import { getTrickById } from './trickLookup';

/** Stars or unstars a trick. Does nothing for a deleted trick or an invalid pattern. */
export function toggleFavourite(reference: TrickReference): void {
  const trickId = ensureTrickId(reference);
  if (trickId === undefined) {
    return;
  }
  if (getFavourite(trickId)) {
    removeFavourites([trickId]);
  } else {
    putFavourite({ trickId, addedAt: new Date().toISOString() });
  }
}

/** Restores a removed star at its former position, unless its trick was deleted meanwhile. */
export function restoreFavourite(favourite: Favourite): void {
  if (getTrickById(favourite.trickId)) {
    putFavourite(favourite);
  }
}
