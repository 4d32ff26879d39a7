import { StyleSheet } from 'react-native';
import { colors, gradients, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.screenEdge,
  },
  artwork: { alignItems: 'center', justifyContent: 'center', marginVertical: spacing.section },
  halo: { position: 'absolute', width: 220, height: 220, backgroundImage: gradients.halo },
  tile: {
    width: 116,
    height: 116,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 34,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { marginTop: spacing.medium, gap: spacing.medium },
});
