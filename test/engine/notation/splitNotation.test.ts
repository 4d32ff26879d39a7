import { splitNotation } from '../../../src/engine/notation/splitNotation';
import { getPattern } from '../../support/notationHelpers';

function splitText(text: string) {
  return splitNotation(getPattern(text)).map(span => [span.text, span.height]);
}

test('keeps the modifiers of a throw in its span', () => {
  expect(splitText('7BB1')).toEqual([
    ['7BB', 7],
    ['1', 1],
  ]);
});

test('gives a repeat count no height', () => {
  expect(splitText('(3^2)')).toEqual([
    ['(', undefined],
    ['3', 3],
    ['^2)', undefined],
  ]);
});

test.each(['(4,2x)*', '[60]0', '<R|L><4xp 3|3 4xp>', '{49}1', '<3p2 3|3p1 3>'])(
  'covers every character of %s once',
  text => {
    expect(
      splitText(text)
        .map(([spanText]) => spanText)
        .join(''),
    ).toBe(text);
  },
);
