import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  track: { flex: 1 },
  slider: { height: sizes.touchTarget },
  value: { fontSize: 15 },
});
