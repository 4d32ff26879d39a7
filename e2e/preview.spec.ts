import { expect, getButton, test } from './support/app';
import { getCanvas, readFrame } from './support/canvas';
import { openPattern } from './support/editor';

test.use({ isMobile: false });

for (const [direction, deltaY, expectedSign] of [
  ['in', -100, 1],
  ['out', 100, -1],
] as const) {
  test(`one notch of the mouse wheel zooms ${direction}`, async ({ page }) => {
    await openPattern(page, '2');
    const readRadius = async () => (await readFrame(getCanvas(page))).props[0].radius;
    const homeRadius = await readRadius();

    // A trial tap waits until the double-tap guard has uncovered the screen.
    await getButton(page, 'Pause').tap({ trial: true });
    await page.mouse.move(195, 380);
    await page.mouse.wheel(0, deltaY);

    await expect.poll(async () => Math.sign((await readRadius()) - homeRadius)).toBe(expectedSign);
  });
}
