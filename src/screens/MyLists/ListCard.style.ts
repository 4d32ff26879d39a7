import { StyleSheet } from 'react-native';
import { colors, gradients, radii, sizes, spacing } from '../../constants/theme';
import { scaleSize } from '../../utils/scaleSize';

export const THUMBNAIL_SIZE = scaleSize(50);

export const styles = StyleSheet.create({
  card: { gap: spacing.medium, backgroundImage: gradients.featureCard },
  texts: { gap: 2, paddingRight: sizes.touchTarget - spacing.small },
  menuButton: { position: 'absolute', top: spacing.medium, right: spacing.tiny },
  strip: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  tile: {
    width: THUMBNAIL_SIZE + spacing.small,
    height: THUMBNAIL_SIZE + spacing.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.field,
  },
  emptyTile: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  hint: { flex: 1, marginLeft: spacing.tiny },
});
