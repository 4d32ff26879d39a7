import { getDistance } from '../../../src/engine/math/vector';
import { sampleBodyPlacement } from '../../../src/engine/motion/samplePose';
import type { Timeline } from '../../../src/engine/motion/timelineTypes';
import {
  buildCustomTimeline,
  buildPresetTimeline,
  buildTrick,
  expectVectorCloseTo,
  sampleHandAtBeat,
} from '../../support/motionHelpers';

function sampleBodyAtBeat(timeline: Timeline, beat: number, jugglerIndex = 0) {
  return sampleBodyPlacement(timeline, jugglerIndex, beat / timeline.beatsPerSecond);
}

test('two jugglers stand 2 m apart', () => {
  const timeline = buildPresetTimeline('<3p|3p>');
  const [first, second] = [0, 1].map(index => sampleBodyAtBeat(timeline, 0, index).position);
  expect(getDistance(first, second)).toBeCloseTo(2, 9);
});

test.each([2, 3, 5, 8])('%i jugglers face the centre of their circle', jugglerCount => {
  const timeline = buildPresetTimeline(`<${Array(jugglerCount).fill('3p').join('|')}>`);
  for (let jugglerIndex = 0; jugglerIndex < jugglerCount; jugglerIndex++) {
    const { position, angle } = sampleBodyAtBeat(timeline, 0, jugglerIndex);
    const radius = Math.hypot(position.x, position.y);
    expectVectorCloseTo(position, {
      x: radius * Math.sin(angle),
      y: -radius * Math.cos(angle),
      z: 0,
    });
  }
});

test('body coordinates turn, move and lower the normal hands', () => {
  const timeline = buildCustomTimeline('3', 'body=(90,100,50,80).');
  expectVectorCloseTo(sampleHandAtBeat(timeline, 'R', 0), { x: 0.73, y: 0.57, z: 0.8 });
});

test('a body passes through a point in the middle of a beat', () => {
  const timeline = buildCustomTimeline('3', 'body=(0,0,0).-(0,40,20)..');
  expectVectorCloseTo(sampleBodyAtBeat(timeline, 1.5).position, { x: 0.4, y: 0.2, z: 0 });
});

test.each([
  ['takes the shorter way through 0°', 'body=(350)..(10)..', 1, 360],
  ['keeps the written direction of a half turn', 'body=(0)..(-180)..', 1, -90],
  ['grows continuously over later turns', 'body=(0).(120).(240).', 7.5, 900],
  ['is continuous before time 0', 'body=(0).(120).(240).', -0.5, -60],
])('the angle %s', (_, customHands, beat, expectedDegrees) => {
  const { angle } = sampleBodyAtBeat(buildCustomTimeline('3', customHands), beat);
  expect((angle * 180) / Math.PI).toBeCloseTo(expectedDegrees, 6);
});

test('a body whose points are all equal is stationary', () => {
  expect(buildCustomTimeline('3', 'body=(30,10).(390,10).').jugglers[0].body.isMoving).toBe(false);
});

test.each([
  ['body=(0,0,-100).', [expect.stringContaining('same place')]],
  ['body=(0,0,-100).|(180,0,100).', []],
])('two jugglers with %s get the warnings %j', (customHands, expectedWarnings) => {
  expect(buildTrick({ siteswap: '<3p|3p>', handPreset: 'custom', customHands }).warnings).toEqual(
    expectedWarnings,
  );
});
