import { formatPattern } from '../../../src/engine/notation/formatPattern';
import { getNotationLines } from '../../../src/engine/notation/getNotationLines';
import { VALID_CASES } from './notationCases';
import { getPattern } from '../../support/notationHelpers';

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
])('prints %s as %s', (text, expectedText) => {
  expect(formatPattern(getPattern(text))).toBe(expectedText);
});

test.each(VALID_CASES.map(([text]) => text))('%s survives printing and parsing', text => {
  const pattern = getPattern(text);
  const notation = formatPattern(pattern);
  expect(getPattern(notation)).toEqual({ ...pattern, notation });
});

test('a notation line has one token for each pair, with its length in beats', () => {
  expect(getNotationLines(getPattern('([44x],4x)(4,4)!(0,0)!'))).toEqual([
    [
      { text: '([44x],4x)', beatIndex: 0, beatCount: 2, height: 4 },
      { text: '(4,4)!', beatIndex: 2, beatCount: 1, height: 4 },
      { text: '(0,0)!', beatIndex: 3, beatCount: 1, height: 0 },
    ],
  ]);
});

test('each juggler has a notation line', () => {
  const lines = getNotationLines(getPattern('<4p 3|3 4p>'));
  expect(lines.map(tokens => tokens.map(token => token.text))).toEqual([
    ['4p', '3'],
    ['3', '4p'],
  ]);
});
