import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { getPressAnimations, styles } from './SpringPressable.style';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Scale while pressed. Small targets need a smaller value for the press to be visible. */
  pressedScale?: number;
}

/** An animation is attached only during a press, because a screen mounts dozens of these. */
export function SpringPressable({
  style,
  pressedScale = 0.97,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const [phase, setPhase] = useState<'idle' | 'pressed' | 'released'>('idle');
  const isAnimated = !useReducedMotion();

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => setPhase('pressed')}
      onPressOut={() => setPhase('released')}
      onCSSAnimationEnd={phase === 'released' ? () => setPhase('idle') : undefined}
      style={[
        style,
        phase === 'pressed' && styles.pressed,
        phase !== 'idle' && isAnimated && getPressAnimations(pressedScale)[phase],
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}
