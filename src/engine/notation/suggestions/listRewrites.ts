// Guesses what a mistyped text was meant to be. The guesses need not be valid.

import { formatHeight } from '../formatThrow';
import {
  FRACTIONAL_PASS,
  MULTI_DIGIT_LIST,
  SUPERSCRIPT_DIGIT,
  SUPERSCRIPT_DIGITS,
} from '../siteswap/commonMistakes';
import type { SiteswapError } from '../types';

const SUPERSCRIPT_NUMBER = new RegExp(`[${SUPERSCRIPT_DIGITS}]+`, 'g');
/** A bracketed part, a multiplex or a throw, followed by `^` and a count. */
const UNBRACKETED_REPEAT = /(\([^()]*\)!?|\[[^[\]]*\]|[0-9a-z]x?[BFHLT]*)\^(\d+) ?/g;
const CLOSING_BRACKETS: Record<string, string | undefined> = {
  '(': ')',
  '[': ']',
  '{': '}',
  '<': '>',
};

/** `5³1` and `5^3 1` become `(5^3)1`; `(531)^3` becomes `(531^3)`. */
function rewriteRepeats(text: string): string {
  return text
    .replace(SUPERSCRIPT_NUMBER, digits => {
      const count = Array.from(digits, digit => SUPERSCRIPT_DIGITS.indexOf(digit)).join('');
      return `^${count} `;
    })
    .replace(UNBRACKETED_REPEAT, (_, repeated, count) => {
      const isGroup = repeated.startsWith('(') && !repeated.includes(',');
      return `(${isGroup ? repeated.slice(1, -1) : repeated}^${count})`;
    });
}

/** `<3p33|3p33>` becomes `<3p 3 3|3p 3 3>`. The first `digitCount` digits name the juggler. */
function separatePassDigits(text: string, digitCount: number): string {
  return text.replace(/p(\d+)/g, (_, digits: string) =>
    [`p${digits.slice(0, digitCount)}`, ...digits.slice(digitCount)].join(' '),
  );
}

function closeBrackets(text: string): string {
  const pendingBrackets: string[] = [];
  for (const character of text) {
    const closingBracket = CLOSING_BRACKETS[character];
    if (closingBracket) {
      pendingBrackets.push(closingBracket);
    } else if (character === pendingBrackets[pendingBrackets.length - 1]) {
      pendingBrackets.pop();
    }
  }
  return text + pendingBrackets.reverse().join('');
}

function listSyntaxRewrites(text: string, { ranges: [{ start, end }] }: SiteswapError): string[] {
  const replaceErrorRange = (replacement: string): string =>
    text.slice(0, start) + replacement + text.slice(end);
  if (SUPERSCRIPT_DIGIT.test(text)) {
    return [rewriteRepeats(text)];
  }
  return [
    rewriteRepeats(text),
    separatePassDigits(text, 0),
    separatePassDigits(text, 1),
    closeBrackets(text),
    `<${text}>`,
    // One juggler's sequence lacks a beat.
    text.replace(/(?!^<)(.)\|/, '$1 3|'),
    text.replace(/(?!^<)(.)>$/, '$1 3>'),
    // A modifier is separated from its throw.
    text.replace(/ (?=[BFHT])/g, ''),
    // A list of throws is in brackets, or a juggler's throws have commas.
    text.replace(/^\((.*,.*,.*)\)$/, '$1'),
    text.startsWith('<') ? text.replace(/ ?, ?/g, ' ') : text,
    // Some characters do not belong: foreign ones, the marked modifiers, or all marked ones.
    text.replace(/[^0-9a-zA-Z()[\]{}<>|,!*^ ]/g, ''),
    replaceErrorRange(text.slice(start, end).replace(/[BFHLT]|p\d+/g, '')),
    replaceErrorRange(''),
  ];
}

/**
 * Returns the notation for a `text` that follows another convention: decimal heights, as in
 * `10 8 6`, or the one sequence that both passers throw, as in `3p 3 3`.
 */
export function translateConvention(text: string): string | undefined {
  if (MULTI_DIGIT_LIST.test(text)) {
    return text.replace(/\d\d/g, digits => formatHeight(Number(digits)));
  }
  if (/\dx?p/i.test(text) && !/[<|>]/.test(text)) {
    const sequence = separatePassDigits(text.replace(/P/g, 'p'), 0);
    return `<${sequence}|${sequence}>`;
  }
  return undefined;
}

/**
 * Returns groups of other readings of the invalid `text`, most probable first. The caller offers
 * the first valid reading of each group. `text` is normalised and is what `error.ranges` index.
 */
export function listRewrites(text: string, error: SiteswapError): string[][] {
  // Deleting characters from these would give an unrelated pattern, such as `35p` for `3.5p`.
  if (MULTI_DIGIT_LIST.test(text) || FRACTIONAL_PASS.test(text)) {
    return [];
  }
  return [
    error.code === 'syntax' ? listSyntaxRewrites(text, error) : [],
    // A pair lacks its brackets, or a pattern its star.
    /^[^,()]+,[^,()]+$/.test(text) ? [`(${text})`] : [],
    /[x(]/i.test(text) ? [`${text}*`] : [],
    // A bounce is in lower case, or a height in upper case.
    [text.replace(/\db+h?[lf]?/g, bounce => bounce.toUpperCase())],
    [text.toLowerCase()],
  ];
}
