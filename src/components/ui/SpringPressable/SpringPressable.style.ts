import { StyleSheet } from 'react-native';
import { css, cubicBezier, type CSSAnimationProperties } from 'react-native-reanimated';
import { DISABLED_OPACITY } from '../../../constants/theme';

/** Overshoots by a tenth and settles, like a damped spring. */
const SPRING_EASING = cubicBezier(0.34, 1.56, 0.64, 1);
const REST_KEYFRAME = { transform: [{ scale: 1 }] };

type PressAnimations = Record<'pressed' | 'released', CSSAnimationProperties>;

const animationsByScale = new Map<number, PressAnimations>();

function createPressAnimations(scale: number): PressAnimations {
  const pressedKeyframe = { transform: [{ scale }] };
  return {
    pressed: {
      animationName: css.keyframes({ from: REST_KEYFRAME, to: pressedKeyframe }),
      animationDuration: 80,
      animationTimingFunction: 'ease-out',
      animationFillMode: 'forwards',
    },
    released: {
      animationName: css.keyframes({ from: pressedKeyframe, to: REST_KEYFRAME }),
      animationDuration: 240,
      animationTimingFunction: SPRING_EASING,
    },
  };
}

/** Cached, because new keyframes would restart a running animation at each render. */
export function getPressAnimations(scale: number): PressAnimations {
  const animations = animationsByScale.get(scale) ?? createPressAnimations(scale);
  animationsByScale.set(scale, animations);
  return animations;
}

export const styles = StyleSheet.create({
  pressed: { opacity: 0.82 },
  disabled: { opacity: DISABLED_OPACITY },
});
