import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';

interface LibraryModel {
  query: string;
  /** Trails `query` while the results render, so that typing is never blocked. */
  searchedQuery: string;
  setQuery: (query: string) => void;
}

export function useLibrary(): LibraryModel {
  const [query, setQuery] = useState('');
  const searchedQuery = useDeferredValue(query.trim());
  const isFocused = useIsFocused();
  useAndroidBackButton(isFocused && query !== '', () => setQuery(''));
  return { query, searchedQuery, setQuery };
}
