import { createPatternSearch } from '../../../src/engine/generator/createPatternSearch';
import { collectSteps, createPrefs, listSiteswaps } from '../../support/generatorHelpers';

describe('totals', () => {
  test.each([
    [{ balls: 3, maxThrow: 5, period: 3 }, 6],
    [{ balls: 5, maxThrow: 7, period: 5 }, 39],
    [{ balls: 3, maxThrow: 9, period: 6 }, 430],
    [{ balls: 5, maxThrow: 9, period: 7 }, 2999],
    [{ balls: 12, maxThrow: 13, period: 12 }, 351],
    [{ balls: 7, maxThrow: 5, period: 3 }, 0],
    [{ balls: 5, maxThrow: 9, period: 7, groundOnly: true }, 1853],
    [{ balls: 5, maxThrow: 9, period: 8, excluded: '0 1 2' }, 429],
    [{ balls: 4, maxThrow: 9, period: 9, excluded: '0 2 4 6 8' }, 0],
    [{ balls: 3, maxThrow: 4, period: 4, sync: true }, 8],
    [{ balls: 4, maxThrow: 6, period: 4, sync: true }, 25],
    [{ balls: 5, maxThrow: 8, period: 6, sync: true }, 464],
    [{ balls: 4, maxThrow: 8, period: 6, sync: true, groundOnly: true }, 244],
    [{ balls: 4, maxThrow: 5, period: 3, multiplex: true }, 27],
    [{ balls: 5, maxThrow: 7, period: 5, multiplex: true }, 1532],
    [{ balls: 6, maxThrow: 4, period: 3, jugglers: 2 }, 201],
    [{ balls: 9, maxThrow: 4, period: 2, jugglers: 3 }, 573],
    [{ balls: 12, maxThrow: 4, period: 1, jugglers: 4 }, 9],
  ])('%j has %i patterns', (prefs, expectedCount) => {
    expect(listSiteswaps(prefs)).toHaveLength(expectedCount);
  });
});

describe('written form', () => {
  test('empty preferences list the three-ball patterns of period 3 up to height 5, in order', () => {
    expect(listSiteswaps({})).toEqual(['3', '423', '441', '504', '522', '531']);
  });

  test('a ground-state pattern starts in the ground state even when its highest throw is later', () => {
    expect(listSiteswaps({ period: 5 })).toContain('45141');
  });

  test('of several ground-state rotations, the one with the highest throws first is written', () => {
    expect(listSiteswaps({ period: 5 }).filter(text => '4233342333'.includes(text))).toEqual([
      '3',
      '42333',
    ]);
  });

  test('flags the results that pass through the ground state, which of the defaults 504 does not', () => {
    const [step] = collectSteps({});
    expect(step.siteswaps.filter((_, index) => !step.groundStateFlags[index])).toEqual(['504']);
  });

  test('heights above 9 are letters', () => {
    expect(listSiteswaps({ balls: 12, maxThrow: 13, period: 2 })).toEqual(['c', 'db']);
  });

  test('a synchronous pattern that repeats with hands swapped ends in a star', () => {
    expect(listSiteswaps({ maxThrow: 4, period: 4, sync: true })).toContain('(4,2x)*');
  });

  test('an odd synchronous period is rounded up', () => {
    expect(listSiteswaps({ period: 3, sync: true })).toEqual(
      listSiteswaps({ period: 4, sync: true }),
    );
  });

  test('passing patterns have spaces between throws and no x', () => {
    expect(listSiteswaps({ balls: 6, maxThrow: 3, jugglers: 2 })).toEqual([
      '<3p 3 3|3p 3 3>',
      '<3p 3p 3|3p 3p 3>',
      '<3p|3p>',
    ]);
  });

  test('passes name their target when there are more than two jugglers', () => {
    expect(listSiteswaps({ balls: 9, maxThrow: 3, period: 1, jugglers: 3 })).toEqual([
      '<3p3|3p1|3p2>',
    ]);
  });

  test('a ground-state pattern may multiplex a held 2 with a 1', () => {
    expect(
      listSiteswaps({ balls: 2, maxThrow: 2, period: 2, multiplex: true, groundOnly: true }),
    ).toEqual(['1[21]']);
  });
});

describe('steps', () => {
  const LARGE_SEARCH = { balls: 5, maxThrow: 15, period: 12 };

  test('stops at 100 results when the limit is empty', () => {
    expect(collectSteps(LARGE_SEARCH).flatMap(step => step.siteswaps)).toHaveLength(100);
  });

  test('a limit gives a prefix of the full list', () => {
    const prefs = { balls: 5, maxThrow: 7, period: 5 };
    expect(listSiteswaps({ ...prefs, limit: 7 })).toEqual(listSiteswaps(prefs).slice(0, 7));
  });

  test('a step of an unlimited search returns after a bounded number of results', () => {
    const step = createPatternSearch(createPrefs({ ...LARGE_SEARCH, limit: Infinity })).runStep();
    expect(step.isDone).toBe(false);
    expect(step.siteswaps.length).toBeLessThan(500);
  });

  test('progress is monotonic and ends at 1', () => {
    const progressValues = collectSteps({ balls: 5, maxThrow: 9, period: 7, limit: Infinity }).map(
      step => step.progress,
    );
    expect(new Set(progressValues).size).toBeGreaterThan(20);
    expect(progressValues).toEqual([...progressValues].sort((left, right) => left - right));
    expect(progressValues.at(-1)).toBe(1);
  });

  test('progress stays below 1 when the limit stops the search', () => {
    expect(collectSteps(LARGE_SEARCH).at(-1)?.progress).toBeLessThan(1);
  });

  test('a step after the end returns no results and is done', () => {
    const search = createPatternSearch(createPrefs());
    search.runStep();
    expect(search.runStep()).toMatchObject({ siteswaps: [], progress: 1, isDone: true });
  });
});
