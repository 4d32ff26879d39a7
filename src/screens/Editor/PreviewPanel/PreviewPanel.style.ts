import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  panel: {
    marginHorizontal: spacing.screenEdge,
    marginBottom: spacing.small,
    padding: 0,
    overflow: 'hidden',
  },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.small },
  message: { textAlign: 'center', paddingHorizontal: spacing.small },
  tileScroll: { flexGrow: 0, alignSelf: 'stretch' },
  tiles: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.small,
  },
  tile: {
    minWidth: 76,
    maxWidth: 220,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    padding: spacing.small,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tileText: { maxWidth: '100%' },
  changedText: { color: colors.accent },
});
