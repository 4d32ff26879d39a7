import { loadCatalog } from '../../../../src/data/loadCatalog';
import {
  buildThumbnail,
  type HeightPath,
} from '../../../../src/engine/scene/thumbnail/buildThumbnail';
import type { Movement } from '../../../../src/types/trick';
import { buildTrick } from '../../../support/motionHelpers';

function buildPaths(siteswap: string, movement: Movement = { handPreset: 'normal' }) {
  return buildThumbnail(buildTrick({ siteswap, ...movement }).timeline);
}

function countSubpaths(heightPaths: HeightPath[]): number {
  return (
    heightPaths
      .map(({ path }) => path)
      .join('')
      .split('M').length - 1
  );
}

test('draws one flight path per throw height, highest first', () => {
  expect(buildPaths('531').flights.map(flight => flight.height)).toEqual([5, 3, 1]);
});

test('draws the two arcs of a cascade once each', () => {
  expect(countSubpaths(buildPaths('333').flights)).toBe(2);
});

test('draws every prop', () => {
  expect(countSubpaths(buildPaths('97531').props)).toBe(5);
});

test('distinguishes 55500 from 50505 by the positions of the props', () => {
  expect(buildPaths('55500').props).not.toEqual(buildPaths('50505').props);
});

test('draws a floor only under a bounce', () => {
  expect(buildPaths('3').floor).toBe('');
  expect(buildPaths('3B').floor).not.toBe('');
});

test('marks jugglers only in a passing pattern', () => {
  expect(buildPaths('3').jugglers).toBe('');
  expect(buildPaths('<3p|3p>').jugglers).not.toBe('');
});

test('follows custom hand coordinates', () => {
  const crossedArms = { handPreset: 'custom', customHands: '(-20)(10).' } as const;

  expect(buildPaths('3', crossedArms).flights).not.toEqual(buildPaths('3').flights);
});

test('draws nothing for a pattern without props', () => {
  expect(buildPaths('0')).toEqual({
    flights: [],
    props: [],
    carries: '',
    floor: '',
    jugglers: '',
  });
});

test('starts every subpath of every catalog trick inside the square of 1,000 units', () => {
  for (const trick of loadCatalog().tricks) {
    const pathData = JSON.stringify(buildPaths(trick.siteswap, trick));
    const coordinates = [...pathData.matchAll(/M(\S+) (-?\w+?)[ a]/g)].flatMap(match => [
      Number(match[1]),
      Number(match[2]),
    ]);

    expect(Math.min(...coordinates)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...coordinates)).toBeLessThanOrEqual(1000);
  }
});
