import type { TrickPattern } from '../../../types/trick';
import { analyzeTrick } from '../../analyzeTrick';
import { buildThumbnail, type ThumbnailPaths } from './buildThumbnail';

/** A typical thumbnail is 2 kB of path data. */
const MAX_CACHE_SIZE = 600;

const thumbnailsByKey = new Map<string, ThumbnailPaths | undefined>();

/**
 * Returns undefined for an invalid trick. Results are cached, because virtualised rows mount again
 * and React restarts a background render that is interrupted.
 */
export function getThumbnail(trick: TrickPattern): ThumbnailPaths | undefined {
  const key = JSON.stringify([trick.siteswap, trick.handPreset, trick.customHands]);
  if (!thumbnailsByKey.has(key)) {
    if (thumbnailsByKey.size === MAX_CACHE_SIZE) {
      const [oldestKey] = thumbnailsByKey.keys();
      thumbnailsByKey.delete(oldestKey);
    }
    const analysis = analyzeTrick(trick);
    thumbnailsByKey.set(key, analysis.isValid ? buildThumbnail(analysis.timeline) : undefined);
  }
  return thumbnailsByKey.get(key);
}
