import type { Page } from '@playwright/test';
import { expect, getButton, getField, tapButton } from '../../e2e/support/app';
import { toggleViewAid } from '../../e2e/support/canvas';
import { LONG_TRICK_NAME } from '../scenario/longText';
import { deleteListOfDisplayedTrick, openFavourite } from './support/navigation';
import { test } from './support/test';

const FOUR_JUGGLERS = '<3p2 3|3p3 3|3p4 3|3p1 3>';
const EIGHT_JUGGLERS = '<3p2|3p3|3p4|3p5|3p6|3p7|3p8|3p1>';

async function openSiteswap(page: Page, siteswap: string): Promise<void> {
  await page.getByRole('searchbox').fill(siteswap);
  await tapButton(page, /Animate it/);
}

async function closeSheet(page: Page): Promise<void> {
  await tapButton(page, 'Close');
  await expect(getButton(page, 'Close')).toBeHidden();
}

test('solo trick and its sheets', async ({ page, phone }) => {
  await phone.launchApp({ data: 'sample', fault: 'shareFailure' });
  await openFavourite(page, 'Mills Mess');
  await phone.captureScreen('animation-solo');
  await tapButton(page, 'Step forward');
  await phone.captureScreen('animation-paused');
  await tapButton(page, 'Info');
  await phone.captureScreen('animation-info');
  await page.getByText('Crosses to the other hand').scrollIntoViewIfNeeded();
  await phone.captureScreen('animation-info-end');
  await closeSheet(page);
  await tapButton(page, 'Save to list');
  await phone.captureScreen('animation-save-sheet');
  await closeSheet(page);
  await tapButton(page, 'Share');
  await phone.captureScreen('animation-share-failure');
});

test('view aids', async ({ page, phone }) => {
  await phone.launchApp({ data: 'sample' });
  await openFavourite(page, 'Tower');
  await tapButton(page, 'Step forward');
  await toggleViewAid(page, 'Hand paths');
  await phone.captureScreen('animation-view-sheet');
  await page.getByRole('switch', { name: 'Follow one ball' }).tap();
  await closeSheet(page);
  await phone.captureScreen('animation-hand-paths-and-followed-ball');
  await toggleViewAid(page, 'Juggler’s view');
  await closeSheet(page);
  await phone.captureScreen('animation-own-view');
});

test('passing', async ({ page, phone }) => {
  await phone.launchApp({ data: 'sample' });
  await openFavourite(page, 'Four-count');
  await tapButton(page, 'Step forward');
  await phone.captureScreen('animation-passing');
  await tapButton(page, 'View');
  await phone.captureScreen('animation-passing-view-sheet');
  await page.getByRole('radio', { name: 'Juggler 2' }).tap();
  await closeSheet(page);
  await phone.captureScreen('animation-passing-own-view');
});

test('groups', async ({ page, phone }) => {
  await phone.launchApp();
  await openSiteswap(page, FOUR_JUGGLERS);
  await tapButton(page, 'Step forward');
  await phone.captureScreen('animation-four-jugglers');
  await tapButton(page, 'Info');
  await phone.captureScreen('animation-four-jugglers-info');
  await closeSheet(page);
  await tapButton(page, 'Back');
  await openSiteswap(page, EIGHT_JUGGLERS);
  await tapButton(page, 'Step forward');
  await phone.captureScreen('animation-eight-jugglers');
  await phone.rotateToLandscape();
  await phone.captureScreen('animation-eight-jugglers-landscape');
});

test('bounce with a warning', async ({ page, phone }) => {
  await phone.launchApp();
  await openSiteswap(page, '5BHF5B5');
  await phone.captureScreen('animation-bounce');
});

test('white background and landscape', async ({ page, phone }) => {
  await phone.launchApp({ data: 'sample' });
  await tapButton(page, 'Settings');
  await tapButton(page, /^Background colour/);
  await getField(page, 'Hex code').fill('fff');
  await tapButton(page, 'Back');
  await openFavourite(page, 'Tower');
  await tapButton(page, 'Step forward');
  await phone.captureScreen('animation-white');
  await phone.rotateToLandscape();
  await phone.captureScreen('animation-landscape');
  await tapButton(page, 'View');
  await phone.captureScreen('animation-landscape-view-sheet');
});

test('long text', async ({ page, phone }) => {
  await phone.launchApp({ data: 'longText' });
  await openFavourite(page, LONG_TRICK_NAME);
  await tapButton(page, 'Step back');
  await phone.captureScreen('animation-long-text');
  await tapButton(page, 'Info');
  await phone.captureScreen('animation-long-text-info');
});

test('practice step', async ({ page, phone }) => {
  await phone.launchApp();
  await tapButton(page, /^Start here/);
  await tapButton(page, /^One ball.*, 1 prop$/);
  await phone.captureScreen('animation-practice-step');
  await phone.rotateToLandscape();
  await phone.captureScreen('animation-practice-step-landscape');
});

test('deleted trick', async ({ page, phone }) => {
  await phone.launchApp({ data: 'sample' });
  await openFavourite(page, 'Tower');
  await deleteListOfDisplayedTrick(page, 'Warm-ups');
  await expect(page.getByText('This trick was deleted')).toBeVisible();
  await phone.captureScreen('animation-deleted-trick');
});

test('invalid pattern', async ({ page, phone }) => {
  await phone.launchApp({ data: 'invalidTrick' });
  await tapButton(page, /^Favourites, /);
  await tapButton(page, /^Broken tower/);
  await phone.captureScreen('animation-invalid');
});
