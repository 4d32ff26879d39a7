import { toggleFavourite } from '../store/favouriteActions';
import { useFavouriteStore } from '../store/favouriteStore';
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
