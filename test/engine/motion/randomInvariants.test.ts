import fc from 'fast-check';
import { createRunOptions } from '../../support/createRunOptions';
import { BUILT_IN_PRESETS } from '../../support/motionHelpers';
import { findMotionViolations } from '../../support/motionInvariants';
import {
  coordinatesArbitrary,
  createSiteswapArbitrary,
  FAMILIES,
} from '../../support/randomTricks';

describe.each(Object.entries(FAMILIES))('random %s patterns', (_, family) => {
  const siteswapArbitrary = createSiteswapArbitrary(family);

  test.each(BUILT_IN_PRESETS)('satisfy the invariants with %s hands', handPreset => {
    fc.assert(
      fc.property(siteswapArbitrary, siteswap => {
        expect(findMotionViolations({ siteswap, handPreset })).toEqual([]);
      }),
      createRunOptions(40),
    );
  });

  test('satisfy the invariants with random hands and bodies', () => {
    fc.assert(
      fc.property(siteswapArbitrary, coordinatesArbitrary, (siteswap, customHands) => {
        expect(findMotionViolations({ siteswap, handPreset: 'custom', customHands })).toEqual([]);
      }),
      createRunOptions(25),
    );
  });
});
