import { getPreviewHeight } from '../../src/screens/Editor/getPreviewHeight';
import { getChangeExcerpt } from '../../src/screens/Editor/PreviewPanel/getChangeExcerpt';

describe('getChangeExcerpt', () => {
  test.each([
    ['a replaced throw', '532', '522', ['5', '2', '2']],
    ['an added character', '(4,2x)', '(4,2x)*', ['(4,2x)', '*', '']],
    ['a removed character', '3334', '333', ['333', '', '']],
    ['a repeated character that is added', '44', '444', ['44', '4', '']],
  ])('finds %s', (_, typedText, suggestion, [before, changed, after]) => {
    expect(getChangeExcerpt(typedText, suggestion)).toEqual({ before, changed, after });
  });

  test('keeps four characters on each side of the change in a long siteswap', () => {
    const typedText = '441441441442531531531';
    const suggestion = '441441441441531531531';

    expect(getChangeExcerpt(typedText, suggestion)).toEqual({
      before: '…4144',
      changed: '1',
      after: '5315…',
    });
  });
});

describe('above the keyboard of the smallest phone, the preview', () => {
  const AVAILABLE_HEIGHT = 240;

  test('has room for a row of suggestions', () => {
    expect(getPreviewHeight(AVAILABLE_HEIGHT, 1)).toBeGreaterThanOrEqual(44);
  });

  test('is hidden at 1.5 times the text size', () => {
    expect(getPreviewHeight(AVAILABLE_HEIGHT, 1.5)).toBe(0);
  });
});
