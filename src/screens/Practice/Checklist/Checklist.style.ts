import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  advice: { gap: spacing.small, padding: spacing.medium, paddingTop: 0 },
});
