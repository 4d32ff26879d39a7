import type { CatalogTrick, Category, CollectionId } from '../types/catalog';
import { loadCatalog } from './loadCatalog';

export const catalog = loadCatalog();

const tricksById = new Map(catalog.tricks.map(trick => [trick.id, trick]));

/** Tricks of equal difficulty keep their file order. */
export const tricksByDifficulty: readonly CatalogTrick[] = [...catalog.tricks].sort(
  (left, right) => left.difficulty - right.difficulty,
);

export function getCatalogTrick(trickId: string): CatalogTrick | undefined {
  return tricksById.get(trickId);
}

export function getCategory(categoryId: string): Category | undefined {
  return catalog.categories.find(category => category.id === categoryId);
}

/** Returns the category's tricks, easiest first. */
export function getCategoryTricks(categoryId: string): CatalogTrick[] {
  return tricksByDifficulty.filter(trick => trick.categoryId === categoryId);
}

/** Returns the collection's tricks, easiest first. */
export function getCollectionTricks(collectionId: CollectionId): CatalogTrick[] {
  return tricksByDifficulty.filter(trick => trick.collection === collectionId);
}
