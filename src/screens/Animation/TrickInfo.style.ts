import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  content: { gap: spacing.large },
  section: { gap: spacing.small },
  row: { flexDirection: 'row', gap: spacing.medium },
  centeredRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  grow: { flex: 1, gap: spacing.tiny },
  handCard: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.small,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.control,
  },
  handTexts: { flex: 1 },
  throwNotation: {
    minWidth: 48,
    maxWidth: '50%',
    alignItems: 'center',
    marginRight: spacing.tiny,
    paddingVertical: spacing.tiny,
    paddingHorizontal: spacing.small,
    borderRadius: radii.small,
    backgroundColor: colors.card,
  },
});
