import { expect, test as playwrightTest, type Locator, type Page } from '@playwright/test';
import { formatScenarioUrl, type Scenario } from '../../dev/scenario/Scenario';

export { expect };

/** Fails a test whose page throws an uncaught error. */
export const baseTest = playwrightTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

/** Also opens the app as a fresh install. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    await launchApp(page);
    await runTest(page);
  },
});

async function openUrl(page: Page, url: string): Promise<void> {
  await page.evaluate('window.flushWrites?.()');
  await page.goto(url);
}

async function waitForLibrary(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible({ timeout: 60_000 });
}

/** Starts the app again with the data that it has stored. */
export async function launchApp(page: Page): Promise<void> {
  await openUrl(page, '/app.html');
  await waitForLibrary(page);
}

export async function launchScenario(page: Page, scenario: Scenario): Promise<void> {
  await openUrl(page, formatScenarioUrl(scenario));
  if (scenario.fault !== 'loadPending') {
    await waitForLibrary(page);
  }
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

/** Replaces the text of the Library's search field. */
export async function fillSearchField(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
}

export async function tapTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).tap();
}
