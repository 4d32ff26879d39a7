import { useDeferredValue, useMemo, useState } from 'react';
import { getCategoryTricks, getCollectionTricks, requireCategory } from '../../data/catalogQueries';
import { COLLECTIONS } from '../../data/collections';
import type { RootStackParamList } from '../../navigation/routes';
import type { CatalogTrick } from '../../types/catalog';
import { createTrickFilters, type TrickFilter } from './trickFilters';

type CategoryParams = RootStackParamList['Category'];

interface CategoryContent {
  name: string;
  /** Present for a collection. */
  credit?: string;
  filters: TrickFilter[];
}

interface CategoryModel extends CategoryContent {
  filterIndex: number;
  setFilterIndex: (filterIndex: number) => void;
  /** Lags behind `filterIndex` while the rows render. */
  tricks: CatalogTrick[];
}

function getCategoryContent(params: CategoryParams): CategoryContent {
  if ('collectionId' in params) {
    const filters = createTrickFilters(getCollectionTricks(params.collectionId));
    return { ...COLLECTIONS[params.collectionId], filters };
  }
  const filters = createTrickFilters(getCategoryTricks(params.categoryId));
  return { name: requireCategory(params.categoryId).name, filters };
}

export function useCategory(params: CategoryParams): CategoryModel {
  const content = useMemo(() => getCategoryContent(params), [params]);
  const [filterIndex, setFilterIndex] = useState(0);
  const { tricks } = content.filters[useDeferredValue(filterIndex)];
  return { ...content, filterIndex, setFilterIndex, tricks };
}
