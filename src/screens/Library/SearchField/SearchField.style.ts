import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  container: {
    justifyContent: 'center',
    marginHorizontal: spacing.screenEdge,
    marginBottom: spacing.medium,
  },
  input: { paddingLeft: spacing.large + sizes.icon + spacing.small },
  clearableInput: { paddingRight: sizes.touchTarget },
  searchIcon: { position: 'absolute', left: spacing.large, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 2 },
});
