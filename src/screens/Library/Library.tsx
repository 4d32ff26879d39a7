import type { ReactElement } from 'react';
import { TabHeader } from '../../components/ui/Header/Header';
import { Screen } from '../../components/ui/Screen/Screen';
import { LibraryHome } from './LibraryHome/LibraryHome';
import { prepareSearchEntries } from './searchEntries';
import { SearchField } from './SearchField/SearchField';
import { SearchResults } from './SearchResults/SearchResults';
import { useLibrary } from './useLibrary';

export function Library(): ReactElement {
  const { query, searchedQuery, setQuery } = useLibrary();
  return (
    <Screen>
      <TabHeader title="Library" />
      <SearchField query={query} onChangeQuery={setQuery} onFocus={prepareSearchEntries} />
      {searchedQuery === '' ? <LibraryHome /> : <SearchResults query={searchedQuery} />}
    </Screen>
  );
}
