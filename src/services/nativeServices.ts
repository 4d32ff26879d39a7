import { openAsync } from '@op-engineering/op-sqlite';
import NativeClipboard from '@react-native-clipboard/clipboard';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import Share from 'react-native-share';
import { DATABASE_NAME, SqliteStorageRepo } from '../db/SqliteStorageRepo';
import type { HapticEvent, Services } from './types';

const FEEDBACK_BY_EVENT: Record<HapticEvent, HapticFeedbackTypes> = {
  star: HapticFeedbackTypes.impactLight,
  tick: HapticFeedbackTypes.impactMedium,
  drag: HapticFeedbackTypes.selection,
  save: HapticFeedbackTypes.notificationSuccess,
  error: HapticFeedbackTypes.notificationError,
};

async function shareText(text: string): Promise<void> {
  await Share.open({ message: text, failOnCancel: false });
}

async function readClipboardText(): Promise<string> {
  const text = await NativeClipboard.getString();
  // On Android the library returns "null" for a clip without text, such as an image.
  return text === 'null' ? '' : text;
}

export const nativeServices: Services = {
  storageRepo: new SqliteStorageRepo(() => openAsync({ name: DATABASE_NAME })),
  sharer: { shareText },
  haptics: { playEvent: event => trigger(FEEDBACK_BY_EVENT[event]) },
  clipboard: { readText: readClipboardText },
  wakeLock: { acquire: activateKeepAwake, release: deactivateKeepAwake },
};
