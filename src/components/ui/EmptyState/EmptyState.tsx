import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { colors } from '../../../constants/theme';
import { AppText } from '../AppText/AppText';
import { Entrance } from '../Entrance/Entrance';
import { Heading } from '../Heading/Heading';
import { styles } from './EmptyState.style';

const ICON_SIZE = 48;
/** In a shorter window, measured in unscaled text, the artwork shrinks to keep the button in view. */
const MIN_FULL_SIZE_HEIGHT = 600;

interface EmptyStateProps {
  icon?: LucideIcon;
  iconColor?: string;
  /** Shown instead of `icon`. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Grows to fill its parent, which should scroll on small screens. */
export function EmptyState({
  icon: Icon,
  iconColor = colors.accent,
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_SIZE_HEIGHT;
  return (
    <Entrance style={styles.container}>
      <View style={[styles.artwork, isCompact && styles.compactArtwork]} aria-hidden>
        <View style={styles.halo} />
        <View style={styles.tile}>
          {Icon ? <Icon size={ICON_SIZE} color={iconColor} strokeWidth={1.6} /> : illustration}
        </View>
      </View>
      <Heading style={styles.text}>{title}</Heading>
      {message !== undefined && (
        <AppText color={colors.textSecondary} style={styles.text}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </Entrance>
  );
}
