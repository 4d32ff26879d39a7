import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

export { expect };

/** Opens the app as a fresh install, and fails a test whose page throws an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await launchApp(page);
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

/** Starts the app again with the data that it has stored. */
export async function launchApp(page: Page): Promise<void> {
  await page.evaluate('window.flushWrites?.()');
  await page.goto('/app.html');
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible({ timeout: 60_000 });
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).tap();
}

export async function tapTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).tap();
}
