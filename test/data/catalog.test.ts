import { loadCatalog } from '../../src/data/loadCatalog';
import { analyzeSiteswap } from '../../src/engine/notation/analyzeSiteswap';
import { parseCoordinates } from '../../src/engine/notation/parseCoordinates';
import type { ParsedPattern } from '../../src/engine/notation/types';
import { getTrickKey } from '../../src/engine/practice/getTrickKey';
import { getDescriptionError, getTrickNameError } from '../../src/store/textRules';
import type { CatalogTrick } from '../../src/types/catalog';
import { HAND_PRESETS } from '../../src/types/trick';
import { groupBy } from '../../src/utils/maps';
import { getPattern } from '../support/notationHelpers';

const { tricks } = loadCatalog();

function getIdsWhere(predicate: (trick: CatalogTrick) => unknown): string[] {
  return tricks.filter(predicate).map(trick => trick.id);
}

/** Returns the ids of each group of `candidates` that share a key. */
function findDuplicates(
  getKey: (trick: CatalogTrick) => string,
  candidates: CatalogTrick[] = tricks,
): string[][] {
  return [...groupBy(candidates, getKey).values()]
    .filter(group => group.length > 1)
    .map(group => group.map(trick => trick.id));
}

test('ids are unique', () => {
  expect(findDuplicates(trick => trick.id)).toEqual([]);
});

test('ids are lower-case words joined by hyphens', () => {
  expect(getIdsWhere(trick => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(trick.id))).toEqual([]);
});

test.each(['name', 'description', 'tip'] as const)('no two tricks have the same %s', field => {
  expect(findDuplicates(trick => trick[field].toLowerCase())).toEqual([]);
});

test('every trick has a description and a tip of at least a sentence', () => {
  expect(getIdsWhere(trick => trick.description.length < 30 || trick.tip.length < 20)).toEqual([]);
});

test('every name and description is accepted by the Editor, so that "Edit copy" can save it', () => {
  expect(
    getIdsWhere(trick => getTrickNameError(trick.name) ?? getDescriptionError(trick.description)),
  ).toEqual([]);
});

test('every difficulty is an integer from 1 to 10', () => {
  expect(
    getIdsWhere(
      ({ difficulty }) => !Number.isInteger(difficulty) || difficulty < 1 || difficulty > 10,
    ),
  ).toEqual([]);
});

test('every hand preset is a known one', () => {
  expect(getIdsWhere(trick => !HAND_PRESETS.includes(trick.handPreset))).toEqual([]);
});

test('every collection is a known one', () => {
  expect(getIdsWhere(trick => ![undefined, 'jugglemaster'].includes(trick.collection))).toEqual([]);
});

test('every siteswap is valid and written in cleaned notation', () => {
  expect(
    getIdsWhere(({ siteswap }) => {
      const analysis = analyzeSiteswap(siteswap);
      return !analysis.isValid || analysis.pattern.notation !== siteswap;
    }),
  ).toEqual([]);
});

test('exactly the tricks with the custom preset have valid coordinates', () => {
  expect(
    getIdsWhere(({ handPreset, customHands }) =>
      handPreset === 'custom' ? !parseCoordinates(customHands ?? '').isValid : customHands,
    ),
  ).toEqual([]);
});

test('no two tricks have the same pattern and movement, left-hand drills aside', () => {
  const getKey = (trick: CatalogTrick) => getTrickKey(getPattern(trick.siteswap), trick);
  const candidates = tricks.filter(trick => !trick.id.includes('left-hand'));
  expect(findDuplicates(getKey, candidates)).toEqual([]);
});

test('the catalog has at least 450 tricks', () => {
  expect(tricks.length).toBeGreaterThanOrEqual(450);
});

test.each([
  ['first-steps', 15],
  ['three-ball-tricks', 50],
  ['three-ball-siteswaps', 40],
  ['four-balls', 55],
  ['five-balls', 45],
  ['six-and-more', 25],
  ['one-hand', 10],
  ['synchronous', 40],
  ['multiplex', 45],
  ['bounce', 35],
  ['passing', 45],
  ['on-the-move', 12],
])('%s has at least %i tricks', (categoryId, minCount) => {
  expect(getIdsWhere(trick => trick.categoryId === categoryId).length).toBeGreaterThanOrEqual(
    minCount,
  );
});

test('the JuggleMaster collection has at least 120 tricks', () => {
  expect(getIdsWhere(trick => trick.collection === 'jugglemaster').length).toBeGreaterThanOrEqual(
    120,
  );
});

test.each<[string, (pattern: ParsedPattern) => boolean]>([
  ['three-ball-tricks', ({ balls }) => balls === 3],
  ['three-ball-siteswaps', ({ balls }) => balls === 3],
  ['four-balls', ({ balls }) => balls === 4],
  ['five-balls', ({ balls }) => balls === 5],
  ['six-and-more', ({ balls }) => balls >= 6],
  ['synchronous', ({ notation }) => notation.includes(',')],
  ['multiplex', ({ notation }) => notation.includes('[')],
  ['bounce', ({ beats }) => beats.flat().some(toss => toss.bounces > 0)],
  ['passing', ({ jugglers }) => jugglers > 1],
])('every trick of %s matches its category', (categoryId, matchesCategory) => {
  expect(
    getIdsWhere(
      trick => trick.categoryId === categoryId && !matchesCategory(getPattern(trick.siteswap)),
    ),
  ).toEqual([]);
});
