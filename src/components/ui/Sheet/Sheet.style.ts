import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: {
    backgroundColor: colors.overlaySurface,
    borderTopLeftRadius: radii.overlay,
    borderTopRightRadius: radii.overlay,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.small,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.medium,
    backgroundColor: colors.overlaySurface,
  },
  pinned: { backgroundColor: colors.overlaySurface },
  divider: { height: 1, marginTop: spacing.tiny, backgroundColor: colors.border },
  content: { paddingHorizontal: spacing.screenEdge },
  body: { gap: spacing.small },
});
