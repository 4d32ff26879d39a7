import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { styles } from './StatusMessage.style';
import { TONES, type Tone } from './tones';

const ICON_SIZE = 18;

interface StatusMessageProps {
  tone: Tone;
  message: string;
  maxFontSizeMultiplier?: number;
}

/** One line of feedback with an icon, such as a field's error. */
export function StatusMessage({ tone, message, ...textProps }: StatusMessageProps): ReactElement {
  const { icon: Icon, color } = TONES[tone];
  return (
    <View style={styles.row} aria-live="polite">
      <View style={styles.icon}>
        <Icon size={ICON_SIZE} color={color} />
      </View>
      <AppText {...textProps} color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}
