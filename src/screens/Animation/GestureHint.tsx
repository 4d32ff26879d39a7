import { useEffect, type ReactElement } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { AppText } from '../../components/ui/AppText/AppText';
import { colors } from '../../constants/theme';
import type { PlayerStore } from '../../store/playerStore';
import { MAX_FONT_SCALE, styles } from './Animation.style';

const VISIBLE_DURATION_MS = 4500;

/** Shared by all Animation screens until the app restarts. */
let hasUsedGesture = false;

/** Names the gestures until the user makes one or a few seconds pass. */
export function GestureHint({ playerStore }: { playerStore: PlayerStore }): ReactElement {
  const isCameraMoving = useStore(playerStore, state => state.isCameraMoving);
  const opacity = useSharedValue(hasUsedGesture ? 0 : 1);

  useEffect(() => {
    hasUsedGesture ||= isCameraMoving;
    // By default reduced motion skips a delay, which would hide the hint at once.
    opacity.set(
      withDelay(isCameraMoving ? 0 : VISIBLE_DURATION_MS, withTiming(0), ReduceMotion.Never),
    );
  }, [isCameraMoving, opacity]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View aria-hidden style={[styles.hint, animatedStyle]}>
      <AppText
        variant="detail"
        color={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.hintText}
      >
        Drag to turn · Pinch to zoom · Double-tap to reset
      </AppText>
    </Animated.View>
  );
}
