import { act, screen } from '@testing-library/react-native';
import { PatternPreview } from '../../../src/components/canvas/PatternPreview';
import type { Layer } from '../../../src/engine/scene/layers';
import { renderFrame } from '../../../src/engine/scene/renderFrame';
import { resetSettings, updateSettings } from '../../../src/store/settingsStore';
import { buildPresetTimeline } from '../../support/motionHelpers';
import { VIEWPORT } from '../../support/sceneHelpers';
import { advanceMilliseconds } from '../../support/uiHelpers';
import { renderCanvas, renderScreen } from './renderCanvas';

jest.mock('../../../src/engine/scene/renderFrame', () => {
  const actual = jest.requireActual('../../../src/engine/scene/renderFrame');
  return { ...actual, renderFrame: jest.fn(actual.renderFrame) };
});

function getLastFrame(): Layer[] {
  return jest.mocked(renderFrame).mock.results.at(-1)!.value;
}

function getSceneSize() {
  const { bbWidth, bbHeight } = screen.getByTestId('canvas-scene').props;
  return { width: bbWidth, height: bbHeight };
}

beforeEach(() => {
  resetSettings();
});

test('draws new frames without a React render', async () => {
  const { onCommit } = await renderCanvas('5');
  jest.mocked(renderFrame).mockClear();
  onCommit.mockClear();
  await advanceMilliseconds(1000);
  expect(jest.mocked(renderFrame).mock.calls.length).toBeGreaterThan(50);
  expect(onCommit).not.toHaveBeenCalled();
});

test('computes no frame while paused', async () => {
  const { player } = await renderCanvas('5');
  await act(async () => player.togglePlayback());
  await advanceMilliseconds(100);
  jest.mocked(renderFrame).mockClear();
  await advanceMilliseconds(1000);
  expect(renderFrame).not.toHaveBeenCalled();
});

test.each([
  ['5', 30],
  ['<3p2 3|3p3 3|3p4 3|3p1 3>', 60],
])('animates %s with at most %d SVG nodes, hand paths included', async (siteswap, maxCount) => {
  const { player } = await renderCanvas(siteswap);
  await act(async () => player.store.getState().setViewAid('showsHandPaths', true));
  expect(screen.getAllByTestId(/^canvas-(layer|hand-paths)$/).length).toBeLessThanOrEqual(maxCount);
});

test.each([
  ['3', 0],
  ['<3p|3p>', 2],
])('gives %s %d juggler labels', async (siteswap, labelCount) => {
  await renderCanvas(siteswap);
  expect(screen.queryAllByTestId('canvas-juggler-label')).toHaveLength(labelCount);
});

test('grows the animated SVG to the viewport only while the camera moves', async () => {
  const { player } = await renderCanvas('3');
  const { startCameraMove, commitCamera } = player.store.getState();
  await act(async () => startCameraMove());
  expect(getSceneSize()).toEqual(VIEWPORT);

  await act(async () => commitCamera({ yaw: 40, pitch: 8, zoom: 1, panX: 0, panY: 0 }));
  expect(getSceneSize().width).toBeLessThan(300);
  expect(getSceneSize().height).toBeLessThan(550);
});

test("returns to the home camera when the juggler's view is switched", async () => {
  const { store } = (await renderCanvas('3')).player;
  await act(async () =>
    store.getState().commitCamera({ yaw: 40, pitch: 8, zoom: 2, panX: 0, panY: 0 }),
  );
  await act(async () => store.getState().setViewAid('showsTrails', false));
  expect(store.getState().camera).not.toBeNull();

  await act(async () => store.getState().setViewAid('isOwnView', true));
  expect(store.getState().camera).toBeNull();
});

test.each([
  ['531', 'Animation of 1 juggler with 3 props. Throw heights 5, 3, 1.'],
  ['2', 'Animation of 1 juggler with 2 props.'],
  ['3B', 'Animation of 1 juggler with 3 props. Throw height 3. Props bounce off the floor.'],
  [
    '<3p|3p>',
    'Animation of 2 jugglers with 6 props. Throw height 3. The jugglers pass to each other.',
  ],
])('describes %s to a screen reader', async (siteswap, description) => {
  await renderCanvas(siteswap);
  expect(screen.getByRole('img', { name: description })).toBeOnTheScreen();
});

test('changes the speed of a preview with the default speed', async () => {
  const timeline = buildPresetTimeline('3');
  const getLastTime = () => jest.mocked(renderFrame).mock.lastCall![2];
  await renderScreen(() => <PatternPreview timeline={timeline} />);
  await act(async () => updateSettings({ defaultSpeed: 2 }));
  const startTime = getLastTime();
  await advanceMilliseconds(1000);
  expect(getLastTime() - startTime).toBeCloseTo(2, 1);
});

test("repaints a preview when the user's colours change", async () => {
  const timeline = buildPresetTimeline('3');
  await renderScreen(() => <PatternPreview timeline={timeline} />);
  await act(async () => updateSettings({ propColor: '#12AB34' }));
  await advanceMilliseconds(100);
  expect(getLastFrame().map(layer => layer.fill)).toContain('#12AB34');
});
