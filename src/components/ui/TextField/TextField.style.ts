import { StyleSheet } from 'react-native';
import { colors, fonts, radii, spacing, typography } from '../../../constants/theme';

export const styles = StyleSheet.create({
  field: { gap: spacing.small },
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
  notation: { fontFamily: fonts.notation },
  multiline: { textAlignVertical: 'top' },
  focused: { borderColor: colors.textPlaceholder },
  invalid: { borderColor: colors.error },
});
