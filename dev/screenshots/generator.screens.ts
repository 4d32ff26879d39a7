import { expect, getField, tapButton } from '../../e2e/support/app';
import {
  fillFields,
  getResults,
  openGenerator,
  startSlowSearch,
} from '../../e2e/support/generator';
import { test } from './support/test';

test.beforeEach(async ({ page, phone }) => {
  await phone.launchApp();
  await openGenerator(page);
});

test('finished searches', async ({ page, phone }) => {
  await phone.captureScreen('generator-idle');
  await tapButton(page, 'Generate');
  await phone.captureScreen('generator-done');
  await page.getByRole('checkbox', { name: 'Synchronous' }).tap();
  await phone.captureScreen('generator-outdated');
  await fillFields(page, { Balls: '7' });
  await tapButton(page, 'Generate');
  await phone.captureScreen('generator-no-results');
});

test('the limit', async ({ page, phone }) => {
  await fillFields(page, { Jugglers: '2' });
  await phone.captureScreen('generator-passing-note');
  await fillFields(page, { Balls: '6', Limit: '6' });
  await tapButton(page, 'Generate');
  await phone.captureScreen('generator-limit-reached');
  await page.getByText('There are more patterns').scrollIntoViewIfNeeded();
  await phone.captureScreen('generator-end-of-results');
  await fillFields(page, { Balls: '12', Period: '12', Jugglers: '4' });
  await tapButton(page, 'Generate');
  await phone.captureScreen('generator-long-results');
});

test('a running search', async ({ page, phone }) => {
  await startSlowSearch(page);
  await expect(getResults(page).first()).toBeVisible();
  await phone.captureScreen('generator-running');
  await tapButton(page, 'Cancel');
  await phone.captureScreen('generator-cancelled');
});

test('field errors', async ({ page, phone }) => {
  await fillFields(page, { Balls: '13', 'Leave out': '0 z', Limit: '900' });
  await phone.captureScreen('generator-field-errors');
  await getField(page, 'Leave out').focus();
  await phone.showKeyboard();
  await phone.captureScreen('generator-keyboard');
});
