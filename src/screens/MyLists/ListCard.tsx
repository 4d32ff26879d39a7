import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Thumbnail } from '../../components/Thumbnail/Thumbnail';
import { AppText } from '../../components/ui/AppText/AppText';
import { PressableCard } from '../../components/ui/Card/Card';
import { Icon } from '../../components/ui/Icon/Icon';
import { IconButton } from '../../components/ui/IconButton/IconButton';
import { colors, maxFontScales } from '../../constants/theme';
import { selectListTricks, useTrickStore } from '../../store/trickStore';
import type { PatternList } from '../../types/storedData';
import type { StoredTrick } from '../../types/trick';
import { formatCount } from '../../utils/formatCount';
import { styles, THUMBNAIL_SIZE } from './ListCard.style';

const MAX_TILE_COUNT = 4;

function ThumbnailStrip({ tricks }: { tricks: readonly StoredTrick[] }): ReactElement {
  const shownCount = tricks.length > MAX_TILE_COUNT ? MAX_TILE_COUNT - 1 : tricks.length;
  return (
    <View style={styles.strip} aria-hidden>
      {tricks.slice(0, shownCount).map(trick => (
        <View key={trick.id} style={styles.tile}>
          <Thumbnail trick={trick} size={THUMBNAIL_SIZE} />
        </View>
      ))}
      {shownCount < tricks.length && (
        <View style={styles.tile}>
          <AppText
            variant="label"
            color={colors.textSecondary}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            +{tricks.length - shownCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

function EmptyStrip(): ReactElement {
  return (
    <View style={styles.strip} aria-hidden>
      <View style={[styles.tile, styles.emptyTile]}>
        <Icon icon={Plus} color={colors.textSecondary} />
      </View>
      <AppText variant="detail" color={colors.textSecondary} style={styles.hint}>
        Open it to add a trick
      </AppText>
    </View>
  );
}

interface ListCardProps {
  list: PatternList;
  onOpen: (listId: string) => void;
  onOpenMenu: (list: PatternList) => void;
}

export const ListCard = memo(function ListCardContent({
  list,
  onOpen,
  onOpenMenu,
}: ListCardProps): ReactElement {
  const tricks = useTrickStore(state => selectListTricks(state, list.id));
  const countText = formatCount(tricks.length, 'trick');
  return (
    <View>
      <PressableCard
        aria-label={`${list.name}, ${countText}`}
        onPress={() => onOpen(list.id)}
        onLongPress={() => onOpenMenu(list)}
        style={styles.card}
      >
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={3} maxFontSizeMultiplier={maxFontScales.title}>
            {list.name}
          </AppText>
          <AppText variant="detail" color={colors.textSecondary}>
            {countText}
          </AppText>
        </View>
        {tricks.length > 0 ? <ThumbnailStrip tricks={tricks} /> : <EmptyStrip />}
      </PressableCard>
      <IconButton
        icon={Ellipsis}
        label={`Options for ${list.name}`}
        variant="plain"
        color={colors.textSecondary}
        onPress={() => onOpenMenu(list)}
        style={styles.menuButton}
      />
    </View>
  );
});
