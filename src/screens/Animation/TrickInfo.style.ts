import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  content: { gap: spacing.large },
  section: { gap: spacing.small },
  row: { flexDirection: 'row', gap: spacing.medium },
  grow: { flex: 1, gap: spacing.tiny },
  handCard: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: spacing.medium,
  },
});
