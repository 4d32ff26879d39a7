import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';

export const TRICK_ROW_PADDING = 10;

export const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.tiny },
  pressable: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: TRICK_ROW_PADDING,
    paddingRight: spacing.tiny,
  },
  thumbnailTile: { padding: 3, borderRadius: radii.small, backgroundColor: colors.field },
  texts: { flex: 1, gap: 2 },
  detailRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.tiny },
  accessory: { paddingRight: spacing.small },
  siteswap: { flexShrink: 1 },
  details: { flexShrink: 0, maxWidth: '100%' },
});
