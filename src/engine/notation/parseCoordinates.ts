// Typed text -> `hands=` and `body=` sections -> tokens with repeats expanded -> tokens by juggler
// and beat -> entries.

import { groupTokens, type BeatTokens } from './coordinates/groupTokens';
import {
  DEFAULT_REST_HEIGHT,
  parseBodyEntries,
  parseHandEntry,
} from './coordinates/parseCoordinateEntries';
import { tokenizeCoordinates } from './coordinates/tokenizeCoordinates';
import type { BodyEntry, Coordinates, CoordinatesAnalysis } from './coordinateTypes';
import { MAX_COORDINATES_LENGTH } from './limits';
import { normalizeText } from './normalizeText';
import { createLengthFailure, runParser, throwSyntaxError } from './ParseError';

type Sections = Partial<Record<keyof Coordinates, BeatTokens[][]>>;

/** An optional key, then a value that ends at a semicolon or before the next known key. */
const SECTION = /(?:([a-z]+) ?=)?(.*?)(?:; ?|$|(?=(?:hands|body) ?=))/gi;

function parseSections(text: string): Sections {
  const sections: Sections = {};
  for (const match of text.matchAll(SECTION)) {
    const [sectionText, writtenKey, value] = match;
    if (writtenKey === undefined && value.trim() === '') {
      continue;
    }
    const start = match.index;
    const valueStart = writtenKey ? start + sectionText.indexOf('=') + 1 : start;
    const range = { start, end: valueStart + value.length };
    const key = writtenKey?.toLowerCase() ?? 'hands';
    if (key !== 'hands' && key !== 'body') {
      throwSyntaxError('Coordinates start with hands= or body=.', start, valueStart);
    }
    if (sections[key]) {
      throwSyntaxError(`Give ${key}= only once.`, start, range.end);
    }
    const tokens = tokenizeCoordinates(text, { start: valueStart, end: range.end });
    sections[key] = groupTokens(tokens, range);
  }
  return sections;
}

/** Returns the lowest rest height among the bodies that reuse the hand sequence at `handsIndex`. */
function getLowestRestHeight(
  body: BodyEntry[][] | undefined,
  handsIndex: number,
  handsCount: number,
): number {
  if (!body) {
    return DEFAULT_REST_HEIGHT;
  }
  return body
    .filter((_, index) => index % handsCount === handsIndex % body.length)
    .flat(2)
    .reduce((lowest, point) => Math.min(lowest, point?.z ?? Infinity), Infinity);
}

function parseNormalizedCoordinates(text: string): CoordinatesAnalysis {
  const sections = parseSections(text);
  const body = sections.body?.map(parseBodyEntries);
  const hands = sections.hands?.map((beats, index, jugglers) => {
    const restHeight = getLowestRestHeight(body, index, jugglers.length);
    return beats.map(beat => parseHandEntry(beat, restHeight));
  });
  if (!hands && !body) {
    const message = 'Type hand or body coordinates, such as (32)(10).';
    return { isValid: false, error: { code: 'empty', message, ranges: [] } };
  }
  return { isValid: true, coordinates: { hands, body } };
}

/** Parses `hands=...;body=...` as typed. Error ranges index `text`. */
export function parseCoordinates(text: string): CoordinatesAnalysis {
  if (text.length > MAX_COORDINATES_LENGTH) {
    return createLengthFailure('Coordinates', text, MAX_COORDINATES_LENGTH);
  }
  return runParser(parseNormalizedCoordinates, normalizeText(text));
}
