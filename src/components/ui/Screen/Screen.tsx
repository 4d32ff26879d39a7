import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styles } from './Screen.style';

/**
 * The gradient, the top and side safe areas, and keyboard avoidance. The bottom safe area is left
 * to the content, so that lists scroll under the home bar; see `useBottomPadding`.
 */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  // Android needs `padding` as iOS does, because the keyboard resizes no edge-to-edge window.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.background}>
      <View style={[styles.content, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
