import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { PressableCard } from '../../../components/ui/Card/Card';
import { colors } from '../../../constants/theme';
import { styles } from './ShortcutCard.style';

interface ShortcutCardProps {
  icon: ReactNode;
  title: string;
  detail: string;
  onPress: () => void;
}

export function ShortcutCard({ icon, title, detail, onPress }: ShortcutCardProps): ReactElement {
  return (
    <PressableCard aria-label={`${title}, ${detail}`} onPress={onPress} style={styles.card}>
      {icon}
      <View style={styles.texts}>
        <AppText variant="row">{title}</AppText>
        <AppText variant="detail" color={colors.textSecondary}>
          {detail}
        </AppText>
      </View>
    </PressableCard>
  );
}
