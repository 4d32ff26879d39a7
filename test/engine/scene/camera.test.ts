import {
  getNearestEquivalentCamera,
  orbitCamera,
  pinchCamera,
  type Camera,
} from '../../../src/engine/scene/camera';
import { getHomeCamera } from '../../../src/engine/scene/homeCamera';
import { createProjection, projectPoint } from '../../../src/engine/scene/projection';
import { buildCustomTimeline, buildPresetTimeline } from '../../support/motionHelpers';
import { VIEWPORT } from '../../support/sceneHelpers';

const FRONT: Camera = { yaw: 0, pitch: 0, zoom: 1, panX: 0, panY: 0 };
const LENS = { target: { x: 0, y: 0, z: 1 }, distance: 5, origin: { x: 195, y: 400 }, scale: 200 };

function projectCoordinates(camera: Camera, x: number, y: number, z: number) {
  return projectPoint(createProjection(LENS, camera), { x, y, z });
}

function applyPinch(camera: Camera, focus: { x: number; y: number }, scaleChange: number): Camera {
  return pinchCamera(camera, { scaleChange, previousFocus: focus, focus }, LENS.origin, VIEWPORT);
}

describe('projection', () => {
  test("draws a juggler's right hand on the left when seen from the front", () => {
    expect(projectCoordinates(FRONT, 0.5, 0, 1.25)).toMatchObject({ x: 95, y: 350 });
  });

  test('draws a point at half the distance twice as large', () => {
    expect(projectCoordinates(FRONT, 0, 2.5, 1).scale).toBeCloseTo(400);
  });

  test('draws near points lower when seen from above', () => {
    expect(projectCoordinates({ ...FRONT, pitch: 30 }, 0, 1, 1).y).toBeGreaterThan(400);
  });
});

describe('orbit', () => {
  test('moves the near side of the scene with the finger', () => {
    const nearPoint = projectCoordinates(orbitCamera(FRONT, { x: 40, y: 40 }), 0, 1, 1);
    expect(nearPoint.x).toBeGreaterThan(195);
    expect(nearPoint.y).toBeGreaterThan(400);
  });

  test.each([
    [1000, 80],
    [-1000, -80],
  ])('stops a vertical drag of %d pixels at a pitch of %d degrees', (y, pitch) => {
    expect(orbitCamera(FRONT, { x: 0, y }).pitch).toBe(pitch);
  });

  test('turns through more than a full circle', () => {
    expect(orbitCamera(FRONT, { x: -800, y: 0 }).yaw).toBe(400);
  });

  test('resets through the smaller angle', () => {
    expect(getNearestEquivalentCamera(FRONT, { ...FRONT, yaw: 700 }).yaw).toBe(720);
  });
});

describe('pinch', () => {
  test.each([
    [100, 4],
    [0.01, 0.5],
  ])('limits a scale change of %d to a zoom of %d', (scaleChange, zoom) => {
    expect(applyPinch(FRONT, LENS.origin, scaleChange).zoom).toBe(zoom);
  });

  test('keeps the point under the fingers there, also past the zoom limit', () => {
    const focus = { x: 95, y: 350 };
    const point = projectCoordinates(
      applyPinch(applyPinch(FRONT, focus, 3), focus, 3),
      0.5,
      0,
      1.25,
    );
    expect(point.x).toBeCloseTo(95);
    expect(point.y).toBeCloseTo(350);
  });

  test('moves a zoomed picture with two fingers', () => {
    const step = { scaleChange: 1, previousFocus: { x: 100, y: 100 }, focus: { x: 130, y: 80 } };
    const camera = pinchCamera({ ...FRONT, zoom: 2 }, step, LENS.origin, VIEWPORT);
    expect(camera).toMatchObject({ panX: 30, panY: -20 });
  });

  test('centres the picture again on the way back to zoom 1', () => {
    const camera = applyPinch(applyPinch(FRONT, { x: 0, y: 0 }, 4), { x: 390, y: 800 }, 0.25);
    expect(Math.hypot(camera.panX, camera.panY)).toBe(0);
  });
});

describe('home camera', () => {
  test.each([
    ['3', 0, 8],
    ['<3p|3p>', 30, 25],
    ['<3p2|3p3|3p4|3p1>', 45, 30],
  ])('opens %s at a yaw of %d and a pitch of %d', (siteswap, yaw, pitch) => {
    expect(getHomeCamera(buildPresetTimeline(siteswap), null)).toMatchObject({ yaw, pitch });
  });

  test('faces a juggler who stands turned', () => {
    expect(getHomeCamera(buildCustomTimeline('3', 'body=(90).'), null).yaw).toBeCloseTo(90);
  });

  test('looks across a line of three jugglers', () => {
    const body = 'body=(0,0,-200).|(180,0,0).|(180,0,200).';
    expect(getHomeCamera(buildCustomTimeline('<3p2|3p3|3p1>', body), null).yaw).toBe(50);
  });

  test("looks from behind for the juggler's own view", () => {
    expect(getHomeCamera(buildPresetTimeline('3'), 0).yaw).toBe(180);
  });

  test('looks from opposite sides for the own views of two partners', () => {
    const timeline = buildPresetTimeline('<3p|3p>');
    const turn = getHomeCamera(timeline, 1).yaw - getHomeCamera(timeline, 0).yaw;
    expect(Math.abs(turn) % 360).toBeCloseTo(180);
  });
});
