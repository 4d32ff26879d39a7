import { expect, fillSearchField, getField, tapButton, tapTab, test } from './support/app';
import { typeNewTrick } from './support/editor';
import { createFirstList, getTrickRow, saveDraftToList } from './support/lists';

test('acceptance check 1: empty start', async ({ page }) => {
  await tapTab(page, 'My Lists');
  await expect(page.getByRole('button', { name: 'Create your first list' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Options for / })).toHaveCount(0);
});

test('acceptance check 9: lists and tricks', async ({ page }) => {
  await createFirstList(page, 'Warmups');
  await expect(page.getByRole('button', { name: 'Warmups, 0 tricks' })).toBeVisible();

  await typeNewTrick(page, '441');
  await saveDraftToList(page, 'Warmups');
  await expect(getTrickRow(page, '441')).toBeVisible();

  await tapButton(page, 'Options for 441');
  await tapButton(page, 'Rename');
  await getField(page, 'Trick name').fill('My zipper');
  await getField(page, 'Trick name').press('Enter');
  await expect(getTrickRow(page, 'My zipper')).toBeVisible();

  await tapButton(page, 'List options');
  await tapButton(page, 'Delete list');
  await expect(page.getByText('“Warmups” and its 1 trick will be deleted')).toBeVisible();
  await tapButton(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Create your first list' })).toBeVisible();

  await tapTab(page, 'Library');
  await fillSearchField(page, 'My zipper');
  await expect(page.getByText('No tricks match')).toBeVisible();
});
