import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastContent {
  tone: 'success' | 'error' | 'info';
  message: string;
  action?: { label: string; onPress: () => void };
}

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

export function showToast(content: ToastContent): void {
  const isBrief = content.tone === 'success' && content.action === undefined;
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}
