import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** On Android, only a view with a gesture hides the gestures below it. */
function TouchBlocker(): ReactElement {
  const ignoredTap = useTapGesture({});
  return (
    <GestureDetector gesture={ignoredTap}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

/**
 * Covers its earlier siblings just after it mounts, so that the second tap of a double tap does not
 * reach the screen, sheet or dialog that the first tap opened.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isBlocking ? <TouchBlocker /> : null;
}
