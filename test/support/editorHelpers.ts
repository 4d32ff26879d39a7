import { advanceMilliseconds, pressButton } from './uiHelpers';

export async function saveToWarmups(buttonName = 'Save'): Promise<void> {
  await pressButton(buttonName);
  await pressButton(/^Warmups, /);
  await advanceMilliseconds(0);
}
