import { StyleSheet } from 'react-native';
import { gradients, sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  list: { flex: 1 },
  filters: { marginBottom: spacing.medium },
  chip: { minWidth: sizes.touchTarget, marginRight: spacing.tiny },
  creditCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    marginBottom: spacing.medium,
    backgroundImage: gradients.featureCard,
  },
  credit: { flex: 1 },
});
