import { getButton, getField, tapButton } from '../../e2e/support/app';
import { test } from './support/test';

test.beforeEach(async ({ page, phone }) => {
  await phone.launchApp();
  await tapButton(page, 'Settings');
});

test('colours', async ({ page, phone }) => {
  await phone.captureScreen('settings-default');
  await tapButton(page, /^Floor colour/);
  await phone.captureScreen('settings-picker');
  const field = getField(page, 'Hex code');
  await field.fill('#12XY');
  await phone.showKeyboard();
  await phone.captureScreen('settings-hex-keyboard');
  await field.press('Enter');
  await phone.hideKeyboard();
  await phone.captureScreen('settings-bad-hex');
  await tapButton(page, /^Background colour/);
  await page.getByRole('radio', { name: 'Cream' }).tap();
  await phone.captureScreen('settings-light-background');
});

test('reset and About', async ({ page, phone }) => {
  await tapButton(page, 'Reset to defaults');
  await phone.captureScreen('settings-reset-dialog');
  await tapButton(page, 'Cancel');
  await getButton(page, 'Licences').scrollIntoViewIfNeeded();
  await phone.captureScreen('settings-about');
  await tapButton(page, 'Licences');
  await phone.captureScreen('settings-licences');
});
