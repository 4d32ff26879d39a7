import {
  getDescriptionError,
  getListNameErrorAmong,
  getStoredTrickName,
  getTrickNameError,
} from '../../src/store/textRules';

function getDuplicateError(name: string, existingName: string): string | undefined {
  return getListNameErrorAmong(name, [{ id: 'id', name: existingName, order: 0, createdAt: '' }]);
}

describe('list names', () => {
  test.each([
    ['Warmups', 'WARMUPS'],
    ['  Warm   ups ', 'Warm ups'],
    ['Разминка', 'рАЗМИНКА'],
    ['Straße', 'STRASSE'],
    ['STRAẞE', 'strasse'],
    ['ΟΔΟΣ', 'οδοσ'],
    ['Caf\u00e9', 'CAFE\u0301'],
    ['Ｓｈｏｗ', 'show'],
    ['Sh\u200bow', 'Show'],
  ])('%s duplicates %s', (name, existingName) => {
    expect(getDuplicateError(name, existingName)).toBe('A list with this name exists.');
  });

  test.each([
    ['Café', 'Cafe'],
    ['Warm ups', 'Warmups'],
  ])('%s differs from %s', (name, existingName) => {
    expect(getDuplicateError(name, existingName)).toBeUndefined();
  });

  test.each(['', '   ', '\n', '\u200b', '\u0000'])('%j is empty', name => {
    expect(getListNameErrorAmong(name, [])).toBe('Enter a name.');
  });

  test.each(['a', '🤹'])('40 times %s is the longest name', character => {
    expect(getListNameErrorAmong(` ${character.repeat(40)} `, [])).toBeUndefined();
    expect(getListNameErrorAmong(character.repeat(41), [])).toBe(
      'A name can have up to 40 characters.',
    );
  });
});

describe('trick names', () => {
  test('the limit is 60 characters', () => {
    expect(getTrickNameError('a'.repeat(60))).toBeUndefined();
    expect(getTrickNameError('a'.repeat(61))).toBe('A name can have up to 60 characters.');
  });

  test('a stored name is one line', () => {
    expect(getStoredTrickName(' Up\r\nand\tdown ', '3')).toBe('Up and down');
  });

  test('an empty name becomes the first 60 characters of the siteswap', () => {
    expect(getStoredTrickName(' ', '531'.repeat(30))).toBe('531'.repeat(20));
  });

  test('truncation does not split a surrogate pair', () => {
    expect(getStoredTrickName(`a${'🤹'.repeat(70)}`, '3')).toBe(`a${'🤹'.repeat(59)}`);
  });
});

test('the limit of a description is 500 characters', () => {
  expect(getDescriptionError('a'.repeat(500))).toBeUndefined();
  expect(getDescriptionError('a'.repeat(501))).toBe('A description can have up to 500 characters.');
});
