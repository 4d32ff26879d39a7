import { getCodePointText, type Cursor } from '../cursor';
import { throwSyntaxError } from '../ParseError';
import { FRACTIONAL_PASS, MULTI_DIGIT_LIST, SUPERSCRIPT_DIGIT } from './commonMistakes';

const BOUNCE_MESSAGE = 'A bounce goes straight after its throw, as in 3B, 3BF or 5BBHL.';

const MESSAGES_BY_CHARACTER: Record<string, string | undefined> = {
  ',': 'A comma goes between the two hands of a pair, as in (4,4).',
  '-': 'Dashes can only separate single throws, as in 5-3-1.',
  '!': 'A ! goes straight after a pair, as in (4,4)!.',
  '*': 'A * goes once at the end of a pattern or group, as in (4,2x)*.',
  '^': 'A repeat goes inside round brackets, as in (531^3).',
  '|': 'A | separates jugglers inside < and >, as in <3p|3p>.',
  ')': 'This ) has no ( before it.',
  ']': 'This ] has no [ before it.',
  '}': 'This } has no { before it.',
  '>': 'This > has no < before it.',
  '(': 'A ( cannot go here: a throw is needed.',
  '[': 'A [ cannot go here: a throw is needed.',
  '<': 'A < cannot go here: a throw is needed.',
  '/': 'A / cannot go here: a throw is needed.',
  B: BOUNCE_MESSAGE,
  F: BOUNCE_MESSAGE,
  H: 'An H goes straight after the throw to hold, as in 4H2.',
  T: 'A T goes straight after the throw to toss, as in 42T.',
  L: 'An L names the hand of a single throw and cannot go inside a pair or multiplex.',
  R: 'An R names the hand of a single throw and cannot go inside a pair or multiplex.',
};

function describeCharacter(character: string): string {
  if (SUPERSCRIPT_DIGIT.test(character)) {
    return 'Write a repeat with ^ inside round brackets, as in (5^3)1.';
  }
  return MESSAGES_BY_CHARACTER[character] ?? `“${character}” is not part of siteswap notation.`;
}

/** Reports the character at the cursor, which the grammar does not allow at that index. */
export function throwUnexpectedCharacter(cursor: Cursor): never {
  if (MULTI_DIGIT_LIST.test(cursor.text)) {
    const start = cursor.text.search(/\d\d/);
    const message = 'Heights above 9 are written as letters: a is 10, b is 11, and so on.';
    throwSyntaxError(message, start, start + 2);
  }
  const fractionalPass = FRACTIONAL_PASS.exec(cursor.text);
  if (fractionalPass) {
    const message = 'Heights are whole numbers, so Prechac passes such as 3.5p cannot be shown.';
    throwSyntaxError(
      message,
      fractionalPass.index,
      fractionalPass.index + fractionalPass[0].length,
    );
  }
  const character = getCodePointText(cursor);
  throwSyntaxError(describeCharacter(character), cursor.index, cursor.index + character.length);
}
