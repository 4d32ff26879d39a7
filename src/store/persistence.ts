// Connects the stores to a StorageRepo: loads them at launch, then writes each change.
import { EMPTY_STORED_DATA } from '../constants/storedDefaults';
import { NewerSchemaError, type StorageRepo } from '../db/StorageRepo';
import { WriteQueue } from '../db/WriteQueue';
import type { StoredData } from '../types/storedData';
import { useDraftStore } from './draftStore';
import { setStorageProblem, type StorageProblem } from './storageStatusStore';
import { getStoredData, setStoredData, subscribeExceptDraft } from './storedData';
import { deleteUnreferencedTricks } from './trickActions/deleteTricks';

export const DRAFT_DEBOUNCE_MS = 300;

let writeQueue: WriteQueue | undefined;
let unsubscribers: (() => void)[] = [];
let draftTimer: ReturnType<typeof setTimeout> | undefined;

/** Writes everything that is unwritten: a debounced draft, or all data after a failure. */
export async function flushWrites(): Promise<void> {
  await writeQueue?.enqueueWrite();
}

/** Every write includes the draft, which makes a scheduled draft write redundant. */
function takeSnapshot(): StoredData {
  clearTimeout(draftTimer);
  return getStoredData();
}

function scheduleDraftWrite(): void {
  clearTimeout(draftTimer);
  draftTimer = setTimeout(flushWrites, DRAFT_DEBOUNCE_MS);
}

export function stopPersistence(): void {
  clearTimeout(draftTimer);
  unsubscribers.forEach(unsubscribe => unsubscribe());
  unsubscribers = [];
  writeQueue = undefined;
}

/**
 * Fills the stores from `repo`. If that fails, the stores start empty and `repo` is never written.
 * `onProblem` is called for that failure and for each failed write.
 */
export async function startPersistence(
  repo: StorageRepo,
  onProblem: (problem: StorageProblem, error: unknown) => void,
): Promise<void> {
  function reportProblem(problem: StorageProblem, error: unknown): void {
    setStorageProblem(problem);
    onProblem(problem, error);
  }

  let loadedData: StoredData;
  try {
    loadedData = await repo.loadData();
  } catch (error) {
    stopPersistence();
    setStoredData(EMPTY_STORED_DATA);
    reportProblem(error instanceof NewerSchemaError ? 'newerSchema' : 'unreadable', error);
    return;
  }

  stopPersistence();
  setStoredData(loadedData);
  setStorageProblem(undefined);
  writeQueue = new WriteQueue({
    repo,
    loadedData,
    getCurrentData: takeSnapshot,
    onSuccess: () => setStorageProblem(undefined),
    onFailure: error => reportProblem('writeFailed', error),
  });
  unsubscribers = [
    ...subscribeExceptDraft(flushWrites),
    useDraftStore.subscribe(scheduleDraftWrite),
  ];
  deleteUnreferencedTricks();
}
