import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { gap: spacing.large },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  item: { marginHorizontal: spacing.screenEdge, marginBottom: spacing.medium },
  generatorCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.medium,
  },
  texts: { flex: 1 },
  notice: {
    gap: spacing.medium,
    borderColor: colors.error,
    backgroundColor: colors.errorSurface,
  },
  noticeTitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
