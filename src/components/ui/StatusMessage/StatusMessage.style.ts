import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const LINE_HEIGHT = 20;

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  icon: { justifyContent: 'center' },
  message: { flex: 1, fontSize: 14, lineHeight: LINE_HEIGHT },
});
