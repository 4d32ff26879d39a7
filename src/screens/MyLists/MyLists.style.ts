import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screenEdge },
  header: { gap: spacing.section, marginBottom: spacing.medium },
  item: { marginBottom: spacing.medium },
  generatorCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.medium,
  },
  texts: { flex: 1 },
  notice: {
    gap: spacing.small,
    marginBottom: spacing.medium,
    borderColor: colors.error,
    backgroundColor: colors.errorSurface,
  },
  noticeTitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
