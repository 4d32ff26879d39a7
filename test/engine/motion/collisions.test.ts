import { getDistance } from '../../../src/engine/math/vector';
import { samplePropPosition } from '../../../src/engine/motion/samplePose';
import type { Timeline } from '../../../src/engine/motion/timelineTypes';
import { listSiteswaps } from '../../support/generatorHelpers';
import { buildPresetTimeline, listLoopTimes } from '../../support/motionHelpers';

const PROP_DIAMETER = 0.07;
const MAX_HEIGHT = 7;
const SAMPLES_PER_BEAT = 40;

/** Returns the least distance between the centres of two props. */
function measureClosestApproach(timeline: Timeline): number {
  let closestDistance = Infinity;
  for (const time of listLoopTimes(timeline, SAMPLES_PER_BEAT)) {
    const positions = timeline.props.map((_, index) => samplePropPosition(timeline, index, time));
    for (let first = 1; first < positions.length; first++) {
      for (let second = 0; second < first; second++) {
        closestDistance = Math.min(
          closestDistance,
          getDistance(positions[first], positions[second]),
        );
      }
    }
  }
  return closestDistance;
}

/** Lists the valid vanilla patterns of `period`, each once, without repetitions of shorter ones. */
function listVanillaSiteswaps(period: number): string[] {
  const siteswaps: string[] = [];
  for (let code = 0; code < (MAX_HEIGHT + 1) ** period; code++) {
    const text = code.toString(MAX_HEIGHT + 1).padStart(period, '0');
    const heights = [...text].map(Number);
    const ballCount = heights.reduce((sum, height) => sum + height) / period;
    const landingBeats = new Set(heights.map((height, beat) => (beat + height) % period));
    const isGreatestRotation = heights.every(
      (_, shift) => shift === 0 || text.slice(shift) + text.slice(0, shift) < text,
    );
    if (landingBeats.size === period && ballCount >= 3 && ballCount <= 5 && isGreatestRotation) {
      siteswaps.push(text);
    }
  }
  return siteswaps;
}

test('none of the 319 vanilla patterns of 3 to 5 balls, height ≤ 7 and period ≤ 5 collides', () => {
  const siteswaps = [1, 2, 3, 4, 5].flatMap(listVanillaSiteswaps);
  expect(siteswaps).toHaveLength(319);
  expect(
    siteswaps.filter(
      siteswap => measureClosestApproach(buildPresetTimeline(siteswap)) < PROP_DIAMETER,
    ),
  ).toEqual([]);
});

describe.each(['normal', 'reverse'] as const)('high throws with %s hands', preset => {
  const hasCollision = (siteswap: string) =>
    measureClosestApproach(buildPresetTimeline(siteswap, preset)) < PROP_DIAMETER;

  test('no vanilla pattern of 6 balls, height ≤ 11 and period 3 collides', () => {
    const siteswaps = listSiteswaps({ balls: 6, maxThrow: 11, period: 3 });
    expect(siteswaps).toContain('b52');
    expect(siteswaps.filter(hasCollision)).toEqual([]);
  });

  test.each(['9555', '95', 'b97', 'a', 'c', 'd', 'f'])('%s does not collide', siteswap => {
    expect(hasCollision(siteswap)).toBe(false);
  });
});

test.each([
  '(4x,4x)',
  '(6x,6x)',
  '(4,2x)*',
  '[43]23',
  '[54]24',
  '[33]',
  '[44]',
  '[32]',
  '[322]',
  '[2222]0',
  '[54][22]2',
  '3B',
  '5BHF',
  '5B31',
  '(6xB,6xB)',
  '<3p|3p>',
  '<5p|5p>',
  '<R|L><4xp|4xp>',
  '<(4xp,4xp)|(4xp,4xp)>',
])('%s does not collide', siteswap => {
  expect(measureClosestApproach(buildPresetTimeline(siteswap))).toBeGreaterThanOrEqual(
    PROP_DIAMETER,
  );
});

test.each(['3', '4', '5'])('%s with windmill hands does not collide', siteswap => {
  expect(measureClosestApproach(buildPresetTimeline(siteswap, 'windmill'))).toBeGreaterThan(
    PROP_DIAMETER,
  );
});
