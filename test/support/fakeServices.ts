import type { HapticEvent, Sharer } from '../../src/services/types';
import { FakeStorageRepo } from './FakeStorageRepo';

export class FakeSharer implements Sharer {
  sharedTexts: string[] = [];
  outcome: 'shared' | 'cancelled' | 'failed' = 'shared';

  async shareText(text: string) {
    if (this.outcome === 'failed') {
      throw new Error('FakeSharer.outcome is "failed".');
    }
    if (this.outcome === 'shared') {
      this.sharedTexts.push(text);
    }
  }
}

export function createFakeServices() {
  return {
    storageRepo: new FakeStorageRepo(),
    sharer: new FakeSharer(),
    haptics: { playEvent: jest.fn<void, [HapticEvent]>() },
    clipboard: { readText: jest.fn(async () => '') },
    wakeLock: { acquire: jest.fn(), release: jest.fn() },
  };
}
