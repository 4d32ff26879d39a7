import { EMPTY_STORED_DATA } from '../../src/constants/storedDefaults';
import type { RecordChanges, StorageChanges } from '../../src/db/storageChanges';
import type { StorageRepo } from '../../src/db/StorageRepo';
import type { StoredData } from '../../src/types/storedData';

function applyRecordChanges<Value>(
  recordsByKey: ReadonlyMap<string, Value>,
  { putRecords, deletedKeys }: RecordChanges<Value>,
  getKey: (record: Value) => string,
): Map<string, Value> {
  const changedRecords = new Map(recordsByKey);
  deletedKeys.forEach(key => changedRecords.delete(key));
  putRecords.forEach(record => changedRecords.set(getKey(record), record));
  return changedRecords;
}

/** An in-memory repository whose load and writes can be told to fail. */
export class FakeStorageRepo implements StorageRepo {
  /** When set, `loadData` rejects with it. */
  loadError?: Error;
  /** The number of attempted writes, failed ones included. */
  writeCount = 0;
  private pendingFailureCount = 0;

  constructor(public data: StoredData = EMPTY_STORED_DATA) {}

  failNextWrites(failureCount = 1): void {
    this.pendingFailureCount = failureCount;
  }

  async loadData(): Promise<StoredData> {
    if (this.loadError) {
      throw this.loadError;
    }
    return this.data;
  }

  writeChanges({
    lists,
    tricks,
    favourites,
    progress,
    preferences,
  }: StorageChanges): Promise<void> {
    const { listsById, tricksById, favouritesByTrickId, progressByTrickId } = this.data;
    return this.replaceData({
      ...this.data,
      ...preferences,
      listsById: applyRecordChanges(listsById, lists, list => list.id),
      tricksById: applyRecordChanges(tricksById, tricks, trick => trick.id),
      favouritesByTrickId: applyRecordChanges(
        favouritesByTrickId,
        favourites,
        favourite => favourite.trickId,
      ),
      progressByTrickId: applyRecordChanges(
        progressByTrickId,
        progress,
        record => record.targetTrickId,
      ),
    });
  }

  async replaceData(data: StoredData): Promise<void> {
    this.writeCount++;
    if (this.pendingFailureCount > 0) {
      this.pendingFailureCount--;
      throw new Error('Injected write failure.');
    }
    this.data = data;
  }
}
