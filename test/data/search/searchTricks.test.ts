import fc from 'fast-check';
import { tricksByDifficulty } from '../../../src/data/catalogQueries';
import { createSearchEntry, type SearchableTrick } from '../../../src/data/search/searchEntry';
import { searchTricks } from '../../../src/data/search/searchTricks';
import { createRunOptions } from '../../support/createRunOptions';

const catalogEntries = tricksByDifficulty.map(createSearchEntry);

function createTrick(name: string, siteswap = '3', fields = {}): SearchableTrick {
  return { name, siteswap, handPreset: 'normal', ...fields };
}

function findNames(query: string, tricks: SearchableTrick[]): string[] {
  return searchTricks(tricks.map(createSearchEntry), query).tricks.map(trick => trick.name);
}

describe('in the catalog', () => {
  test.each([
    ['mills', 'mills-mess'],
    ['burkes', 'burkes-barrage'],
    ['144', 'siteswap-441'],
    ['(4,2x)*', 'box'],
    ['(2x,4)(4,2x)', 'box'],
    ['box', 'box'],
    ['half box', 'siteswap-441'],
    ['yoyo', 'yo-yo'],
    ['3', 'cascade'],
    ['5 ball cascade', 'five-ball-cascade'],
    ['4 count', 'four-count'],
    ['<3 3p|3 3p>', 'two-count'],
  ])('%s finds %s first', (query, expectedId) => {
    expect(searchTricks(catalogEntries, query).tricks[0].id).toBe(expectedId);
  });

  test('every trick is the first result for its name', () => {
    const missedIds = tricksByDifficulty
      .filter(trick => searchTricks(catalogEntries, trick.name).tricks[0] !== trick)
      .map(trick => trick.id);
    expect(missedIds).toEqual([]);
  });

  test('every trick is found by its siteswap', () => {
    const missedIds = tricksByDifficulty
      .filter(trick => !searchTricks([createSearchEntry(trick)], trick.siteswap).tricks[0])
      .map(trick => trick.id);
    expect(missedIds).toEqual([]);
  });

  test('no query throws', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), query => {
        expect(() => searchTricks(catalogEntries, query)).not.toThrow();
      }),
      createRunOptions(300),
    );
  });
});

test.each([
  ['letter case', 'MILLS', 'Mills Mess'],
  ['an accent in the name', 'zoe', 'Zoë'],
  ['an accent in the query', 'zoë', 'Zoe'],
  ['a curly apostrophe in the name', "burke's", 'Burke’s Barrage'],
  ['an apostrophe that the name lacks', 'mill’s', 'Mills Mess'],
  ['an acute accent as an apostrophe', 'burke´s', "Burke's Barrage"],
  ['hyphens', 'two ball', 'Two-ball shower'],
  ['word order', 'mess mills', 'Mills Mess'],
  ['surrounding spaces', '  box ', 'Box'],
  ['full-width letters', 'ｂｏｘ', 'Box'],
  ['letter case in Cyrillic', 'каскад', 'Каскад'],
  ['word boundaries in Japanese', 'メス', 'ミルズメス'],
])('a name matches regardless of %s', (_, query, name) => {
  expect(findNames(query, [createTrick(name), createTrick('Other')])).toEqual([name]);
});

test.each([
  ['a rotation', '144', '441'],
  ['a repetition', '441441', '441'],
  ['a list of throws', '4, 4, 1', '441'],
  ['a repeat count', '55500', '(5^3)(0^2)'],
  ['a repeat count after a space', '333', '(3^ 2)'],
  ['a height in braces with a space', 'b9', '{ 11}9'],
  ['a height in braces', 'b1', '{11}1'],
  ['a juggler number', '<3p|3p>', '<3p2|3p1>'],
  ['a fragment across the end of the period', '1975', '97531'],
])('a siteswap matches %s', (_, query, siteswap) => {
  expect(findNames(query, [createTrick('Trick', siteswap)])).toEqual(['Trick']);
});

test('a siteswap does not match the same throws in another order', () => {
  expect(findNames('741', [createTrick('Trick', '714')])).toEqual([]);
});

test('names rank as exact, exact alias, prefix, word, alias word, then substring', () => {
  const tricks = [
    createTrick('Shoebox'),
    createTrick('441', '441', { aliases: ['Half box'] }),
    createTrick('Double box'),
    createTrick('Box step'),
    createTrick('See-saw', '3', { aliases: ['Box'] }),
    createTrick('Box'),
  ];
  expect(findNames('box', tricks)).toEqual([
    'Box',
    'See-saw',
    'Box step',
    'Double box',
    '441',
    'Shoebox',
  ]);
});

test('a category matches after the names', () => {
  const tricks = [
    createTrick('Lift', '3B', { categoryId: 'bounce' }),
    createTrick('Double bounce'),
  ];
  expect(findNames('bounce', tricks)).toEqual(['Double bounce', 'Lift']);
});

test('"passing" matches any pattern for several jugglers', () => {
  const tricks = [createTrick('Solo'), createTrick('Ultimates', '<3p|3p>')];
  expect(findNames('passing', tricks)).toEqual(['Ultimates']);
});

test('a query can combine a category with a word of the name', () => {
  const tricks = ['Lift', 'Force'].map(name => createTrick(name, '3B', { categoryId: 'bounce' }));
  expect(findNames('bounce force', tricks)).toEqual(['Force']);
});

test('a pattern with normal hands ranks before its variations and longer patterns', () => {
  const tricks = [
    createTrick('Longer', '531441'),
    createTrick('Outside', '441', { handPreset: 'reverse' }),
    createTrick('Plain', '441'),
  ];
  expect(findNames('144', tricks)).toEqual(['Plain', 'Outside', 'Longer']);
});

test.each(['', '   ', "'", '-'])('the query "%s" finds nothing', query => {
  expect(findNames(query, [createTrick('Box')])).toEqual([]);
});

test('a valid siteswap is returned in cleaned notation', () => {
  expect(searchTricks([], '5, 3, 1').pattern?.notation).toBe('531');
});

test('an invalid siteswap is not returned', () => {
  expect(searchTricks([], '532').pattern).toBeUndefined();
});
