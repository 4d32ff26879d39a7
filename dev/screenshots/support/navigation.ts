import type { Page } from '@playwright/test';
import { tapButton } from '../../../e2e/support/app';
import { getTrickRow } from '../../../e2e/support/lists';

/** Opens the starred trick `name` from the Library. */
export async function openFavourite(page: Page, name: string): Promise<void> {
  await tapButton(page, /^Favourites, /);
  await getTrickRow(page, name).tap();
}

/** Deletes `listName`, which holds the displayed trick, and returns to the Animation screen. */
export async function deleteListOfDisplayedTrick(page: Page, listName: string): Promise<void> {
  await tapButton(page, 'Save to list');
  await tapButton(page, new RegExp(`^${listName}, `));
  await tapButton(page, 'Open');
  await tapButton(page, 'List options');
  await tapButton(page, 'Delete list');
  await tapButton(page, 'Delete');
}
