import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSheetStore } from '../../../store/sheetStore';
import { styles } from './Sheet.style';

/** Hosts the sheets, and hides `children` from screen readers while a sheet covers them. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const isCovered = useSheetStore(state => state.visibleSheetCount > 0);
  return (
    <BottomSheetModalProvider>
      <View collapsable={false} aria-hidden={isCovered} style={styles.fill}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
