import type { StoredData } from '../types/storedData';
import { diffStoredData, hasChanges } from './storageChanges';
import type { StorageRepo } from './StorageRepo';

interface WriteQueueOptions {
  repo: StorageRepo;
  /** The initial content of `repo`. */
  loadedData: StoredData;
  getCurrentData: () => StoredData;
  onSuccess: () => void;
  onFailure: (error: unknown) => void;
}

/**
 * Keeps a repository equal to the in-memory data, one transaction at a time. A write reads the
 * data when it starts, never synchronously, so it contains only complete actions.
 */
export class WriteQueue {
  /** The content of the repository. Undefined after a failed write, which makes it unknown. */
  private writtenData: StoredData | undefined;
  private lastWrite: Promise<void> = Promise.resolve();
  private isWritePending = false;

  constructor(private readonly options: WriteQueueOptions) {
    this.writtenData = options.loadedData;
  }

  /** Resolves when a write that includes every change so far has succeeded or failed. */
  enqueueWrite(): Promise<void> {
    if (!this.isWritePending) {
      this.isWritePending = true;
      this.lastWrite = this.lastWrite.then(() => this.runWrite());
    }
    return this.lastWrite;
  }

  private async runWrite(): Promise<void> {
    this.isWritePending = false;
    const currentData = this.options.getCurrentData();
    try {
      await this.writeData(currentData);
    } catch (error) {
      this.writtenData = undefined;
      this.options.onFailure(error);
      return;
    }
    this.writtenData = currentData;
    this.options.onSuccess();
  }

  private async writeData(currentData: StoredData): Promise<void> {
    if (!this.writtenData) {
      await this.options.repo.replaceData(currentData);
      return;
    }
    const changes = diffStoredData(this.writtenData, currentData);
    if (hasChanges(changes)) {
      await this.options.repo.writeChanges(changes);
    }
  }
}
