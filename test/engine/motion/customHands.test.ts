import { getDistance } from '../../../src/engine/math/vector';
import { buildTimeline } from '../../../src/engine/motion/buildTimeline';
import { samplePose } from '../../../src/engine/motion/samplePose';
import {
  MILLS_MESS,
  buildCustomTimeline,
  buildPresetTimeline,
  expectVectorCloseTo,
  sampleHandAtBeat,
} from '../../support/motionHelpers';
import { getPattern } from '../../support/notationHelpers';

test.each([
  ['throw point', '3', '(10,5,3)(32).', 'R', 0, { x: 0.1, y: 0.28, z: 1.05 }],
  ['mirrored point of the left hand', '3', '(10,5,3)(32).', 'L', 1, { x: -0.1, y: 0.28, z: 1.05 }],
  ['catch point', '3', '(10)(32,-8).', 'R', 1.5, { x: 0.32, y: 0.25, z: 0.92 }],
  ['point before the catch', '3', '(10)(20,30)(32).', 'R', 0.75, { x: 0.2, y: 0.25, z: 1.3 }],
  ['point after an empty slot', '3', '(10)-(20,30)(32).', 'R', 1, { x: 0.2, y: 0.25, z: 1.3 }],
  ['carry point', '3', '(10)C(32)(20,-15).', 'R', 1.75, { x: 0.2, y: 0.25, z: 0.85 }],
  ['second entry', '3', '(10)(32).(15)(40).', 'L', 1, { x: -0.15, y: 0.25, z: 1 }],
  ['first entry of a pair', '(4,4)', '(10)(32).(15)(40).', 'L', 0, { x: -0.1, y: 0.25, z: 1 }],
  ['second entry of a pair', '(4,4)', '(10)(32).(15)(40).', 'R', 0, { x: 0.15, y: 0.25, z: 1 }],
  ['point beyond reach', '3', '(150)(170).', 'R', 0, { x: 1.5, y: 0.25, z: 1 }],
  ['point of a 0', '40', '(10)(32).(30,40)(30).', 'L', 1, { x: -0.3, y: 0.25, z: 1.4 }],
] as const)('the hand passes through the %s', (_, siteswap, customHands, hand, beat, expected) => {
  expectVectorCloseTo(
    sampleHandAtBeat(buildCustomTimeline(siteswap, customHands), hand, beat),
    expected,
  );
});

test('a held prop follows the points of its entry', () => {
  const timeline = buildCustomTimeline('42', '(10)(32).(20)(20,60)(20).');
  const { propPositions } = samplePose(timeline, 1.75 / timeline.beatsPerSecond);
  const expectedPosition = { x: -0.2, y: 0.25, z: 1.6 };
  expect(
    propPositions.filter(position => getDistance(position, expectedPosition) < 1e-6),
  ).toHaveLength(1);
});

test('hand sequences are reused cyclically across jugglers', () => {
  const timeline = buildCustomTimeline('<3|3|3>', '(10,10)(32).|(10,20)(32).');
  const heights = samplePose(timeline, 0).jugglerPoses.map(({ rightHand }) => rightHand.z);
  expect(heights).toEqual([1.1, 1.2, 1.1].map(height => expect.closeTo(height, 9)));
});

describe('crossed arms', () => {
  test.each([
    ['R', 'L', '(-20,10)(-10,10).(-20)(-10).'],
    ['L', 'R', '(-20)(-10).(-20,10)(-10,10).'],
  ] as const)(
    'the higher hand, %s, is 9 cm in front of %s',
    (upperHand, lowerHand, customHands) => {
      const timeline = buildCustomTimeline('3', customHands);
      const upperDepth = sampleHandAtBeat(timeline, upperHand, upperHand === 'R' ? 0 : 1).y;
      const lowerDepth = sampleHandAtBeat(timeline, lowerHand, lowerHand === 'R' ? 0 : 1).y;
      expect(upperDepth - lowerDepth).toBeCloseTo(0.09, 9);
    },
  );

  test('in Mills Mess at equal heights, each hand is once the lower arm and once the upper', () => {
    const timeline = buildCustomTimeline('3', MILLS_MESS);
    const depthDifferences = [2.5, 5.5].map(
      beat => sampleHandAtBeat(timeline, 'R', beat).y - sampleHandAtBeat(timeline, 'L', beat).y,
    );
    expect(depthDifferences[0]).toBeLessThan(-0.05);
    expect(depthDifferences[1]).toBeGreaterThan(0.05);
  });

  test('hands that are written far apart in depth keep their depths', () => {
    const timeline = buildCustomTimeline('3', '(-20,0,20)(-10,0,20).(-20)(-10).');
    expect(sampleHandAtBeat(timeline, 'R', 0).y).toBeCloseTo(0.45, 9);
  });

  test('the lower hand overshoots its throw by at most 4 cm', () => {
    const timeline = buildCustomTimeline('3', '(-20)(-10).(-20,10)(-10,10).');
    expect(sampleHandAtBeat(timeline, 'R', 0.75).z).toBeLessThanOrEqual(1.04);
  });
});

test.each([
  ['3', '(10)(32).', 2],
  ['3', MILLS_MESS, 6],
  ['441', '(10)(32).'.repeat(4), 12],
  ['(4,4)', 'hands=(10)(32).(10)(32).(10)(32).;body=(0).....', 30],
  ['3', `(10)(32).|${'(10)(32).'.repeat(7)}`, 2],
])('%s with %s loops after %i beats', (siteswap, customHands, expectedBeatCount) => {
  expect(buildCustomTimeline(siteswap, customHands).loopBeatCount).toBe(expectedBeatCount);
});

test('a loop of more than 20,000 throws is rejected with a message that names the limit', () => {
  const customHands = `body=(0)${'.'.repeat(4002)}`;
  expect(buildTimeline(getPattern('[33333]'), { handPreset: 'custom', customHands })).toMatchObject(
    {
      isValid: false,
      error: { code: 'limit', message: expect.stringContaining('20,000 throws') },
    },
  );
});

test('a loop of more than 5,000 beats is rejected with a message that names the limit', () => {
  const customHands = `hands=${'(10)(32).'.repeat(61)};body=(0)${'.'.repeat(41)}`;
  expect(buildTimeline(getPattern('3'), { handPreset: 'custom', customHands })).toMatchObject({
    isValid: false,
    error: { code: 'limit', message: expect.stringContaining('5,000 beats') },
  });
});

test.each([
  ['(10)(32', 'syntax'],
  [undefined, 'empty'],
])('coordinates %s are rejected with the error code %s', (customHands, code) => {
  expect(buildTimeline(getPattern('3'), { handPreset: 'custom', customHands })).toMatchObject({
    isValid: false,
    error: { code },
  });
});

test('coordinates are ignored unless the preset is custom', () => {
  expect(buildTimeline(getPattern('3'), { handPreset: 'normal', customHands: '(' })).toEqual({
    isValid: true,
    timeline: buildPresetTimeline('3'),
    warnings: [],
  });
});

test('warns about a hand point that no arm can reach', () => {
  expect(
    buildTimeline(getPattern('3'), { handPreset: 'custom', customHands: '(320)(10).' }),
  ).toMatchObject({ isValid: true, warnings: [expect.stringContaining('out of reach')] });
});
