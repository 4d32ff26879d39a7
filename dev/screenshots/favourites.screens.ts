import { tapButton } from '../../e2e/support/app';
import { test } from './support/test';

test('empty', async ({ page, phone }) => {
  await phone.launchApp();
  await tapButton(page, /^Favourites, /);
  await phone.captureScreen('favourites-empty');
});

test('full', async ({ page, phone }) => {
  await phone.launchApp({ data: 'sample' });
  await tapButton(page, /^Favourites, /);
  await phone.captureScreen('favourites-full');
  await tapButton(page, 'Unstar Finale');
  await phone.captureScreen('favourites-undo-toast');
});

test('long text', async ({ page, phone }) => {
  await phone.launchApp({ data: 'longText' });
  await tapButton(page, /^Favourites, /);
  await phone.captureScreen('favourites-long-text');
});
