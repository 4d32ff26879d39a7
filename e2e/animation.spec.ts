import type { Page } from '@playwright/test';
import { expect, launchApp, tapButton, test } from './support/app';
import { expectDrawn, getCanvas, readProps, recordFrames } from './support/canvas';
import { openPattern } from './support/editor';
import { dragSpeedSlider } from './support/slider';
import { dragFinger, pinchFingers } from './support/touch';

const CANVAS_CENTER = { x: 195, y: 380 };
/** 2.2·√3, the tempo of a pattern whose highest throw is a 3. */
const CASCADE_BEATS_PER_SECOND = 3.81;
/** The clock treats a longer frame as a stall. */
const MAX_FRAME_MS = 100;
const HIGHLIGHTED_TEXT_COLOR = 'rgb(36, 16, 79)';

async function countDistinctFrames(page: Page): Promise<number> {
  const frames = await recordFrames(getCanvas(page), 10);
  return new Set(frames.map(frame => JSON.stringify(frame.props))).size;
}

/** In a cascade, the lowest prop changes sides once per beat. */
async function measureBeatsPerSecond(page: Page): Promise<number> {
  const frames = await recordFrames(getCanvas(page), 300);
  const changeTimes: number[] = [];
  let elapsedMilliseconds = 0;
  let previousSide = 0;
  frames.forEach(({ props, timestamp }, frameIndex) => {
    elapsedMilliseconds += Math.min(
      timestamp - (frames[frameIndex - 1]?.timestamp ?? timestamp),
      MAX_FRAME_MS,
    );
    const lowestProp = props.reduce((lowest, prop) => (prop.y > lowest.y ? prop : lowest));
    const side = Math.sign(lowestProp.x - CANVAS_CENTER.x);
    if (side === -previousSide) {
      changeTimes.push(elapsedMilliseconds);
    }
    previousSide = side;
  });
  return (1000 * (changeTimes.length - 1)) / (changeTimes[changeTimes.length - 1] - changeTimes[0]);
}

test.describe('acceptance check 7: view controls', () => {
  test.beforeEach(async ({ page }) => {
    await openPattern(page, '3');
    await expectDrawn(getCanvas(page), { propCount: 3, jugglerCount: 1 });
    await getCanvas(page).tap({ trial: true });
  });

  test('a pinch zooms the view', async ({ page }) => {
    await tapButton(page, 'Pause');
    const [{ radius }] = await readProps(page);

    await pinchFingers(page, CANVAS_CENTER, 80, 240);

    await expect.poll(async () => (await readProps(page))[0].radius).toBeGreaterThan(1.5 * radius);
  });

  test('a drag rotates the view', async ({ page }) => {
    await tapButton(page, 'Pause');
    await expect.poll(() => countDistinctFrames(page)).toBe(1);
    const frontProps = await readProps(page);

    await dragFinger(page, { x: 100, y: 380 }, { x: 280, y: 380 });

    await expect.poll(() => readProps(page)).not.toEqual(frontProps);
  });

  test('Pause stops the motion', async ({ page }) => {
    await tapButton(page, 'Pause');

    await expect.poll(() => countDistinctFrames(page)).toBe(1);
  });

  test('Play resumes the motion', async ({ page }) => {
    await tapButton(page, 'Pause');
    await tapButton(page, 'Play');

    await expect.poll(() => countDistinctFrames(page)).toBeGreaterThan(5);
  });

  test('0.5× plays at half the real tempo', async ({ page }) => {
    await dragSpeedSlider(page, 'Speed', 0.5);

    await expect(page.getByText('0.5×')).toBeVisible();
    expect((await measureBeatsPerSecond(page)) / CASCADE_BEATS_PER_SECOND).toBeCloseTo(0.5, 1);
  });
});

test('acceptance check 12: Share opens the share sheet with the name and the siteswap', async ({
  page,
}) => {
  await openPattern(page, '531', 'Tower');

  await tapButton(page, 'Share');

  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText(
    'Trick: Tower\nSiteswap: 531\nHands: normal',
  );
});

test('a step highlights the next throw', async ({ page }) => {
  await openPattern(page, '531');
  const tokens = page.getByRole('img', { name: 'Siteswap 531' }).getByText(/^\d$/);
  const getHighlightedIndex = () =>
    tokens.evaluateAll(
      (elements, color) => elements.findIndex(element => getComputedStyle(element).color === color),
      HIGHLIGHTED_TEXT_COLOR,
    );
  await tapButton(page, 'Pause');
  await expect.poll(() => countDistinctFrames(page)).toBe(1);
  const pausedIndex = await getHighlightedIndex();

  await tapButton(page, 'Step forward');

  await expect.poll(getHighlightedIndex).toBe((pausedIndex + 1) % 3);
});

test('the last throw of a 600-beat pattern is highlighted and in view after stepping back to it', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await launchApp(page);
  await openPattern(page, '(3^598)42');
  const lastToken = page.getByTestId('notation-viewport').getByText('2');

  await tapButton(page, 'Step back');

  await expect(lastToken).toBeInViewport();
  await expect(lastToken).toHaveCSS('color', HIGHLIGHTED_TEXT_COLOR);
});

test('a sheet opens again after its backdrop closed it', async ({ page }) => {
  await openPattern(page, '3');
  const lastSwitch = page.getByRole('switch', { name: 'Juggler’s view' });
  await tapButton(page, 'View');
  await lastSwitch.tap();
  await page.touchscreen.tap(100, 200);
  await expect(lastSwitch).toBeHidden();

  await tapButton(page, 'View');

  await expect(lastSwitch).toBeInViewport();
});
