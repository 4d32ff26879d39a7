import { expandSyntaxTree } from './expandSyntaxTree';
import { findCollision } from './findCollision';
import { formatLimit, MAX_PROP_COUNT, MAX_SITESWAP_LENGTH } from './limits';
import { normalizeSiteswap } from './normalizeSiteswap';
import { mapErrorToSource } from './normalizeText';
import { catchParseError, throwLimitError } from './ParseError';
import { parseSiteswap } from './parseSiteswap';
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
    const message = `A siteswap can be at most ${formatLimit(MAX_SITESWAP_LENGTH)} characters long.`;
    const ranges = [{ start: MAX_SITESWAP_LENGTH, end: text.length }];
    return { isValid: false, error: { code: 'limit', message, ranges } };
  }
  const normalized = normalizeSiteswap(text);
  if (normalized.text === '') {
    const message = 'Type a siteswap, such as 531.';
    return { isValid: false, error: { code: 'empty', message, ranges: [] } };
  }
  const analysis = catchParseError(validateNotation, normalized.text);
  return analysis.isValid
    ? analysis
    : { isValid: false, error: mapErrorToSource(analysis.error, normalized) };
}
