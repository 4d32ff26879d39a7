import { formatLimit, MAX_PASTED_LENGTH } from '../notation/limits';
import { parseBareSiteswap } from './parseBareSiteswap';
import {
  containsJugglingLabText,
  parseJugglingLabText,
  startsWithJugglingLabText,
} from './parseJugglingLabText';
import { containsLabelledTrick, parseLabelledText } from './parseLabelledText';
import { createFailure } from './results';
import type { SharedTextResult } from './types';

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
