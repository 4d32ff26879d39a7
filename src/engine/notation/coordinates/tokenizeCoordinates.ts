import { getCodePointText, skipSpace, type Cursor } from '../cursor';
import {
  formatLimit,
  MAX_COORDINATE_TOKEN_COUNT,
  MAX_COORDINATE_VALUE,
  MAX_LOOP_BEAT_COUNT,
  MAX_NESTING_DEPTH,
} from '../limits';
import { throwLimitError, throwSyntaxError } from '../ParseError';
import { parseRepeatCount } from '../parseRepeatCount';
import type { CharacterRange } from '../types';

export interface CoordinateToken extends CharacterRange {
  kind: 'point' | 'gap' | 'throwMark' | 'catchMark' | 'beatEnd' | 'jugglerEnd';
  /** The numbers of a point, in written order. Empty for the other kinds. */
  values: number[];
}

const KINDS_BY_CHARACTER: Record<string, CoordinateToken['kind'] | undefined> = {
  '-': 'gap',
  T: 'throwMark',
  t: 'throwMark',
  C: 'catchMark',
  c: 'catchMark',
  '.': 'beatEnd',
  '|': 'jugglerEnd',
  '!': 'jugglerEnd',
};
const IGNORED_CHARACTERS = ' <>{}';
const DECIMAL_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;
const UNCLOSED_MESSAGE = 'This ( needs a ) to close it.';

function parseNumber(field: string, start: number): number {
  const end = start + Math.max(field.length, 1);
  const digits = field.trim();
  if (!DECIMAL_NUMBER.test(digits)) {
    throwSyntaxError('A point holds numbers separated by commas, as in (10,-5).', start, end);
  }
  const value = Number(digits);
  if (Math.abs(value) > MAX_COORDINATE_VALUE) {
    throwLimitError(
      `A coordinate can be at most ${formatLimit(MAX_COORDINATE_VALUE)}.`,
      start,
      end,
    );
  }
  return value;
}

function parsePoint(cursor: Cursor, closingIndex: number): CoordinateToken {
  const start = cursor.index;
  let fieldStart = start + 1;
  const values = cursor.text
    .slice(fieldStart, closingIndex)
    .split(',')
    .map(field => {
      const value = parseNumber(field, fieldStart);
      fieldStart += field.length + 1;
      return value;
    });
  cursor.index = closingIndex + 1;
  return { kind: 'point', values, start, end: cursor.index };
}

/** Parses a point, or a group of tokens that a repeat count follows. */
function parseBrackets(cursor: Cursor, depth: number): CoordinateToken[] {
  const start = cursor.index;
  const closingIndex = cursor.text.indexOf(')', start);
  if (closingIndex < 0) {
    throwSyntaxError(UNCLOSED_MESSAGE, start);
  }
  const content = cursor.text.slice(start + 1, closingIndex);
  // In a group, a digit can only follow a further opening bracket.
  const isPoint = content === '' || /^[^(]*\d/.test(content);
  if (isPoint) {
    if (content.includes('(')) {
      throwSyntaxError(UNCLOSED_MESSAGE, start);
    }
    return [parsePoint(cursor, closingIndex)];
  }
  if (depth === MAX_NESTING_DEPTH) {
    throwLimitError(`Repeats can be nested at most ${MAX_NESTING_DEPTH} deep.`, start);
  }
  cursor.index++;
  const tokens = parseTokens(cursor, depth + 1);
  if (cursor.text[cursor.index++] !== ')') {
    throwSyntaxError(UNCLOSED_MESSAGE, start);
  }
  if (skipSpace(cursor) !== '^') {
    const message = 'Brackets hold a point, as in (10,-5), or a repeat, as in ((10)(32).)^3.';
    throwSyntaxError(message, start, cursor.index);
  }
  return tokens;
}

function appendBracketedTokens(tokens: CoordinateToken[], cursor: Cursor, depth: number): void {
  const start = cursor.index;
  const group = parseBrackets(cursor, depth);
  const repeatCount = parseRepeatCount(cursor, '((10)(32).)^3');
  if (tokens.length + Math.max(group.length, 1) * repeatCount > MAX_COORDINATE_TOKEN_COUNT) {
    const limitsClause = `${formatLimit(MAX_LOOP_BEAT_COUNT)} beats and ${formatLimit(MAX_COORDINATE_TOKEN_COUNT)} points and marks`;
    throwLimitError(`Coordinates can repeat to at most ${limitsClause}.`, start, cursor.index);
  }
  for (let index = 0; index < group.length * repeatCount; index++) {
    tokens.push(group[index % group.length]);
  }
}

function throwUnknownCharacter(cursor: Cursor): never {
  const character = getCodePointText(cursor);
  const message = /\d/.test(character)
    ? 'Numbers go inside round brackets, as in (10)(32).'
    : `“${character}” does not belong here.`;
  throwSyntaxError(message, cursor.index, cursor.index + character.length);
}

function parseTokens(cursor: Cursor, depth: number): CoordinateToken[] {
  const tokens: CoordinateToken[] = [];
  while (cursor.index < cursor.text.length && cursor.text[cursor.index] !== ')') {
    const character = cursor.text[cursor.index];
    const kind = KINDS_BY_CHARACTER[character];
    if (kind) {
      tokens.push({ kind, values: [], start: cursor.index, end: cursor.index + 1 });
      cursor.index++;
    } else if (character === '(') {
      appendBracketedTokens(tokens, cursor, depth);
    } else if (IGNORED_CHARACTERS.includes(character)) {
      cursor.index++;
    } else {
      throwUnknownCharacter(cursor);
    }
  }
  return tokens;
}

/** Returns the tokens of `range` in `text`, with repeats expanded. Throws `ParseError`. */
export function tokenizeCoordinates(text: string, range: CharacterRange): CoordinateToken[] {
  const cursor = { text: text.slice(0, range.end), index: range.start };
  const tokens = parseTokens(cursor, 0);
  if (cursor.index < range.end) {
    throwSyntaxError('This ) has no ( before it.', cursor.index);
  }
  return tokens;
}
