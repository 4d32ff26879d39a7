import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.screenEdge,
    paddingVertical: spacing.medium,
  },
  centeredTitles: { flex: 1 },
  centeredText: { textAlign: 'center' },
  action: { minWidth: sizes.touchTarget },
  tabTitle: { flex: 1 },
});
