import type { Page } from '@playwright/test';
import { expect, getField, tapButton, tapTab } from './app';

export async function createFirstList(page: Page, listName: string): Promise<void> {
  await tapTab(page, 'My Lists');
  await tapButton(page, 'Create your first list');
  await getField(page, 'List name').fill(listName);
  await tapButton(page, 'Create');
}

/** Taps Save in the Editor and chooses an existing list, whose screen then opens. */
export async function saveDraftToList(page: Page, listName: string): Promise<void> {
  await tapButton(page, 'Save');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: `${listName},` })
    .tap();
  await expect(page.getByRole('heading', { name: listName })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Returns the row of a trick, whose label is its name followed by its prop count. */
export function getTrickRow(page: Page, trickName: string) {
  return page.getByRole('button', { name: new RegExp(`^${trickName}, \\d+ props?`) });
}
