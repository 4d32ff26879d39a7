import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** A message that is replaced sooner, as by the next keystroke, is not announced. */
const ANNOUNCEMENT_DELAY_MS = 700;

/** Makes VoiceOver read `message`. Use it with `aria-live`, which only Android implements. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message === undefined || Platform.OS !== 'ios') {
      return;
    }
    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [message]);
}
