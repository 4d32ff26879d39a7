// Reads what the canvas draws from its SVG paths. Positions are CSS pixels in the page.
import type { Locator, Page } from '@playwright/test';
import { DEFAULT_SETTINGS } from '../../src/constants/storedDefaults';
import type { Point } from '../../src/engine/scene/geometry';
import { createPalette } from '../../src/engine/scene/palette';
import { BLANK_PATH_DATA, PATH_UNITS_PER_PIXEL } from '../../src/engine/scene/pathData';
import { expect, tapButton } from './app';

export interface DrawnCircle extends Point {
  radius: number;
}

interface DrawnFrame {
  /** The page's clock when the frame was read, in milliseconds. */
  timestamp: number;
  /** From left to right. The order changes as props cross. */
  props: DrawnCircle[];
  /** The props in the colour of "follow one ball". They are in `props` too. */
  followedProps: DrawnCircle[];
  /** The base of each juggler's head, from left to right. A translucent juggler has none. */
  heads: DrawnCircle[];
  hasTrails: boolean;
}

/** A shirt's shade has a circle at the left shoulder, the base of the neck and the right shoulder. */
const CIRCLES_PER_SHIRT = 3;
const CIRCLE_PATTERN = /M(-?\d+) (-?\d+)a(\d+) /g;

/** The Animation screen's canvas. */
export function getCanvas(page: Page): Locator {
  return page.getByTestId('pattern-canvas').filter({ visible: true });
}

/** The preview on the screen that is showing. */
export function getPreview(page: Page): Locator {
  return page.getByTestId('pattern-preview').filter({ visible: true });
}

function parseCircles(pathData: string, origin: Point): DrawnCircle[] {
  return [...pathData.matchAll(CIRCLE_PATTERN)]
    .map(match => match.slice(1).map(units => Number(units) / PATH_UNITS_PER_PIXEL))
    .map(([left, y, radius]) => ({ x: origin.x + left + radius, y: origin.y + y, radius }));
}

function sortFromLeft(circles: DrawnCircle[]): DrawnCircle[] {
  return circles.sort((first, second) => first.x - second.x);
}

/** Reads `frameCount` consecutive frames. It assumes the default prop and juggler colours. */
export async function recordFrames(canvas: Locator, frameCount: number): Promise<DrawnFrame[]> {
  await expect(canvas.getByTestId('canvas-layer').first()).toBeAttached();
  const snapshots = await canvas.evaluate(async (element, count) => {
    const frames = [];
    while (frames.length < count) {
      const timestamp = await new Promise<number>(requestAnimationFrame);
      const { x, y } = element.getBoundingClientRect();
      const layers = [...element.querySelectorAll('[data-testid="canvas-layer"]')].map(path => ({
        fill: path.getAttribute('color'),
        d: path.getAttribute('d'),
      }));
      frames.push({ timestamp, origin: { x, y }, layers });
    }
    return frames;
  }, frameCount);

  const palette = createPalette(DEFAULT_SETTINGS);
  return snapshots.map(({ timestamp, origin, layers }) => {
    // An unused layer keeps the colour that it last had.
    const paintedLayers = layers.filter(({ d }) => d !== BLANK_PATH_DATA);
    const getPathData = (...fills: string[]): string =>
      paintedLayers.map(({ fill, d }) => (fills.includes(fill ?? '') ? d : '')).join('');
    const getCircles = (...fills: string[]) => parseCircles(getPathData(...fills), origin);
    return {
      timestamp,
      props: sortFromLeft(getCircles(palette.prop.ball[0], palette.followedProp.ball[0])),
      followedProps: getCircles(palette.followedProp.ball[0]),
      heads: sortFromLeft(
        getCircles(palette.shirt[0]).filter((_, index) => index % CIRCLES_PER_SHIRT === 1),
      ),
      hasTrails: getPathData(palette.prop.trail[0]) !== '',
    };
  });
}

export async function readFrame(canvas: Locator): Promise<DrawnFrame> {
  const [frame] = await recordFrames(canvas, 1);
  return frame;
}

/** Waits until the canvas draws these numbers of props and jugglers. */
export async function expectDrawn(
  canvas: Locator,
  expected: { propCount: number; jugglerCount: number },
): Promise<void> {
  await expect
    .poll(async () => {
      const { props, heads } = await readFrame(canvas);
      return { propCount: props.length, jugglerCount: heads.length };
    })
    .toEqual(expected);
}

/** Returns the red, green and blue of the floor's gradient at its second stop. */
export async function readFloorColor(canvas: Locator): Promise<number[]> {
  const gradient = await canvas
    .getByTestId('canvas-floor')
    .evaluate(element => getComputedStyle(element).backgroundImage);
  const [, secondStop] = gradient.matchAll(/rgba?\((\d+), (\d+), (\d+)/g);
  return secondStop.slice(1).map(Number);
}

export async function readProps(page: Page): Promise<DrawnCircle[]> {
  return (await readFrame(getCanvas(page))).props;
}

/** Opens the View sheet and taps the switch `name`. The sheet stays open. */
export async function toggleViewAid(page: Page, name: string): Promise<void> {
  await tapButton(page, 'View');
  await page.getByRole('switch', { name }).tap();
}
