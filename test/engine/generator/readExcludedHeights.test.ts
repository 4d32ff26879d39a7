import { readExcludedHeights } from '../../../src/engine/generator/readExcludedHeights';

test.each([
  ['', []],
  ['02', [0, 2]],
  ['0 2', [0, 2]],
  ['0,2', [0, 2]],
  [' 2; 0, 2 ', [0, 2]],
  ['a', [10]],
  ['F', [15]],
  ['10, 11', [10, 11]],
  ['15', [15]],
  ['16', [1, 6]],
  ['012', [0, 1, 2]],
  ['０、２', [0, 2]],
])('reads %j as %j', (text, heights) => {
  expect(readExcludedHeights(text)).toEqual({ heights, invalidCharacter: undefined });
});

test.each([
  ['0 g z', 'g'],
  ['1-3', '-'],
  ['🎾', '🎾'],
])('reports the first character of %j that is no height', (text, invalidCharacter) => {
  expect(readExcludedHeights(text).invalidCharacter).toBe(invalidCharacter);
});
