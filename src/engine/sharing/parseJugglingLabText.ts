// Reads Juggling Lab's `pattern=531;hands=...` settings, as plain text or as the query of a link.

import type { Movement } from '../../types/trick';
import { listSiteswapReadings, removeProseAfterCoordinates } from './removeProse';
import { createFailure, createResult, SEVERAL_TRICKS_WARNING } from './results';
import type { SharedTextResult } from './types';

/** Captures any opening delimiter, and the query. */
const LINK = /([(<"]?)(?:https?:\/\/)?(?:www\.)?jugglinglab\.org\/anim\/?\?([^\s#"]*)/gi;
const CLOSING_DELIMITER = /[)>][.,!?]?$/;
const PATTERN_KEY = /\b(?:pattern|hss|jml)\s?=/i;
const LEADING_SETTING = /^\s*(?:[a-z]+\s?=|\S*jugglinglab\.org)/i;
/** A value ends at a semicolon, a line break, or a space before the next key. */
const SETTING = /\b([a-z][a-z_]{0,30})\s?=([^;\r\n]*?)(?=[;\r\n]|$|\s[a-z]{1,30}=)/gi;
const SUPPORTED_KEYS = ['pattern', 'title', 'hands', 'body'];
/** These change what the pattern is, so ignoring them would animate a different trick. */
const MESSAGES_BY_UNSUPPORTED_KEY = {
  hss: 'That pattern uses a hand siteswap (hss=), which Throwlight cannot show.',
  jml: 'That pattern is written in JML (jml=), which Throwlight cannot show.',
};
const MAX_NAMED_KEY_COUNT = 8;

function readMovement(settings: Map<string, string>): Movement {
  const customHands = ['hands', 'body']
    .filter(key => settings.get(key))
    .map(key => removeProseAfterCoordinates(`${key}=${settings.get(key)}`))
    .join(';');
  return customHands ? { handPreset: 'custom', customHands } : { handPreset: 'normal' };
}

function parseSettings(text: string, hasMoreTricks: boolean): SharedTextResult {
  const settings = new Map<string, string>();
  const matches = Array.from(text.matchAll(SETTING));
  for (const [, key, value] of matches) {
    // A repeated key belongs to the next trick.
    if (settings.has(key.toLowerCase())) {
      break;
    }
    settings.set(key.toLowerCase(), value.trim());
  }
  const unsupportedEntry = Object.entries(MESSAGES_BY_UNSUPPORTED_KEY).find(([key]) =>
    settings.has(key),
  );
  if (unsupportedEntry) {
    return createFailure(unsupportedEntry[1]);
  }
  const warnings: string[] = [];
  if (hasMoreTricks || matches.filter(([, key]) => /^pattern$/i.test(key)).length > 1) {
    warnings.push(SEVERAL_TRICKS_WARNING);
  }
  const skippedKeys = Array.from(settings.keys()).filter(key => !SUPPORTED_KEYS.includes(key));
  if (skippedKeys.length > 0) {
    warnings.push(`Settings skipped: ${skippedKeys.slice(0, MAX_NAMED_KEY_COUNT).join(', ')}.`);
  }
  const name = settings.get('title');
  const movement = readMovement(settings);
  const readings = listSiteswapReadings(settings.get('pattern') ?? '');
  return createResult(readings, name ? { name, ...movement } : movement, warnings);
}

/** Returns undefined when the percent-encoding is malformed. */
function decodeQuery(query: string): string | undefined {
  try {
    return decodeURIComponent(query.replace(/&(?=\w+=)/g, ';').replace(/\+/g, ' '));
  } catch {
    return undefined;
  }
}

function parseLink(
  [, openingDelimiter, query]: RegExpMatchArray,
  hasMoreLinks: boolean,
): SharedTextResult {
  const isBracketed = openingDelimiter === '(' || openingDelimiter === '<';
  const settingsText = decodeQuery(isBracketed ? query.replace(CLOSING_DELIMITER, '') : query);
  if (settingsText === undefined) {
    return createFailure('That link is damaged or cut short. Copy the whole link and try again.');
  }
  // A link can omit the first key, as in `anim?531`.
  const hasLeadingKey = /^[^;]*=/.test(settingsText);
  return parseSettings(hasLeadingKey ? settingsText : `pattern=${settingsText}`, hasMoreLinks);
}

export function containsJugglingLabText(text: string): boolean {
  return text.search(LINK) >= 0 || PATTERN_KEY.test(text);
}

export function startsWithJugglingLabText(text: string): boolean {
  return LEADING_SETTING.test(text) && containsJugglingLabText(text.trim().split(/[\r\n]/)[0]);
}

/** Returns undefined when `text` has neither a Juggling Lab link nor its `pattern=` settings. */
export function parseJugglingLabText(text: string): SharedTextResult | undefined {
  const links = Array.from(text.matchAll(LINK));
  if (links.length > 0) {
    // Mail apps write a link twice, as its text and as its target.
    const queries = new Set(links.map(([, , query]) => query.replace(CLOSING_DELIMITER, '')));
    return parseLink(links[0], queries.size > 1);
  }
  return PATTERN_KEY.test(text) ? parseSettings(text, false) : undefined;
}
