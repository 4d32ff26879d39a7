import { getDistance } from '../../../src/engine/math/vector';
import { countStartingProps } from '../../../src/engine/motion/countStartingProps';
import {
  sampleHandPosition,
  samplePose,
  samplePropPosition,
} from '../../../src/engine/motion/samplePose';
import type { Timeline } from '../../../src/engine/motion/timelineTypes';
import {
  buildCustomTimeline,
  buildPresetTimeline,
  expectVectorCloseTo,
  sampleHandAtBeat,
} from '../../support/motionHelpers';
import { getPattern } from '../../support/notationHelpers';

/** Returns the whole beats from `firstBeat` to `lastBeat` on which prop 0 is in a hand, such as `0R`. */
function listHoldingHands(timeline: Timeline, firstBeat: number, lastBeat: number): string {
  const holdingHands: string[] = [];
  for (let beat = firstBeat; beat <= lastBeat; beat++) {
    const position = samplePropPosition(timeline, 0, beat / timeline.beatsPerSecond);
    for (const hand of ['L', 'R'] as const) {
      if (getDistance(position, sampleHandAtBeat(timeline, hand, beat)) < 1e-6) {
        holdingHands.push(`${beat}${hand}`);
      }
    }
  }
  return holdingHands.join(' ');
}

test.each([
  ['3', 0, 9, '0R 3L 6R 9L'],
  ['3', -9, 0, '-9L -6R -3L 0R'],
  ['3', 600000, 600006, '600000R 600003L 600006R'],
  ['441', 0, 18, '0R 4R 8R 9L 13L 17L 18R'],
  ['531', 0, 12, '0R 5L 6R 11L 12R'],
  ['423', 0, 8, '0R 4R 5R 6R'],
  ['z', 0, 70, '0R 35L 70R'],
])(
  'prop 0 of %s from beat %i to %i is held at %s',
  (siteswap, firstBeat, lastBeat, expectedHands) => {
    expect(listHoldingHands(buildPresetTimeline(siteswap), firstBeat, lastBeat)).toBe(
      expectedHands,
    );
  },
);

test('the timeline stores one loop, however long the props take to return', () => {
  const { flights, orbits } = buildPresetTimeline('{99}');
  expect([flights.length, orbits.flatMap(({ phases }) => phases).length]).toEqual([2, 4]);
});

test('a timeline is plain data: a JSON copy gives the same pose', () => {
  const timeline = buildCustomTimeline('[5B4]24', 'hands=(10)(20,20)(32).;body=(0)...(90,50)...');
  expect(samplePose(JSON.parse(JSON.stringify(timeline)), 1.23)).toEqual(
    samplePose(timeline, 1.23),
  );
});

test('a pose has the positions that the single samplers give', () => {
  const timeline = buildPresetTimeline('<4p 3|3 4p>');
  const pose = samplePose(timeline, 0.7);
  expect(pose.propPositions[4]).toEqual(samplePropPosition(timeline, 4, 0.7));
  expect(pose.jugglerPoses[1].leftHand).toEqual(sampleHandPosition(timeline, 1, 'L', 0.7));
});

test('the props of a split multiplex leave 8 cm apart, with the crossing one on the inside', () => {
  const { flights } = buildPresetTimeline('[43]23');
  const positions = flights.slice(0, 2).map(({ arcs }) => arcs[0].startPosition);
  expectVectorCloseTo(positions[0], { x: 0.15, y: 0.195, z: 1 });
  expectVectorCloseTo(positions[1], { x: 0.07, y: 0.27, z: 1 });
});

test.each([
  ['at a throw, is one slot outside the hand', 0, 0.08],
  ['between throw and catch, is at the centre of the hand', 0.75, 0],
])('the prop that [32] holds, %s', (_, beat, expectedOffset) => {
  const timeline = buildPresetTimeline('[32]');
  const hand = sampleHandAtBeat(timeline, 'R', beat);
  const expectedPosition = { ...hand, x: hand.x + expectedOffset };
  const { propPositions } = samplePose(timeline, beat / timeline.beatsPerSecond);
  expect(
    propPositions.filter(position => getDistance(position, expectedPosition) < 1e-6),
  ).toHaveLength(1);
});

test('four props held in one hand are within one slot spacing of it', () => {
  const { propPositions, jugglerPoses } = samplePose(buildPresetTimeline('[2222]0'), 0);
  const distances = propPositions.map(position => getDistance(position, jugglerPoses[0].rightHand));
  expect(Math.max(...distances)).toBeLessThan(0.08);
});

test.each([
  ['3', [{ L: 1, R: 2 }]],
  ['4', [{ L: 2, R: 2 }]],
  ['40', [{ L: 0, R: 2 }]],
  ['51', [{ L: 2, R: 1 }]],
  ['3x', [{ L: 0, R: 3 }]],
  ['0', [{ L: 0, R: 0 }]],
  ['(4,2x)*', [{ L: 1, R: 2 }]],
  ['[43]23', [{ L: 1, R: 3 }]],
  [
    '<4p 3|3 4p>',
    [
      { L: 2, R: 2 },
      { L: 1, R: 2 },
    ],
  ],
])('%s starts with %j props in the hands', (siteswap, expectedCounts) => {
  expect(countStartingProps(getPattern(siteswap))).toEqual(expectedCounts);
});
