import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { styles } from './StatusMessage.style';
import { TONES, type Tone } from './tones';

const ICON_SIZE = 18;

interface StatusMessageProps {
  tone: Tone;
  message: string;
  maxFontSizeMultiplier?: number;
}

/** Feedback with an icon, such as a field's error. Screen readers announce all tones but `info`. */
export function StatusMessage({ tone, message, ...textProps }: StatusMessageProps): ReactElement {
  const { icon, color } = TONES[tone];
  const isAnnounced = tone !== 'info';
  useAnnouncement(isAnnounced ? message : undefined);
  return (
    <View style={styles.row} aria-live={isAnnounced ? 'polite' : 'off'}>
      <View style={styles.icon}>
        <Icon icon={icon} size={ICON_SIZE} color={color} />
      </View>
      <AppText {...textProps} color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}
