import { StyleSheet, type TextStyle } from 'react-native';
import { colors, fonts, radii, sizes, spacing } from '../../../constants/theme';

const SINGLE_LINE_HEIGHT = 54;
/** Two lines of a message, so that the keys stay still while the message changes. */
const MESSAGE_HEIGHT = 52;

function createTextSize(fontSize: number, lineHeight: number): TextStyle {
  return { fontSize, lineHeight, paddingVertical: (SINGLE_LINE_HEIGHT - lineHeight) / 2 };
}

export const textSizes = StyleSheet.create({
  large: { ...createTextSize(26, 34), letterSpacing: 2 },
  medium: createTextSize(20, 28),
  small: createTextSize(16, 24),
});

export const styles = StyleSheet.create({
  label: { marginBottom: spacing.small },
  box: {
    flexDirection: 'row',
    borderRadius: radii.control,
    borderWidth: 1,
    backgroundColor: colors.field,
  },
  layers: { flex: 1 },
  text: { fontFamily: fonts.notation, paddingLeft: spacing.large, paddingRight: 0 },
  markLayer: { color: 'transparent' },
  mark: { backgroundColor: `${colors.error}66` },
  input: {
    ...StyleSheet.absoluteFill,
    color: colors.text,
    textAlignVertical: 'top',
  },
  guideButton: { margin: (SINGLE_LINE_HEIGHT - sizes.touchTarget) / 2 },
  messages: {
    minHeight: MESSAGE_HEIGHT,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
  },
});
