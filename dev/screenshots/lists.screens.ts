import type { Page } from '@playwright/test';
import { expect, getButton, getField, tapButton, tapTab } from '../../e2e/support/app';
import { getCenter } from '../../e2e/support/touch';
import { LONG_LIST_NAME, LONG_TRICK_NAME } from '../scenario/longText';
import { test } from './support/test';

async function openMillsMess(page: Page): Promise<void> {
  await page.getByRole('searchbox').fill('Mills Mess');
  await getButton(page, /^Mills Mess, /)
    .first()
    .tap();
}

test('first list', async ({ page, phone }) => {
  await phone.launchApp();
  await tapTab(page, 'My Lists');
  await phone.captureScreen('my-lists-empty');
  await expect(getButton(page, 'Create your first list')).toBeInViewport({ ratio: 1 });
  await tapButton(page, 'Create your first list');
  await phone.captureScreen('my-lists-new-list');
  await phone.showKeyboard();
  await tapButton(page, 'Create');
  await phone.captureScreen('my-lists-new-list-error-keyboard');
  await getField(page, 'List name').fill('Warm-ups');
  await tapButton(page, 'Create');
  await phone.hideKeyboard();
  await phone.captureScreen('my-lists-first-list');
  await tapButton(page, /^Warm-ups, /);
  await phone.captureScreen('list-empty');
  await tapButton(page, 'Add a trick');
  await phone.captureScreen('list-add-trick');
});

test('list options', async ({ page, phone }) => {
  await phone.launchApp({ data: 'sample' });
  await tapTab(page, 'My Lists');
  await phone.captureScreen('my-lists-full');
  await tapButton(page, 'Options for Summer show');
  await phone.captureScreen('my-lists-options');
  await tapButton(page, 'Rename list');
  await phone.showKeyboard();
  await getField(page, 'List name').fill('ideas');
  await tapButton(page, 'Rename');
  await phone.captureScreen('my-lists-rename-error-keyboard');
  await tapButton(page, 'Cancel');
  await phone.hideKeyboard();
  await tapButton(page, 'Options for Summer show');
  await tapButton(page, 'Delete list');
  await phone.captureScreen('my-lists-delete');
});

test('trick options', async ({ page, phone }) => {
  await phone.launchApp({ data: 'sample' });
  await tapTab(page, 'My Lists');
  await tapButton(page, /^Warm-ups, /);
  await phone.captureScreen('list-full');
  const { x, y } = await getCenter(page.getByTestId('drag-handle').first());
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + 70, { steps: 5 });
  await phone.captureScreen('list-dragging');
  await page.mouse.up();
  await tapButton(page, 'Options for Half box');
  await phone.captureScreen('list-trick-options');
  await tapButton(page, 'Move to another list');
  await phone.captureScreen('list-move');
  await tapButton(page, /^Summer show, /);
  await phone.captureScreen('list-moved-undo-toast');
  await tapButton(page, 'Options for Tower');
  await tapButton(page, 'Delete trick');
  await phone.captureScreen('list-delete-trick');
});

test('long names', async ({ page, phone }) => {
  await phone.launchApp({ data: 'longText' });
  await tapTab(page, 'My Lists');
  await phone.captureScreen('my-lists-long-text');
  await tapButton(page, `${LONG_LIST_NAME}, 2 tricks`);
  await phone.captureScreen('list-long-text');
  await tapButton(page, `Options for ${LONG_TRICK_NAME}`);
  await phone.captureScreen('list-trick-options-long-text');
  await tapButton(page, 'Rename');
  await phone.showKeyboard();
  await getField(page, 'Trick name').fill(`${LONG_TRICK_NAME}!`);
  await getField(page, 'Trick name').press('Enter');
  await phone.captureScreen('list-rename-long-text');
  await tapButton(page, 'Cancel');
  await phone.hideKeyboard();
  await tapButton(page, `Options for ${LONG_TRICK_NAME}`);
  await tapButton(page, 'Move to another list');
  await phone.captureScreen('list-move-long-text');
  await tapButton(page, /^W+, /);
  await phone.captureScreen('list-moved-toast-long-text');
  await tapButton(page, `Options for ${'W'.repeat(60)}`);
  await tapButton(page, 'Delete trick');
  await phone.captureScreen('list-delete-trick-long-text');
});

test('storage problems', async ({ page, phone }) => {
  await phone.launchApp({ data: 'sample', fault: 'writeFailure' });
  await tapTab(page, 'My Lists');
  await tapButton(page, 'Options for Summer show');
  await tapButton(page, 'Move to top');
  await phone.captureScreen('my-lists-write-failure');

  for (const fault of ['unreadable', 'newerSchema'] as const) {
    await phone.launchApp({ fault });
    await tapTab(page, 'My Lists');
    await phone.captureScreen(`my-lists-${fault === 'unreadable' ? fault : 'newer-schema'}`);
  }
});

test('save sheet', async ({ page, phone }) => {
  async function openSaveSheet(data: 'empty' | 'large'): Promise<void> {
    await phone.launchApp({ data });
    await openMillsMess(page);
    await tapButton(page, 'Save to list');
  }

  await openSaveSheet('empty');
  await phone.captureScreen('save-sheet-first-use');
  await openSaveSheet('large');
  await phone.captureScreen('save-sheet-many-lists');
  await getButton(page, /^List 12, /).scrollIntoViewIfNeeded();
  await phone.captureScreen('save-sheet-scrolled');
  await tapButton(page, /^List 12, /);
  await phone.captureScreen('save-sheet-saved-toast');
  await tapButton(page, 'Open');
  await phone.captureScreen('list-saved-trick');
});

test('save sheet in landscape', async ({ page, phone }) => {
  await phone.launchApp({ data: 'sample' });
  await openMillsMess(page);
  await phone.rotateToLandscape();
  await tapButton(page, 'Save to list');
  await phone.captureScreen('save-sheet-landscape');
  await tapButton(page, 'New list');
  await phone.captureScreen('save-sheet-new-list-landscape');
});
