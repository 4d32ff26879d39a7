import { tapButton } from '../../e2e/support/app';
import { getTrickRow } from '../../e2e/support/lists';
import { test } from './support/test';

// With reduced motion an animation starts paused, and 'animationCrash' needs it to play.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('loading', async ({ phone }) => {
  await phone.launchApp({ fault: 'loadPending' });
  await phone.captureScreen('app-loading');
});

test('error boundary', async ({ page, phone }) => {
  await phone.launchApp({ data: 'sample', fault: 'animationCrash' });
  await tapButton(page, /^Favourites, /);
  await getTrickRow(page, 'Mills Mess').tap();
  await phone.captureScreen('app-failure');
});
