import type { StorageProblem } from '../store/storageStatusStore';

export const STORAGE_MESSAGES: Record<StorageProblem, { toast: string; notice: string }> = {
  writeFailed: {
    toast: 'Your last change could not be saved.',
    notice: 'Your latest changes are kept until you close the app. Free some space, then retry.',
  },
  unreadable: {
    toast: 'Your saved data could not be read. Changes will not be saved.',
    notice: 'Your saved data could not be read and has been left as it is. Try restarting the app.',
  },
  newerSchema: {
    toast: 'Your saved data needs a newer Throwlight. Changes will not be saved.',
    notice: 'Your lists were saved by a newer Throwlight. Update the app to get them back.',
  },
};
