import { analyzeSiteswap } from '../notation/analyzeSiteswap';
import type { SharedTextResult, SharedTrick } from './types';

export const SEVERAL_TRICKS_WARNING = 'That text holds several tricks. The first one was read.';

const MAX_QUOTED_LENGTH = 24;

export function createFailure(message: string): SharedTextResult {
  return { isValid: false, error: { message } };
}

export function quoteValue(value: string): string {
  const characters = Array.from(value);
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_QUOTED_LENGTH).join('')}${ellipsis}”`;
}

/** Completes `fields` with the first valid element of `siteswapReadings`, in cleaned notation. */
export function createResult(
  siteswapReadings: string[],
  fields: Omit<SharedTrick, 'siteswap'>,
  warnings: string[],
): SharedTextResult {
  const analyses = siteswapReadings.map(analyzeSiteswap);
  const analysis = analyses.find(({ isValid }) => isValid) ?? analyses[0];
  if (analysis.isValid) {
    return { isValid: true, trick: { ...fields, siteswap: analysis.pattern.notation }, warnings };
  }
  return createFailure(
    analysis.error.code === 'empty'
      ? 'The siteswap is missing from that text.'
      : `${quoteValue(siteswapReadings[0])} is not a valid siteswap. ${analysis.error.message}`,
  );
}
