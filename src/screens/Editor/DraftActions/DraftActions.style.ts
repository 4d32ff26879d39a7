import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.medium,
    // Centres the text on the field's label, which is at the bottom of the row.
    paddingTop: spacing.medium,
  },
});
