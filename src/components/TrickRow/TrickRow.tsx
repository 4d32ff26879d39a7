import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, maxFontScales } from '../../constants/theme';
import { analyzeSiteswap } from '../../engine/notation/analyzeSiteswap';
import type { TrickContent } from '../../types/trick';
import { formatCount } from '../../utils/formatCount';
import { SiteswapText } from '../SiteswapText/SiteswapText';
import { Thumbnail } from '../Thumbnail/Thumbnail';
import { AppText } from '../ui/AppText/AppText';
import { Card } from '../ui/Card/Card';
import { SpringPressable, type SpringPressableProps } from '../ui/SpringPressable/SpringPressable';
import { styles } from './TrickRow.style';

const THUMBNAIL_SIZE = 48;

interface TrickRowProps extends Omit<SpringPressableProps, 'style' | 'children'> {
  trick: TrickContent;
  /** Shown in place of the name. */
  title?: ReactNode;
  /** Follows the prop count, such as "Ground state". */
  note?: string;
  /** A third line, such as the difficulty. */
  footer?: ReactNode;
  /** Non-interactive content at the right edge, inside the pressable area. */
  accessory?: ReactNode;
  /** Controls at the right edge, outside the pressable area. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TrickRow({
  trick,
  title,
  note,
  footer,
  accessory,
  trailing,
  style,
  ...pressableProps
}: TrickRowProps): ReactElement {
  const isNamedByNotation = trick.name === trick.siteswap;
  const analysis = useMemo(() => analyzeSiteswap(trick.siteswap), [trick.siteswap]);
  const propCount = analysis.isValid ? formatCount(analysis.pattern.balls, 'prop') : 'Not valid';
  const details = note === undefined ? propCount : `${propCount} · ${note}`;

  return (
    <Card style={[styles.card, style]}>
      <SpringPressable
        aria-label={`${trick.name}, ${details}`}
        {...pressableProps}
        style={styles.pressable}
      >
        <View style={styles.thumbnailTile}>
          <Thumbnail trick={trick} size={THUMBNAIL_SIZE} />
        </View>
        <View style={styles.texts}>
          {title ??
            (isNamedByNotation ? (
              <SiteswapText siteswap={trick.siteswap} numberOfLines={1} />
            ) : (
              <AppText variant="row" numberOfLines={2}>
                {trick.name}
              </AppText>
            ))}
          <View style={styles.detailRow}>
            {!isNamedByNotation && (
              <AppText
                variant="notationDetail"
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScales.compact}
                style={styles.siteswap}
              >
                {trick.siteswap}
              </AppText>
            )}
            <AppText
              variant="detail"
              color={colors.textSecondary}
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScales.compact}
              style={styles.details}
            >
              {isNamedByNotation ? details : `· ${details}`}
            </AppText>
          </View>
          {footer}
        </View>
        {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
      </SpringPressable>
      {trailing}
    </Card>
  );
}
