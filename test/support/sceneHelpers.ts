import { DEFAULT_SETTINGS } from '../../src/constants/storedDefaults';
import type { Timeline } from '../../src/engine/motion/timelineTypes';
import { getViewportBounds } from '../../src/engine/scene/bounds';
import type { Camera } from '../../src/engine/scene/camera';
import { measureExtents } from '../../src/engine/scene/extents';
import { createFraming, getDrawnRegion } from '../../src/engine/scene/framing';
import type { Point } from '../../src/engine/scene/geometry';
import { getHomeCamera } from '../../src/engine/scene/homeCamera';
import type { Layer } from '../../src/engine/scene/layers';
import { createPalette } from '../../src/engine/scene/palette';
import { PATH_UNITS_PER_PIXEL } from '../../src/engine/scene/pathData';
import { createProjection } from '../../src/engine/scene/projection';
import { DEFAULT_VIEW_AIDS, getViewerIndex, type ViewAids } from '../../src/engine/scene/viewAids';

export const VIEWPORT = { width: 390, height: 844 };
export const INSETS = { top: 64, right: 0, bottom: 200, left: 0 };
export const PALETTE = createPalette(DEFAULT_SETTINGS);

/** Fits `timeline` to a phone's screen, then changes the home camera by `cameraChange`. */
export function setUpScene(
  timeline: Timeline,
  cameraChange: Partial<Camera> = {},
  viewAidChange: Partial<ViewAids> = {},
) {
  const viewAids = { ...DEFAULT_VIEW_AIDS, ...viewAidChange };
  const extents = measureExtents(timeline);
  const camera = getHomeCamera(timeline, getViewerIndex(viewAids));
  const options = { viewport: VIEWPORT, insets: INSETS, crop: 'wholeFigure', camera } as const;
  const framing = createFraming(extents, options);
  const projection = createProjection(framing.lens, { ...camera, ...cameraChange });
  return {
    scene: { timeline, palette: PALETTE, viewAids, visibleBounds: getViewportBounds(VIEWPORT) },
    framing,
    projection,
    region: getDrawnRegion(extents, projection, VIEWPORT),
  };
}

const CURVE_STEP_COUNT = 8;

function sampleBezier(controls: Point[]): Point[] {
  return Array.from({ length: CURVE_STEP_COUNT }, (_, stepIndex) => {
    const fraction = (stepIndex + 1) / CURVE_STEP_COUNT;
    let points = controls;
    while (points.length > 1) {
      const previous = points;
      points = previous.slice(1).map((point, index) => ({
        x: previous[index].x + (point.x - previous[index].x) * fraction,
        y: previous[index].y + (point.y - previous[index].y) * fraction,
      }));
    }
    return points[0];
  });
}

/** Every arc in the scene is a clockwise semicircle. */
function sampleSemicircle(start: Point, end: Point): Point[] {
  const halfX = (start.x - end.x) / 2;
  const halfY = (start.y - end.y) / 2;
  return Array.from({ length: CURVE_STEP_COUNT }, (_, stepIndex) => {
    const angle = (Math.PI * (stepIndex + 1)) / CURVE_STEP_COUNT;
    return {
      x: end.x + halfX + halfX * Math.cos(angle) - halfY * Math.sin(angle),
      y: end.y + halfY + halfX * Math.sin(angle) + halfY * Math.cos(angle),
    };
  });
}

const ARGUMENT_COUNTS: Record<string, number> = { M: 2, L: 2, Q: 4, C: 6, S: 4, A: 7, a: 7 };

/** Converts path data to polygons in pixels. Throws on anything that is not well-formed. */
export function flattenPath(pathData: string): Point[][] {
  if (!/^(M[MLQCSAaz\d -]*)?$/.test(pathData)) {
    throw new Error(`pathData is malformed: ${pathData}`);
  }
  const polygons: Point[][] = [];
  let lastControl = { x: 0, y: 0 };
  for (const [, command, argumentText] of pathData.matchAll(/([MLQCSAa])([\d -]*)/g)) {
    const numbers = (argumentText.match(/-?\d+/g) ?? []).map(
      text => Number(text) / PATH_UNITS_PER_PIXEL,
    );
    const count = ARGUMENT_COUNTS[command];
    if (numbers.length === 0 || numbers.length % count !== 0) {
      throw new Error(`Command ${command} has ${numbers.length} arguments.`);
    }
    if (command === 'M') {
      polygons.push([]);
    }
    const polygon = polygons[polygons.length - 1];
    for (let offset = 0; offset < numbers.length; offset += count) {
      const getPoint = (index: number) => ({
        x: numbers[offset + index],
        y: numbers[offset + index + 1],
      });
      const pen = polygon[polygon.length - 1];
      const end = getPoint(count - 2);
      if (command === 'M' || command === 'L') {
        polygon.push(end);
      } else if (command === 'A' || command === 'a') {
        const origin = command === 'a' ? pen : { x: 0, y: 0 };
        polygon.push(...sampleSemicircle(pen, { x: origin.x + end.x, y: origin.y + end.y }));
      } else {
        const reflection = { x: 2 * pen.x - lastControl.x, y: 2 * pen.y - lastControl.y };
        lastControl = getPoint(count - 4);
        const firstControls = { Q: [], C: [getPoint(0)], S: [reflection] }[command]!;
        polygon.push(...sampleBezier([pen, ...firstControls, lastControl, end]));
      }
    }
  }
  return polygons;
}

/** Applies the nonzero fill rule. */
function isPointFilled(pathData: string, { x, y }: Point): boolean {
  let winding = 0;
  for (const polygon of flattenPath(pathData)) {
    polygon.forEach((start, index) => {
      const end = polygon[(index + 1) % polygon.length];
      const crossesRow = start.y <= y !== end.y <= y;
      if (crossesRow && start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y) > x) {
        winding += Math.sign(end.y - start.y);
      }
    });
  }
  return winding !== 0;
}

/** Returns the colour of the top opaque layer at `point`. */
export function getColorAt(layers: Layer[], point: Point): string | undefined {
  const opaqueLayers = layers.filter(({ fill }) => fill.length === '#RRGGBB'.length);
  return opaqueLayers.reverse().find(({ d }) => isPointFilled(d, point))?.fill;
}

/** Returns the pixel bounds of the paths. */
export function measurePaths(paths: string[]) {
  const points = paths.flatMap(flattenPath).flat();
  const xs = points.map(point => point.x).sort((first, second) => first - second);
  const ys = points.map(point => point.y).sort((first, second) => first - second);
  return { left: xs[0], right: xs[xs.length - 1], top: ys[0], bottom: ys[ys.length - 1] };
}
