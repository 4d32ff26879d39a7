import fc from 'fast-check';
import { analyzeSiteswap } from '../../../src/engine/notation/analyzeSiteswap';
import { formatPattern } from '../../../src/engine/notation/formatPattern';
import { getNotationLines } from '../../../src/engine/notation/getNotationLines';
import { suggestSiteswaps } from '../../../src/engine/notation/suggestSiteswaps';
import { getPattern, hasRangesInside, PROPERTY_OPTIONS } from '../../support/notationHelpers';

function listIndices(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

function createPermutation(length: number): fc.Arbitrary<number[]> {
  return fc.shuffledSubarray(listIndices(length), { minLength: length });
}

const vanillaHeights = fc
  .integer({ min: 1, max: 12 })
  .chain(period =>
    fc
      .tuple(
        createPermutation(period),
        fc.array(fc.nat(3), { minLength: period, maxLength: period }),
      )
      .map(([landings, lapCounts]) =>
        landings.map(
          (landing, beat) => ((landing - beat + period) % period) + lapCounts[beat] * period,
        ),
      ),
  );

/** Synchronous passing with multiplexes: each layer permutes the (juggler, pair, hand) slots. */
const passingNotation = fc
  .record({
    jugglerCount: fc.integer({ min: 1, max: 4 }),
    pairCount: fc.integer({ min: 1, max: 3 }),
  })
  .chain(({ jugglerCount, pairCount }) =>
    fc
      .tuple(
        fc.array(createPermutation(jugglerCount * pairCount * 2), { minLength: 1, maxLength: 2 }),
        fc.constantFrom('', 'T', 'B', 'BBHF'),
      )
      .map(([layers, modifier]) => {
        const writeThrow = (source: number, target: number): string => {
          const pairOffset = Math.floor(target / 2) - Math.floor(source / 2);
          const height = 2 * (((pairOffset % pairCount) + pairCount) % pairCount || pairCount);
          const jugglerNumber = Math.floor(target / 2 / pairCount) + 1;
          return `${height}${source % 2 === target % 2 ? '' : 'x'}p${jugglerNumber}${modifier}`;
        };
        const writeHand = (slot: number): string =>
          `[${layers.map(layer => writeThrow(slot, layer[slot])).join(' ')}]`;
        const writeJuggler = (jugglerIndex: number): string =>
          listIndices(pairCount)
            .map(pairIndex => (jugglerIndex * pairCount + pairIndex) * 2)
            .map(slot => `(${writeHand(slot)},${writeHand(slot + 1)})`)
            .join('');
        return `<${listIndices(jugglerCount).map(writeJuggler).join('|')}>`;
      }),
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

function writeHeights(heights: number[]): string {
  return heights.map(height => `{${height}}`).join('');
}

function expectRoundTrip(text: string): void {
  const pattern = getPattern(text);
  const notation = formatPattern(pattern);
  expect(getPattern(notation)).toEqual({ ...pattern, notation });
}

test('a pattern built from a permutation of beats is valid, with the average as its prop count', () => {
  fc.assert(
    fc.property(vanillaHeights, heights => {
      const heightSum = heights.reduce((sum, height) => sum + height);
      expect(getPattern(writeHeights(heights)).balls).toBe(heightSum / heights.length);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a passing pattern built from permutations of hands is valid', () => {
  fc.assert(
    fc.property(passingNotation, text => analyzeSiteswap(text).isValid),
    PROPERTY_OPTIONS,
  );
});

test('a vanilla pattern is valid exactly when its landing beats are distinct', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(9), { minLength: 1, maxLength: 5 }), heights => {
      const landings = new Set(heights.map((height, beat) => (beat + height) % heights.length));
      expect(analyzeSiteswap(heights.join('')).isValid).toBe(landings.size === heights.length);
    }),
    PROPERTY_OPTIONS,
  );
});

test('printing and parsing round-trips for generated patterns', () => {
  const texts = fc.oneof(vanillaHeights.map(writeHeights), passingNotation);
  fc.assert(fc.property(texts, expectRoundTrip), PROPERTY_OPTIONS);
});

test('printing and parsing round-trips for random text that is valid', () => {
  const validText = notationLikeText.filter(text => analyzeSiteswap(text).isValid);
  fc.assert(fc.property(validText, expectRoundTrip), { ...PROPERTY_OPTIONS, numRuns: 1500 });
});

test('cleaned notation is a fixed point of cleaning', () => {
  const validText = notationLikeText.filter(text => analyzeSiteswap(text).isValid);
  fc.assert(
    fc.property(validText, text => {
      expect(getPattern(getPattern(text).notation)).toEqual(getPattern(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test('the tokens of each notation line cover the period', () => {
  fc.assert(
    fc.property(passingNotation, text => {
      const pattern = getPattern(text);
      const beatCounts = getNotationLines(pattern).map(tokens =>
        tokens.reduce((sum, token) => sum + token.beatCount, 0),
      );
      expect(beatCounts).toEqual(Array(pattern.jugglers).fill(pattern.period));
    }),
    PROPERTY_OPTIONS,
  );
});

test('arbitrary text never throws, and errors mark characters of that text', () => {
  fc.assert(
    fc.property(arbitraryText, text => {
      const analysis = analyzeSiteswap(text);
      return analysis.isValid || hasRangesInside(text, analysis.error);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 5000 },
  );
});

test('arbitrary text gets at most three suggestions, all valid', () => {
  fc.assert(
    fc.property(arbitraryText, text => {
      const suggestions = suggestSiteswaps(text);
      return suggestions.length <= 3 && suggestions.every(value => analyzeSiteswap(value).isValid);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 1000 },
  );
});
