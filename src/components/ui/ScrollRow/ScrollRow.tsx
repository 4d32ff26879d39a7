import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { styles } from './ScrollRow.style';

/** A row that extends to the screen's edges, so that a cut item shows that it scrolls. */
export function ScrollRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}
