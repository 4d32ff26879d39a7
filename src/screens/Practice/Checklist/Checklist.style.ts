import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small, marginTop: spacing.tiny },
  action: { flexGrow: 1 },
  advice: { gap: spacing.small, padding: spacing.medium, paddingTop: 0 },
});
