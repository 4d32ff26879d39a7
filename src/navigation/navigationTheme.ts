import { DarkTheme, type Theme } from '@react-navigation/native';
import { colors } from '../constants/theme';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};
