import { useTrickStore } from '../../src/store/trickStore';
import { advanceMilliseconds, pressButton } from './uiHelpers';

export function getStoredTricks() {
  return Array.from(useTrickStore.getState().tricksById.values());
}

export async function saveToWarmups(buttonName = 'Save'): Promise<void> {
  await pressButton(buttonName);
  await pressButton(/^Warmups, /);
  await advanceMilliseconds(0);
}
