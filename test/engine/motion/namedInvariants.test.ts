import { BUILT_IN_PRESETS } from '../../support/motionHelpers';
import { findMotionViolations } from '../../support/motionInvariants';
import { CUSTOM_TRICKS, SITESWAPS_BY_FAMILY } from './namedTricks';

describe.each(BUILT_IN_PRESETS)('with %s hands', handPreset => {
  test.each(Object.values(SITESWAPS_BY_FAMILY).flat())('%s satisfies the invariants', siteswap => {
    expect(findMotionViolations({ siteswap, handPreset })).toEqual([]);
  });
});

test.each(CUSTOM_TRICKS)('%s satisfies the invariants', (_, siteswap, customHands) => {
  expect(findMotionViolations({ siteswap, handPreset: 'custom', customHands })).toEqual([]);
});
