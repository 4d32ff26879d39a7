import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../../constants/theme';

export const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.control },
  plain: {},
  overCanvas: { backgroundColor: colors.canvasControl, borderWidth: 1, borderColor: colors.border },
});
