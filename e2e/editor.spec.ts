import type { Page } from '@playwright/test';
import type { Point } from '../src/engine/scene/geometry';
import { expect, getButton, getField, launchApp, tapButton, test } from './support/app';
import { expectDrawn, getCanvas, getPreview, readFrame } from './support/canvas';
import { writeClipboard } from './support/editor';
import { followOneBall, listVisitDirections, recordFollowedBall } from './support/followedBall';
import { doubleTapPoint, getCenter } from './support/touch';

const SHARED_MESSAGE = 'Trick: Half box\nSiteswap: 441\nHands: reverse';

async function typeText(page: Page, fieldName: string, text: string): Promise<void> {
  await getField(page, fieldName).tap();
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.type(text);
}

test.beforeEach(async ({ page }) => {
  await tapButton(page, 'New trick');
});

test('acceptance check 2: 531 is valid and Preview animates 3 balls', async ({ page }) => {
  await typeText(page, 'Siteswap', '531');
  await expect(page.getByText('valid, period 3, 3 props', { exact: true })).toBeVisible();

  await tapButton(page, 'Preview');

  const canvas = getCanvas(page);
  await expectDrawn(canvas, { propCount: 3, jugglerCount: 1 });
  const { props } = await readFrame(canvas);
  await expect.poll(async () => (await readFrame(canvas)).props).not.toEqual(props);
});

test('acceptance check 3: 532 has an average error and Save is disabled', async ({ page }) => {
  await typeText(page, 'Siteswap', '532');

  await expect(page.getByText('The average is not an integer: 10 ÷ 3 = 3.33.')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
  await expect(getPreview(page)).toHaveCount(0);
});

test('acceptance check 4: (4x,4x) and [43]23 animate with 4 props each', async ({ page }) => {
  for (const [siteswap, period] of [
    ['(4x,4x)', 2],
    ['[43]23', 3],
  ] as const) {
    await typeText(page, 'Siteswap', siteswap);
    await expect(page.getByText(`valid, period ${period}, 4 props`)).toBeVisible();
    await expectDrawn(getPreview(page), { propCount: 4, jugglerCount: 1 });

    await tapButton(page, 'Preview');
    await expectDrawn(getCanvas(page), { propCount: 4, jugglerCount: 1 });
    await tapButton(page, 'Back');
  }
});

test('acceptance check 5: in <3p|3p> a ball travels between two jugglers', async ({ page }) => {
  await typeText(page, 'Siteswap', '<3p|3p>');
  await tapButton(page, 'Preview');
  const canvas = getCanvas(page);
  await expectDrawn(canvas, { propCount: 6, jugglerCount: 2 });
  const [leftHead, rightHead] = (await readFrame(canvas)).heads;
  await followOneBall(page);

  const thirdOfDistance = (rightHead.x - leftHead.x) / 3;
  const isNearLeft = ({ x }: Point) => x < leftHead.x + thirdOfDistance;
  const isNearRight = ({ x }: Point) => x > rightHead.x - thirdOfDistance;

  const path = await recordFollowedBall(
    canvas,
    points => points.some(isNearLeft) && points.some(isNearRight),
  );

  const xs = path.map(({ x }) => x);
  expect(Math.max(...xs) - Math.min(...xs)).toBeGreaterThan(thirdOfDistance);
});

test('acceptance check 6: in 5BB the ball touches the floor twice before the catch', async ({
  page,
}) => {
  await typeText(page, 'Siteswap', '5BB');
  await tapButton(page, 'Preview');
  const canvas = getCanvas(page);
  await expectDrawn(canvas, { propCount: 5, jugglerCount: 1 });
  const [head] = (await readFrame(canvas)).heads;
  const { y: floorY } = await getCenter(canvas.getByTestId('canvas-floor'));
  const kneeY = floorY - 0.3 * (floorY - head.y);
  await followOneBall(page);

  const path = await recordFollowedBall(
    canvas,
    points => listVisitDirections(points, kneeY).length >= 5,
  );

  // Each catch reverses the ball's direction, so a whole flight is a run of equal directions.
  const directions = listVisitDirections(path, kneeY);
  const flightStart = directions.indexOf(-directions[0]);
  const direction = directions[flightStart];
  expect(directions.slice(flightStart, flightStart + 3)).toEqual([
    direction,
    direction,
    -direction,
  ]);
  expect(Math.max(...path.map(({ y }) => y))).toBeGreaterThan(floorY - 0.1 * (floorY - head.y));
});

test('the colliding throws are marked, and a suggestion replaces them', async ({ page }) => {
  await typeText(page, 'Siteswap', '46500');
  await expect(page.getByTestId('marked-characters')).toHaveText(['6', '5']);

  await tapButton(page, 'Use 64500');

  await expect(getField(page, 'Siteswap')).toHaveValue('64500');
  await expectDrawn(getPreview(page), { propCount: 3, jugglerCount: 1 });
});

test('notation keys insert at the caret, and typing continues after them', async ({ page }) => {
  await typeText(page, 'Siteswap', '23');
  await page.keyboard.press('Home');

  await tapButton(page, 'Insert opening square bracket');
  await page.keyboard.type('43');
  await tapButton(page, 'Insert closing square bracket');

  await expect(getField(page, 'Siteswap')).toHaveValue('[43]23');
});

for (const fieldName of ['Siteswap', 'Name']) {
  test(`a shared message pasted over the ${fieldName} field fills the form`, async ({ page }) => {
    await writeClipboard(page, SHARED_MESSAGE);
    await typeText(page, fieldName, '3');

    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.press('ControlOrMeta+v');

    await expect(getField(page, 'Name')).toHaveValue('Half box');
    await expect(getField(page, 'Siteswap')).toHaveValue('441');
    await expect(page.getByRole('radio', { name: 'Reverse' })).toBeChecked();
  });
}

test('a double tap on Save leads to one saved trick, shown in its list', async ({ page }) => {
  await typeText(page, 'Siteswap', '5 3 1');
  await doubleTapPoint(page, await getCenter(getButton(page, 'Save')));
  await tapButton(page, 'New list');
  await getField(page, 'List name').fill('Warmups');
  await tapButton(page, 'Create');

  await expect(page.getByRole('heading', { name: 'Warmups' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^531, / })).toHaveCount(1);
  await tapButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'My Lists' })).toBeVisible();
});

