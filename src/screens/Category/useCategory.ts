import { useMemo } from 'react';
import { getCategory, getCategoryTricks, getCollectionTricks } from '../../data/catalogQueries';
import { COLLECTIONS } from '../../data/collections';
import type { RootStackParamList } from '../../navigation/routes';
import type { CatalogTrick } from '../../types/catalog';

interface CategoryModel {
  name: string;
  /** Present for a collection. */
  credit?: string;
  tricks: CatalogTrick[];
}

export function useCategory(params: RootStackParamList['Category']): CategoryModel {
  return useMemo(
    () =>
      'collectionId' in params
        ? { ...COLLECTIONS[params.collectionId], tricks: getCollectionTricks(params.collectionId) }
        : {
            name: getCategory(params.categoryId)?.name ?? '',
            tricks: getCategoryTricks(params.categoryId),
          },
    [params],
  );
}
