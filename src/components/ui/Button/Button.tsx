import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { colors } from '../../../constants/theme';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { SpringPressable, type SpringPressableProps } from '../SpringPressable/SpringPressable';
import { styles } from './Button.style';

const ICON_SIZE = 18;

interface ButtonProps extends SpringPressableProps {
  label: string;
  icon?: LucideIcon;
  variant?: 'primary' | 'secondary' | 'destructive';
  isCompact?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const color = variant === 'destructive' ? colors.error : colors.text;
  return (
    <SpringPressable
      {...pressableProps}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {icon && <Icon icon={icon} size={ICON_SIZE} color={color} />}
      <AppText variant="row" color={color} style={styles.label}>
        {label}
      </AppText>
    </SpringPressable>
  );
}
