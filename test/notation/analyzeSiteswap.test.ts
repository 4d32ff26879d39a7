import { analyzeSiteswap } from '../../src/engine/notation/analyzeSiteswap';
import { INVALID_CASES, VALID_CASES } from './notationCases';

test.each(VALID_CASES)(
  'accepts %s with %i jugglers, period %i and %i props',
  (text, jugglers, period, balls) => {
    expect(analyzeSiteswap(text)).toMatchObject({
      isValid: true,
      pattern: { jugglers, period, balls },
    });
  },
);

test.each(INVALID_CASES)('rejects %s with the code %s', (text, code) => {
  expect(analyzeSiteswap(text)).toMatchObject({ isValid: false, error: { code } });
});
