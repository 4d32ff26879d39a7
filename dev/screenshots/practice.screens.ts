import { expect, getButton, tapButton } from '../../e2e/support/app';
import { deleteListOfDisplayedTrick, openFavourite } from './support/navigation';
import { test } from './support/test';

const CASCADE_STEP_COUNT = 6;

test('from the first step to the goal', async ({ page, phone }) => {
  await phone.launchApp();
  await tapButton(page, /^Start here/);
  await phone.captureScreen('practice-start');
  await tapButton(page, /^One ball, hand to hand, /);
  await phone.captureScreen('practice-watching-step');
  await tapButton(page, 'Back');
  for (let stepIndex = 0; stepIndex < CASCADE_STEP_COUNT; stepIndex++) {
    await tapButton(page, 'Mark as done');
  }
  await page.getByText('All steps done').scrollIntoViewIfNeeded();
  await phone.captureScreen('practice-finished');
  await getButton(page, /^Over the top, /).scrollIntoViewIfNeeded();
  await phone.captureScreen('practice-next-goals');
  await tapButton(page, 'Back');
  await phone.captureScreen('library-goal-ready');
});

test('in progress', async ({ page, phone }) => {
  await phone.launchApp({ data: 'sample' });
  await tapButton(page, /^Keep practising/);
  await phone.captureScreen('practice-in-progress');
  await phone.launchApp({ data: 'longText' });
  await tapButton(page, /^Keep practising/);
  await phone.captureScreen('practice-long-text');
});

test('no prerequisites', async ({ page, phone }) => {
  await phone.launchApp();
  await tapButton(page, /^First steps, /);
  await tapButton(page, /^One ball, hand to hand, /);
  await tapButton(page, 'Practice steps');
  await phone.captureScreen('practice-no-prerequisites');
});

test('deleted goal', async ({ page, phone }) => {
  await phone.launchApp({ data: 'sample' });
  await openFavourite(page, 'Tower');
  await tapButton(page, 'Practice steps');
  await tapButton(page, 'Watch the goal');
  await deleteListOfDisplayedTrick(page, 'Warm-ups');
  await tapButton(page, 'Go back');
  await expect(page.getByText('Choose another trick to practise.')).toBeVisible();
  await phone.captureScreen('practice-deleted-goal');
});

test('invalid goal', async ({ page, phone }) => {
  await phone.launchApp({ data: 'sample' });
  await openFavourite(page, 'Tower');
  await tapButton(page, 'Practice steps');
  await page.evaluate("overwriteSiteswap('Tower', '532')");
  await expect(page.getByText('This pattern can’t be juggled').last()).toBeVisible();
  await phone.captureScreen('practice-invalid-goal');
});
