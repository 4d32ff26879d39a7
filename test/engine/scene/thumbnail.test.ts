import fc from 'fast-check';
import { analyzeTrick } from '../../../src/engine/analyzeTrick';
import { buildThumbnail } from '../../../src/engine/scene/thumbnail/buildThumbnail';
import { loadCatalog } from '../../../src/data/loadCatalog';

function getThumbnail(siteswap, movement = { handPreset: 'normal' }) {
  return buildThumbnail(analyzeTrick({ siteswap, ...movement }).timeline);
}

function countSubpaths(heightPaths) {
  return (
    heightPaths
      .map(({ path }) => path)
      .join('')
      .split('M').length - 1
  );
}

test('draws one flight path per throw height, highest first', () => {
  expect(getThumbnail('531').flights.map(flight => flight.height)).toEqual([5, 3, 1]);
});

test('draws the two arcs of a cascade once each', () => {
  expect(countSubpaths(getThumbnail('333').flights)).toBe(2);
});

test('draws every prop', () => {
  expect(countSubpaths(getThumbnail('97531').props)).toBe(5);
});

test('distinguishes 55500 from 50505 by the positions of the props', () => {
  expect(getThumbnail('55500').props).not.toEqual(getThumbnail('50505').props);
});

test('draws a floor only under a bounce', () => {
  expect([getThumbnail('3').floor !== '', getThumbnail('3B').floor !== '']).toEqual([false, true]);
});

test('marks jugglers only in a passing pattern', () => {
  expect([getThumbnail('3').jugglers !== '', getThumbnail('<3p|3p>').jugglers !== '']).toEqual([
    false,
    true,
  ]);
});

test('follows custom hand coordinates', () => {
  const crossedArms = { handPreset: 'custom', customHands: '(-20)(10).' };

  expect(getThumbnail('3', crossedArms).flights).not.toEqual(getThumbnail('3').flights);
});

test('draws nothing for a pattern without props', () => {
  expect(getThumbnail('0')).toEqual({
    flights: [],
    props: [],
    carries: '',
    floor: '',
    jugglers: '',
  });
});

test('starts every subpath of a catalog trick inside the square of 1,000 units', () => {
  const property = fc.property(fc.constantFrom(...loadCatalog().tricks), trick => {
    const pathData = JSON.stringify(getThumbnail(trick.siteswap, trick));
    const coordinates = [...pathData.matchAll(/M(\S+) (-?\w+?)[ a]/g)].flatMap(match => [
      Number(match[1]),
      Number(match[2]),
    ]);

    expect(Math.min(...coordinates)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...coordinates)).toBeLessThanOrEqual(1000);
  });

  fc.assert(property, { seed: 1 });
});
