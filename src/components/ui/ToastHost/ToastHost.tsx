import type { ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { spacing } from '../../../constants/theme';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { useToastAnchorStore } from '../../../store/toastAnchorStore';
import { MessageToast } from './MessageToast';
import { styles } from './ToastHost.style';

/** The tab bar with its raised button, or a screen's row of buttons, above the safe area. */
const BOTTOM_BAR_HEIGHT = 82;
const SLIDE_DURATION_MS = 200;

// The library renders the default type with empty props until the first message.
const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }) =>
    'message' in props && <MessageToast {...props} isVisible={isVisible} />,
};

/**
 * Displays the messages of `showToast` above the bottom controls or the keyboard. The library fixes
 * its offset when a toast appears and avoids only the iOS keyboard, so its parent positions it.
 */
export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const anchorHeight = useToastAnchorStore(state => state.anchorHeight);
  const isKeyboardVisible = useIsKeyboardVisible();
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  const marginBottom = isKeyboardVisible ? 0 : (anchorHeight ?? bottom + BOTTOM_BAR_HEIGHT);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <View style={[styles.area, { marginBottom }]}>
        <Toast
          type="message"
          config={TOAST_CONFIG}
          position="bottom"
          bottomOffset={spacing.small}
          avoidKeyboard={false}
          animationConfig={{ type: 'timing', duration }}
        />
      </View>
    </KeyboardAvoidingView>
  );
}
