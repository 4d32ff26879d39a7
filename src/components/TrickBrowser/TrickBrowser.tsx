import { useCallback, useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { IdentifiedTrick } from '../../store/trickLookup';
import { BrowserRow, type BrowserRowProps } from './BrowserRow';
import { styles } from './TrickBrowser.style';

const INITIAL_ROW_COUNT = 8;

interface TrickBrowserProps
  extends
    Pick<BrowserRowProps, 'onUnstar'>,
    Pick<
      ComponentProps<typeof FlatList<IdentifiedTrick>>,
      'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
    > {
  tricks: readonly IdentifiedTrick[];
  /** The list scrolls to its top whenever this changes. */
  scrollResetKey?: string;
}

function getTrickId(trick: IdentifiedTrick): string {
  return trick.id;
}

/** A virtualised list of catalog and stored tricks, each of which can be opened and starred. */
export function TrickBrowser({
  tricks,
  scrollResetKey,
  onUnstar,
  ...listProps
}: TrickBrowserProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const listRef = useRef<FlatList<IdentifiedTrick>>(null);
  const previousResetKeyRef = useRef(scrollResetKey);
  useEffect(() => {
    if (scrollResetKey !== previousResetKeyRef.current) {
      previousResetKeyRef.current = scrollResetKey;
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [scrollResetKey]);

  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<IdentifiedTrick>) => (
      <BrowserRow trick={item} onUnstar={onUnstar} />
    ),
    [onUnstar],
  );
  return (
    <FlatList
      {...listProps}
      ref={listRef}
      data={tricks}
      keyExtractor={getTrickId}
      renderItem={renderRow}
      strictMode
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={3}
      updateCellsBatchingPeriod={25}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}
