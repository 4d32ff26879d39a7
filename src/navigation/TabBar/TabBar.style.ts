import { StyleSheet } from 'react-native';
import { colors, gradients, radii, shadows, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.tabBar,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.tiny,
    paddingTop: spacing.medium,
    paddingBottom: spacing.tiny,
  },
  createButton: {
    width: 60,
    height: 60,
    marginTop: -16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    backgroundImage: gradients.accent,
    boxShadow: shadows.accent,
  },
});
