import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { JugglerBadge } from '../../components/canvas/JugglerBadge';
import type { Player } from '../../components/canvas/usePlayer';
import { maxFontScales } from '../../constants/theme';
import { getNotationLines } from '../../engine/notation/getNotationLines';
import type { ParsedPattern } from '../../engine/notation/types';
import { getBeatIndex } from '../../engine/scene/clock';
import { getScrollOffset, layOutNotation, selectPageTokens, TOKEN_GAP } from './layOutNotation';
import { styles } from './HighlightedNotation.style';
import { HighlightedToken } from './HighlightedToken';

const SCROLL_TIMING = { duration: 140 };

interface HighlightedNotationProps {
  pattern: ParsedPattern;
  player: Player;
}

/**
 * One line of notation per juggler, with the current throws highlighted and in view. Only the
 * tokens near the view are mounted, so a long pattern costs one React render per page of scrolling.
 */
export const HighlightedNotation = memo(function HighlightedNotationContent({
  pattern,
  player,
}: HighlightedNotationProps): ReactElement {
  const { period } = pattern;
  const { time } = player;
  const { beatsPerSecond } = player.timeline;
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScales.compact);
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const visibleWidth = useDeferredValue(measuredWidth);
  const [pageIndex, setPageIndex] = useState(0);
  const lines = useMemo(() => getNotationLines(pattern), [pattern]);
  const layout = useMemo(
    () => layOutNotation(lines, period, fontScale),
    [lines, period, fontScale],
  );
  const { beatOffsets, scaledLineHeight } = layout;
  const totalWidth = beatOffsets[period] - TOKEN_GAP;

  const currentBeatIndex = useDerivedValue(
    () => ((getBeatIndex(beatsPerSecond, time.get()) % period) + period) % period,
  );
  const scrollOffset = useDerivedValue(() =>
    visibleWidth > 0 ? getScrollOffset(beatOffsets, currentBeatIndex.get(), visibleWidth) : 0,
  );
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(-scrollOffset.get(), SCROLL_TIMING) }],
  }));
  useAnimatedReaction(
    () => (visibleWidth > 0 ? Math.floor(scrollOffset.get() / visibleWidth) : 0),
    (index, previousIndex) => {
      if (index !== previousIndex) {
        scheduleOnRN(setPageIndex, index);
      }
    },
  );

  return (
    <View accessible role="img" aria-label={`Siteswap ${pattern.notation}`} style={styles.notation}>
      {lines.length > 1 && (
        <View style={styles.badges}>
          {lines.map((_, jugglerIndex) => (
            <JugglerBadge key={jugglerIndex} jugglerIndex={jugglerIndex} />
          ))}
        </View>
      )}
      <View
        testID="notation-viewport"
        style={[styles.viewport, { width: totalWidth }]}
        onLayout={event => setMeasuredWidth(Math.ceil(event.nativeEvent.layout.width))}
      >
        <Animated.View style={[styles.lines, { width: totalWidth }, scrollStyle]}>
          {lines.map((tokens, jugglerIndex) => (
            <View key={jugglerIndex} style={{ height: scaledLineHeight }}>
              {selectPageTokens(tokens, beatOffsets, pageIndex, visibleWidth).map(token => (
                <HighlightedToken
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
    </View>
  );
});
