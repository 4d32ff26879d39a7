import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.screenEdge,
  },
  aboveKeyboard: { justifyContent: 'flex-start', paddingTop: '16%' },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.large,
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
  button: { flexGrow: 1, minWidth: 104 },
});
