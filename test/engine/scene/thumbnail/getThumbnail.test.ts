import { getThumbnail } from '../../../../src/engine/scene/thumbnail/getThumbnail';

test('returns the cached thumbnail for an equal trick', () => {
  const thumbnail = getThumbnail({ siteswap: '531', handPreset: 'normal' });

  expect(getThumbnail({ siteswap: '531', handPreset: 'normal' })).toBe(thumbnail);
});

test('caches tricks separately that differ only in their coordinates', () => {
  const trick = { siteswap: '3', handPreset: 'custom' } as const;

  expect(getThumbnail({ ...trick, customHands: '(-20)(10).' })).not.toEqual(
    getThumbnail({ ...trick, customHands: '(10)(30).' }),
  );
});

test('returns undefined for an invalid siteswap', () => {
  expect(getThumbnail({ siteswap: '532', handPreset: 'normal' })).toBeUndefined();
});

test('draws a long pattern from the throws with which it starts', () => {
  const { flights } = getThumbnail({ siteswap: '(441^20)531', handPreset: 'normal' })!;

  expect(flights.map(flight => flight.height)).toEqual([4, 1]);
});

test('draws the whole of a long pattern whose first state does not recur early', () => {
  const { flights } = getThumbnail({ siteswap: '4(51^20)41', handPreset: 'normal' })!;

  expect(flights.map(flight => flight.height)).toEqual([5, 4, 1]);
});
