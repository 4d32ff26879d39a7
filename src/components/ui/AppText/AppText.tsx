import type { ComponentRef, ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, typography } from '../../../constants/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  ref?: Ref<ComponentRef<typeof Text>>;
}

export function AppText({
  variant = 'body',
  color = colors.text,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return <Text {...textProps} style={[typography[variant], { color }, style]} />;
}
