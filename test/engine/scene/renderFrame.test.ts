import { samplePose, samplePropPosition } from '../../../src/engine/motion/samplePose';
import type { Timeline } from '../../../src/engine/motion/timelineTypes';
import type { Camera } from '../../../src/engine/scene/camera';
import { sampleHandPaths, traceHandPaths } from '../../../src/engine/scene/handPaths';
import type { Layer } from '../../../src/engine/scene/layers';
import { projectPoint } from '../../../src/engine/scene/projection';
import { renderFrame } from '../../../src/engine/scene/renderFrame';
import type { ViewAids } from '../../../src/engine/scene/viewAids';
import {
  buildCustomTimeline,
  buildPresetTimeline,
  listLoopTimes,
} from '../../support/motionHelpers';
import {
  PALETTE,
  flattenPath,
  getColorAt,
  measurePaths,
  setUpScene,
} from '../../support/sceneHelpers';

const CASCADE = buildPresetTimeline('3');
const BALL_COLORS: unknown[] = PALETTE.prop.ball.slice(0, 2);

function getPathData(layers: Layer[], fill: string): string {
  return layers.map(layer => (layer.fill === fill ? layer.d : '')).join('');
}

function renderCascade(viewAids: Partial<ViewAids>): Layer[] {
  const { scene, projection } = setUpScene(CASCADE, {}, viewAids);
  return renderFrame(scene, projection, 0.2);
}

/** Returns the colour that is seen at the centre of prop 0 at `beat`. */
function getColorAtProp(
  timeline: Timeline,
  beat: number,
  camera: Partial<Camera>,
  viewAids: Partial<ViewAids> = {},
) {
  const { scene, projection } = setUpScene(timeline, camera, viewAids);
  const time = beat / timeline.beatsPerSecond;
  const center = projectPoint(projection, samplePropPosition(timeline, 0, time));
  return getColorAt(renderFrame(scene, projection, time), center);
}

describe('depth order', () => {
  // At beat 0.3 prop 0 is in the air in front of the stomach.
  test('shows a prop in front of the torso', () => {
    expect(BALL_COLORS).toContain(getColorAtProp(CASCADE, 0.3, { yaw: 0 }));
  });

  test('hides that prop from behind', () => {
    expect(PALETTE.shirt).toContain(getColorAtProp(CASCADE, 0.3, { yaw: 180 }));
  });

  test("shows that prop through the body in the juggler's own view", () => {
    expect(BALL_COLORS).toContain(getColorAtProp(CASCADE, 0.3, {}, { isOwnView: true }));
  });

  test('hides a prop that is thrown behind the back', () => {
    const timeline = buildCustomTimeline('3', '(0,0,-55)(5,0,-55).');
    expect(PALETTE.shirt).toContain(getColorAtProp(timeline, 0.3, {}));
  });

  test('shows a prop that is held above the head', () => {
    const timeline = buildCustomTimeline('2', '(30,75)(30,75).');
    expect(BALL_COLORS).toContain(getColorAtProp(timeline, 0.5, {}));
  });

  test("hides a far juggler's prop behind the near juggler", () => {
    const timeline = buildPresetTimeline('<3|3>');
    expect(PALETTE.shirt).toContain(getColorAtProp(timeline, 0.3, { yaw: 0, pitch: 0 }));
  });

  test.each([
    [80, 1.72, PALETTE.head.slice(2)],
    [-80, 0.92, PALETTE.trousers],
  ])('at a pitch of %d covers the torso with what is at height %d', (pitch, z, expectedColors) => {
    const { scene, projection } = setUpScene(CASCADE, { pitch });
    const point = projectPoint(projection, { x: 0, y: 0, z });
    expect(expectedColors).toContain(getColorAt(renderFrame(scene, projection, 0), point));
  });

  test.each(['3', '531', '5', '[54]24', '(4x,2x)', '97531'])(
    'shows every prop of %s from the front, unless a hand or another prop covers it',
    siteswap => {
      const timeline = buildPresetTimeline(siteswap);
      const { scene, projection } = setUpScene(timeline);
      for (const time of listLoopTimes(timeline, 2)) {
        const layers = renderFrame(scene, projection, time);
        for (const position of samplePose(timeline, time).propPositions) {
          const color = getColorAt(layers, projectPoint(projection, position));
          expect([...BALL_COLORS, ...PALETTE.skin]).toContain(color);
        }
      }
    },
  );
});

