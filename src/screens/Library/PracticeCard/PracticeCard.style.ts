import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  card: {
    minHeight: 148,
    flexDirection: 'row',
    padding: 0,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  texts: {
    flex: 3,
    justifyContent: 'center',
    gap: spacing.tiny,
    padding: spacing.large,
    paddingRight: spacing.small,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginTop: spacing.tiny,
  },
  bar: { flex: 1 },
  preview: { flex: 2, pointerEvents: 'none' },
});
