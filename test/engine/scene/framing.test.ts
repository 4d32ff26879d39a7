import fc from 'fast-check';
import type { Timeline } from '../../../src/engine/motion/timelineTypes';
import type { Camera } from '../../../src/engine/scene/camera';
import { projectFloorCircle } from '../../../src/engine/scene/floor';
import { getLayerCount, renderFrame } from '../../../src/engine/scene/renderFrame';
import { HAND_PRESETS } from '../../../src/types/trick';
import { createRunOptions } from '../../support/createRunOptions';
import { buildPresetTimeline, buildTrick, listLoopTimes } from '../../support/motionHelpers';
import { anySiteswapArbitrary, coordinatesArbitrary } from '../../support/randomTricks';
import {
  flattenPath,
  INSETS,
  measurePaths,
  setUpScene,
  VIEWPORT,
} from '../../support/sceneHelpers';

const timelineArbitrary = fc
  .record({
    siteswap: anySiteswapArbitrary,
    handPreset: fc.constantFrom(...HAND_PRESETS),
    customHands: coordinatesArbitrary,
  })
  .map(trick => buildTrick(trick).timeline);
const timeArbitrary = fc
  .integer({ min: -20_000, max: 20_000 })
  .map(milliseconds => milliseconds / 1000);
const cameraArbitrary = fc.record({
  yaw: fc.oneof(fc.constantFrom(0, 90, 180, 270), fc.integer({ min: -360, max: 360 })),
  pitch: fc.oneof(fc.constantFrom(-80, 0, 80), fc.integer({ min: -80, max: 80 })),
  zoom: fc.constantFrom(0.5, 1, 4),
});
const viewAidsArbitrary = fc.record({ followsProp: fc.boolean(), isOwnView: fc.boolean() });

const UNBOUNDED = { left: -Infinity, top: -Infinity, right: Infinity, bottom: Infinity };

function measureFrames(timeline: Timeline, times: number[], camera: Partial<Camera> = {}) {
  const { scene, projection, region } = setUpScene(timeline, camera);
  const layers = times.flatMap(time =>
    renderFrame({ ...scene, visibleBounds: UNBOUNDED }, projection, time),
  );
  return { region, drawn: measurePaths(layers.map(layer => layer.d)) };
}

describe('any pattern from any camera', () => {
  test('has well-formed paths, in no more layers than the stack has', () => {
    fc.assert(
      fc.property(
        timelineArbitrary,
        timeArbitrary,
        cameraArbitrary,
        viewAidsArbitrary,
        (timeline, time, camera, viewAids) => {
          const { scene, projection } = setUpScene(timeline, camera, viewAids);
          const layers = renderFrame(scene, projection, time);
          expect(layers.length).toBeLessThanOrEqual(getLayerCount(timeline.jugglerCount));
          for (const { d } of layers) {
            expect(flattenPath(d).length).toBeGreaterThan(0);
          }
        },
      ),
      createRunOptions(150),
    );
  });

  test('is inside the animated SVG wherever it is inside the viewport', () => {
    fc.assert(
      fc.property(timelineArbitrary, timeArbitrary, cameraArbitrary, (timeline, time, camera) => {
        const { region, drawn } = measureFrames(timeline, [time], camera);
        expect(region.left).toBeLessThanOrEqual(Math.max(0, drawn.left));
        expect(region.top).toBeLessThanOrEqual(Math.max(0, drawn.top));
        expect(region.left + region.width).toBeGreaterThanOrEqual(
          Math.min(VIEWPORT.width, drawn.right),
        );
        expect(region.top + region.height).toBeGreaterThanOrEqual(
          Math.min(VIEWPORT.height, drawn.bottom),
        );
      }),
      createRunOptions(150),
    );
  });
});

describe('the home camera', () => {
  test('keeps any pattern between the header and the controls', () => {
    fc.assert(
      fc.property(timelineArbitrary, timeArbitrary, (timeline, time) => {
        const { drawn } = measureFrames(timeline, [time]);
        expect(drawn.left).toBeGreaterThan(0);
        expect(drawn.right).toBeLessThan(VIEWPORT.width);
        expect(drawn.top).toBeGreaterThan(INSETS.top);
        expect(drawn.bottom).toBeLessThan(VIEWPORT.height - INSETS.bottom);
      }),
      createRunOptions(100),
    );
  });

  test.each(['5', '97531', 'db97531'])('fills the height with %s, less the margin', siteswap => {
    const timeline = buildPresetTimeline(siteswap);
    const { drawn } = measureFrames(timeline, listLoopTimes(timeline, 2));
    const fraction = (drawn.bottom - drawn.top) / (VIEWPORT.height - INSETS.top - INSETS.bottom);
    expect(fraction).toBeGreaterThan(0.8);
    expect(fraction).toBeLessThanOrEqual(0.88);
  });
});

describe('the animated SVG', () => {
  test.each(['3', '5'])('covers at most 40%% of the screen for %s', siteswap => {
    const { region } = setUpScene(buildPresetTimeline(siteswap));
    expect(region.width * region.height).toBeLessThanOrEqual(
      0.4 * VIEWPORT.width * VIEWPORT.height,
    );
  });

  test('is the viewport at 4x zoom', () => {
    const { region } = setUpScene(buildPresetTimeline('5'), { zoom: 4 });
    expect(region).toEqual({ left: 0, top: 0, ...VIEWPORT });
  });

  test('keeps a size when the pattern is outside the viewport', () => {
    const { region } = setUpScene(buildPresetTimeline('z'), { panX: 5000 });
    expect(region).toMatchObject({ left: VIEWPORT.width - 1, width: 1 });
  });
});

test('gives the floor a height when it is seen edge-on', () => {
  const { projection, framing } = setUpScene(buildPresetTimeline('3'), { pitch: 0 });
  const floorLevel = { ...projection, eye: { ...projection.eye, z: 0 } };
  expect(projectFloorCircle(floorLevel, framing.floor, 1).radiusY).toBe(1);
});
