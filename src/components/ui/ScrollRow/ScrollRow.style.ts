import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  scroll: { marginHorizontal: -spacing.screenEdge },
  row: { gap: spacing.tiny, paddingHorizontal: spacing.screenEdge },
});
