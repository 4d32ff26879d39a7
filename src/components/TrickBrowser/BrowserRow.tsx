import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { colors, maxFontScales } from '../../constants/theme';
import { useListStore } from '../../store/listStore';
import type { IdentifiedTrick } from '../../store/trickLookup';
import { describeDifficulty, DifficultyMeter } from '../DifficultyMeter/DifficultyMeter';
import { FavouriteButton } from '../FavouriteButton/FavouriteButton';
import { TrickRow } from '../TrickRow/TrickRow';
import { AppText } from '../ui/AppText/AppText';
import { StarButton } from '../ui/StarButton/StarButton';
import { styles } from './TrickBrowser.style';

export interface BrowserRowProps {
  trick: IdentifiedTrick;
  /** Replaces the star's toggle, in a list whose tricks are all starred. */
  onUnstar?: (trick: IdentifiedTrick) => void;
}

/** Shows the difficulty of a catalog trick, and the list of a stored one. */
export const BrowserRow = memo(function BrowserRowContent({
  trick,
  onUnstar,
}: BrowserRowProps): ReactElement {
  const navigation = useNavigation();
  const reference = { trickId: trick.id };
  const isBundled = trick.source === 'bundled';
  const listId = isBundled ? undefined : trick.listId;
  const listName = useListStore(({ listsById }) => listId && listsById.get(listId)?.name);
  const listText = listName === undefined ? 'Not in a list' : `In ${listName}`;
  return (
    <TrickRow
      trick={trick}
      style={styles.row}
      footer={
        isBundled ? (
          <DifficultyMeter difficulty={trick.difficulty} />
        ) : (
          <AppText
            variant="detail"
            color={colors.textSecondary}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.title}
          >
            {listText}
          </AppText>
        )
      }
      accessibilityHint={isBundled ? describeDifficulty(trick.difficulty) : listText}
      onPress={() => navigation.navigate('Animation', reference)}
      trailing={
        onUnstar ? (
          <StarButton trickName={trick.name} isStarred onPress={() => onUnstar(trick)} />
        ) : (
          <FavouriteButton reference={reference} trickName={trick.name} />
        )
      }
    />
  );
});
