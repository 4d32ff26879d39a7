import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '../../../constants/theme';
import { AppText } from '../AppText/AppText';
import { Entrance } from '../Entrance/Entrance';
import { styles } from './EmptyState.style';

const ICON_SIZE = 48;

interface EmptyStateProps {
  icon?: LucideIcon;
  iconColor?: string;
  /** Shown in place of `icon`. */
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
  return (
    <Entrance style={styles.container}>
      <View style={styles.artwork} aria-hidden>
        <View style={styles.halo} />
        <View style={styles.tile}>
          {Icon ? <Icon size={ICON_SIZE} color={iconColor} strokeWidth={1.6} /> : illustration}
        </View>
      </View>
      <AppText variant="heading" role="heading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color={colors.textSecondary} style={styles.text}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </Entrance>
  );
}
