import { StyleSheet } from 'react-native';
import { colors, gradients, radii, shadows, sizes, spacing } from '../../constants/theme';

export const HEADER_HEIGHT = 68;
/** With the framing's own margin, this keeps the feet above the gesture hint. */
export const HINT_CLEARANCE = 20;
/** Text over the canvas grows less than other text, so that the pattern stays visible. */
export const MAX_FONT_SCALE = 1.2;

export const styles = StyleSheet.create({
  message: { flexGrow: 1 },
  screen: { flex: 1 },
  controls: { flex: 1, pointerEvents: 'box-none' },
  landscapeControls: { flexDirection: 'row' },
  uncoveredArea: { flex: 1, pointerEvents: 'box-none' },

  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
    paddingHorizontal: spacing.screenEdge,
    pointerEvents: 'box-none',
  },
  titlePlate: {
    flexShrink: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.tiny,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.canvasControl,
  },
  title: { maxWidth: '100%' },
  sideButtons: { alignSelf: 'flex-end', gap: spacing.medium, marginRight: spacing.screenEdge },
  roundButton: { borderRadius: radii.pill },
  hint: {
    alignSelf: 'center',
    marginTop: 'auto',
    marginBottom: spacing.tiny,
    marginHorizontal: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
    borderRadius: radii.small,
    backgroundColor: colors.canvasControl,
    pointerEvents: 'none',
  },
  hintText: { fontSize: 12, textAlign: 'center' },

  panel: {
    gap: spacing.small,
    marginHorizontal: spacing.medium,
    paddingTop: spacing.medium,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.overlay,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.canvasControl,
  },
  notationArea: { flexGrow: 0 },
  notationContent: { gap: spacing.small },
  landscapePanel: {
    width: '38%',
    minWidth: 250,
    maxHeight: '96%',
    alignSelf: 'center',
    marginLeft: 0,
    marginTop: spacing.medium,
  },
  playbackControls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
  playButton: {
    width: 54,
    height: 54,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    backgroundImage: gradients.accent,
    boxShadow: shadows.accent,
  },
  speedSlider: { flexGrow: 1, flexBasis: 104, paddingLeft: spacing.tiny },
  actions: {
    flexDirection: 'row',
    columnGap: spacing.small,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.tiny,
    paddingVertical: 10,
  },
  actionLabel: { fontSize: 12, textAlign: 'center' },
});
