import Library from 'lucide-react-native/icons/library-big';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { TrickRow } from '../../components/TrickRow/TrickRow';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { Entrance } from '../../components/ui/Entrance/Entrance';
import { StackHeader } from '../../components/ui/Header/Header';
import { Screen } from '../../components/ui/Screen/Screen';
import { StarButton } from '../../components/ui/StarButton/StarButton';
import { colors } from '../../constants/theme';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useListStore } from '../../store/listStore';
import type { IdentifiedTrick } from '../../store/trickLookup';
import { formatCount } from '../../utils/formatCount';
import { styles } from './Favourites.style';
import { useFavourites } from './useFavourites';

interface FavouriteRowProps {
  trick: IdentifiedTrick;
  onOpen: (trick: IdentifiedTrick) => void;
  onUnstar: (trick: IdentifiedTrick) => void;
}

const FavouriteRow = memo(function FavouriteRowContent({
  trick,
  onOpen,
  onUnstar,
}: FavouriteRowProps): ReactElement {
  const listId = trick.source === 'bundled' ? undefined : trick.listId;
  const listName = useListStore(({ listsById }) =>
    listId === undefined ? undefined : listsById.get(listId)?.name,
  );
  return (
    <TrickRow
      trick={trick}
      footer={
        trick.source !== 'bundled' && (
          <AppText variant="detail" color={colors.textPlaceholder} numberOfLines={1}>
            {listName === undefined ? 'Not in a list' : `In ${listName}`}
          </AppText>
        )
      }
      onPress={() => onOpen(trick)}
      trailing={<StarButton trickName={trick.name} isStarred onPress={() => onUnstar(trick)} />}
    />
  );
});

export function Favourites(): ReactElement {
  const { tricks, openTrick, unstarTrick, openLibrary } = useFavourites();
  const paddingBottom = useBottomPadding();
  return (
    <Screen>
      <StackHeader
        title="Favourites"
        subtitle={tricks.length > 0 ? formatCount(tricks.length, 'trick') : undefined}
      />
      <FlatList
        data={tricks}
        keyExtractor={trick => trick.id}
        windowSize={5}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        renderItem={({ item, index }) => (
          <Entrance index={index} style={styles.item}>
            <FavouriteRow trick={item} onOpen={openTrick} onUnstar={unstarTrick} />
          </Entrance>
        )}
        ListEmptyComponent={
          <EmptyState icon={Star} title="No favourites yet" message="Star a trick to keep it here.">
            <Button icon={Library} label="Browse the Library" onPress={openLibrary} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
