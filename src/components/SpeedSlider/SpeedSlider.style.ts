import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  slider: { flex: 1, height: sizes.touchTarget },
  value: { fontSize: 15 },
});
