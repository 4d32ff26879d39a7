import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  icon: { paddingTop: 1 },
  message: { flex: 1, fontSize: 14, lineHeight: 20 },
});
