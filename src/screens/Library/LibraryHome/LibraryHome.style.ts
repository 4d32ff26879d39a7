import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  content: { gap: spacing.medium, paddingHorizontal: spacing.screenEdge },
  sectionTitle: { marginTop: spacing.small },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
