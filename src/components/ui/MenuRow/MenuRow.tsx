import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '../../../constants/theme';
import { AppText } from '../AppText/AppText';
import { IconBubble } from '../IconBubble/IconBubble';
import { SpringPressable, type SpringPressableProps } from '../SpringPressable/SpringPressable';
import { styles } from './MenuRow.style';

interface MenuRowProps extends SpringPressableProps {
  icon: LucideIcon;
  label: string;
  detail?: string;
  /** Colour of the icon and the label. */
  color?: string;
  /** Non-interactive content at the right edge. */
  trailing?: ReactNode;
}

/** A pressable row with an icon bubble, for sheets and settings cards. */
export function MenuRow({
  icon,
  label,
  detail,
  color = colors.text,
  trailing,
  style,
  ...pressableProps
}: MenuRowProps): ReactElement {
  return (
    <SpringPressable pressedScale={0.98} {...pressableProps} style={[styles.row, style]}>
      <IconBubble icon={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant="row" color={color} numberOfLines={2}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" color={colors.textSecondary}>
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </SpringPressable>
  );
}
