import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { styles } from './Sheet.style';
import { SheetModal, type SheetModalProps } from './SheetModal';

interface SheetProps extends Omit<SheetModalProps, 'renderScrollable'> {
  isOpen: boolean;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. Its children render in a portal, outside the screen's contexts. */
export function Sheet({ isOpen, children, ...modalProps }: SheetProps): ReactElement | null {
  return isOpen ? (
    <SheetModal
      {...modalProps}
      renderScrollable={(header, scrollableProps) => (
        <BottomSheetScrollView {...scrollableProps}>
          {header}
          <View style={styles.body}>{children}</View>
        </BottomSheetScrollView>
      )}
    />
  ) : null;
}
