// Reads a siteswap that has no label. Letters are heights, so many words and sentences would pass
// validation, and only text that looks like notation is tried.

import { parseCoordinates } from '../notation/parseCoordinates';
import { TRAILING_PUNCTUATION } from './removeProse';
import { createFailure, createResult } from './results';
import type { SharedTextResult } from './types';

const NO_TRICK_MESSAGE =
  'No trick was found in that text. Copy a shared trick, a siteswap or a Juggling Lab link.';

const LEADING_QUOTES = /^["“‘'`]+/;
const WORD_BESIDE_SPACE = /[a-z]{3}\s|\s[a-z]{3}/i;
/** A run of `<..|..>` groups or of `(..,..)` pairs, which prose does not contain by accident. */
const BRACKETED_PATTERN = /(?:(?:<[^<|>]*\|[^<>]*> ?)+|(?:\([^(),]*,[^(),]*\)!? ?)+)\*?/;

function isProse(text: string): boolean {
  // Without a digit or a bracket, only heights up to f are more probable than a word such as "ok".
  const isWord = /^[a-z ]+$/i.test(text) && /[g-z]/i.test(text);
  return isWord || /[\r\n]/.test(text) || WORD_BESIDE_SPACE.test(text);
}

/**
 * A digit elsewhere in `prose` could be a further throw or pattern, so then nothing is returned.
 */
function findBracketedPattern(prose: string): string | undefined {
  const pattern = BRACKETED_PATTERN.exec(prose)?.[0];
  const isOnlyNotation = pattern && /\d/.test(pattern) && !/\d/.test(prose.replace(pattern, ''));
  return isOnlyNotation ? pattern.trim() : undefined;
}

export function parseBareSiteswap(text: string): SharedTextResult {
  const value = text.trim().replace(LEADING_QUOTES, '').replace(TRAILING_PUNCTUATION, '');
  const notation = isProse(value) ? findBracketedPattern(value) : value;
  // Without their full stop, coordinates such as `(40)(40).` can be a valid siteswap.
  if (notation === undefined || parseCoordinates(text).isValid) {
    return createFailure(NO_TRICK_MESSAGE);
  }
  const result = createResult([notation], { handPreset: 'normal' }, []);
  const startsLikeNotation = /^[([<{]*\d/.test(notation);
  return result.isValid || startsLikeNotation ? result : createFailure(NO_TRICK_MESSAGE);
}
