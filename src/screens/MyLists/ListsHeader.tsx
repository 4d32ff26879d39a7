import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { PressableCard } from '../../components/ui/Card/Card';
import { Icon } from '../../components/ui/Icon/Icon';
import { IconBubble } from '../../components/ui/IconBubble/IconBubble';
import { SectionTitle } from '../../components/ui/SectionTitle/SectionTitle';
import { colors } from '../../constants/theme';
import { formatCount } from '../../utils/formatCount';
import { styles } from './MyLists.style';

interface ListsHeaderProps {
  listCount: number;
  onCreateList: () => void;
  onOpenGenerator: () => void;
}

export function ListsHeader({
  listCount,
  onCreateList,
  onOpenGenerator,
}: ListsHeaderProps): ReactElement {
  return (
    <View style={[styles.item, styles.header]}>
      <PressableCard aria-label="Generator" onPress={onOpenGenerator} style={styles.generatorCard}>
        <IconBubble icon={WandSparkles} color={colors.info} />
        <View style={styles.texts}>
          <AppText variant="row">Generator</AppText>
          <AppText variant="detail" color={colors.textSecondary}>
            Find new patterns
          </AppText>
        </View>
        <Icon icon={ChevronRight} color={colors.textSecondary} />
      </PressableCard>
      <View style={styles.titleRow}>
        <SectionTitle title={formatCount(listCount, 'list')} />
        <Button icon={Plus} label="New list" variant="secondary" isCompact onPress={onCreateList} />
      </View>
    </View>
  );
}
