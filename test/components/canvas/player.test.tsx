import { act } from '@testing-library/react-native';
import { useFrameCallback, useReducedMotion } from 'react-native-reanimated';
import { advanceMilliseconds, setAppState } from '../../support/uiHelpers';
import { measureClockRate, renderCanvas } from './renderCanvas';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useFrameCallback: jest.fn(jest.requireActual('react-native-reanimated').useFrameCallback),
  useReducedMotion: jest.fn(() => false),
}));

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

test('plays in real time at its initial speed', async () => {
  const { player } = await renderCanvas('3', 1.5);
  expect(await measureClockRate(player)).toBeCloseTo(1.5, 1);
});

test('follows a change of speed', async () => {
  const { player } = await renderCanvas('3');
  await act(async () => player.store.getState().setSpeed(0.5));
  expect(await measureClockRate(player)).toBeCloseTo(0.5, 1);
});

test('shows at most 7.5 beats per second at speed 1', async () => {
  const { player } = await renderCanvas('f');
  expect((await measureClockRate(player)) * player.timeline.beatsPerSecond).toBeCloseTo(7.5, 0);
});

test.each([
  [60, 12],
  [90, 12],
  [120, 6],
])('at %d Hz advances the time on %d of 12 frames', async (refreshRate, expectedCount) => {
  const { player } = await renderCanvas('3');
  const [advanceClock] = jest.mocked(useFrameCallback).mock.lastCall!;
  const runFrame = (timeSincePreviousFrame: number): number => {
    advanceClock({ timestamp: 0, timeSinceFirstFrame: 0, timeSincePreviousFrame });
    return player.time.get();
  };
  const startTime = runFrame(20);

  const times = Array.from({ length: 12 }, () => runFrame(1000 / refreshRate));

  expect(new Set(times.filter(time => time > startTime)).size).toBe(expectedCount);
  expect(player.time.get() - startTime).toBeCloseTo(12 / refreshRate);
});

test('freezes the time while paused, and resumes from there', async () => {
  const { player } = await renderCanvas('3');
  await act(async () => player.togglePlayback());
  const pauseTime = player.time.get();
  expect(await measureClockRate(player)).toBe(0);

  await act(async () => player.togglePlayback());
  await advanceMilliseconds(200);
  expect(player.time.get() - pauseTime).toBeCloseTo(0.2, 1);
});

test('pauses on a step, and counts each of several quick steps', async () => {
  const { player } = await renderCanvas('3');
  for (const direction of [1, 1, 1, -1] as const) {
    await act(async () => player.stepBeat(direction));
  }
  await advanceMilliseconds(1000);
  expect(player.store.getState().isPlaying).toBe(false);
  expect(player.time.get() * player.timeline.beatsPerSecond).toBeCloseTo(2);
});

test('stops the clock while another screen has the focus', async () => {
  const { player, navigation } = await renderCanvas('3');
  await act(async () => navigation.navigate('Other'));
  expect(await measureClockRate(player)).toBe(0);

  await act(async () => navigation.goBack());
  expect(await measureClockRate(player)).toBeCloseTo(1, 1);
});

test('stops the clock while the app is in the background', async () => {
  const { player } = await renderCanvas('3');
  await setAppState('background');
  expect(await measureClockRate(player)).toBe(0);

  await setAppState('active');
  expect(await measureClockRate(player)).toBeCloseTo(1, 1);
});

test('starts paused when the system asks for reduced motion', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  const { player } = await renderCanvas('3');
  expect(await measureClockRate(player)).toBe(0);
});
