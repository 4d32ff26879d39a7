import type { ReactElement } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import { Thumbnail } from '../../../components/Thumbnail/Thumbnail';
import { AppText } from '../../../components/ui/AppText/AppText';
import { ScrollRow } from '../../../components/ui/ScrollRow/ScrollRow';
import { SpringPressable } from '../../../components/ui/SpringPressable/SpringPressable';
import { colors, maxFontScales } from '../../../constants/theme';
import { updateDraft } from '../../../store/draftStore';
import type { ChangeExcerpt } from './getChangeExcerpt';
import { styles } from './PreviewPanel.style';

/** The height of the title, a tile's text and the padding, which the thumbnail cannot use. */
const RESERVED_HEIGHT = 88;
const MIN_THUMBNAIL_SIZE = 28;
const MAX_THUMBNAIL_SIZE = 68;
const MIN_TITLED_HEIGHT = 80;
/** The number of characters that fit across the narrowest screen in the larger font. */
const MAX_LARGE_TEXT_LENGTH = 18;

export interface PatternTile extends ChangeExcerpt {
  siteswap: string;
}

interface PatternTilesProps {
  title: string;
  tiles: PatternTile[];
  /** As this decreases, the thumbnails are omitted first and the title next. */
  panelHeight: number;
}

/** Siteswaps that replace the draft's when they are tapped. */
export function PatternTiles({ title, tiles, panelHeight }: PatternTilesProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const thumbnailSize = Math.min(panelHeight - RESERVED_HEIGHT, MAX_THUMBNAIL_SIZE);
  const characterCount = tiles.reduce((count, { siteswap }) => count + siteswap.length, 0);
  const isLong = characterCount * fontScale > MAX_LARGE_TEXT_LENGTH;
  return (
    <View style={styles.centered}>
      {panelHeight >= MIN_TITLED_HEIGHT && (
        <AppText
          variant="detail"
          color={colors.textSecondary}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {title}
        </AppText>
      )}
      <ScrollRow style={styles.tileScroll} contentContainerStyle={styles.tiles}>
        {tiles.map(({ siteswap, before, changed, after }, tileIndex) => (
          <SpringPressable
            key={tileIndex}
            aria-label={`Use ${siteswap}`}
            pressedScale={0.94}
            style={styles.tile}
            onPress={() => updateDraft({ siteswap })}
          >
            {thumbnailSize >= MIN_THUMBNAIL_SIZE && (
              <Thumbnail trick={{ siteswap, handPreset: 'normal' }} size={thumbnailSize} />
            )}
            <AppText
              variant={isLong ? 'notationDetail' : 'notation'}
              numberOfLines={1}
              ellipsizeMode="middle"
              maxFontSizeMultiplier={maxFontScales.compact}
              style={styles.tileText}
            >
              {before}
              <Text style={styles.changedText}>{changed}</Text>
              {after}
            </AppText>
          </SpringPressable>
        ))}
      </ScrollRow>
    </View>
  );
}
