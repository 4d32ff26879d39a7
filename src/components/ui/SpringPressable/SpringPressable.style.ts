import { StyleSheet } from 'react-native';
import { cubicBezier, type CSSAnimationProperties } from 'react-native-reanimated';
import { DISABLED_OPACITY } from '../../../constants/theme';

/** Overshoots by a tenth and settles, like a damped spring. */
const SPRING_EASING = cubicBezier(0.34, 1.56, 0.64, 1);
const REST_KEYFRAME = { transform: [{ scale: 1 }] };

export function createPressAnimation(scale: number): CSSAnimationProperties {
  return {
    animationName: { from: REST_KEYFRAME, to: { transform: [{ scale }] } },
    animationDuration: 80,
    animationTimingFunction: 'ease-out',
    animationFillMode: 'forwards',
  };
}

export function createReleaseAnimation(scale: number): CSSAnimationProperties {
  return {
    animationName: { from: { transform: [{ scale }] }, to: REST_KEYFRAME },
    animationDuration: 240,
    animationTimingFunction: SPRING_EASING,
  };
}

export const styles = StyleSheet.create({
  pressed: { opacity: 0.82 },
  disabled: { opacity: DISABLED_OPACITY },
});
