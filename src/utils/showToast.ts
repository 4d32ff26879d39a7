import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastContent {
  tone: 'success' | 'error' | 'info';
  message: string;
  action?: { label: string; onPress: () => void };
}

const DURATION_MS_BY_TONE = { success: 4000, info: 5000, error: 8000 };

export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: DURATION_MS_BY_TONE[content.tone],
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}
