import fc from 'fast-check';
import { analyzeSiteswap } from '../../../src/engine/notation/analyzeSiteswap';
import { getNotationLines } from '../../../src/engine/notation/getNotationLines';
import { suggestSiteswaps } from '../../../src/engine/notation/suggestSiteswaps';
import { createRunOptions } from '../../support/createRunOptions';
import { expectRoundTrip, getPattern, hasRangesInside } from '../../support/notationHelpers';
import { anySiteswapArbitrary } from '../../support/randomTricks';

function createPermutation(length: number): fc.Arbitrary<number[]> {
  const indices = Array.from({ length }, (_, index) => index);
  return fc.shuffledSubarray(indices, { minLength: length });
}

const vanillaHeights = fc
  .integer({ min: 1, max: 12 })
  .chain(period =>
    fc
      .tuple(
        createPermutation(period),
        fc.array(fc.nat(3), { minLength: period, maxLength: period }),
      )
      .map(([landings, periodCounts]) =>
        landings.map(
          (landing, beat) => ((landing - beat + period) % period) + periodCounts[beat] * period,
        ),
      ),
  );

const notationLikeText = fc.string({
  unit: fc.constantFrom(
    ...'0122334xxpBFHLRT()[]<>|,!*^ {}-³',
    '(4,2x)',
    '(2,2)!',
    '^2)',
    '<3p|3p>',
  ),
  maxLength: 8,
});
const arbitraryText = fc.oneof(notationLikeText, fc.string({ unit: 'binary' }));

function formatHeights(heights: number[]): string {
  return heights.map(height => `{${height}}`).join('');
}

test('a pattern built from a permutation of beats is valid, with the average as its prop count', () => {
  fc.assert(
    fc.property(vanillaHeights, heights => {
      const heightSum = heights.reduce((sum, height) => sum + height);
      expect(getPattern(formatHeights(heights)).balls).toBe(heightSum / heights.length);
    }),
    createRunOptions(300),
  );
});

test('a pattern of any family that is built from a permutation of turns is valid', () => {
  fc.assert(
    fc.property(anySiteswapArbitrary, text => analyzeSiteswap(text).isValid),
    createRunOptions(300),
  );
});

test('a vanilla pattern is valid exactly when its landing beats are distinct', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(9), { minLength: 1, maxLength: 5 }), heights => {
      const landings = new Set(heights.map((height, beat) => (beat + height) % heights.length));
      expect(analyzeSiteswap(heights.join('')).isValid).toBe(landings.size === heights.length);
    }),
    createRunOptions(300),
  );
});

test('formatting and parsing round-trips for generated patterns', () => {
  const texts = fc.oneof(vanillaHeights.map(formatHeights), anySiteswapArbitrary);
  fc.assert(fc.property(texts, expectRoundTrip), createRunOptions(300));
});

test('formatting and parsing round-trips for random text that is valid', () => {
  const validText = notationLikeText.filter(text => analyzeSiteswap(text).isValid);
  fc.assert(fc.property(validText, expectRoundTrip), createRunOptions(1500));
});

test('normalisation is idempotent', () => {
  const validText = notationLikeText.filter(text => analyzeSiteswap(text).isValid);
  fc.assert(
    fc.property(validText, text => {
      expect(getPattern(getPattern(text).notation)).toEqual(getPattern(text));
    }),
    createRunOptions(300),
  );
});

test('the tokens of each notation line cover the period', () => {
  fc.assert(
    fc.property(anySiteswapArbitrary, text => {
      const pattern = getPattern(text);
      const beatCounts = getNotationLines(pattern).map(tokens =>
        tokens.reduce((sum, token) => sum + token.beatCount, 0),
      );
      expect(beatCounts).toEqual(Array(pattern.jugglers).fill(pattern.period));
    }),
    createRunOptions(300),
  );
});

test('arbitrary text never throws, and errors mark characters of that text', () => {
  fc.assert(
    fc.property(arbitraryText, text => {
      const analysis = analyzeSiteswap(text);
      return analysis.isValid || hasRangesInside(text, analysis.error);
    }),
    createRunOptions(5000),
  );
});

test('arbitrary text gets at most three suggestions, all valid', () => {
  fc.assert(
    fc.property(arbitraryText, text => {
      const suggestions = suggestSiteswaps(text);
      return suggestions.length <= 3 && suggestions.every(value => analyzeSiteswap(value).isValid);
    }),
    createRunOptions(1000),
  );
});
