import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, sizes } from '../../../constants/theme';
import { styles } from './IconBubble.style';

interface IconBubbleProps {
  icon: LucideIcon;
  color?: string;
  isIconFilled?: boolean;
}

export function IconBubble({
  icon: Icon,
  color = colors.text,
  isIconFilled = false,
}: IconBubbleProps): ReactElement {
  return (
    <View style={styles.bubble}>
      <Icon size={sizes.icon} color={color} fill={isIconFilled ? color : 'none'} />
    </View>
  );
}
