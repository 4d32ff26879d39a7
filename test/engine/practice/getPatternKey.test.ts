import { getAlignedPatternKey, getPatternKey } from '../../../src/engine/practice/getPatternKey';
import { getPattern } from '../../support/notationHelpers';

test.each([
  ['a rotation', '441', '144'],
  ['a repetition', '531', '531531'],
  ['a mirror image', '40', '04'],
  ['an expanded star', '(4,2x)*', '(2x,4)(4,2x)'],
  ['another order within a multiplex', '[54]24', '4[45]2'],
  ['another order of jugglers', '<4p|3p>', '<3p|4p>'],
  ['another spelling of a lift bounce', '3B', '3BL'],
  ['an idle hand in a pair', '40', '(0,4)'],
])('the key is the same for %s', (_, left, right) => {
  expect(getPatternKey(getPattern(left))).toBe(getPatternKey(getPattern(right)));
});

test.each([
  ['another order of throws', '741', '714'],
  ['synchronous timing', '4', '(4,4)'],
  ['crossing', '(4,4)', '(4x,4x)'],
  ['a bounce', '3', '3B'],
  ['the kind of bounce', '3BL', '3BF'],
  ['a tossed 2', '423', '42T3'],
  ['a pass', '<3|3>', '<3p|3p>'],
  ['one side only', '(4,2x)*', '(4,2x)(4x,2)'],
])('the key differs for %s', (_, left, right) => {
  expect(getPatternKey(getPattern(left))).not.toBe(getPatternKey(getPattern(right)));
});

test('the aligned key distinguishes rotations', () => {
  expect(getAlignedPatternKey(getPattern('441'))).not.toBe(getAlignedPatternKey(getPattern('144')));
});

test('the aligned key ignores spelling', () => {
  expect(getAlignedPatternKey(getPattern('(4,2x)*'))).toBe(
    getAlignedPatternKey(getPattern('(4,2x)(2x,4)')),
  );
});
