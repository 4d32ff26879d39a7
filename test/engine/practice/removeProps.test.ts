import { removeProps } from '../../../src/engine/practice/removeProps';
import { getPattern } from '../../support/notationHelpers';

test.each([
  ['531', ['501']],
  ['97531', ['97031', '90501']],
  ['3', ['330']],
  ['4', ['4440', '4400']],
  ['5', ['55550', '55500']],
  ['5B31', ['5B01']],
  ['(6,4)', ['(6,0)']],
  ['[43]23', ['[43]20', '420']],
  ['[44]', ['[44][44][44]4', '[44][44][44]0']],
  ['441', []],
])('removing props from %s gives %j', (siteswap, expected) => {
  expect(removeProps(getPattern(siteswap)).map(pattern => pattern.notation)).toEqual(expected);
});
