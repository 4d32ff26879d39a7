import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { colors, sizes, spacing } from '../../../constants/theme';
import type { ToastContent } from '../../../utils/showToast';
import { AppText } from '../AppText/AppText';
import { SpringPressable } from '../SpringPressable/SpringPressable';
import { TONES } from '../StatusMessage/tones';
import { styles } from './ToastHost.style';

function MessageToast({
  props: { tone, message, action },
  isVisible,
}: ToastConfigParams<ToastContent>): ReactElement {
  const { icon: Icon, color } = TONES[tone];

  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View role="alert" aria-hidden={!isVisible} style={styles.toast}>
      <Icon size={sizes.icon} color={color} />
      <AppText style={styles.message}>{message}</AppText>
      {action && (
        <SpringPressable pressedScale={0.9} onPress={runAction} style={styles.action}>
          <AppText variant="row" color={colors.accent}>
            {action.label}
          </AppText>
        </SpringPressable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { message: params => <MessageToast {...params} /> };

/** Displays the messages of `showToast`. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  // The offset leaves the header's buttons uncovered.
  return <Toast config={TOAST_CONFIG} topOffset={top + sizes.touchTarget + spacing.section} />;
}
