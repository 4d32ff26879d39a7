import type { Locator, Page } from '@playwright/test';
import type { Point } from '../../src/engine/scene/geometry';

const MOVE_COUNT = 12;

/** Moves one finger per element of `strokes` along a straight line, with real touch events. */
async function moveFingers(page: Page, strokes: [Point, Point][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction: number) =>
    strokes.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });

  for (let moveIndex = 1; moveIndex <= MOVE_COUNT; moveIndex++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(moveIndex / MOVE_COUNT),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function dragFinger(page: Page, from: Point, to: Point): Promise<void> {
  await moveFingers(page, [[from, to]]);
}

export async function pinchFingers(
  page: Page,
  center: Point,
  startDistance: number,
  endDistance: number,
): Promise<void> {
  const getStroke = (side: number): [Point, Point] => [
    { x: center.x + (side * startDistance) / 2, y: center.y },
    { x: center.x + (side * endDistance) / 2, y: center.y },
  ];
  await moveFingers(page, [getStroke(-1), getStroke(1)]);
}

export async function doubleTapPoint(page: Page, { x, y }: Point): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const sendTap = () => [
    session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] }),
    session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  ];
  // The events are queued together, so that a slow machine cannot exceed the double-tap interval.
  await Promise.all([...sendTap(), ...sendTap()]);
  await session.detach();
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}
