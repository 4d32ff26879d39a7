import { startTransition } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Haptics } from '../services/types';

export interface ToastContent {
  tone: 'success' | 'error' | 'info';
  message: string;
  action?: { label: string; onPress: () => void };
}

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

export function showToast(content: ToastContent): void {
  const needsResponse = content.tone === 'error' || content.action !== undefined;
  const visibilityTime = needsResponse ? LONG_DURATION_MS : SHORT_DURATION_MS;
  // The change that the toast reports is rendered first.
  startTransition(() => Toast.show({ props: content, visibilityTime }));
  // Without `queue`, VoiceOver drops the message when a closing sheet moves its focus.
  AccessibilityInfo.announceForAccessibilityWithOptions(content.message, { queue: true });
}

/** Shows an error toast and plays the error haptic. */
export function showErrorToast(
  haptics: Haptics,
  message: string,
  action?: ToastContent['action'],
): void {
  haptics.playEvent('error');
  showToast({ tone: 'error', message, action });
}

export function hideToast(): void {
  Toast.hide();
}
