import fc from 'fast-check';
import { getTrickSteps } from '../../../src/data/getTrickSteps';
import { getPatternKey } from '../../../src/engine/practice/getPatternKey';
import { getTrickKey } from '../../../src/engine/practice/getTrickKey';
import type { PracticeStep } from '../../../src/engine/practice/types';
import type { TrickContent } from '../../../src/types/trick';
import { createRunOptions } from '../../support/createRunOptions';
import { getPattern } from '../../support/notationHelpers';
import {
  anySiteswapArbitrary,
  coordinatesArbitrary,
  createSiteswapArbitrary,
  FAMILIES,
} from '../../support/randomTricks';

const MAX_CHAIN_LENGTH = 200;

const movementArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constant({ handPreset: 'normal' as const }) },
  fc.record({ handPreset: fc.constantFrom('reverse' as const, 'windmill' as const) }),
  fc.record({ handPreset: fc.constant('custom' as const), customHands: coordinatesArbitrary }),
);
const goalArbitrary: fc.Arbitrary<TrickContent> = fc
  .tuple(anySiteswapArbitrary, movementArbitrary)
  .map(([siteswap, movement]) => ({ name: 'Goal', siteswap, ...movement }));

function assertForRandomGoals(check: (goal: TrickContent, steps: PracticeStep[]) => void): void {
  fc.assert(
    fc.property(goalArbitrary, goal => check(goal, getTrickSteps(goal) ?? [])),
    createRunOptions(200),
  );
}

function getKey(trick: TrickContent): string {
  return getTrickKey(getPattern(trick.siteswap), trick);
}

test('a goal in which a juggler throws three props or more has 2 to 15 steps', () => {
  assertForRandomGoals((goal, steps) => {
    const { balls, jugglers, beats } = getPattern(goal.siteswap);
    fc.pre(balls >= 3 * jugglers && beats.flat().some(toss => toss.height > 2));
    expect(steps.length).toBeGreaterThanOrEqual(2);
    expect(steps.length).toBeLessThanOrEqual(15);
  });
});

test('no step has more props than its goal, apart from the basic passing patterns', () => {
  assertForRandomGoals((goal, steps) => {
    const maxPropCount = getPattern(goal.siteswap).balls;
    const soloPatterns = steps
      .map(step => getPattern(step.trick.siteswap))
      .filter(({ jugglers }) => jugglers === 1);
    expect(soloPatterns.filter(({ balls }) => balls > maxPropCount)).toEqual([]);
  });
});

test('a goal without bounces or partners has no step with them', () => {
  assertForRandomGoals((goal, steps) => {
    fc.pre(!/[B<]/.test(goal.siteswap));
    expect(steps.filter(step => /[B<]/.test(step.trick.siteswap))).toEqual([]);
  });
});

test('step ids are unique', () => {
  assertForRandomGoals((_, steps) => {
    expect(new Set(steps.map(step => step.id)).size).toBe(steps.length);
  });
});

test('following the last step repeatedly ends at a first drill and repeats no trick', () => {
  fc.assert(
    fc.property(goalArbitrary, goal => {
      const keys: string[] = [];
      let trick: TrickContent | undefined = goal;
      while (trick && keys.length < MAX_CHAIN_LENGTH) {
        keys.push(getKey(trick));
        trick = getTrickSteps(trick)?.at(-1)?.trick;
      }
      expect(trick).toBeUndefined();
      // The left-hand drills share a key with the right-hand ones that they follow.
      expect(keys.filter((key, index) => keys.indexOf(key) < index - 1)).toEqual([]);
    }),
    createRunOptions(60),
  );
});

test('every rotation of a vanilla pattern has the same key', () => {
  fc.assert(
    fc.property(createSiteswapArbitrary(FAMILIES.vanilla), fc.nat(), (siteswap, offset) => {
      const heights = getPattern(siteswap).beats.map(([toss]) => `{${toss.height}}`);
      const startIndex = offset % heights.length;
      const rotated = [...heights.slice(startIndex), ...heights.slice(0, startIndex)].join('');
      expect(getPatternKey(getPattern(rotated))).toBe(getPatternKey(getPattern(heights.join(''))));
    }),
    createRunOptions(200),
  );
});
