import { splitMarkedText } from '../../src/screens/Editor/NotationField/splitMarkedText';
import { findPastedText } from '../../src/screens/Editor/textEdits';

describe('findPastedText', () => {
  test.each([
    ['before the old text', '531', 'pattern=423531', 0, 0],
    ['inside the old text', '531', '5pattern=42331', 1, 1],
    ['over old text that it ends with', '3', 'pattern=423', 0, 1],
    ['after the old text, with the new caret already reported', '531', '531pattern=423', 14, 14],
    ['over the old text, with a stale selection', '531', 'pattern=423', 3, 3],
  ])('finds text pasted %s', (_, previousText, nextText, start, end) => {
    expect(findPastedText(previousText, nextText, { start, end })).toBe('pattern=423');
  });

  test('ignores a bare siteswap', () => {
    expect(findPastedText('', '531', { start: 0, end: 0 })).toBeUndefined();
  });

  test('ignores a key that is typed one character at a time', () => {
    expect(findPastedText('pattern', 'pattern=', { start: 7, end: 7 })).toBeUndefined();
  });

  test('ignores a deletion from a name that contains a key', () => {
    expect(findPastedText('pattern=31', 'pattern=3', { start: 10, end: 10 })).toBeUndefined();
  });

  test('finds any text past the paste limit', () => {
    expect(findPastedText('', '3'.repeat(20001), { start: 0, end: 0 })).toHaveLength(20001);
  });
});

test('splitMarkedText keeps each character once when ranges overlap', () => {
  const ranges = [
    { start: 1, end: 3 },
    { start: 2, end: 4 },
  ];
  const spans = splitMarkedText('46500', ranges);
  expect(spans.map(({ text, isMarked }) => (isMarked ? `[${text}]` : text)).join('')).toBe(
    '4[65][0]0',
  );
});
