import type { TrickContent } from './trick';

export interface Category {
  id: string;
  name: string;
  order: number;
}

export type CollectionId = 'jugglemaster';

/** One element of a category's JSON file. */
export interface CatalogEntry extends TrickContent {
  /** Permanent, because favourites and practice progress refer to it. */
  id: string;
  /** Other names that people search for. */
  aliases?: string[];
  /** Integer from 1 (easiest) to 10, comparable across categories. */
  difficulty: number;
  /** What to watch for in the animation. */
  description: string;
  /** One piece of advice for learning this trick. */
  tip: string;
  collection?: CollectionId;
}

export interface CatalogTrick extends CatalogEntry {
  categoryId: string;
  source: 'bundled';
}

export interface PracticePath {
  targetTrickId: string;
  stepTrickIds: string[];
}
