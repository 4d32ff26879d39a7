import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  // The automatic basis lets two cards share a line only while their texts fit.
  card: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: 10,
  },
  texts: { flexShrink: 1 },
});
