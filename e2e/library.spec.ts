import type { Locator, Page } from '@playwright/test';
import { expect, launchApp, tapButton, test } from './support/app';
import { expectDrawn, getCanvas } from './support/canvas';

async function typeQuery(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search tricks' }).pressSequentially(query);
}

function getTrickRows(page: Page): Locator {
  return page.getByRole('button', { name: /, \d+ props?$/ });
}

test('acceptance check 10: a starred trick is in Favourites after a restart', async ({ page }) => {
  await tapButton(page, /^First steps,/);
  await tapButton(page, 'Star Two-throw exchange');
  await expect(page.getByRole('button', { name: 'Unstar Two-throw exchange' })).toBeVisible();

  await launchApp(page);

  await tapButton(page, 'Favourites, 1 trick');
  await expect(getTrickRows(page)).toHaveAccessibleName('Two-throw exchange, 2 props');
});

for (const [query, expectedName] of [
  ['mills', /^Mills Mess,/],
  ['burkes', /^Burke.s Barrage,/],
  ['144', /^441,/],
  ['(4,2x)*', /^Box,/],
] as const) {
  test(`the first result for ${query} matches ${expectedName}`, async ({ page }) => {
    await typeQuery(page, query);
    await expect(getTrickRows(page).first()).toHaveAccessibleName(expectedName);
  });
}

test('"Animate it" juggles a siteswap that the library lacks', async ({ page }) => {
  await typeQuery(page, '97522');
  await tapButton(page, 'Animate it: 97522');
  await expectDrawn(getCanvas(page), { propCount: 5, jugglerCount: 1 });
});

test('a long collection renders only the rows near the screen', async ({ page }) => {
  await tapButton(page, /^JuggleMaster classics,/);
  await expect(page.getByText(/juggling simulator by Ken Matsuoka/)).toBeVisible();
  await expect(getTrickRows(page).nth(12)).toBeAttached();
  expect(await getTrickRows(page).count()).toBeLessThan(60);
});
