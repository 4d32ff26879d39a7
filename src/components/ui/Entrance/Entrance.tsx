import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  css,
  cubicBezier,
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';

const STAGGER_MS = 45;
const MAX_STAGGER_INDEX = 8;
const ENTRANCE_ANIMATION: CSSAnimationProperties = {
  animationName: css.keyframes({
    from: { opacity: 0, transform: [{ translateY: 16 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  }),
  animationDuration: 360,
  animationTimingFunction: cubicBezier(0.33, 1, 0.68, 1),
  animationFillMode: 'backwards',
};

interface EntranceProps {
  /** Position in a staggered group. Later indices, such as rows mounted by scrolling, appear at once. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and slides its children in when it mounts. */
export function Entrance({ index = 0, style, children }: EntranceProps): ReactElement {
  // A later `index` must not change the view's type, which would remount the children.
  const [initialIndex] = useState(index);
  const [hasEntered, setHasEntered] = useState(false);
  const isMotionReduced = useReducedMotion();

  if (isMotionReduced || initialIndex > MAX_STAGGER_INDEX) {
    return <View style={style}>{children}</View>;
  }
  const animation = { ...ENTRANCE_ANIMATION, animationDelay: initialIndex * STAGGER_MS };
  return (
    <Animated.View
      style={[style, !hasEntered && animation]}
      onCSSAnimationEnd={() => setHasEntered(true)}
    >
      {children}
    </Animated.View>
  );
}
