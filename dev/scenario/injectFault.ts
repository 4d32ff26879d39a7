import { NewerSchemaError, type StorageRepo } from '../../src/db/StorageRepo';
import type { Services } from '../../src/services/types';
import type { Fault } from './Scenario';

function throwFault(): never {
  throw new Error('Injected fault.');
}

async function rejectWithFault(): Promise<never> {
  throwFault();
}

/** Returns `services` with the one service that `fault` names replaced by a failing one. */
export function injectFault(services: Services, fault: Fault): Services {
  function replaceLoad(loadData: StorageRepo['loadData']): Services {
    const storageRepo = { loadData, writeChanges: rejectWithFault, replaceData: rejectWithFault };
    return { ...services, storageRepo };
  }

  switch (fault) {
    case 'loadPending':
      return replaceLoad(() => new Promise(() => {}));
    case 'unreadable':
      return replaceLoad(rejectWithFault);
    case 'newerSchema':
      return replaceLoad(() => Promise.reject(new NewerSchemaError(2, 1)));
    case 'writeFailure':
      return replaceLoad(() => services.storageRepo.loadData());
    case 'shareFailure':
      return { ...services, sharer: { shareText: rejectWithFault } };
    case 'animationCrash':
      return { ...services, wakeLock: { ...services.wakeLock, acquire: throwFault } };
  }
}
