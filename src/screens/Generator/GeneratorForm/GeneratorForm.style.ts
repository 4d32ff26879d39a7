import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../../../constants/theme';

const GAP = 10;
const STEP_TILE_SIZE = 36;

export const styles = StyleSheet.create({
  fields: { gap: GAP, paddingBottom: spacing.medium },
  fieldRow: { flexDirection: 'row', gap: GAP },
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  chip: { flexGrow: 1, paddingHorizontal: spacing.small },

  stepperField: { flex: 1 },
  stepper: { flexGrow: 1, padding: spacing.tiny, paddingTop: spacing.small },
  stepperLabel: { paddingHorizontal: spacing.small },
  stepperError: { padding: spacing.tiny },
  // The input overlaps the margins of the step tiles, so that it is 44 wide on the narrowest screen.
  stepperInput: {
    marginHorizontal: (STEP_TILE_SIZE - sizes.touchTarget) / 2,
    textAlign: 'center',
    fontSize: typography.heading.fontSize,
  },
  stepButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stepTile: {
    width: STEP_TILE_SIZE,
    height: STEP_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.control,
  },
  controlRow: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, padding: 0 },
  focused: { borderColor: colors.textPlaceholder },
  invalid: { borderColor: colors.error },

  excludedField: { flex: 3 },
  limitField: { flex: 2 },
  inlineField: { gap: spacing.small },
  inlineBox: {
    gap: spacing.tiny,
    paddingLeft: spacing.medium,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  inlineInput: { textAlign: 'right', paddingRight: spacing.medium },
});
