import { formatPattern } from '../../../src/engine/notation/formatPattern';
import { expectRoundTrip, getPattern } from '../../support/notationHelpers';
import { VALID_CASES } from './notationCases';

test.each([
  ['(531^2)', '531531'],
  ['(6x,4)(4,6x)', '(6x,4)*'],
  ['(4,4)(4,4)', '(4,4)(4,4)'],
  ['51x*', '51x*'],
  ['z xv', 'z xv'],
  ['{35}{37}', 'z{37}'],
  ['3BL', '3B'],
  ['4T2H', '42'],
  ['<3p2|3p1><3|3>', '<3p 3|3p 3>'],
  ['<R|L><4xp 3|3 4xp>', '<4xp 3|L3 4xp>'],
])('formats %s as %s', (text, expectedText) => {
  expect(formatPattern(getPattern(text))).toBe(expectedText);
});

test.each(VALID_CASES.map(([text]) => text))(
  '%s round-trips through formatting and parsing',
  text => expectRoundTrip(text),
);
