import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, typography } from '../../../constants/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
}

export function AppText({
  variant = 'body',
  color = colors.text,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return <Text {...textProps} style={[typography[variant], { color }, style]} />;
}
