import { buildPresetTimeline } from '../../support/motionHelpers';
import { measureClosestApproach } from '../../support/motionInvariants';

const PROP_DIAMETER = 0.07;
const MAX_HEIGHT = 7;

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
])('the props of %s never touch', siteswap => {
  expect(measureClosestApproach(buildPresetTimeline(siteswap))).toBeGreaterThanOrEqual(
    PROP_DIAMETER,
  );
});

test.each(['3', '4', '5'])('the props of a windmill %s never touch', siteswap => {
  expect(measureClosestApproach(buildPresetTimeline(siteswap, 'windmill'))).toBeGreaterThan(
    PROP_DIAMETER,
  );
});
