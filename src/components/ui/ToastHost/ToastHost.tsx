import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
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
const TOAST_MARGIN = spacing.small;

function createToastConfig(onHeightChange: (height: number) => void): ToastConfig {
  return {
    // The library renders the default type with empty props until the first message.
    message: ({ props, isVisible }) =>
      'message' in props && (
        <MessageToast {...props} isVisible={isVisible} onHeightChange={onHeightChange} />
      ),
  };
}

/**
 * Displays the messages of `showToast` above the bottom controls. While the keyboard is open they
 * cover the header instead, because a form keeps its focused field just above the keyboard. The
 * library fixes its position when a toast appears, so the toast follows its parent's bottom edge.
 */
export function ToastHost(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const anchorHeight = useToastAnchorStore(state => state.anchorHeight);
  const isKeyboardVisible = useIsKeyboardVisible();
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  const [toastHeight, setToastHeight] = useState(0);

  const areaEdge = isKeyboardVisible
    ? { height: top + toastHeight + 2 * TOAST_MARGIN }
    : { bottom: anchorHeight ?? bottom + BOTTOM_BAR_HEIGHT };

  return (
    <View style={[styles.area, areaEdge]}>
      <Toast
        type="message"
        config={createToastConfig(setToastHeight)}
        position="bottom"
        bottomOffset={TOAST_MARGIN}
        avoidKeyboard={false}
        animationConfig={{ type: 'timing', duration }}
      />
    </View>
  );
}
