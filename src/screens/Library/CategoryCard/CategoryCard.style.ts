import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const THUMBNAIL_SIZE = 64;

export const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: spacing.medium,
    paddingTop: spacing.small,
  },
  thumbnail: { alignSelf: 'flex-end' },
});
