import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { LINE_HEIGHT, styles } from './StatusMessage.style';
import { TONES, type Tone } from './tones';

const ICON_SIZE = 18;

interface StatusMessageProps {
  tone: Tone;
  message: string;
  maxFontSizeMultiplier?: number;
}

/** Feedback with an icon, such as a field's error. Screen readers announce all tones but `info`. */
export function StatusMessage({
  tone,
  message,
  maxFontSizeMultiplier,
}: StatusMessageProps): ReactElement {
  const { icon, color } = TONES[tone];
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontSizeMultiplier ?? Infinity);
  const isAnnounced = tone !== 'info';
  useAnnouncement(isAnnounced ? message : undefined);
  return (
    <View style={styles.row} aria-live={isAnnounced ? 'polite' : 'off'}>
      <View style={[styles.icon, { height: LINE_HEIGHT * fontScale }]}>
        <Icon icon={icon} size={ICON_SIZE} color={color} />
      </View>
      <AppText maxFontSizeMultiplier={maxFontSizeMultiplier} color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}
