import { getThumbnail } from '../../../src/engine/scene/thumbnail/getThumbnail';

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
