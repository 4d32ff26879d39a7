import { analyzeSiteswap } from '../../engine/notation/analyzeSiteswap';
import type { ParsedPattern } from '../../engine/notation/types';
import { getPatternKey } from '../../engine/practice/getPatternKey';

const DIGIT_HEIGHTS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

/**
 * Returns a predicate that is true for each spelling, rotation and mirror image of `pattern`.
 * Only text with the pattern's single-digit heights and no others, and with several jugglers only if
 * the pattern has them, is parsed, which keeps a search of thousands of tricks within one frame.
 */
export function createPatternMatcher(pattern: ParsedPattern): (siteswap: string) => boolean {
  const heights = new Set(pattern.beats.flat().map(toss => toss.height));
  const presentDigits = DIGIT_HEIGHTS.filter(height => heights.has(height)).map(String);
  const absentDigits = DIGIT_HEIGHTS.filter(height => !heights.has(height)).join('');
  // Digits after `p`, `^` or `{` are a juggler, a repeat count or part of a larger height.
  const absentHeight = new RegExp(`[${absentDigits}](?<!(?:p|[{^] ?)\\d+)`);
  const isSolo = pattern.jugglers === 1;
  const patternKey = getPatternKey(pattern);
  const resultsBySiteswap = new Map<string, boolean>();

  function hasSameKey(siteswap: string): boolean {
    const analysis = analyzeSiteswap(siteswap);
    return (
      analysis.isValid &&
      analysis.pattern.balls === pattern.balls &&
      getPatternKey(analysis.pattern) === patternKey
    );
  }

  return siteswap => {
    if (
      absentHeight.test(siteswap) ||
      siteswap.includes('|') === isSolo ||
      !presentDigits.every(digit => siteswap.includes(digit))
    ) {
      return false;
    }
    const isMatch = resultsBySiteswap.get(siteswap) ?? hasSameKey(siteswap);
    resultsBySiteswap.set(siteswap, isMatch);
    return isMatch;
  };
}
