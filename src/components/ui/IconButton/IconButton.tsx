import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { colors } from '../../../constants/theme';
import { Icon } from '../Icon/Icon';
import { SpringPressable, type SpringPressableProps } from '../SpringPressable/SpringPressable';
import { styles } from './IconButton.style';

export interface IconButtonProps extends SpringPressableProps {
  icon: LucideIcon;
  label: string;
  /** `overCanvas` has a dark surface that keeps its contrast on any canvas colour. */
  variant?: 'filled' | 'plain' | 'overCanvas';
  color?: string;
  isIconFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'filled',
  color = colors.text,
  isIconFilled = false,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  return (
    <SpringPressable
      aria-label={label}
      pressedScale={0.88}
      {...pressableProps}
      style={[styles.button, styles[variant], style]}
    >
      <Icon icon={icon} color={color} isFilled={isIconFilled} />
    </SpringPressable>
  );
}
