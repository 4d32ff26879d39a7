import { StyleSheet } from 'react-native';
import { colors, gradients, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    marginBottom: spacing.medium,
    padding: spacing.screenEdge,
    borderColor: colors.borderStrong,
    backgroundImage: gradients.featureCard,
  },
  finishedCard: { borderColor: colors.success },
  texts: { flex: 1, gap: spacing.tiny },
});
