import { analyzeSiteswap } from '../notation/analyzeSiteswap';
import { parseCoordinates } from '../notation/parseCoordinates';
import type { SharedTextResult, SharedTrick } from './types';

export const SEVERAL_TRICKS_WARNING = 'That text holds several tricks. The first one was read.';

const MAX_QUOTED_LENGTH = 24;
/** A word of prose, or a character that notation never has, after a space. */
const PROSE_START = /\s(?:[a-z'’]{2,}(?![^\s.,!?:])|[^\w\s()[\]{}<>|,!*^/])/i;
const TRAILING_PUNCTUATION = /(?:[.,;?"”’']|(?<!\))!){1,4}$/;

export function createFailure(message: string): SharedTextResult {
  return { isValid: false, error: { message } };
}

export function quoteValue(value: string): string {
  const characters = Array.from(value);
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_QUOTED_LENGTH).join('')}${ellipsis}”`;
}

/**
 * Returns readings of a siteswap that the rest of a sentence may follow, most probable first.
 * The prose is cut first because letters are heights: `531 is` happens to be a valid pattern.
 */
export function listSiteswapReadings(value: string): string[] {
  const proseIndex = /^\S*\d/.test(value) ? value.search(PROSE_START) : -1;
  const notation = proseIndex < 0 ? value : value.slice(0, proseIndex);
  return [notation.replace(TRAILING_PUNCTUATION, ''), value];
}

/** Removes prose after valid coordinates. Invalid coordinates stay whole for the Editor to mark. */
export function removeProseAfterCoordinates(value: string): string {
  const match = /^(.*\d ?\)[-.)>}^\d]*)[\s"”](?!.*\(-?\d)/.exec(value);
  const hasProse = match && !parseCoordinates(value).isValid && parseCoordinates(match[1]).isValid;
  return hasProse ? match[1] : value;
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
