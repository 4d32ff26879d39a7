import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../../constants/theme';

export const styles = StyleSheet.create({
  key: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.control,
  },
  pressed: { backgroundColor: colors.primary },
});
