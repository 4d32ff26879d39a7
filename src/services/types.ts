import type { StorageRepo } from '../db/StorageRepo';

export interface Sharer {
  /** Opens the system share sheet. Resolves when it closes, also on cancel; rejects on failure. */
  shareText(text: string): Promise<void>;
}

export type HapticEvent = 'star' | 'save' | 'tick' | 'drag' | 'error';

export interface Haptics {
  playEvent(event: HapticEvent): void;
}

export interface Clipboard {
  readText(): Promise<string>;
}

export interface WakeLock {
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
