import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TrickRow } from '../../../components/TrickRow/TrickRow';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { Icon } from '../../../components/ui/Icon/Icon';
import { colors, maxFontScales } from '../../../constants/theme';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import type { TrickContent } from '../../../types/trick';
import { PLAY_ICON_SIZE, styles } from './StepCard.style';

interface StepCardProps {
  trick: TrickContent;
  /** Marks the card as the one to work on. */
  badge?: string;
  /** Shown under the trick. */
  children?: ReactNode;
  onPress: () => void;
}

export function StepCard({ trick, badge, children, onPress }: StepCardProps): ReactElement {
  const isMarked = badge !== undefined;
  const hasLargeText = useHasLargeText();
  const iconColor = isMarked ? colors.accent : colors.textPlaceholder;
  return (
    <Card style={[styles.card, isMarked && styles.markedCard]}>
      <TrickRow
        trick={trick}
        onPress={onPress}
        style={styles.row}
        accessory={
          hasLargeText ? undefined : <Icon icon={Play} size={PLAY_ICON_SIZE} color={iconColor} />
        }
      />
      {children}
      {isMarked && (
        <View style={styles.badge}>
          <AppText
            variant="label"
            color={colors.onAccent}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {badge}
          </AppText>
        </View>
      )}
    </Card>
  );
}
