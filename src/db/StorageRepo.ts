import type { StoredData } from '../types/storedData';
import type { StorageChanges } from './storageChanges';

/** Durable storage. Each write is one transaction: it is stored completely or not at all. */
export interface StorageRepo {
  /**
   * Must resolve before the first write. Rejects without modifying the database when it is
   * unreadable, and with a `NewerSchemaError` when a later release wrote it.
   */
  loadData(): Promise<StoredData>;
  writeChanges(changes: StorageChanges): Promise<void>;
  replaceData(data: StoredData): Promise<void>;
}

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`Schema version ${schemaVersion} is newer than supported version ${supportedVersion}.`);
    this.name = 'NewerSchemaError';
  }
}
