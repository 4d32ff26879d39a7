import { findInitialLoop, findLoops } from '../../../src/engine/practice/findLoops';
import { getPattern } from '../../support/notationHelpers';

test.each([
  ['531441', ['531', '441']],
  ['3333531', ['3', '531']],
  ['(4,4)(4x,4x)', ['(4,4)', '(4x,4x)']],
  ['55500', []],
  ['531', []],
])('the loops of %s are %j', (siteswap, expected) => {
  expect(findLoops(getPattern(siteswap)).map(pattern => pattern.notation)).toEqual(expected);
});

test.each([
  ['531441423', 7, '531441'],
  ['(4,4)(4x,4x)(4,4)', 5, '(4,4)(4x,4x)'],
  ['55500441', 4, undefined],
])('the initial loop of %s within %i beats is %s', (siteswap, maxBeatCount, expected) => {
  expect(findInitialLoop(getPattern(siteswap), maxBeatCount)?.notation).toBe(expected);
});
