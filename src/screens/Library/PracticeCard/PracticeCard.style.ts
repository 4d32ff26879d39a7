import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../constants/theme';

const MIN_CARD_HEIGHT = 148;

export const styles = StyleSheet.create({
  placeholder: { height: MIN_CARD_HEIGHT },
  card: {
    minHeight: MIN_CARD_HEIGHT,
    flexDirection: 'row',
    padding: 0,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  texts: {
    flex: 3,
    justifyContent: 'center',
    gap: spacing.tiny,
    padding: spacing.large,
    paddingRight: spacing.small,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginTop: spacing.tiny,
  },
  bar: { flex: 1 },
  preview: { flex: 2, pointerEvents: 'none' },
  previewFade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: spacing.section,
    backgroundImage: `linear-gradient(90deg, ${colors.background} 0%, ${colors.background}00 100%)`,
  },
});
