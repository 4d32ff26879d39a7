import { useMemo, useRef, type ReactElement } from 'react';
import { FlatList, View, type ListRenderItem } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { moveElement } from '../../../utils/moveElement';
import { styles } from './ReorderableList.style';
import { RowCell, RowLayoutContext } from './RowCell';
import { useRowDrag } from './useRowDrag';

const ROW_COUNT_ABOVE_INITIAL_ITEM = 1;

interface ReorderableListProps<Item> {
  items: readonly Item[];
  /** The height of every row, including `ROW_GAP`. */
  rowHeight: number;
  /** Shows a drag handle over the first `HANDLE_WIDTH` points of each row. */
  hasHandles: boolean;
  /** The item that the list scrolls to when it is first laid out. */
  initialItemId?: string;
  /** Should keep its identity, so that a drag renders only the rows that move. */
  renderItem: ListRenderItem<Item>;
  onReorder: (item: Item, toIndex: number) => void;
}

/**
 * A virtualised list whose rows are dragged by a handle. One gesture covers the column of handles
 * from outside the scroll view, so it neither competes with scrolling nor ends when a row moves.
 */
export function ReorderableList<Item extends { id: string }>({
  items,
  rowHeight,
  hasHandles,
  initialItemId,
  renderItem,
  onReorder,
}: ReorderableListProps<Item>): ReactElement {
  const { gesture, listRef, pendingMove, draggedTop, setScrollOffset, setViewportHeight } =
    useRowDrag({
      rowCount: items.length,
      rowHeight,
      onDrop: ({ fromIndex, toIndex }) => onReorder(items[fromIndex], toIndex),
    });
  const displayedItems = useMemo(
    () => (pendingMove ? moveElement(items, pendingMove.fromIndex, pendingMove.toIndex) : items),
    [items, pendingMove],
  );
  const rowLayout = useMemo(
    () => ({ rowHeight, hasHandles, draggedIndex: pendingMove?.toIndex, draggedTop }),
    [rowHeight, hasHandles, pendingMove, draggedTop],
  );

  const isLaidOutRef = useRef(false);

  // `initialScrollIndex` would leave the earlier rows unrendered in a list too short to scroll.
  function scrollToInitialItem(): void {
    const topIndex =
      items.findIndex(item => item.id === initialItemId) - ROW_COUNT_ABOVE_INITIAL_ITEM;
    if (!isLaidOutRef.current && topIndex > 0) {
      listRef.current?.scrollToOffset({ offset: topIndex * rowHeight, animated: false });
    }
    isLaidOutRef.current = true;
  }

  return (
    <View style={styles.container}>
      <RowLayoutContext value={rowLayout}>
        <FlatList
          ref={listRef}
          data={displayedItems}
          renderItem={renderItem}
          CellRendererComponent={RowCell}
          getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
          contentContainerStyle={{ height: items.length * rowHeight }}
          strictMode
          initialNumToRender={8}
          maxToRenderPerBatch={3}
          windowSize={3}
          removeClippedSubviews={false}
          scrollEnabled={pendingMove === undefined}
          scrollEventThrottle={16}
          onScroll={event => setScrollOffset(event.nativeEvent.contentOffset.y)}
          onContentSizeChange={scrollToInitialItem}
          onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        />
      </RowLayoutContext>
      {hasHandles && (
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.handleColumn} />
        </GestureDetector>
      )}
    </View>
  );
}
