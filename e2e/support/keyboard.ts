import type { Page } from '@playwright/test';

const KEYBOARD_HEIGHT_FRACTION = 0.42;

/** Shrinks the window to the area above a keyboard. Only a scenario reports the keyboard's event. */
export async function showKeyboard(page: Page): Promise<void> {
  const { width, height } = page.viewportSize()!;
  const visibleHeight = Math.round(height * (1 - KEYBOARD_HEIGHT_FRACTION));
  await page.setViewportSize({ width, height: visibleHeight });
  await page.evaluate(() => window.dispatchEvent(new Event('keyboardDidShow')));
}
