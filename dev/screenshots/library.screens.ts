import type { Page } from '@playwright/test';
import { getButton } from '../../e2e/support/app';
import { LONG_SITESWAP } from '../scenario/longText';
import { test } from './support/test';

function searchFor(page: Page, query: string): Promise<void> {
  return page.getByRole('searchbox').fill(query);
}

test('home', async ({ page, phone }) => {
  await phone.launchApp();
  await phone.captureScreen('library-fresh');
  await getButton(page, /^On the move, /).scrollIntoViewIfNeeded();
  await phone.captureScreen('library-categories');
  await phone.launchApp({ data: 'sample' });
  await getButton(page, /^Keep practising/).waitFor();
  await phone.captureScreen('library-practising');
  await phone.launchApp({ data: 'longText' });
  await getButton(page, /^Keep practising/).waitFor();
  await phone.captureScreen('library-long-text');
});

test('search', async ({ page, phone }) => {
  await phone.launchApp({ data: 'sample' });
  await searchFor(page, '531');
  await phone.captureScreen('search-siteswap');
  await searchFor(page, '97522');
  await phone.captureScreen('search-animate-it');
  await searchFor(page, '532');
  await phone.captureScreen('search-invalid-siteswap');
  await phone.showKeyboard();
  await searchFor(page, 'mess');
  await phone.captureScreen('search-results-keyboard');
  await searchFor(page, 'qwerty');
  await phone.captureScreen('search-no-matches-keyboard');
  await phone.hideKeyboard();
  await phone.captureScreen('search-no-matches');
});

test('search with long text', async ({ page, phone }) => {
  await phone.launchApp({ data: 'longText' });
  await searchFor(page, LONG_SITESWAP);
  await phone.captureScreen('search-long-text');
});
