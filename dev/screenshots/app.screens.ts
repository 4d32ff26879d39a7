import { test } from './support/test';

test('loading', async ({ phone }) => {
  await phone.launchApp({ fault: 'loadPending' });
  await phone.captureScreen('app-loading');
});
