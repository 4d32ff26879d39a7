import type { HapticEvent } from '../../src/services/types';
import { FakeStorageRepo } from './FakeStorageRepo';

export function createFakeServices() {
  return {
    storageRepo: new FakeStorageRepo(),
    sharer: { shareText: jest.fn(async (_text: string) => {}) },
    haptics: { playEvent: jest.fn<void, [HapticEvent]>() },
    clipboard: { readText: jest.fn(async () => '') },
    wakeLock: { acquire: jest.fn(), release: jest.fn() },
  };
}
