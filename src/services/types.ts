import type { StorageRepo } from '../db/StorageRepo';

interface Sharer {
  /**
   * Opens the system share sheet. Resolves also on cancel, and rejects on failure. There is no
   * result, because Android can report a completed share as cancelled.
   */
  shareText(text: string): Promise<void>;
}

export type HapticEvent = 'star' | 'save' | 'tick' | 'drag' | 'error';

export interface Haptics {
  playEvent(event: HapticEvent): void;
}

interface Clipboard {
  /** Resolves with an empty string when the clipboard holds no text. */
  readText(): Promise<string>;
}

interface WakeLock {
  acquire(): void;
  release(): void;
}

/** The device capabilities that an entry point passes to `App`. */
export interface Services {
  storageRepo: StorageRepo;
  sharer: Sharer;
  haptics: Haptics;
  clipboard: Clipboard;
  wakeLock: WakeLock;
}
