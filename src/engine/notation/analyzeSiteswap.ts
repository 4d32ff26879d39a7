// Typed text -> cleaned notation -> syntax tree -> throws by beat -> the average and collision
// tests. The tree has the totals after `*` and `^`, so oversized patterns are refused before
// expansion.

import { MAX_PROP_COUNT, MAX_SITESWAP_LENGTH } from './limits';
import { normalizeSiteswap } from './normalizeSiteswap';
import { createLengthFailure, runParser, throwLimitError } from './ParseError';
import { expandSyntaxTree } from './siteswap/expandSyntaxTree';
import { findCollision } from './siteswap/findCollision';
import { parseSiteswap } from './siteswap/parseSiteswap';
import type { SiteswapAnalysis, SiteswapError } from './types';

function createAverageError(heightSum: number, period: number, text: string): SiteswapError {
  // Above 100 beats, two decimals could round the average to an integer.
  const average = Number((heightSum / period).toFixed(period > 100 ? 3 : 2));
  return {
    code: 'average',
    message: `The average is not an integer: ${heightSum} ÷ ${period} = ${average}.`,
    ranges: [{ start: 0, end: text.length }],
  };
}

function validateNotation(notation: string): SiteswapAnalysis {
  const tree = parseSiteswap(notation);
  const { heightSum, beatCount: period } = tree.root;
  const balls = heightSum / period;
  if (balls > MAX_PROP_COUNT) {
    throwLimitError(`A pattern can have at most ${MAX_PROP_COUNT} props.`, 0, notation.length);
  }
  const expansion = expandSyntaxTree(tree);
  const error =
    heightSum % period === 0
      ? findCollision(expansion, notation)
      : createAverageError(heightSum, period, notation);
  if (error) {
    return { isValid: false, error };
  }
  const { jugglers, beats, swapsHandsOnRepeat } = expansion;
  return {
    isValid: true,
    pattern: { jugglers, period, balls, beats, swapsHandsOnRepeat, notation },
  };
}

/** Parses and validates `text` as typed. Error ranges index `text`. */
export function analyzeSiteswap(text: string): SiteswapAnalysis {
  if (text.length > MAX_SITESWAP_LENGTH) {
    return createLengthFailure('A siteswap', text, MAX_SITESWAP_LENGTH);
  }
  const normalized = normalizeSiteswap(text);
  if (normalized.text === '') {
    const message = 'Type a siteswap, such as 531.';
    return { isValid: false, error: { code: 'empty', message, ranges: [] } };
  }
  return runParser(validateNotation, normalized);
}
