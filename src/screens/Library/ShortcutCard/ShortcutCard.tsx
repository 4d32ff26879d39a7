import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { PressableCard } from '../../../components/ui/Card/Card';
import { Icon } from '../../../components/ui/Icon/Icon';
import { IconBubble } from '../../../components/ui/IconBubble/IconBubble';
import { colors } from '../../../constants/theme';
import { styles } from './ShortcutCard.style';

/** On a narrower screen two cards fit side by side only without their icons' bubbles. */
const MIN_WIDTH_WITH_BUBBLES = 360;

interface ShortcutCardProps {
  icon: LucideIcon;
  iconColor: string;
  isIconFilled?: boolean;
  title: string;
  detail: string;
  onPress: () => void;
}

export function ShortcutCard(props: ShortcutCardProps): ReactElement {
  const { icon, iconColor, isIconFilled, title, detail, onPress } = props;
  const { width } = useWindowDimensions();
  return (
    <PressableCard aria-label={`${title}, ${detail}`} onPress={onPress} style={styles.card}>
      {width < MIN_WIDTH_WITH_BUBBLES ? (
        <Icon icon={icon} color={iconColor} isFilled={isIconFilled} />
      ) : (
        <IconBubble icon={icon} color={iconColor} isIconFilled={isIconFilled} />
      )}
      <View style={styles.texts}>
        <AppText variant="row">{title}</AppText>
        <AppText variant="detail" color={colors.textSecondary}>
          {detail}
        </AppText>
      </View>
    </PressableCard>
  );
}
