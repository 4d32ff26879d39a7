import type { ReactElement } from 'react';
import { TabHeader } from '../../components/ui/Header/Header';
import { Screen } from '../../components/ui/Screen/Screen';
import { LibraryHome } from './LibraryHome/LibraryHome';
import { SearchField } from './SearchField/SearchField';
import { SearchResults } from './SearchResults/SearchResults';
import { useLibrary } from './useLibrary';

export function Library(): ReactElement {
  const { query, searchedQuery, setQuery, prepareSearch } = useLibrary();
  return (
    <Screen>
      <TabHeader title="Library" />
      <SearchField query={query} onChangeQuery={setQuery} onFocus={prepareSearch} />
      {searchedQuery === '' ? <LibraryHome /> : <SearchResults query={searchedQuery} />}
    </Screen>
  );
}
