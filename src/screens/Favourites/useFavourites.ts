import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useFavouriteTricks } from '../../hooks/useFavouriteTricks';
import { useServices } from '../../hooks/useServices';
import { restoreFavourite } from '../../store/favouriteActions';
import { getFavourite, removeFavourites } from '../../store/favouriteStore';
import type { IdentifiedTrick } from '../../store/trickLookup';
import { showToast } from '../../utils/showToast';

/** The next row moves under the finger, where the second tap of a double tap would unstar it. */
const MIN_UNSTAR_INTERVAL_MS = 400;

interface FavouritesModel {
  tricks: IdentifiedTrick[];
  unstarTrick: (trick: IdentifiedTrick) => void;
  openLibrary: () => void;
}

export function useFavourites(): FavouritesModel {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const tricks = useFavouriteTricks();
  const lastUnstarTimeRef = useRef(-Infinity);

  const unstarTrick = useCallback(
    (trick: IdentifiedTrick) => {
      const favourite = getFavourite(trick.id);
      if (!favourite || Date.now() - lastUnstarTimeRef.current < MIN_UNSTAR_INTERVAL_MS) {
        return;
      }
      lastUnstarTimeRef.current = Date.now();
      removeFavourites([trick.id]);
      haptics.playEvent('star');
      showToast({
        tone: 'info',
        message: 'Removed from Favourites.',
        action: { label: 'Undo', onPress: () => restoreFavourite(favourite) },
      });
    },
    [haptics],
  );

  function openLibrary(): void {
    navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
  }

  return { tricks, unstarTrick, openLibrary };
}
