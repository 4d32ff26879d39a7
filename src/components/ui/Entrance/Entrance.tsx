import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const STAGGER_MS = 45;
const MAX_STAGGER_INDEX = 8;
const TRAVEL_DISTANCE = 16;
const TIMING = { duration: 360, easing: Easing.out(Easing.cubic) };

interface EntranceProps {
  /** Position in a staggered group. Later indices, such as rows mounted by scrolling, appear at once. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and slides its children in when it mounts. */
export function Entrance({ index = 0, style, children }: EntranceProps): ReactElement {
  const progress = useSharedValue(index > MAX_STAGGER_INDEX ? 1 : 0);

  useEffect(() => {
    progress.set(withDelay(Math.min(index, MAX_STAGGER_INDEX) * STAGGER_MS, withTiming(1, TIMING)));
  }, [index, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * TRAVEL_DISTANCE }],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
