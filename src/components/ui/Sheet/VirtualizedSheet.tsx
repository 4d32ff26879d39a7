import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View, type ListRenderItem } from 'react-native';
import { styles } from './Sheet.style';
import { SheetModal, type SheetModalProps } from './SheetModal';

const MAX_HEIGHT = 570;
/** Enough menu rows to fill `MAX_HEIGHT`, so that the sheet does not grow after it has opened. */
const INITIAL_ROW_COUNT = 8;

interface VirtualizedSheetProps<Item> extends Omit<SheetModalProps, 'renderScrollable'> {
  /** Stays in view with the title. */
  pinnedRow: ReactNode;
  items: readonly Item[];
  renderItem: ListRenderItem<Item>;
}

/** A `Sheet` for any number of menu rows. It is open while it is mounted. */
export function VirtualizedSheet<Item extends { id: string }>({
  pinnedRow,
  items,
  renderItem,
  ...modalProps
}: VirtualizedSheetProps<Item>): ReactElement {
  return (
    <SheetModal
      {...modalProps}
      maxHeight={MAX_HEIGHT}
      renderScrollable={(header, scrollableProps) => (
        <BottomSheetFlatList
          {...scrollableProps}
          data={items}
          renderItem={renderItem}
          initialNumToRender={INITIAL_ROW_COUNT}
          maxToRenderPerBatch={4}
          windowSize={3}
          removeClippedSubviews={false}
          ListHeaderComponent={
            <View style={styles.pinned}>
              {header}
              {pinnedRow}
              {items.length > 0 && <View style={styles.divider} />}
            </View>
          }
        />
      )}
    />
  );
}
