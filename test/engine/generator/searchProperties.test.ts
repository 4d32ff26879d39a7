import fc from 'fast-check';
import { analyzeSiteswap } from '../../../src/engine/notation/analyzeSiteswap';
import { listSiteswaps } from '../../support/generatorHelpers';
import {
  enumeratePatterns,
  getCanonicalKey,
  isInGroundState,
  meetsSettings,
  passesThroughGroundState,
  readTosses,
  type Settings,
} from './bruteForce';

type Flags = Pick<Settings, 'sync' | 'multiplex' | 'groundOnly'>;
type Maxima = Pick<Settings, 'balls' | 'maxThrow' | 'period'>;

const FLAG_COMBINATIONS: Flags[] = [false, true].flatMap(sync =>
  [false, true].flatMap(multiplex =>
    [false, true].map(groundOnly => ({ sync, multiplex, groundOnly })),
  ),
);

function sampleSettings(flags: Flags, jugglers: number, maxima: Maxima, count: number): Settings[] {
  const arbitrary = fc.record({
    balls: fc.integer({ min: 1, max: maxima.balls }),
    maxThrow: fc.integer({ min: 1, max: maxima.maxThrow }),
    period: fc.integer({ min: 1, max: maxima.period }),
    excludedHeights: fc.array(fc.integer({ min: 0, max: maxima.maxThrow }), { maxLength: 2 }),
  });
  return fc.sample(arbitrary, { seed: jugglers, numRuns: count, unbiased: true }).map(sample => ({
    ...sample,
    ...flags,
    jugglers,
    period: flags.sync ? 2 * Math.ceil(sample.period / 2) : sample.period,
  }));
}

function runSearch(settings: Settings, limit: number): string[] {
  return listSiteswaps({ ...settings, excluded: settings.excludedHeights.join(' '), limit });
}

describe.each(FLAG_COMBINATIONS)('agreement with the brute force for %j', flags => {
  test.each([
    [1, { balls: 5, maxThrow: 8, period: 6 }],
    [2, { balls: 6, maxThrow: 5, period: 4 }],
    [3, { balls: 5, maxThrow: 4, period: 3 }],
    [4, { balls: 5, maxThrow: 4, period: 2 }],
  ])('with %i jugglers', (jugglers, maxima) => {
    let comparedCount = 0;
    for (const settings of sampleSettings(flags, jugglers, maxima, 25)) {
      const expectedKeys = enumeratePatterns(settings, 100000);
      if (expectedKeys !== undefined) {
        const keys = runSearch(settings, Infinity)
          .map(siteswap => getCanonicalKey(readTosses(siteswap, settings), settings))
          .sort();
        expect({ settings, keys }).toEqual({ settings, keys: expectedKeys });
        comparedCount++;
      }
    }
    expect(comparedCount).toBeGreaterThanOrEqual(10);
  });
});

describe("across the form's whole range", () => {
  const searches = FLAG_COMBINATIONS.flatMap(flags =>
    [1, 2, 3, 4].flatMap(jugglers =>
      sampleSettings(flags, jugglers, { balls: 12, maxThrow: 15, period: 12 }, 4),
    ),
  ).map(settings => ({ settings, siteswaps: runSearch(settings, 15) }));
  const results = searches.flatMap(({ settings, siteswaps }) =>
    siteswaps.map(siteswap => ({ settings, siteswap, tosses: readTosses(siteswap, settings) })),
  );
  const getHighestThrow = (tosses: { height: number }[]) =>
    Math.max(...tosses.map(toss => toss.height));

  test('every result parses back to itself, with the requested props and jugglers', () => {
    expect(results.length).toBeGreaterThan(1000);
    for (const { settings, siteswap } of results) {
      expect(analyzeSiteswap(siteswap)).toMatchObject({
        pattern: { notation: siteswap, balls: settings.balls, jugglers: settings.jugglers },
      });
    }
  });

  test('every result meets its settings', () => {
    expect(results.filter(({ tosses, settings }) => !meetsSettings(tosses, settings))).toEqual([]);
  });

  test('a result starts in the ground state, or else with its highest throw', () => {
    const isWrittenCorrectly = ({ tosses, settings }: (typeof results)[number]) =>
      passesThroughGroundState(tosses, settings)
        ? isInGroundState(tosses, settings, 0)
        : tosses[0].beat + tosses[0].fromHand === 0 && tosses[0].height === getHighestThrow(tosses);
    expect(results.filter(result => !isWrittenCorrectly(result))).toEqual([]);
  });

  test('no pattern appears twice', () => {
    for (const { settings, siteswaps } of searches) {
      const keys = siteswaps.map(text => getCanonicalKey(readTosses(text, settings), settings));
      expect(new Set(keys).size).toBe(siteswaps.length);
    }
  });

  test('the highest throw never decreases from one result to the next', () => {
    for (const { settings, siteswaps } of searches) {
      const heights = siteswaps.map(text => getHighestThrow(readTosses(text, settings)));
      expect(heights).toEqual([...heights].sort((left, right) => left - right));
    }
  });
});
