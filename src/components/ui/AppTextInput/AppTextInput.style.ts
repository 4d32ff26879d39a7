import { StyleSheet } from 'react-native';
import { colors, fonts, typography } from '../../../constants/theme';

export const styles = StyleSheet.create({
  input: { color: colors.text, fontFamily: fonts.regular, fontSize: typography.body.fontSize },
  notation: { fontFamily: fonts.notation },
  multiline: { textAlignVertical: 'top' },
});
