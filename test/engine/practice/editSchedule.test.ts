import { rotateToHighestThrow } from '../../../src/engine/practice/editSchedule';
import { getPattern } from '../../support/notationHelpers';

test.each([
  ['030', '300'],
  ['04', '40'],
  ['(0,0)(6,6)(0,0)', '(6,6)(0,0)(0,0)'],
])('%s from its highest throw is %s', (siteswap, expected) => {
  expect(rotateToHighestThrow(getPattern(siteswap)).notation).toBe(expected);
});
