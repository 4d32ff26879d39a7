import { memo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { colors, getThrowColor } from '../../constants/theme';
import type { NotationToken } from '../../engine/notation/types';
import { MAX_FONT_SCALE } from './Animation.style';
import { TOKEN_GAP, type NotationLayout } from './layOutNotation';
import { styles } from './LitNotation.style';

interface LitTokenProps {
  token: NotationToken;
  layout: NotationLayout;
  currentBeatIndex: DerivedValue<number>;
}

const { card: UNLIT_BACKGROUND, onAccent: LIT_TEXT } = colors;

/** One turn of one juggler, in its beats' columns. It is lit during those beats. */
export const LitToken = memo(function LitTokenContent({
  token,
  layout,
  currentBeatIndex,
}: LitTokenProps): ReactElement {
  const { fontSize, lineHeight, beatOffsets } = layout;
  const startIndex = token.beatIndex;
  const endIndex = token.beatIndex + token.beatCount;
  const throwColor = getThrowColor(token.height);
  const animatedStyle = useAnimatedStyle(() =>
    currentBeatIndex.get() >= startIndex && currentBeatIndex.get() < endIndex
      ? { backgroundColor: throwColor, color: LIT_TEXT }
      : { backgroundColor: UNLIT_BACKGROUND, color: throwColor },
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
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.token, layoutStyle, animatedStyle]}
    >
      {token.text}
    </Animated.Text>
  );
});
