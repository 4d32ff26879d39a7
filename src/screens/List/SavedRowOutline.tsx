import { useState, type ReactElement } from 'react';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { styles } from './List.style';

const FADE_OUT: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0 } },
  animationDelay: 1800,
  animationDuration: 600,
  animationFillMode: 'forwards',
};

/** Marks the row of a trick that has just been saved, then fades. */
export function SavedRowOutline(): ReactElement | null {
  const [hasFaded, setHasFaded] = useState(false);
  return hasFaded ? null : (
    <Animated.View
      style={[styles.savedOutline, FADE_OUT]}
      onCSSAnimationEnd={() => setHasFaded(true)}
    />
  );
}
