import type { CatalogTrick, Category, CollectionId } from '../types/catalog';
import { indexBy } from '../utils/maps';
import { loadCatalog } from './loadCatalog';

export const catalog = loadCatalog();

const tricksById = indexBy(catalog.tricks, trick => trick.id);

/** Tricks of equal difficulty keep their file order. */
export const tricksByDifficulty: readonly CatalogTrick[] = [...catalog.tricks].sort(
  (left, right) => left.difficulty - right.difficulty,
);

export function getCatalogTrick(trickId: string): CatalogTrick | undefined {
  return tricksById.get(trickId);
}

/** For ids written in the app's own code. */
export function requireCatalogTrick(trickId: string): CatalogTrick {
  const trick = tricksById.get(trickId);
  if (!trick) {
    throw new Error(`The catalog has no trick with trickId "${trickId}".`);
  }
  return trick;
}

export function requireCategory(categoryId: string): Category {
  const category = catalog.categories.find(({ id }) => id === categoryId);
  if (!category) {
    throw new Error(`The catalog has no category with categoryId "${categoryId}".`);
  }
  return category;
}

/** Returns the category's tricks, easiest first. */
export function getCategoryTricks(categoryId: string): CatalogTrick[] {
  return tricksByDifficulty.filter(trick => trick.categoryId === categoryId);
}

/** Returns the collection's tricks, easiest first. */
export function getCollectionTricks(collectionId: CollectionId): CatalogTrick[] {
  return tricksByDifficulty.filter(trick => trick.collection === collectionId);
}

/** Returns the goals whose written path includes `trickId`, easiest first. */
export function getFollowUpTricks(trickId: string): CatalogTrick[] {
  const goalIds = new Set(
    catalog.practicePaths
      .filter(path => path.stepTrickIds.includes(trickId))
      .map(path => path.targetTrickId),
  );
  return tricksByDifficulty.filter(trick => goalIds.has(trick.id));
}
