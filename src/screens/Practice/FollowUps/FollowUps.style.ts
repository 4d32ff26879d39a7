import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  section: { gap: spacing.medium, marginTop: spacing.medium },
});
