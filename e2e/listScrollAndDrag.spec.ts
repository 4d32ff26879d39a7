import type { Page } from '@playwright/test';
import type { Point } from '../src/engine/scene/geometry';
import {
  baseTest as test,
  expect,
  getButton,
  launchScenario,
  tapButton,
  tapTab,
} from './support/app';
import { typeNewTrick } from './support/editor';
import { getTrickRow, saveDraftToList } from './support/lists';
import { dragFinger, getCenter } from './support/touch';

const SAMPLE_NAMES = ['Half box', 'Tower', 'Outside throws', 'Flash', 'Quick shower'];

async function openList(page: Page, listName: string): Promise<void> {
  await tapTab(page, 'My Lists');
  await tapButton(page, new RegExp(`^${listName}, `));
  // A trial tap waits until the screen accepts touches and its first row has entered.
  await getTrickRow(page, '.+').first().tap({ trial: true });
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

test('dragging a handle reorders a list, and the order survives a restart', async ({ page }) => {
  const expectedNames = ['Tower', 'Outside throws', 'Half box', 'Flash', 'Quick shower'];
  await launchScenario(page, { data: 'sample' });
  await openList(page, 'Warm-ups');
  await dragFinger(page, await getHandleCenter(page, 0), await getHandleCenter(page, 2));
  await expect.poll(() => getDisplayedNames(page)).toEqual(expectedNames);

  await launchScenario(page, {});
  await openList(page, 'Warm-ups');
  await expect.poll(() => getDisplayedNames(page)).toEqual(expectedNames);
});

test('a drag that starts sideways, like a back swipe, does not reorder', async ({ page }) => {
  await launchScenario(page, { data: 'sample' });
  await openList(page, 'Warm-ups');
  const { x, y } = await getHandleCenter(page, 0);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 30, y);
  await page.mouse.move(x + 30, y + 200, { steps: 5 });
  await page.mouse.up();
  await tapButton(page, 'Options for Half box');
  await expect(getButton(page, 'Move down')).toBeVisible();
  await expect(getButton(page, 'Move up')).toHaveCount(0);
});

test('a trick held at the bottom edge scrolls past the rendered rows to the end', async ({
  page,
}) => {
  await launchScenario(page, { data: 'small' });
  await openList(page, 'List 1');
  const { x, y } = await getHandleCenter(page, 0);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, page.viewportSize()!.height - 1, { steps: 10 });
  await expect
    .poll(async () => (await getDisplayedNames(page)).slice(-2), { timeout: 60_000 })
    .toEqual(['Trick 100', 'Trick 1']);
  await page.mouse.up();
  await tapButton(page, 'Options for Trick 1');
  await expect(getButton(page, 'Move up')).toBeVisible();
  await expect(getButton(page, 'Move down')).toHaveCount(0);
});

test.describe('in a list taller than the screen', () => {
  test.use({ viewport: { width: 320, height: 400 } });
  test.beforeEach(({ page }) => launchScenario(page, { data: 'sample' }));

  test('a newly saved trick is scrolled into view', async ({ page }) => {
    await typeNewTrick(page, '531', 'Newest');
    await saveDraftToList(page, 'Warm-ups');
    await expect(getTrickRow(page, 'Newest')).toBeInViewport({ ratio: 1 });
  });

  test('a swipe beside the handles scrolls and does not reorder', async ({ page }) => {
    await openList(page, 'Warm-ups');
    await expect(getTrickRow(page, 'Quick shower')).not.toBeInViewport();
    await dragFinger(page, { x: 160, y: 300 }, { x: 160, y: 20 });
    await expect(getTrickRow(page, 'Quick shower')).toBeInViewport();
    expect(await getDisplayedNames(page)).toEqual(SAMPLE_NAMES);
  });
});
