import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Thumbnail } from '../../../components/Thumbnail/Thumbnail';
import { AppText } from '../../../components/ui/AppText/AppText';
import { SpringPressable } from '../../../components/ui/SpringPressable/SpringPressable';
import { colors } from '../../../constants/theme';
import { styles } from './PreviewPanel.style';

/** The height of the title, a tile's text and the padding, which the thumbnail cannot use. */
const RESERVED_HEIGHT = 88;
const MIN_THUMBNAIL_SIZE = 28;
const MAX_THUMBNAIL_SIZE = 68;
const MIN_TITLED_HEIGHT = 80;
/** The number of characters that fit across the narrowest screen in the larger font. */
const MAX_LARGE_TEXT_LENGTH = 20;
const MAX_FONT_SCALE = 1.2;

interface PatternTilesProps {
  title: string;
  siteswaps: string[];
  /** A low panel loses the thumbnails first and the title next. */
  panelHeight: number;
  onSelect: (siteswap: string) => void;
}

export function PatternTiles({
  title,
  siteswaps,
  panelHeight,
  onSelect,
}: PatternTilesProps): ReactElement {
  const thumbnailSize = Math.min(panelHeight - RESERVED_HEIGHT, MAX_THUMBNAIL_SIZE);
  const isLong = siteswaps.join('').length > MAX_LARGE_TEXT_LENGTH;
  return (
    <View style={styles.centered}>
      {panelHeight >= MIN_TITLED_HEIGHT && (
        <AppText
          variant="detail"
          color={colors.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
      )}
      <View style={styles.tiles}>
        {siteswaps.map(siteswap => (
          <SpringPressable
            key={siteswap}
            aria-label={`Use ${siteswap}`}
            pressedScale={0.94}
            style={styles.tile}
            onPress={() => onSelect(siteswap)}
          >
            {thumbnailSize >= MIN_THUMBNAIL_SIZE && (
              <Thumbnail trick={{ siteswap, handPreset: 'normal' }} size={thumbnailSize} />
            )}
            <AppText
              variant={isLong ? 'notationDetail' : 'notation'}
              numberOfLines={1}
              ellipsizeMode="middle"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.tileText}
            >
              {siteswap}
            </AppText>
          </SpringPressable>
        ))}
      </View>
    </View>
  );
}
