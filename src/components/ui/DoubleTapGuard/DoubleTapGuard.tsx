import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { styles } from './DoubleTapGuard.style';

const DOUBLE_TAP_INTERVAL_MS = 350;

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

  return isBlocking ? <View testID="double-tap-guard" style={styles.cover} /> : null;
}
