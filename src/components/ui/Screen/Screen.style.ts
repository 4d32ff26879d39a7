import { StyleSheet } from 'react-native';
import { colors, gradients } from '../../../constants/theme';

export const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: colors.background, backgroundImage: gradients.screen },
  content: { flex: 1 },
});
