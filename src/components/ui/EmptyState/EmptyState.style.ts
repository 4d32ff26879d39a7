import { StyleSheet } from 'react-native';
import { colors, gradients, spacing } from '../../../constants/theme';

const TILE_SIZE = 116;
const COMPACT_SCALE = 0.7;

export const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.screenEdge,
  },
  artwork: { alignItems: 'center', justifyContent: 'center', marginVertical: spacing.section },
  compactArtwork: {
    marginVertical: spacing.tiny - (TILE_SIZE * (1 - COMPACT_SCALE)) / 2,
    transform: [{ scale: COMPACT_SCALE }],
  },
  halo: { position: 'absolute', width: 220, height: 220, backgroundImage: gradients.halo },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 34,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { maxWidth: '100%', marginTop: spacing.medium, gap: spacing.medium },
});
