import type { Locator, Page } from '@playwright/test';
import { getField, tapButton } from './app';

/** A search that finds 500 patterns at once. */
export const DENSE_SEARCH = { Balls: '4', 'Highest throw': '9', Period: '8', Limit: '500' };

/** Opens the Generator from the Library. */
export async function openGenerator(page: Page): Promise<void> {
  await tapButton(page, /^Generator/);
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getField(page, label).fill(text);
  }
}

/** `siteswapPattern` is the source of a regular expression. */
export function getResults(page: Page, siteswapPattern = '.+'): Locator {
  const name = new RegExp(`^${siteswapPattern}, \\d+ props? · \\w+ state$`);
  return page.getByRole('button', { name });
}

/**
 * Starts a search that runs for many seconds. No real one does on a desktop computer, so the clock
 * is changed to end each time slice after one step, and the timers between slices are lengthened.
 */
export async function startSlowSearch(page: Page): Promise<void> {
  await fillFields(page, { Balls: '7', 'Highest throw': '9', Period: '12', Limit: '500' });
  await page.getByRole('checkbox', { name: 'Multiplex' }).tap();
  await page.getByRole('checkbox', { name: 'Ground state' }).tap();
  await page.evaluate(() => {
    const CLOCK_INCREMENT_MS = 10;
    const SLICE_INTERVAL_MS = 300;
    const getRealTime = Date.now;
    let clockOffset = 0;
    Date.now = () => getRealTime() + (clockOffset += CLOCK_INCREMENT_MS);
    const setRealTimeout = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (callback: () => void, delay?: number) =>
        setRealTimeout(callback, delay === 0 ? SLICE_INTERVAL_MS : delay),
    });
  });
  await tapButton(page, 'Generate');
}
