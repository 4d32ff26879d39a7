import { requireCatalogTrick } from '../../../src/data/catalogQueries';
import { getTrickSteps } from '../../../src/data/getTrickSteps';
import type { PracticeStep } from '../../../src/engine/practice/types';
import type { TrickContent } from '../../../src/types/trick';

const CROSSED_HANDS = '(-21)(4).(24)(-3).(-23)(1).';

function getSteps(siteswap: string, fields: Partial<TrickContent> = {}): PracticeStep[] {
  return getTrickSteps({ name: 'My trick', siteswap, handPreset: 'normal', ...fields }) ?? [];
}

function getSiteswaps(siteswap: string, fields?: Partial<TrickContent>): string[] {
  return getSteps(siteswap, fields).map(step => step.trick.siteswap);
}

function getCatalogSteps(trickId: string): PracticeStep[] | undefined {
  return getTrickSteps(requireCatalogTrick(trickId));
}

test.each([
  ['the base pattern', '97522', '5'],
  ['the synchronous base pattern', '(8,4)(4,0)', '(4,4)'],
  ['the one-hand base pattern', '802080', '60'],
  ['the bounce base pattern', '6B4B2', '4BL'],
  ['the count that it is built on', '<3p 5 2 2|3p 3 3 3>', '<3p 3 3 3|3p 3 3 3>'],
  ['three-count when both hands pass between selfs', '<5p 3 1|5p 3 1>', '<3p 3 3|3p 3 3>'],
  ['the pattern without an orbit', '97522', '97022'],
  ['one round from the base pattern', '97522', '555597522'],
  ['the same pattern two beats lower', '9753', '7531'],
  ['a shower with one ball fewer', 'b1', '91'],
  ['a pattern that builds up to a high throw', '9151', '71'],
  ['the same throws without bounces', '6B4B2', '642'],
  ['one juggler’s part', '<5p 3 1|5p 3 1>', '531'],
  ['each loop', '55500441', '441'],
])('the steps include %s', (_, goal, expectedSiteswap) => {
  expect(getSiteswaps(goal)).toContain(expectedSiteswap);
});

test.each([
  ['a lowered pattern whose throws became holds', '8444', '6222'],
  ['a lowered multiplex of hand-acrosses', '[43]', '[21]'],
  ['a multiplex drill without a multiplex', '[43]11', '411'],
  ['three in one hand for a goal with two props in each', '5623', '60'],
  ['the tossed fountain for a bounced one', '4BF', '4'],
  ['a side-by-side pattern for a face-to-face goal', '<5p 3 1|5p 3 1>', '<5p 0|0 5p>'],
])('the steps exclude %s', (_, goal, excludedSiteswap) => {
  const siteswaps = getSiteswaps(goal);
  expect(siteswaps.length).toBeGreaterThanOrEqual(2);
  expect(siteswaps).not.toContain(excludedSiteswap);
});

test('a five-ball goal has no step that only teaches the hand-across', () => {
  expect(getSteps('8448641').map(step => step.reason)).not.toContain('Teaches the 1.');
});

test('a drill is named by the siteswap when the goal name states a prop count', () => {
  const names = getSteps('97522', { name: 'Five-ball stack' }).map(step => step.trick.name);
  expect(names).toContain('4 balls of 97522');
});

test('a pattern with a movement is first learnt with normal hands', () => {
  expect(getSteps('531', { handPreset: 'reverse' }).map(step => step.id)).toContain('siteswap-531');
});

test('a preset is first learnt in an easier pattern', () => {
  expect(getSteps('4413', { handPreset: 'windmill' }).map(step => step.id)).toContain('windmill');
});

test('custom hands are first learnt with fewer balls', () => {
  const movement = { handPreset: 'custom', customHands: CROSSED_HANDS } as const;
  expect(getSteps('3', movement).map(step => step.trick)).toContainEqual(
    expect.objectContaining({ siteswap: '330', ...movement }),
  );
});

test('a renamed copy of a catalog trick gets that trick’s steps', () => {
  const { siteswap, handPreset, customHands } = requireCatalogTrick('mills-mess');
  expect(getSteps(siteswap, { handPreset, customHands })).toEqual(getCatalogSteps('mills-mess'));
});

test('a rotation of a catalog trick gets that trick’s steps', () => {
  expect(getSteps('144')).toEqual(getCatalogSteps('siteswap-441'));
});

test.each([
  ['(4,2x)*', 'box'],
  ['51', 'shower'],
  ['31', 'two-ball-shower'],
  ['(2x,4x)', 'synchronous-shower'],
])('the plain siteswap %s gets the steps of %s', (siteswap, trickId) => {
  expect(getSteps(siteswap)).toEqual(getCatalogSteps(trickId));
});

test('a left-hand drill keeps its own steps', () => {
  expect(getSteps('04').map(step => step.id)).toContain('two-in-one-hand');
});

test('a drill is an unsaved trick whose id is its notation and preset', () => {
  expect(getSteps('97522')).toContainEqual(
    expect.objectContaining({
      id: 'drill:normal:97022',
      trick: expect.objectContaining({ name: '4 balls of My trick', source: 'generated' }),
    }),
  );
});

test('renaming the goal keeps the step ids', () => {
  const getIds = (name: string) => getSteps('97522', { name }).map(step => step.id);
  expect(getIds('Renamed')).toEqual(getIds('My trick'));
});

test('a goal with a 60-character name has drills whose names fit in 60 characters', () => {
  const nameLengths = getSteps('97522', { name: 'n'.repeat(60) }).map(
    step => step.trick.name.length,
  );
  expect(Math.max(...nameLengths)).toBeLessThanOrEqual(60);
});

test('an invalid siteswap has no result', () => {
  expect(getTrickSteps({ name: '532', siteswap: '532', handPreset: 'normal' })).toBeUndefined();
});

test('a pattern with no props has no steps', () => {
  expect(getTrickSteps({ name: '0', siteswap: '0', handPreset: 'normal' })).toEqual([]);
});

test.each(['(97531^200)', '{99}', '<3p|3p|3p|3p|3p|3p|3p|3p>', '9BBBBBBBBB'])(
  '%s, at a limit of the notation, has steps',
  siteswap => {
    expect(getSteps(siteswap).length).toBeGreaterThanOrEqual(2);
  },
);
