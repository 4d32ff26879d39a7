import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';

export const PLAY_ICON_SIZE = 16;

export const styles = StyleSheet.create({
  card: { flex: 1, padding: 0 },
  markedCard: { borderColor: colors.accent },
  row: { borderWidth: 0, backgroundColor: 'transparent' },
  badge: {
    position: 'absolute',
    top: -11,
    right: spacing.large,
    paddingHorizontal: 10,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
