import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText/AppText';
import { styles } from './canvas.style';

/** A juggler's number, which links the figure to its line of notation. */
export function JugglerBadge({ jugglerIndex }: { jugglerIndex: number }): ReactElement {
  return (
    <View aria-hidden style={styles.badge}>
      <AppText variant="label" maxFontSizeMultiplier={1} style={styles.badgeText}>
        {jugglerIndex + 1}
      </AppText>
    </View>
  );
}
