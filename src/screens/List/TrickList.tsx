import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, type ReactElement } from 'react';
import { useWindowDimensions, type ListRenderItem } from 'react-native';
import { Entrance } from '../../components/ui/Entrance/Entrance';
import { reorderTrick } from '../../store/trickActions/moveTricks';
import type { StoredTrick } from '../../types/trick';
import { getRowHeight, styles } from './List.style';
import { ListTrickRow } from './ListTrickRow';
import { ReorderableList } from './ReorderableList/ReorderableList';
import { SavedRowOutline } from './SavedRowOutline';

interface TrickListProps {
  tricks: readonly StoredTrick[];
  /** The trick to scroll to and outline. */
  savedTrickId: string | undefined;
  onOpenMenu: (trick: StoredTrick) => void;
}

/** Memoised, so that opening a sheet or a dialog renders no row. */
export const TrickList = memo(function TrickListContent({
  tricks,
  savedTrickId,
  onOpenMenu,
}: TrickListProps): ReactElement {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const isReorderable = tricks.length > 1;

  const openTrick = useCallback(
    (trick: StoredTrick) => navigation.navigate('Animation', { trickId: trick.id }),
    [navigation],
  );

  const renderTrick = useCallback<ListRenderItem<StoredTrick>>(
    ({ item, index }) => (
      <Entrance index={index} style={styles.row}>
        <ListTrickRow
          trick={item}
          isReorderable={isReorderable}
          onOpen={openTrick}
          onOpenMenu={onOpenMenu}
        />
        {item.id === savedTrickId && <SavedRowOutline />}
      </Entrance>
    ),
    [isReorderable, onOpenMenu, openTrick, savedTrickId],
  );

  return (
    <ReorderableList
      items={tricks}
      rowHeight={getRowHeight(fontScale)}
      initialItemId={savedTrickId}
      hasHandles={isReorderable}
      renderItem={renderTrick}
      onReorder={(trick, toIndex) => reorderTrick(trick.id, toIndex)}
    />
  );
});
