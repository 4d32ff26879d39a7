import type { ComponentRef, ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { styles } from './ScrollRow.style';

interface ScrollRowProps extends ScrollViewProps {
  ref?: Ref<ComponentRef<typeof ScrollView>>;
}

/**
 * A horizontal scroll view whose taps leave the keyboard open. By default it extends to the screen's
 * edges, so that a clipped item shows that it scrolls.
 */
export function ScrollRow(scrollProps: ScrollRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.row}
      {...scrollProps}
    />
  );
}
