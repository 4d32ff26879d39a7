import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  toast: {
    width: '90%',
    maxWidth: 420,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.background,
    boxShadow: shadows.overlay,
  },
  hidden: { pointerEvents: 'none' },
  message: { flex: 1, marginVertical: spacing.medium, fontSize: 15, lineHeight: 20 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