test('an invalid draft survives a restart', async ({ page }) => {
  await typeText(page, 'Siteswap', '(4,');
  await typeText(page, 'Name', 'Half done');

  await launchApp(page);
  await tapButton(page, 'New trick');

  await expect(getField(page, 'Siteswap')).toHaveValue('(4,');
  await expect(getField(page, 'Name')).toHaveValue('Half done');
});

test('with the height that a keyboard leaves, the field, its message and the keys stay in view', async ({
  page,
}) => {
  await typeText(page, 'Siteswap', '543');

  await page.setViewportSize({ width: 320, height: 400 });

  await expect(getField(page, 'Siteswap')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('land on the same beat')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Insert opening square bracket')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Use 534')).toBeInViewport({ ratio: 1 });
});

test('a field that gains the focus under an open keyboard is scrolled into view with its error', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 400 });

  await getField(page, 'Name').fill('a'.repeat(61));

  await expect(page.getByText('A name can have up to 60 characters.')).toBeInViewport({ ratio: 1 });
});

test('the coordinates stay in view when a starting point lengthens them', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByRole('radio', { name: 'Custom' }).tap();

  await tapButton(page, 'Mills Mess');

  await expect(page.getByText('The coordinates are ready.')).toBeVisible();
  await expect(getButton(page, 'Insert full stop')).toBeInViewport({ ratio: 1 });
});

test('starting a passing pattern scrolls its keys into view', async ({ page }) => {
  await expect(getButton(page, 'Insert p')).not.toBeInViewport();

  await typeText(page, 'Siteswap', '<');

  await expect(getButton(page, 'Insert vertical bar')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Insert p')).toBeInViewport({ ratio: 1 });
});
