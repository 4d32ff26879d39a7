import { memo, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type { Player } from '../../components/canvas/usePlayer';
import { SiteswapText } from '../../components/SiteswapText/SiteswapText';
import { colors, getThrowColor } from '../../constants/theme';
import { getNotationLines } from '../../engine/notation/getNotationLines';
import type { NotationToken, ParsedPattern } from '../../engine/notation/types';
import { getBeatIndex } from '../../engine/scene/clock';
import { MAX_FONT_SCALE } from './Animation.style';
import { layOutNotation, TOKEN_GAP, type NotationLayout } from './layOutNotation';
import { styles } from './LitNotation.style';

/** Each token is an animated view, so a longer pattern is shown as static text. */
const MAX_TOKEN_COUNT = 300;
const SCROLL_TIMING = { duration: 140 };

interface TokenProps {
  token: NotationToken;
  layout: NotationLayout;
  currentBeatIndex: SharedValue<number>;
}

function Token({ token, layout, currentBeatIndex }: TokenProps): ReactElement {
  const { fontSize, lineHeight, beatOffsets } = layout;
  const startIndex = token.beatIndex;
  const endIndex = token.beatIndex + token.beatCount;
  const throwColor = getThrowColor(token.height);
  const litStyle = { backgroundColor: throwColor, color: colors.onAccent };
  const unlitStyle = { backgroundColor: colors.card, color: throwColor };
  const animatedStyle = useAnimatedStyle(() =>
    currentBeatIndex.get() >= startIndex && currentBeatIndex.get() < endIndex
      ? litStyle
      : unlitStyle,
  );
  const sizeStyle = {
    fontSize,
    lineHeight,
    borderRadius: lineHeight / 3,
    width: beatOffsets[endIndex] - beatOffsets[startIndex] - TOKEN_GAP,
  };

  return (
    <Animated.Text
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.token, sizeStyle, animatedStyle]}
    >
      {token.text}
    </Animated.Text>
  );
}

interface LitNotationProps {
  pattern: ParsedPattern;
  player: Player;
}

function TokenLines({ pattern, player }: LitNotationProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [visibleWidth, setVisibleWidth] = useState(0);
  const { period } = pattern;
  const lines = useMemo(() => getNotationLines(pattern), [pattern]);
  const layout = useMemo(
    () => layOutNotation(lines, period, fontScale),
    [lines, period, fontScale],
  );
  const { beatOffsets } = layout;
  const totalWidth = beatOffsets[period] - TOKEN_GAP;
  const isScrolling = visibleWidth > 0 && totalWidth > visibleWidth;

  const { time } = player;
  const { beatsPerSecond } = player.timeline;
  const currentBeatIndex = useDerivedValue(
    () => ((getBeatIndex(beatsPerSecond, time.get()) % period) + period) % period,
  );
  const scrollStyle = useAnimatedStyle(() => {
    const centeringOffset = visibleWidth / 2 - beatOffsets[currentBeatIndex.get() + 1];
    const translateX = isScrolling
      ? withTiming(clamp(centeringOffset, visibleWidth - totalWidth, 0), SCROLL_TIMING)
      : 0;
    return { transform: [{ translateX }] };
  });

  return (
    <View
      accessible
      role="img"
      aria-label={`Siteswap ${pattern.notation}`}
      style={[styles.viewport, !isScrolling && styles.centered]}
      onLayout={event => setVisibleWidth(event.nativeEvent.layout.width)}
    >
      <Animated.View style={[styles.lines, { width: totalWidth }, scrollStyle]}>
        {lines.map((tokens, jugglerIndex) => (
          <View key={jugglerIndex} style={styles.line}>
            {tokens.map(token => (
              <Token
                key={token.beatIndex}
                token={token}
                layout={layout}
                currentBeatIndex={currentBeatIndex}
              />
            ))}
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

/** One line of notation per juggler, with the current throws lit and scrolled into view. */
export const LitNotation = memo(function LitNotationContent(props: LitNotationProps): ReactElement {
  const { period, jugglers, notation } = props.pattern;
  return period * jugglers <= MAX_TOKEN_COUNT ? (
    <TokenLines key={notation} {...props} />
  ) : (
    <SiteswapText siteswap={notation} numberOfLines={2} style={styles.staticText} />
  );
});
