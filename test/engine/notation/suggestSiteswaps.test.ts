import { suggestSiteswaps } from '../../../src/engine/notation/suggestSiteswaps';

test('suggests the nearest single changes for 532', () => {
  expect(suggestSiteswaps('532')).toEqual(['531', '522', '534']);
});

test.each([
  ['543', '534'],
  ['5B2', '5b2'],
  ['3bf', '3BF'],
  ['5³1', '(5^3)1'],
  ['(531)^3', '(531^3)'],
  ['10,8,6', 'a86'],
  ['10 8 6', 'a86'],
  ['<3p33|3p33>', '<3p 3 3|3p 3 3>'],
  ['<3p3|3p3>', '<3p 3|3p 3>'],
  ['<3p23|3p33|3p13>', '<3p2 3|3p3 3|3p1 3>'],
  ['<3p,3|3p,3>', '<3p 3|3p 3>'],
  ['<3p 3|3p>', '<3p 3|3p 3>'],
  ['<3p|3>', '<3p|3p>'],
  ['<3p 3|3p 3', '<3p 3|3p 3>'],
  ['3p|3p', '<3p|3p>'],
  ['(4,2x)', '(4,2x)*'],
  ['(4x,4)', '(4x,4x)'],
  ['51*', '51x*'],
  ['(4,4', '(4,4)'],
  ['[6,6]', '[66]'],
  ['5 B', '5B'],
  ['“531”', '531'],
])('for %s suggests %s first', (text, expectedSuggestion) => {
  expect(suggestSiteswaps(text)[0]).toBe(expectedSuggestion);
});

test('repairs the last throw of a 1,000-beat pattern', () => {
  expect(suggestSiteswaps(`${'3'.repeat(999)}4`)[0]).toBe('3'.repeat(1000));
});

test('repairs every collision that one repeated throw causes', () => {
  expect(suggestSiteswaps('(532^20)')).toContain('(531^20)');
});

test.each(['531', '', '[]', '<3.5p|3.5p>', '(((3^999)^999)^999)'])(
  'suggests nothing for %j',
  text => {
    expect(suggestSiteswaps(text)).toEqual([]);
  },
);

test('reads a spaced list with a two-digit height only as that list', () => {
  expect(suggestSiteswaps('10 8 6 4 2')).toEqual(['a8642']);
});

test.each(['3p 3 3', '3p33', '3P33'])('reads %s only as the sequence of both passers', text => {
  expect(suggestSiteswaps(text)).toEqual(['<3p 3 3|3p 3 3>']);
});

test('edits a throw of digits that are only grouped by a space', () => {
  expect(suggestSiteswaps('53 2')).toContain('53 1');
});
