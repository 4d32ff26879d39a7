import { mergeSpans } from '../../src/components/SiteswapText/mergeSpans';
import { splitNotation } from '../../src/engine/notation/splitNotation';
import { getPattern } from '../support/notationHelpers';

test.each([
  ['55500', ['555', '00']],
  ['<3p 3 3|3p 4 2>', ['<', '3p 3 3', '|', '3p ', '4 ', '2', '>']],
])('the merged spans of %s are %j', (siteswap, expectedTexts) => {
  const spans = mergeSpans(splitNotation(getPattern(siteswap)));
  expect(spans.map(span => span.text)).toEqual(expectedTexts);
});
