import { create } from 'zustand';

/** A reason why changes exist only in memory. Only `writeFailed` can be retried. */
export type StorageProblem = 'writeFailed' | 'unreadable' | 'newerSchema';

interface StorageStatusState {
  problem: StorageProblem | undefined;
}

export const useStorageStatusStore = create<StorageStatusState>(() => ({ problem: undefined }));

export function setStorageProblem(problem: StorageProblem | undefined): void {
  useStorageStatusStore.setState({ problem });
}
