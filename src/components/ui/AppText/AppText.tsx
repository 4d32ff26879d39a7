import type { ComponentRef, ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, typography } from '../../../constants/theme';

/** Limits the growth of titles and of labels that share a row, so that content keeps its space. */
export const MAX_TITLE_FONT_SCALE = 1.3;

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
