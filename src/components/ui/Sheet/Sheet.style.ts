import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  screens: { flex: 1 },
  background: {
    backgroundColor: colors.overlaySurface,
    borderRadius: 0,
    borderTopLeftRadius: radii.overlay,
    borderTopRightRadius: radii.overlay,
  },
  handle: { width: 40, backgroundColor: colors.borderStrong },
  content: { gap: spacing.small, paddingHorizontal: spacing.screenEdge },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  title: { flex: 1 },
});
