import { StyleSheet } from 'react-native';
import { gradients, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  list: { flex: 1 },
  filters: { marginBottom: spacing.medium },
  chip: { marginRight: spacing.tiny },
  creditCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    marginBottom: spacing.medium,
    backgroundImage: gradients.featureCard,
  },
  credit: { flex: 1 },
});
