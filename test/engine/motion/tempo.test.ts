import type { Flight } from '../../../src/engine/motion/timelineTypes';
import { buildCustomTimeline, buildPresetTimeline, buildTrick } from '../../support/motionHelpers';

/** Raises the hands by a prop's radius, which makes the drop height exactly 1 m. */
const ONE_METRE_DROP = '(10,3.5)(32,3.5).';

/** A lift is `up, rising`, a force `down, falling` and a hyperforce `down, rising`. */
function describeDirections({ arcs }: Flight): string {
  const { startVelocity, duration } = arcs[arcs.length - 1];
  const throwDirection = arcs[0].startVelocity.z > 0 ? 'up' : 'down';
  return `${throwDirection}, ${startVelocity.z > 9.8 * duration ? 'rising' : 'falling'}`;
}

test.each([
  ['1', 3.81],
  ['3', 3.81],
  ['441', 4.116],
  ['531', 4.667],
  ['db97531', 7.778],
  ['aH2', 3.81],
])('%s is tossed at %f beats per second', (siteswap, expectedTempo) => {
  expect(buildPresetTimeline(siteswap).beatsPerSecond).toBeCloseTo(expectedTempo, 2);
});

test.each([
  ['3B', 2.16],
  ['3BF', 3.3],
  ['5BB', 1.895],
  ['5BHF', 6.31],
])('%s from 1 m is bounced at %f beats per second', (siteswap, expectedTempo) => {
  expect(buildCustomTimeline(siteswap, ONE_METRE_DROP).beatsPerSecond).toBeCloseTo(
    expectedTempo,
    2,
  );
});

test('a bounce that fits the tossing tempo leaves it unchanged', () => {
  expect(buildPresetTimeline('3BHF').beatsPerSecond).toBe(buildPresetTimeline('3').beatsPerSecond);
});

test('playback is in real time up to 7.5 beats per second', () => {
  expect(buildPresetTimeline('9').playbackFactor).toBe(1);
});

test('playback of a faster tempo shows 7.5 beats per second', () => {
  const { beatsPerSecond, playbackFactor } = buildPresetTimeline('z');
  expect(beatsPerSecond * playbackFactor).toBeCloseTo(7.5, 9);
});

describe('when no tempo fits a hyperforce', () => {
  const { timeline, warnings } = buildTrick({ siteswap: '5BHF5B5', handPreset: 'normal' });

  test('it becomes a force bounce and the other throws keep their kinds', () => {
    const directions = timeline.flights.slice(0, 3).map(describeDirections);
    expect(directions).toEqual(['down, falling', 'up, rising', 'up, falling']);
  });

  test('one warning names the throw', () => {
    expect(warnings).toEqual([expect.stringContaining('hyperforce 5 is shown as a force bounce')]);
  });
});

test('a low hyperforce keeps its kind when only a higher one does not fit', () => {
  const { flights } = buildPresetTimeline('5BHF5B2BHF');
  expect(flights.slice(0, 3).map(describeDirections)).toEqual([
    'down, falling',
    'up, rising',
    'down, rising',
  ]);
});
