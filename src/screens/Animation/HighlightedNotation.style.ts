import { StyleSheet } from 'react-native';
import { fonts, spacing } from '../../constants/theme';
import { TOKEN_GAP } from './layOutNotation';

export const styles = StyleSheet.create({
  notation: { flexDirection: 'row', justifyContent: 'center', gap: spacing.small },
  badges: { justifyContent: 'space-around', gap: TOKEN_GAP },
  viewport: { flexShrink: 1, overflow: 'hidden' },
  lines: { gap: TOKEN_GAP },
  token: {
    position: 'absolute',
    fontFamily: fonts.notation,
    textAlign: 'center',
    overflow: 'hidden',
  },
});
