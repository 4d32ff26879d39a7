import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.medium, padding: spacing.medium },
  row: { flexDirection: 'row', alignItems: 'center' },
  cardWithoutStatus: { padding: 0, borderWidth: 0, backgroundColor: 'transparent' },
  status: { gap: spacing.small, paddingHorizontal: spacing.tiny },
  statusInRow: { flex: 1, paddingRight: 0 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  text: { flexShrink: 1 },
  button: { minWidth: 100 },
});
