import { StyleSheet } from 'react-native';
import { fonts } from '../../constants/theme';
import { TOKEN_GAP } from './layOutNotation';

export const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  centered: { alignItems: 'center' },
  lines: { gap: TOKEN_GAP },
  line: { flexDirection: 'row', gap: TOKEN_GAP },
  token: { fontFamily: fonts.notation, textAlign: 'center', overflow: 'hidden' },
  staticText: { textAlign: 'center' },
});
