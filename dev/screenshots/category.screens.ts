import { tapButton } from '../../e2e/support/app';
import { test } from './support/test';

test('solo', async ({ page, phone }) => {
  await phone.launchApp({ data: 'sample' });
  await tapButton(page, /^Three-ball tricks, /);
  await phone.captureScreen('category-solo');
  await tapButton(page, 'Back');
  await tapButton(page, /^Bounce, /);
  await phone.captureScreen('category-bounce');
});

test('passing', async ({ page, phone }) => {
  await phone.launchApp();
  await tapButton(page, /^Passing, /);
  await phone.captureScreen('category-passing');
  await page.getByRole('radio', { name: '3 jugglers' }).tap();
  await phone.captureScreen('category-filtered');
});

test('collection', async ({ page, phone }) => {
  await phone.launchApp();
  await tapButton(page, /^JuggleMaster classics, /);
  await phone.captureScreen('category-collection');
});
