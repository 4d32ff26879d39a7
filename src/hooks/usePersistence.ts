import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { STORAGE_MESSAGES } from '../constants/storageMessages';
import type { Services } from '../services/types';
import { flushWrites, startPersistence, stopPersistence } from '../store/persistence';
import type { StorageProblem } from '../store/storageStatusStore';
import { showErrorToast } from '../utils/showToast';

/** Keeps the stores in `storageRepo` while mounted. Returns true once they are loaded. */
export function usePersistence({ storageRepo, haptics }: Services): boolean {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    function reportProblem(problem: StorageProblem, error: unknown): void {
      console.warn(`Storage problem "${problem}":`, error);
      const action =
        problem === 'writeFailed' ? { label: 'Retry', onPress: flushWrites } : undefined;
      showErrorToast(haptics, STORAGE_MESSAGES[problem].toast, action);
    }

    startPersistence(storageRepo, reportProblem).then(() => setIsLoaded(true));
    // The system can terminate a background app, so each AppState change flushes the writes.
    const subscription = AppState.addEventListener('change', flushWrites);
    return () => {
      subscription.remove();
      stopPersistence();
    };
  }, [storageRepo, haptics]);

  return isLoaded;
}
