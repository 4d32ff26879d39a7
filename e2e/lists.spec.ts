import type { Page } from '@playwright/test';
import type { Point } from '../src/engine/scene/camera';
import { expect, getField, launchApp, tapButton, tapTab, test } from './support/app';
import { typeNewTrick } from './support/editor';
import { createFirstList, getTrickRow, saveDraftToList } from './support/lists';
import { dragFinger, getCenter } from './support/touch';

async function openListWithTricks(page: Page, trickNames: string[]): Promise<void> {
  await createFirstList(page, 'Warmups');
  for (const trickName of trickNames) {
    await typeNewTrick(page, '441', trickName);
    await saveDraftToList(page, 'Warmups');
    await tapButton(page, 'Back');
  }
  await tapButton(page, /^Warmups, /);
  await expect(getTrickRow(page, trickNames[0])).toBeVisible();
}

/** Returns the names of the rendered tricks in their order on screen. */
function getDisplayedNames(page: Page): Promise<string[]> {
  return getTrickRow(page, '.+').evaluateAll(rows =>
    rows
      .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
      .map(row => row.ariaLabel!.split(',')[0]),
  );
}

function getHandleCenter(page: Page, rowIndex: number): Promise<Point> {
  return getCenter(page.getByTestId('drag-handle').nth(rowIndex));
}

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
  await page.getByRole('searchbox').fill('My zipper');
  await expect(page.getByText('No tricks match')).toBeVisible();
});

test('dragging a handle reorders a list, and the order survives a restart', async ({ page }) => {
  await openListWithTricks(page, ['A', 'B', 'C']);
  await dragFinger(page, await getHandleCenter(page, 0), await getHandleCenter(page, 2));
  await expect.poll(() => getDisplayedNames(page)).toEqual(['B', 'C', 'A']);

  await launchApp(page);
  await tapTab(page, 'My Lists');
  await tapButton(page, 'Warmups, 3 tricks');
  await expect.poll(() => getDisplayedNames(page)).toEqual(['B', 'C', 'A']);
});

test.describe('in a list taller than the screen', () => {
  test.beforeEach(async ({ page }) => {
    await openListWithTricks(page, ['A', 'B', 'C', 'D', 'E']);
    await page.setViewportSize({ width: 320, height: 400 });
    await expect(getTrickRow(page, 'E')).not.toBeInViewport();
  });

  test('a newly saved trick is scrolled into view', async ({ page }) => {
    await tapButton(page, 'Back');
    await typeNewTrick(page, '531', 'F');
    await saveDraftToList(page, 'Warmups');
    await expect(getTrickRow(page, 'F')).toBeInViewport({ ratio: 1 });
  });

  test('a swipe beside the handles scrolls and does not reorder', async ({ page }) => {
    await dragFinger(page, { x: 160, y: 300 }, { x: 160, y: 20 });
    await expect(getTrickRow(page, 'E')).toBeInViewport();
    expect(await getDisplayedNames(page)).toEqual(['A', 'B', 'C', 'D', 'E']);
  });

  test('holding a dragged trick at the bottom edge scrolls to the end', async ({ page }) => {
    const { x, y } = await getHandleCenter(page, 0);
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x, 310, { steps: 10 });
    await expect.poll(() => getDisplayedNames(page)).toEqual(['B', 'C', 'D', 'E', 'A']);
    await page.mouse.up();
    await tapButton(page, 'Options for A');
    await expect(page.getByRole('button', { name: 'Move up' })).toBeAttached();
    await expect(page.getByRole('button', { name: 'Move down' })).toHaveCount(0);
  });
});
