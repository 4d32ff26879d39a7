import { requireCatalogTrick } from '../../../data/catalogQueries';
import type { CatalogTrick } from '../../../types/catalog';

interface CategoryCover {
  /** The catalog trick whose thumbnail stands for the category. */
  trick: CatalogTrick;
  gradient: string;
}

function createCover(trickId: string, startColor: string, endColor: string): CategoryCover {
  return {
    trick: requireCatalogTrick(trickId),
    gradient: `linear-gradient(150deg, ${startColor} 0%, ${endColor} 100%)`,
  };
}

/** Keyed by category id. */
export const CATEGORY_COVERS: Record<string, CategoryCover> = {
  'first-steps': createCover('cascade', '#5A2AB8', '#33167A'),
  'three-ball-tricks': createCover('mills-mess', '#7A28A6', '#43156F'),
  'three-ball-siteswaps': createCover('siteswap-531', '#3A38B4', '#241A76'),
  'four-balls': createCover('siteswap-534', '#8A2480', '#4A1562'),
  'five-balls': createCover('siteswap-753', '#2B4D9C', '#1F2270'),
  'six-and-more': createCover('siteswap-b97531', '#6A28C8', '#3A1585'),
  'one-hand': createCover('three-in-one-hand-high-low', '#1C5C82', '#1C2664'),
  synchronous: createCover('sprung-cascade', '#4A32BE', '#2A1A7C'),
  multiplex: createCover('gatto-multiplex', '#8E2664', '#4A1556'),
  bounce: createCover('bounced-531', '#2B4D9C', '#1F2270'),
  passing: createCover('seven-prop-two-count', '#5A2AB8', '#33167A'),
  'on-the-move': createCover('walking-a-circle', '#7A28A6', '#43156F'),
};
