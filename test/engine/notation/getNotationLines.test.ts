import { getNotationLines } from '../../../src/engine/notation/getNotationLines';
import { getPattern } from '../../support/notationHelpers';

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
