import { StyleSheet, type TextStyle } from 'react-native';
import { colors, fonts, radii, sizes, spacing } from '../../../constants/theme';
import { MESSAGE_HEIGHT } from '../getPreviewHeight';

const SINGLE_LINE_HEIGHT = 54;
/** The notation font's ascent and descent in em. */
const FONT_LINE_HEIGHT = 1.32;

// `lineHeight` would misalign the marks, because Android applies it to a `Text` but not to text
// that is typed with the password layout.
function createTextSize(fontSize: number): TextStyle {
  const lineHeight = Math.round(fontSize * FONT_LINE_HEIGHT);
  return { fontSize, paddingVertical: (SINGLE_LINE_HEIGHT - lineHeight) / 2 };
}

export const textSizes = StyleSheet.create({
  large: { ...createTextSize(26), letterSpacing: 2 },
  medium: createTextSize(20),
  small: createTextSize(16),
});

export const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'flex-end' },
  label: { flex: 1, marginBottom: spacing.small },
  box: {
    flexDirection: 'row',
    borderRadius: radii.control,
    borderWidth: 1,
    backgroundColor: colors.field,
  },
  layers: { flex: 1 },
  text: {
    fontFamily: fonts.notation,
    paddingLeft: spacing.large,
    paddingRight: 0,
    includeFontPadding: false,
  },
  markLayer: { color: 'transparent' },
  mark: { backgroundColor: `${colors.error}66` },
  input: StyleSheet.absoluteFill,
  guideButton: { margin: (SINGLE_LINE_HEIGHT - sizes.touchTarget) / 2 },
  messages: {
    minHeight: MESSAGE_HEIGHT,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
  },
});
