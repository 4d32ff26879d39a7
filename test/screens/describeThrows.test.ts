import { describeThrows } from '../../src/screens/Animation/describeThrows';
import { getPattern } from '../support/notationHelpers';

test.each([
  ['441', ['4: Comes back to the same hand', '1: Handed straight across']],
  ['330', ['3: Crosses to the other hand', '0: The hand is empty']],
  ['42', ['4: Comes back to the same hand', '2: Stays in the hand']],
  ['(4x,4x)', ['4x: Crosses to the other hand']],
  ['5BB', ['5BB: Crosses to the other hand, with 2 bounces']],
  ['<3p|3p>', ['3p: A straight pass']],
  ['<4p 2|4p 2>', ['4p: A diagonal pass', '2: Stays in the hand']],
  [
    '<3p3|3|3p1>',
    [
      '3p3: A straight pass to juggler 3',
      '3: Crosses to the other hand',
      '3p1: A straight pass to juggler 1',
    ],
  ],
])('describes each distinct throw of %s once', (siteswap, expectedLines) => {
  const descriptions = describeThrows(getPattern(siteswap));

  expect(descriptions.map(({ notation, text }) => `${notation}: ${text}`)).toEqual(expectedLines);
});
