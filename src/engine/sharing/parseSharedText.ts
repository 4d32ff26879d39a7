import { formatLimit, MAX_PASTED_LENGTH } from '../notation/limits';
import {
  containsJugglingLabText,
  parseJugglingLabText,
  startsWithJugglingLabText,
} from './parseJugglingLabText';
import { containsLabelledTrick, parseLabelledText } from './parseLabelledText';
import { createFailure, createResult } from './results';
import type { SharedTextResult } from './types';

const NO_TRICK_MESSAGE =
  'No trick was found in that text. Copy a shared trick, a siteswap or a Juggling Lab link.';

function parseBareSiteswap(text: string): SharedTextResult {
  const value = text.trim();
  // Letters are heights, so some sentences and lists of patterns would pass validation.
  const isProse = /[\r\n]/.test(value) || /[a-z]{3}\s|\s[a-z]{3}/i.test(value);
  if (isProse) {
    return createFailure(NO_TRICK_MESSAGE);
  }
  const result = createResult([value], { handPreset: 'normal' }, []);
  return result.isValid || /^[([<{]*\d/.test(value) ? result : createFailure(NO_TRICK_MESSAGE);
}

/** True when `text` is a shared message, Juggling Lab text or a link, whether readable or not. */
export function containsSharedText(text: string): boolean {
  const leadingText = text.slice(0, MAX_PASTED_LENGTH);
  return containsLabelledTrick(leadingText) || containsJugglingLabText(leadingText);
}

/** Reads the first trick in a shared message, Juggling Lab text or link, or a bare siteswap. */
export function parseSharedText(text: string): SharedTextResult {
  if (text.length > MAX_PASTED_LENGTH) {
    const limit = formatLimit(MAX_PASTED_LENGTH);
    return createFailure(`Pasted text can be at most ${limit} characters long.`);
  }
  // A trick name can contain either format, so the format that starts the text takes precedence.
  return (
    (startsWithJugglingLabText(text) ? undefined : parseLabelledText(text)) ??
    parseJugglingLabText(text) ??
    parseBareSiteswap(text)
  );
}
