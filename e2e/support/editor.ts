import type { Page } from '@playwright/test';
import { getField, tapButton } from './app';

export async function typeNewTrick(page: Page, siteswap: string, name = ''): Promise<void> {
  await tapButton(page, 'New trick');
  await getField(page, 'Siteswap').fill(siteswap);
  await getField(page, 'Name').fill(name);
}

/** Opens `siteswap` on the Animation screen, from either tab. */
export async function openPattern(page: Page, siteswap: string, name = ''): Promise<void> {
  await typeNewTrick(page, siteswap, name);
  await tapButton(page, 'Preview');
}

export async function writeClipboard(page: Page, text: string): Promise<void> {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(value => navigator.clipboard.writeText(value), text);
}
