import { analyzeTrick } from '../../src/engine/analyzeTrick';
import {
  COORDINATES_GUIDE,
  STARTER_SITESWAPS,
  SITESWAP_GUIDE,
  STARTING_POINTS,
} from '../../src/screens/Editor/examples';

const ANIMATED = { isValid: true, warnings: [] };

test.each([...STARTER_SITESWAPS, ...SITESWAP_GUIDE.map(({ example }) => example)])(
  'the example %s animates',
  siteswap => {
    expect(analyzeTrick({ siteswap, handPreset: 'normal' })).toMatchObject(ANIMATED);
  },
);

test.each([
  ...STARTING_POINTS,
  ...COORDINATES_GUIDE.map(({ title, example }) => ({
    name: title,
    customHands: example,
    siteswap: '3',
  })),
])('the coordinates of "$name" animate', ({ siteswap, customHands }) => {
  expect(analyzeTrick({ siteswap, handPreset: 'custom', customHands })).toMatchObject(ANIMATED);
});
