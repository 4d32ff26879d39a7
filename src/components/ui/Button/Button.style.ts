import { StyleSheet } from 'react-native';
import { colors, gradients, radii, shadows, sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.screenEdge,
    paddingVertical: spacing.small,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.large },
  primary: {
    backgroundColor: colors.primary,
    backgroundImage: gradients.primary,
    boxShadow: shadows.primary,
  },
  secondary: { backgroundColor: colors.control },
  destructive: { backgroundColor: colors.errorSurface, borderColor: colors.error },
  label: { flexShrink: 1, textAlign: 'center' },
});
