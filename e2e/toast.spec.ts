import type { Page } from '@playwright/test';
import {
  baseTest as test,
  expect,
  getButton,
  getField,
  launchScenario,
  tapButton,
} from './support/app';
import { showKeyboard } from './support/keyboard';

async function getToastBottom(page: Page): Promise<number> {
  const { y, height } = (await page.getByRole('alert').boundingBox())!;
  return y + height;
}

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await launchScenario(page, { data: 'empty' });
  await tapButton(page, 'New trick');
  await getField(page, 'Siteswap').fill('441');
  await tapButton(page, 'Clear draft');
  await getField(page, 'Siteswap').focus();
  await showKeyboard(page);
  await getButton(page, 'Undo').tap({ trial: true });
});

test('with the keyboard open, a toast stays above the focused field', async ({ page }) => {
  const fieldBox = (await getField(page, 'Siteswap').boundingBox())!;

  expect(await getToastBottom(page)).toBeLessThan(fieldBox.y);
});

test('with the keyboard open, a toast is wholly in view', async ({ page }) => {
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test("with the keyboard open, a toast's action takes a tap", async ({ page }) => {
  await tapButton(page, 'Undo');

  await expect(getField(page, 'Siteswap')).toHaveValue('441');
});
