import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useListStore } from '../../store/listStore';
import type { IdentifiedTrick } from '../../store/trickLookup';
import { describeDifficulty, DifficultyMeter } from '../DifficultyMeter/DifficultyMeter';
import { FavouriteButton } from '../FavouriteButton/FavouriteButton';
import { TrickRow } from '../TrickRow/TrickRow';
import { styles } from './TrickBrowser.style';

const INITIAL_ROW_COUNT = 9;

const BrowserRow = memo(function BrowserRowContent({
  trick,
}: {
  trick: IdentifiedTrick;
}): ReactElement {
  const navigation = useNavigation();
  const reference = { trickId: trick.id };
  const isBundled = trick.source === 'bundled';
  const listId = isBundled ? undefined : trick.listId;
  const listName = useListStore(({ listsById }) => listId && listsById.get(listId)?.name);
  return (
    <TrickRow
      trick={trick}
      note={listName}
      style={styles.row}
      footer={isBundled && <DifficultyMeter difficulty={trick.difficulty} />}
      accessibilityHint={isBundled ? describeDifficulty(trick.difficulty) : undefined}
      onPress={() => navigation.navigate('Animation', reference)}
      trailing={<FavouriteButton reference={reference} trickName={trick.name} />}
    />
  );
});

function renderRow({ item }: ListRenderItemInfo<IdentifiedTrick>): ReactElement {
  return <BrowserRow trick={item} />;
}

interface TrickBrowserProps extends Pick<
  ComponentProps<typeof FlatList<IdentifiedTrick>>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> {
  tricks: readonly IdentifiedTrick[];
  /** The list scrolls to its top whenever this changes. */
  scrollResetKey?: string;
}

/** A virtualised list of catalog and stored tricks, each of which can be opened and starred. */
export function TrickBrowser({
  tricks,
  scrollResetKey,
  ...listProps
}: TrickBrowserProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const listRef = useRef<FlatList<IdentifiedTrick>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);
  return (
    <FlatList
      {...listProps}
      ref={listRef}
      data={tricks}
      keyExtractor={trick => trick.id}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}
