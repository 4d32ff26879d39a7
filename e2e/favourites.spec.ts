import type { Page } from '@playwright/test';
import { expect, getField, launchApp, tapButton, test } from './support/app';
import { typeNewTrick } from './support/editor';
import { createFirstList, getTrickRow, saveDraftToList } from './support/lists';

async function starPreview(page: Page, siteswap: string): Promise<void> {
  await typeNewTrick(page, siteswap);
  await tapButton(page, 'Preview');
  await tapButton(page, `Star ${siteswap}`);
  await expect(page.getByRole('button', { name: `Unstar ${siteswap}` })).toBeVisible();
}

async function restartIntoFavourites(page: Page): Promise<void> {
  await launchApp(page);
  await tapButton(page, /^Favourites/);
  await expect(page.getByRole('heading', { name: 'Favourites', exact: true })).toBeVisible();
}

test('empty Favourites leads back to the Library', async ({ page }) => {
  await tapButton(page, /^Favourites/);
  await expect(page.getByText('Star a trick to keep it here.')).toBeVisible();
  await tapButton(page, 'Browse the Library');
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('a starred user trick is still in Favourites after a restart', async ({ page }) => {
  await createFirstList(page, 'Warmups');
  await typeNewTrick(page, '531', 'My tower');
  await saveDraftToList(page, 'Warmups');
  await getTrickRow(page, 'My tower').tap();
  await tapButton(page, 'Star My tower');
  await restartIntoFavourites(page);
  await expect(getTrickRow(page, 'My tower')).toBeVisible();
});

test('a starred preview that is then named and saved is one favourite', async ({ page }) => {
  await createFirstList(page, 'Warmups');
  await starPreview(page, '7531');
  await tapButton(page, 'Back');
  await getField(page, 'Name').fill('Big tower');
  await saveDraftToList(page, 'Warmups');
  await restartIntoFavourites(page);
  await expect(getTrickRow(page, '.+')).toHaveText([/Big tower/]);
});

test('Undo restores an unsaved trick that was unstarred', async ({ page }) => {
  await starPreview(page, '7531');
  await restartIntoFavourites(page);
  await tapButton(page, 'Unstar 7531');
  await expect(page.getByText('Star a trick to keep it here.')).toBeVisible();
  await tapButton(page, 'Undo');
  await expect(getTrickRow(page, '7531')).toBeVisible();
  await restartIntoFavourites(page);
  await expect(getTrickRow(page, '7531')).toBeVisible();
});
