import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';

/** Aligns a line with the text of the status message above it. */
const MESSAGE_INDENT = 26;

export const styles = StyleSheet.create({
  body: { flex: 1 },
  form: {
    gap: spacing.medium,
    paddingHorizontal: spacing.screenEdge,
    paddingBottom: spacing.large,
  },
  section: { gap: spacing.small },
  cleanedNotation: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.small,
    paddingLeft: MESSAGE_INDENT,
  },
  cleanedText: { flex: 1 },
  warning: { paddingVertical: spacing.tiny },
  description: { minHeight: 72, maxHeight: 120 },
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
