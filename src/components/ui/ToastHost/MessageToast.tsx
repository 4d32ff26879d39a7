import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, maxFontScales } from '../../../constants/theme';
import { blockSecondTap } from '../../../store/doubleTapStore';
import { hideToast, type ToastContent } from '../../../utils/showToast';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { SpringPressable } from '../SpringPressable/SpringPressable';
import { TONES } from '../StatusMessage/tones';
import { styles } from './ToastHost.style';

interface MessageToastProps extends ToastContent {
  /** The library keeps a hidden toast mounted and transparent. */
  isVisible: boolean;
  onHeightChange: (height: number) => void;
}

export function MessageToast({
  tone,
  message,
  action,
  isVisible,
  onHeightChange,
}: MessageToastProps): ReactElement {
  const { icon, color } = TONES[tone];

  function runAction(): void {
    blockSecondTap();
    hideToast();
    action?.onPress();
  }

  return (
    <View
      role="alert"
      aria-hidden={!isVisible}
      style={[styles.toast, { borderColor: color }, !isVisible && styles.hidden]}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
    >
      <Icon icon={icon} color={color} />
      <AppText numberOfLines={4} maxFontSizeMultiplier={maxFontScales.title} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <SpringPressable
          pressedScale={0.9}
          disabled={!isVisible}
          // The library's swipe would take over a tap that moves by more than 2 points.
          cancelable={false}
          onPress={runAction}
          style={styles.action}
        >
          <AppText variant="row" color={colors.accent} maxFontSizeMultiplier={maxFontScales.title}>
            {action.label}
          </AppText>
        </SpringPressable>
      )}
    </View>
  );
}
