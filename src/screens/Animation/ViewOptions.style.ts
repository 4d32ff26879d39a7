import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  switch: { pointerEvents: 'none' },
  jugglers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    paddingTop: spacing.tiny,
  },
  juggler: { flexGrow: 1, minWidth: sizes.touchTarget },
});
