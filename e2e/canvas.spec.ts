import type { Page } from '@playwright/test';
import { expect, tapButton, test } from './support/app';
import {
  expectDrawn,
  getCanvas,
  readFrame,
  readProps,
  toggleViewAid,
  type DrawnCircle,
} from './support/canvas';
import { openPattern } from './support/editor';
import { doubleTapPoint, dragFinger, getCenter, pinchFingers } from './support/touch';

const VIEWPORT = { x: 0, y: 0, width: 390, height: 844 };
const CANVAS_POINT = { x: 195, y: 330 };

/** Opens a paused pattern in which both balls rest in the hands. */
async function openHeldBalls(page: Page): Promise<DrawnCircle[]> {
  await openPattern(page, '2');
  await tapButton(page, 'Pause');
  await expectDrawn(getCanvas(page), { propCount: 2, jugglerCount: 1 });
  return readProps(page);
}

async function readPropSpacing(page: Page): Promise<number> {
  const [left, right] = await readProps(page);
  return right.x - left.x;
}

async function readSceneBox(page: Page) {
  return (await getCanvas(page).getByTestId('canvas-scene').boundingBox())!;
}

test('a pinch zooms toward the point between the fingers', async ({ page }) => {
  const [leftProp] = await openHeldBalls(page);
  await pinchFingers(page, leftProp, 40, 200);
  await expect
    .poll(async () => (await readProps(page))[0].radius)
    .toBeGreaterThan(1.5 * leftProp.radius);

  const [zoomedProp] = await readProps(page);
  expect(Math.hypot(zoomedProp.x - leftProp.x, zoomedProp.y - leftProp.y)).toBeLessThan(20);
});

test('the zoom stops at 4x, where the animated SVG is the viewport', async ({ page }) => {
  const readHeadRadius = async () => (await readFrame(getCanvas(page))).heads[0].radius;
  await openHeldBalls(page);
  const radius = await readHeadRadius();
  await pinchFingers(page, CANVAS_POINT, 30, 280);
  await pinchFingers(page, CANVAS_POINT, 30, 280);
  await expect.poll(async () => (await readHeadRadius()) / radius).toBeCloseTo(4, 1);
  expect(await readSceneBox(page)).toEqual(VIEWPORT);
});

test('the zoom stops at 0.5x', async ({ page }) => {
  await openHeldBalls(page);
  const spacing = await readPropSpacing(page);
  await pinchFingers(page, CANVAS_POINT, 280, 30);
  await expect.poll(async () => (await readPropSpacing(page)) / spacing).toBeCloseTo(0.5, 1);
});

test('a drag turns the juggler side-on, and a double tap restores the view', async ({ page }) => {
  const props = await openHeldBalls(page);
  const spacing = await readPropSpacing(page);
  await dragFinger(page, { x: 80, y: 330 }, { x: 280, y: 330 });
  await expect.poll(() => readPropSpacing(page)).toBeLessThan(spacing / 3);

  await doubleTapPoint(page, CANVAS_POINT);
  await expect.poll(() => readProps(page)).toEqual(props);
});

test('a drag from the edge of the screen is left to the back gesture', async ({ page }) => {
  const props = await openHeldBalls(page);

  await dragFinger(page, { x: 10, y: 330 }, { x: 210, y: 330 });

  expect(await readProps(page)).toEqual(props);
});

test("a juggler's number stands above that juggler's head", async ({ page }) => {
  await openPattern(page, '<2|2>');
  await expectDrawn(getCanvas(page), { propCount: 4, jugglerCount: 2 });
  // The home camera shows the first juggler on the right.
  const [, head] = (await readFrame(getCanvas(page))).heads;

  const label = await getCenter(page.getByTestId('canvas-juggler-label').filter({ hasText: '1' }));

  expect(Math.abs(label.x - head.x)).toBeLessThan(head.radius);
  expect(label.y).toBeLessThan(head.y - 3 * head.radius);
});

test('the animated SVG covers at most 40% of the screen, before and after a drag', async ({
  page,
}) => {
  const readAreaFraction = async (): Promise<number> => {
    const { width, height } = await readSceneBox(page);
    return (width * height) / (VIEWPORT.width * VIEWPORT.height);
  };
  await openPattern(page, '3');
  await expectDrawn(getCanvas(page), { propCount: 3, jugglerCount: 1 });
  await getCanvas(page).tap({ trial: true });
  const homeBox = await readSceneBox(page);
  expect(await readAreaFraction()).toBeLessThanOrEqual(0.4);

  await dragFinger(page, CANVAS_POINT, { x: 300, y: 330 });
  await expect.poll(() => readSceneBox(page)).not.toEqual(homeBox);
  await expect.poll(readAreaFraction).toBeLessThanOrEqual(0.4);
});

test('"Follow one ball" recolours one of the balls', async ({ page }) => {
  await openPattern(page, '5');
  await toggleViewAid(page, 'Follow one ball');
  await expect.poll(async () => (await readFrame(getCanvas(page))).followedProps).toHaveLength(1);
  await expectDrawn(getCanvas(page), { propCount: 5, jugglerCount: 1 });
});

test('"Trails" switches the trails off', async ({ page }) => {
  const readHasTrails = async () => (await readFrame(getCanvas(page))).hasTrails;
  await openPattern(page, '5');
  await expect.poll(readHasTrails).toBe(true);
  await toggleViewAid(page, 'Trails');
  await expect.poll(readHasTrails).toBe(false);
});

test('"Hand paths" draws a line for each hand', async ({ page }) => {
  await openPattern(page, '<3p|3p>');
  await toggleViewAid(page, 'Hand paths');
  await expect(page.getByTestId('canvas-hand-paths')).toHaveAttribute('d', /^(M[^M]+){4}$/);
});

test('"Juggler’s view" shows the right hand on the right', async ({ page }) => {
  const readPropOffset = async () => (await readProps(page))[0].x - VIEWPORT.width / 2;
  await openPattern(page, '20');
  await expect.poll(readPropOffset).toBeLessThan(-20);
  await toggleViewAid(page, 'Juggler’s view');
  await expect.poll(readPropOffset).toBeGreaterThan(20);
});
