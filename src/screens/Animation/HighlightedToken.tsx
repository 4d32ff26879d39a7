import { memo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { colors, getThrowColor, maxFontScales } from '../../constants/theme';
import type { NotationToken } from '../../engine/notation/types';
import { TOKEN_GAP, type NotationLayout } from './layOutNotation';
import { styles } from './HighlightedNotation.style';

interface HighlightedTokenProps {
  token: NotationToken;
  layout: NotationLayout;
  currentBeatIndex: DerivedValue<number>;
}

const { card: PLAIN_BACKGROUND, onAccent: HIGHLIGHTED_TEXT } = colors;

/** One turn of one juggler, in its beats' columns. It is highlighted during those beats. */
export const HighlightedToken = memo(function HighlightedTokenContent({
  token,
  layout,
  currentBeatIndex,
}: HighlightedTokenProps): ReactElement {
  const { fontSize, lineHeight, beatOffsets } = layout;
  const startIndex = token.beatIndex;
  const endIndex = token.beatIndex + token.beatCount;
  const throwColor = getThrowColor(token.height);
  const animatedStyle = useAnimatedStyle(() =>
    currentBeatIndex.get() >= startIndex && currentBeatIndex.get() < endIndex
      ? { backgroundColor: throwColor, color: HIGHLIGHTED_TEXT }
      : { backgroundColor: PLAIN_BACKGROUND, color: throwColor },
  );
  const layoutStyle = {
    fontSize,
    lineHeight,
    borderRadius: lineHeight / 3,
    left: beatOffsets[startIndex],
    width: beatOffsets[endIndex] - beatOffsets[startIndex] - TOKEN_GAP,
  };

  return (
    <Animated.Text
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScales.compact}
      style={[styles.token, layoutStyle, animatedStyle]}
    >
      {token.text}
    </Animated.Text>
  );
});
