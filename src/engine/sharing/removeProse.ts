// A pasted value can be followed by the rest of a sentence, as in `Siteswap: 531 is fun`.

import { parseCoordinates } from '../notation/parseCoordinates';

/** A word of prose, or a character that notation never has, after a space. */
const PROSE_START = /\s(?:[a-z'’]{2,}(?![^\s.,!?:])|[^\w\s()[\]{}<>|,!*^/])/i;
export const TRAILING_PUNCTUATION = /(?:[.,;?"”’'`]|(?<!\))!){1,4}$/;
/**
 * Captures the text up to the last point, with its marks, that a space or a quotation mark follows.
 */
const LEADING_COORDINATES = /^(.*\d ?\)[-.)>}^\d]*)[\s"”]/;
const POINT_START = /\(-?\d/;

/**
 * Returns `value` without and with its prose. The shorter reading comes first because letters are
 * heights: `531 is` happens to be a valid pattern.
 */
export function listSiteswapReadings(value: string): string[] {
  const proseIndex = /^\S*\d/.test(value) ? value.search(PROSE_START) : -1;
  const notation = proseIndex < 0 ? value : value.slice(0, proseIndex);
  return [notation.replace(TRAILING_PUNCTUATION, ''), value];
}

/** Removes prose after valid coordinates. Invalid coordinates stay whole for the Editor to mark. */
export function removeProseAfterCoordinates(value: string): string {
  const coordinates = LEADING_COORDINATES.exec(value)?.[1];
  const hasProse =
    coordinates !== undefined &&
    !POINT_START.test(value.slice(coordinates.length)) &&
    !parseCoordinates(value).isValid &&
    parseCoordinates(coordinates).isValid;
  return hasProse ? coordinates : value;
}
