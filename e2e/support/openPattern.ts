import type { Page } from '@playwright/test';
import { tapButton } from './app';

/** Opens `siteswap` on the Animation screen, from either tab. */
export async function openPattern(page: Page, siteswap: string, name = ''): Promise<void> {
  await tapButton(page, 'New trick');
  await page.getByRole('textbox', { name: 'Siteswap' }).fill(siteswap);
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await tapButton(page, 'Preview');
}
