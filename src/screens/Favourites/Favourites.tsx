import Library from 'lucide-react-native/icons/library-big';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { TrickBrowser } from '../../components/TrickBrowser/TrickBrowser';
import { Button } from '../../components/ui/Button/Button';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { StackHeader } from '../../components/ui/Header/Header';
import { Screen } from '../../components/ui/Screen/Screen';
import { formatCount } from '../../utils/formatCount';
import { useFavourites } from './useFavourites';

export function Favourites(): ReactElement {
  const { tricks, unstarTrick, openLibrary } = useFavourites();
  return (
    <Screen>
      <StackHeader
        title="Favourites"
        subtitle={tricks.length > 0 ? formatCount(tricks.length, 'trick') : undefined}
      />
      <TrickBrowser
        tricks={tricks}
        onUnstar={unstarTrick}
        ListEmptyComponent={
          <EmptyState icon={Star} title="No favourites yet" message="Star a trick to keep it here.">
            <Button icon={Library} label="Browse the Library" onPress={openLibrary} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
