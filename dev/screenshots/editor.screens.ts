import type { Page } from '@playwright/test';
import { getField, tapButton, tapTab } from '../../e2e/support/app';
import { writeClipboard } from '../../e2e/support/editor';
import { LONG_DESCRIPTION, LONG_SITESWAP, LONG_TRICK_NAME } from '../scenario/longText';
import { test } from './support/test';

const SITESWAPS_BY_STATE = {
  valid: '531',
  passing: '<3p 3|3p 3>',
  'read-as': '5, 3, 1',
  warning: '5BHF5B5',
  'average-error': '532',
  'collision-error': '<4p 3|2 3p>',
  'syntax-error': '(4,2x',
  'limit-error': '(3^1001)',
};

async function pasteText(page: Page, text: string): Promise<void> {
  await writeClipboard(page, text);
  await tapButton(page, 'Paste');
}

async function editStoredTrick(page: Page, listName: RegExp, trickName: RegExp): Promise<void> {
  await tapTab(page, 'My Lists');
  await tapButton(page, listName);
  await tapButton(page, trickName);
  await tapButton(page, 'Edit');
}

test('siteswaps', async ({ page, phone }) => {
  await phone.launchApp();
  await tapButton(page, 'New trick');
  await phone.captureScreen('editor-empty');
  for (const [stateName, siteswap] of Object.entries(SITESWAPS_BY_STATE)) {
    await getField(page, 'Siteswap').fill(siteswap);
    await phone.captureScreen(`editor-${stateName}`);
  }
  await tapButton(page, 'Notation guide');
  await phone.captureScreen('editor-notation-guide');
});

test('custom hands', async ({ page, phone }) => {
  await phone.launchApp();
  await tapButton(page, 'New trick');
  await getField(page, 'Siteswap').fill('3');
  await page.getByRole('radio', { name: 'Custom' }).tap();
  await phone.captureScreen('editor-custom-empty');
  await tapButton(page, 'Mills Mess');
  await phone.captureScreen('editor-custom-valid');
  await getField(page, 'Coordinates').fill('(300)(10).');
  await phone.captureScreen('editor-custom-warning');
  await getField(page, 'Coordinates').fill('(10)(32,-200).');
  await phone.captureScreen('editor-custom-error');
  await phone.showKeyboard();
  await phone.captureScreen('editor-custom-keyboard');
  await phone.hideKeyboard();
  await tapButton(page, 'Coordinates guide');
  await phone.captureScreen('editor-coordinates-guide');
});

test('keyboard', async ({ page, phone }) => {
  await phone.launchApp();
  await tapButton(page, 'New trick');
  await getField(page, 'Siteswap').fill('441');
  await phone.showKeyboard();
  await phone.captureScreen('editor-keyboard-valid');
  await getField(page, 'Siteswap').fill('543');
  await phone.captureScreen('editor-keyboard-error');
  await getField(page, 'Name').fill(`${LONG_TRICK_NAME}!`);
  await phone.captureScreen('editor-keyboard-name-error');
  await getField(page, 'Description').fill(`${LONG_DESCRIPTION}!`);
  await phone.captureScreen('editor-keyboard-description-error');
});

test('a toast with the keyboard open', async ({ page, phone }) => {
  await phone.launchApp();
  await tapButton(page, 'New trick');
  await getField(page, 'Siteswap').fill('441');
  await tapButton(page, 'Clear draft');
  await getField(page, 'Siteswap').fill('543');
  await phone.showKeyboard();
  await phone.captureScreen('editor-keyboard-toast');
});

test('pasting', async ({ page, phone }) => {
  await phone.launchApp();
  await tapButton(page, 'New trick');
  await pasteText(page, 'See you at the club');
  await phone.captureScreen('editor-paste-refused');
  await pasteText(page, 'Trick: Two-count\nSiteswap: <3p 3|3p 3>\nHands: normal');
  await phone.captureScreen('editor-pasted');
  await pasteText(page, 'pattern=441;hands=(32)(10).;bps=4;colors=mixed');
  await phone.captureScreen('editor-pasted-with-warning');
});

test('a stored trick', async ({ page, phone }) => {
  await phone.launchApp({ data: 'sample' });
  await tapButton(page, 'New trick');
  await getField(page, 'Siteswap').fill('423');
  await tapButton(page, 'Back');
  await editStoredTrick(page, /^Warm-ups, /, /^Half box, /);
  await phone.captureScreen('editor-replace-draft');
  await tapButton(page, 'Replace');
  await phone.captureScreen('editor-stored-trick');
});

test('long text', async ({ page, phone }) => {
  await phone.launchApp({ data: 'longText' });
  await editStoredTrick(page, /^Wednesday .*, /, /^The Wonderfully .*, /);
  await phone.captureScreen('editor-long-text');
  await getField(page, 'Siteswap').fill(`${LONG_SITESWAP.slice(0, -2)}24`);
  await phone.captureScreen('editor-long-text-error');
});
