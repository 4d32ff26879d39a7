import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.tiny,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  option: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.tiny,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  halfWidth: { flexBasis: '50%' },
  selected: { backgroundColor: colors.primary },
  label: { fontSize: 14 },
});
