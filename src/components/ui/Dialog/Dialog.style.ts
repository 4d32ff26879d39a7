import { StyleSheet, type ViewStyle } from 'react-native';
import { colors, radii, shadows, spacing } from '../../../constants/theme';

const MIN_WINDOW_HEIGHT = 568;
const TOP_SHARE_OF_EXTRA_HEIGHT = 0.3;

/** Starts at the top of the smallest phone, where a prompt just fits above the keyboard. */
export function getPromptPosition(windowHeight: number): ViewStyle {
  const extraHeight = Math.max(0, windowHeight - MIN_WINDOW_HEIGHT);
  return {
    justifyContent: 'flex-start',
    paddingTop: spacing.small + TOP_SHARE_OF_EXTRA_HEIGHT * extraHeight,
  };
}

export const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.screenEdge,
    paddingTop: spacing.small,
    paddingBottom: spacing.small,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.medium,
    padding: spacing.screenEdge,
    borderRadius: radii.overlay,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.overlaySurface,
    boxShadow: shadows.overlay,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  title: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium, marginTop: spacing.tiny },
  button: { flexGrow: 1, minWidth: 104, paddingHorizontal: spacing.medium },
});
