import { expect, launchApp, tapButton, test } from './support/app';
import { getCanvas, readFloorColor } from './support/canvas';
import { openPattern } from './support/editor';
import { dragSpeedSlider } from './support/slider';

test.beforeEach(async ({ page }) => {
  await tapButton(page, 'Settings');
  await dragSpeedSlider(page, 'Default speed', 1.5);
  await tapButton(page, /^Floor colour/);
  await page.getByRole('radio', { name: 'Red' }).tap();
});

test('acceptance check 11: the next animation has a red floor at 1.5×', async ({ page }) => {
  await tapButton(page, 'Back');

  await openPattern(page, '3');

  await expect(page.getByText('1.5×')).toBeVisible();
  expect(await readFloorColor(getCanvas(page))).toEqual([255, 0, 0]);
});

test('the settings survive a restart', async ({ page }) => {
  await launchApp(page);

  await tapButton(page, 'Settings');

  await expect(page.getByRole('button', { name: 'Floor colour, #FF0000' })).toBeVisible();
  await expect(page.getByText('1.5×')).toBeVisible();
});