describe('props', () => {
  test('are at least 6 pixels wide in the highest pattern at the smallest zoom', () => {
    const { scene, projection } = setUpScene(buildPresetTimeline('z'), { zoom: 0.5 });
    const pathData = getPathData(renderFrame(scene, projection, 1), PALETTE.prop.ball[0]);
    const widths = pathData.match(/M[^M]+/g)!.map(circle => {
      const { left, right } = measurePaths([circle]);
      return Math.round(10 * (right - left)) / 10;
    });
    expect(widths).toEqual(Array(35).fill(6));
  });

  test('cast no shadow that is visible from under the floor', () => {
    const { scene, projection } = setUpScene(CASCADE, { pitch: -60 });
    expect(getPathData(renderFrame(scene, projection, 0), PALETTE.shadow[0])).toBe('');
  });

  test('cast a shadow that is visible from above the floor', () => {
    expect(getPathData(renderCascade({}), PALETTE.shadow[0])).not.toBe('');
  });

  test('leave no trail while they are held', () => {
    const { scene, projection } = setUpScene(buildPresetTimeline('2'));
    expect(getPathData(renderFrame(scene, projection, 0.2), PALETTE.prop.trail[0])).toBe('');
  });
});

test('leaves out the parts that are outside the viewport', () => {
  // The pan moves the hips below the bottom edge.
  const { scene, projection } = setUpScene(CASCADE, { zoom: 4, panY: 700 });
  const layers = renderFrame(scene, projection, 0);
  expect(getPathData(layers, PALETTE.trousers[0])).toBe('');
  expect(getPathData(layers, PALETTE.shirt[0])).not.toBe('');
});

test.each([
  ['5', 3400],
  ['<3p2 3|3p3 3|3p4 3|3p1 3>', 10_500],
])('writes %s with at most %d numbers a frame for native code to parse', (siteswap, maxCount) => {
  const timeline = buildPresetTimeline(siteswap);
  const { scene, projection } = setUpScene(timeline);
  const times = listLoopTimes(timeline, 4);
  const numbers = times
    .flatMap(time => renderFrame(scene, projection, time))
    .flatMap(({ d }) => d.match(/\d+/g));
  expect(numbers.length / times.length).toBeLessThanOrEqual(maxCount);
});

describe('view aids', () => {
  test('draw trails only when they are on', () => {
    expect(getPathData(renderCascade({}), PALETTE.prop.trail[0])).not.toBe('');
    expect(getPathData(renderCascade({ showsTrails: false }), PALETTE.prop.trail[0])).toBe('');
  });

  test('give exactly one prop the followed colour', () => {
    const layers = renderCascade({ followsProp: true });
    expect(flattenPath(getPathData(layers, PALETTE.followedProp.ball[0]))).toHaveLength(1);
    expect(flattenPath(getPathData(layers, PALETTE.prop.ball[0]))).toHaveLength(2);
  });

  test("make the chosen juggler translucent in the juggler's own view", () => {
    const timeline = buildPresetTimeline('<3p|3p>');
    const { scene, projection } = setUpScene(timeline, {}, { isOwnView: true, ownJugglerIndex: 1 });
    const layers = renderFrame(scene, projection, 0);
    const { bottom } = measurePaths([getPathData(layers, PALETTE.translucentBody[0])]);
    // The juggler nearest to the camera stands lowest in the picture.
    expect(bottom).toBeGreaterThan(measurePaths([getPathData(layers, PALETTE.trousers[0])]).bottom);
  });

  test('trace a closed path for each hand', () => {
    const timeline = buildPresetTimeline('<3p|3p>');
    const { projection } = setUpScene(timeline);
    const polylines = flattenPath(traceHandPaths(projection, sampleHandPaths(timeline)));
    expect(polylines).toHaveLength(4);
    polylines.forEach(points => expect(points.at(-1)).toEqual(points[0]));
  });

  test('bound the hand paths of a long loop', () => {
    const timeline = buildPresetTimeline('531'.repeat(333));
    expect(sampleHandPaths(timeline).flat().length).toBeLessThan(2500);
  });
});
