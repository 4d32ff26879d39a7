import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Covers an opening sheet, so that the second tap of a double tap on its button neither closes it
 * nor selects a row. On Android, only a view with a gesture hides the gestures below it.
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [isBlocking, setIsBlocking] = useState(true);
  const ignoredTap = useTapGesture({});

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <>
      {children}
      {isBlocking && (
        <GestureDetector gesture={ignoredTap}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
      )}
    </>
  );
}
