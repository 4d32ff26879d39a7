import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../../constants/theme';

const GAP = 10;
const STEP_TILE_SIZE = 36;

export const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screenEdge },
  header: { gap: spacing.medium, paddingBottom: spacing.medium },
  form: { gap: GAP },
  fieldRow: { flexDirection: 'row', gap: GAP },
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  chip: { flexGrow: 1, paddingHorizontal: spacing.small },

  stepper: { flex: 1, padding: spacing.tiny, paddingTop: spacing.small },
  stepperLabel: { paddingHorizontal: spacing.small },
  stepperError: { padding: spacing.tiny },
  stepperInput: { textAlign: 'center', fontSize: typography.heading.fontSize },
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
  inputSlot: { flex: 1 },
  input: {
    width: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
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

  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.medium,
  },
  panelStatus: { flex: 1, gap: spacing.small, paddingLeft: spacing.tiny },
  panelTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  panelText: { flexShrink: 1 },
  panelButton: { minWidth: 100 },

  resultRow: { marginBottom: GAP },
  longSiteswap: { ...typography.notationDetail, lineHeight: 18 },
});
