import { advanceTime, getBeatIndex, getStepTime } from '../../../src/engine/scene/clock';
import { buildPresetTimeline } from '../../support/motionHelpers';

const timeline = buildPresetTimeline('531');
const { beatsPerSecond } = timeline;

test('advances by the frame duration times the rate', () => {
  expect(advanceTime(2, 20, 0.5)).toBeCloseTo(2.01);
});

test('does not jump ahead after a stall', () => {
  expect(advanceTime(2, 60_000, 1)).toBeCloseTo(2.1);
});

test.each([
  [2.4, 1, 3],
  [2.4, -1, 2],
  [7, 1, 8],
  [7, -1, 6],
  [0, -1, -1],
] as const)('steps from beat %d in direction %d to beat %d', (beat, direction, expectedBeat) => {
  const time = getStepTime(timeline, beat / beatsPerSecond, direction);
  expect(time * beatsPerSecond).toBeCloseTo(expectedBeat);
});

test('counts every step as exactly one beat despite rounding', () => {
  let time = 0;
  for (let beatIndex = 1; beatIndex <= 1000; beatIndex++) {
    time = getStepTime(timeline, time, 1);
    expect(getBeatIndex(beatsPerSecond, time)).toBe(beatIndex);
  }
});
