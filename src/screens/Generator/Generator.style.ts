import { StyleSheet } from 'react-native';
import { spacing, typography } from '../../constants/theme';

const ROW_GAP = 10;

export const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screenEdge },
  header: { paddingBottom: spacing.medium },
  footer: { textAlign: 'center', paddingVertical: spacing.small },
  resultRow: { marginBottom: ROW_GAP },
  longSiteswap: { ...typography.notationDetail, lineHeight: 18 },
});
