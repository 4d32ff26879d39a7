import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  preview: {
    marginHorizontal: spacing.screenEdge,
    marginBottom: spacing.small,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  content: { gap: spacing.large, padding: spacing.screenEdge, paddingTop: spacing.small },
  section: { gap: spacing.small },
  rowCard: { paddingVertical: spacing.small },
  speedCard: { paddingTop: spacing.medium, paddingBottom: spacing.tiny },
  currentColor: {
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  picker: { gap: spacing.medium, paddingBottom: spacing.medium },
  palette: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.tiny },
  swatchCell: { width: '20%', alignItems: 'center' },
  swatchRing: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedSwatchRing: { borderColor: colors.accent },
  swatch: { flex: 1, borderRadius: radii.pill, borderWidth: 1, borderColor: colors.borderStrong },
  about: { gap: spacing.small, paddingBottom: spacing.small },
  aboutTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  aboutText: { fontSize: 14, lineHeight: 20 },
  licenceGroup: { gap: spacing.small, marginBottom: spacing.medium },
});
