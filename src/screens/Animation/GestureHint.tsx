import { useEffect, useState, type ReactElement } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { AppText } from '../../components/ui/AppText/AppText';
import { colors, maxFontScales } from '../../constants/theme';
import type { PlayerStore } from '../../store/playerStore';
import { styles } from './Animation.style';

interface GestureHintProps {
  playerStore: PlayerStore;
  onHeightChange: (height: number) => void;
}

/** With large text the hint wraps between these. */
const HINT_PARTS = ['Drag to turn · Pinch to zoom ·', 'Double-tap to reset'];
const VISIBLE_DURATION_MS = 4000;

/** All Animation screens share this until the app restarts. */
let hasUsedGesture = false;

/** Shows for a few seconds, and again after each gesture, as a reminder of the reset. */
function FadingHint({ playerStore, onHeightChange }: GestureHintProps): ReactElement {
  const isCameraMoving = useStore(playerStore, state => state.isCameraMoving);
  const opacity = useSharedValue(1);

  useEffect(() => {
    hasUsedGesture ||= isCameraMoving;
    // By default reduced motion skips a delay, which would hide the hint at once.
    const fadeOut = withDelay(VISIBLE_DURATION_MS, withTiming(0), ReduceMotion.Never);
    opacity.set(isCameraMoving ? withTiming(1) : fadeOut);
  }, [isCameraMoving, opacity]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      aria-hidden
      style={[styles.hint, animatedStyle]}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
    >
      {HINT_PARTS.map(part => (
        <AppText
          key={part}
          variant="detail"
          color={colors.textSecondary}
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.hintText}
        >
          {part}
        </AppText>
      ))}
    </Animated.View>
  );
}

/** Names the gestures, on every Animation screen up to the one where the user first makes one. */
export function GestureHint(props: GestureHintProps): ReactElement | null {
  const [isNeeded] = useState(!hasUsedGesture);
  return isNeeded ? <FadingHint {...props} /> : null;
}
