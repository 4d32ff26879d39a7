import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.tiny },
  form: {
    gap: spacing.large,
    paddingHorizontal: spacing.screenEdge,
    paddingTop: spacing.medium,
    paddingBottom: spacing.large,
  },
  section: { gap: spacing.small },
  cleanedNotation: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.small },
  cleanedText: { flex: 1 },
  description: { minHeight: 72 },
  menu: { paddingVertical: spacing.tiny },
  footer: {
    flexDirection: 'row',
    gap: spacing.medium,
    paddingHorizontal: spacing.screenEdge,
    paddingTop: spacing.medium,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  footerButton: { flex: 1, paddingHorizontal: spacing.small },
});
