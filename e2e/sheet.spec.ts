import {
  baseTest as test,
  expect,
  getButton,
  launchScenario,
  tapButton,
  tapTab,
} from './support/app';
import { dragFinger, getCenter } from './support/touch';

test.beforeEach(async ({ page }) => {
  await launchScenario(page, { data: 'sample' });
  await tapTab(page, 'My Lists');
  await tapButton(page, 'Options for Warm-ups');
  await getButton(page, 'Close').tap({ trial: true });
});

test('an open sheet offers a screen reader only its own controls', async ({ page }) => {
  await expect(page.getByRole('button')).toHaveText(['', 'Rename list', 'Delete list']);
  await expect(page.getByRole('slider')).toHaveCount(0);
});

test('dragging a sheet down closes it and uncovers the screen', async ({ page }) => {
  const start = await getCenter(page.getByRole('heading', { name: 'Warm-ups' }));
  await dragFinger(page, start, { x: start.x, y: page.viewportSize()!.height - 1 });
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'New list')).toBeVisible();
});

test('a sheet opens while the previous one is still closing', async ({ page }) => {
  const optionsButton = page.getByLabel('Options for Summer show');
  await getButton(page, 'Close').dispatchEvent('click');
  await optionsButton.dispatchEvent('click');
  await expect(page.getByRole('dialog', { name: 'Warm-ups' })).toBeHidden();
  await getButton(page, 'Move to top').tap({ trial: true });
  await expect(page.getByRole('dialog', { name: 'Summer show' })).toBeVisible();
});
