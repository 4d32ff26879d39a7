import { addScaledVector, getMeanVector, subtractVectors } from '../../../src/engine/math/vector';
import { sampleHandPosition, samplePropPosition } from '../../../src/engine/motion/samplePose';
import type { Timeline } from '../../../src/engine/motion/timelineTypes';
import {
  buildPresetTimeline,
  expectVectorCloseTo,
  listLoopTimes,
  measureVelocity,
  sampleHandAtBeat,
} from '../../support/motionHelpers';

function listRightHandHeights(timeline: Timeline): number[] {
  return listLoopTimes(timeline, 50).map(time => sampleHandPosition(timeline, 0, 'R', time).z);
}

test.each([
  ['3', 'normal', 'R', 0, { x: 0.07, y: 0.27, z: 1 }],
  ['3', 'normal', 'L', 0.5, { x: -0.36, y: 0.27, z: 1 }],
  ['3', 'reverse', 'R', 0, { x: 0.36, y: 0.27, z: 1 }],
  ['3', 'reverse', 'L', 0.5, { x: -0.07, y: 0.27, z: 1 }],
  ['4', 'normal', 'R', 0, { x: 0.07, y: 0.195, z: 1 }],
  ['9', 'normal', 'R', 0, { x: 0.07, y: 0.345, z: 1 }],
  ['9', 'reverse', 'L', 0.5, { x: -0.07, y: 0.345, z: 1 }],
  ['a', 'normal', 'L', 0.5, { x: -(0.07 + (0.075 * 9.5) / 2), y: 0.195, z: 1 }],
  ['y', 'normal', 'L', 0.5, { x: -0.52, y: 0.195, z: 1 }],
  ['1', 'normal', 'R', 0, { x: 0.18, y: 0.27, z: 1 }],
  ['1', 'normal', 'L', 0.5, { x: -0.18, y: 0.27, z: 1 }],
  ['(4x,4x)', 'normal', 'R', 0, { x: 0.07, y: 0.31, z: 1 }],
  ['(4x,4x)', 'normal', 'L', 0, { x: -0.07, y: 0.23, z: 1 }],
  ['[33]', 'normal', 'R', 0, { x: 0.11, y: 0.27, z: 1 }],
  ['2', 'normal', 'L', 0.3, { x: -0.22, y: 0.25, z: 1 }],
  ['900', 'normal', 'R', 2.75, { x: 0.22, y: 0.25, z: 1 }],
] as const)(
  '%s with %s hands has hand %s on beat %f at %j',
  (siteswap, preset, hand, beat, expected) => {
    expectVectorCloseTo(
      sampleHandAtBeat(buildPresetTimeline(siteswap, preset), hand, beat),
      expected,
    );
  },
);

test('in a windmill both hands throw on one side and catch on the other', () => {
  const timeline = buildPresetTimeline('3', 'windmill');
  const throwSides = [sampleHandAtBeat(timeline, 'R', 0), sampleHandAtBeat(timeline, 'L', 1)];
  const catchSides = [sampleHandAtBeat(timeline, 'R', 1.5), sampleHandAtBeat(timeline, 'L', 0.5)];
  expect(Math.max(...throwSides.map(({ x }) => x))).toBeLessThan(-0.15);
  expect(Math.min(...catchSides.map(({ x }) => x))).toBeGreaterThan(0.15);
});

test('a 5 peaks at g·T²/8 above the hands, with T = 4.5 beats', () => {
  const timeline = buildPresetTimeline('5');
  const flightSeconds = 4.5 / (2.2 * Math.sqrt(4.5));
  const apex = samplePropPosition(timeline, 0, flightSeconds / 2);
  expectVectorCloseTo(apex, {
    x: (0.07 - 0.36) / 2,
    y: 0.27,
    z: 1 + (9.8 * flightSeconds ** 2) / 8,
  });
});

test.each(['3', '4', '5', '9', '441', '(4x,4x)', '<3p|3p>'])(
  'a carry of %s is a single Hermite cubic',
  siteswap => {
    const timeline = buildPresetTimeline(siteswap);
    const dwell = 0.5 / timeline.beatsPerSecond;
    const sample = (time: number) => samplePropPosition(timeline, 0, time);
    const velocityDifference = subtractVectors(
      measureVelocity(sample, -dwell, 'before'),
      measureVelocity(sample, 0, 'after'),
    );
    const chordMidpoint = getMeanVector([sample(-dwell), sample(0)]);
    expectVectorCloseTo(
      sample(-dwell / 2),
      addScaledVector(chordMidpoint, velocityDifference, dwell / 8),
    );
  },
);

test.each(['3', '5', 'z', '900', '522', '55500', '423', '9B3'])(
  'the hands of %s stay within 13 cm of their rest height',
  siteswap => {
    const deviations = listRightHandHeights(buildPresetTimeline(siteswap)).map(z =>
      Math.abs(z - 1),
    );
    expect(Math.max(...deviations)).toBeLessThan(0.13);
  },
);

test('a held 2 is no event: the hand stays below its rest height from the catch to the throw', () => {
  const timeline = buildPresetTimeline('522');
  // The right hand catches on beat 1.5 and throws on beat 6.
  const heights = [2, 3, 3.5, 4, 5].map(beat => sampleHandAtBeat(timeline, 'R', beat).z);
  expect(Math.max(...heights)).toBeLessThan(0.95);
});
