import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useTrickStore } from '../../store/trickStore';
import { selectSearchEntries } from './selectSearchEntries';

interface LibraryModel {
  query: string;
  /** Trails `query` while the results render, so that typing is never blocked. */
  searchedQuery: string;
  setQuery: (query: string) => void;
  /** Builds the search entries while the keyboard opens, ahead of the first keystroke. */
  prepareSearch: () => void;
}

export function useLibrary(): LibraryModel {
  const [query, setQuery] = useState('');
  const searchedQuery = useDeferredValue(query.trim());
  const isFocused = useIsFocused();
  useAndroidBackButton(isFocused && query !== '', () => setQuery(''));
  return {
    query,
    searchedQuery,
    setQuery,
    prepareSearch: () => selectSearchEntries(useTrickStore.getState()),
  };
}
