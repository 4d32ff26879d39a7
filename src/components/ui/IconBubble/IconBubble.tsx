import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '../../../constants/theme';
import { Icon } from '../Icon/Icon';
import { styles } from './IconBubble.style';

interface IconBubbleProps {
  icon: LucideIcon;
  color?: string;
  isIconFilled?: boolean;
}

export function IconBubble({
  icon,
  color = colors.text,
  isIconFilled = false,
}: IconBubbleProps): ReactElement {
  return (
    <View style={styles.bubble}>
      <Icon icon={icon} color={color} isFilled={isIconFilled} />
    </View>
  );
}
