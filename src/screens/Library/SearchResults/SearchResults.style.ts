import { StyleSheet } from 'react-native';
import { colors, gradients, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  header: { gap: spacing.large, paddingTop: spacing.tiny, paddingBottom: spacing.medium },
  animateRow: { borderColor: colors.accent },
  briefMessage: { gap: spacing.tiny, paddingHorizontal: spacing.medium },
  centeredText: { textAlign: 'center' },
  animatePill: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.pill,
    backgroundImage: gradients.accent,
  },
});
