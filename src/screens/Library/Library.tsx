import { useDeferredValue, useState, type ReactElement } from 'react';
import { TabHeader } from '../../components/ui/Header/Header';
import { Screen } from '../../components/ui/Screen/Screen';
import { LibraryHome } from './LibraryHome/LibraryHome';
import { prepareSearchEntries } from './searchEntries';
import { SearchField } from './SearchField/SearchField';
import { SearchResults } from './SearchResults/SearchResults';

function SearchableContent(): ReactElement {
  const [query, setQuery] = useState('');
  // Lags behind `query` while the results render, so that typing is never blocked.
  const searchedQuery = useDeferredValue(query.trim());
  return (
    <>
      <SearchField query={query} onChangeQuery={setQuery} onFocus={prepareSearchEntries} />
      {searchedQuery === '' ? <LibraryHome /> : <SearchResults query={searchedQuery} />}
    </>
  );
}

export function Library(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Library" />
      <SearchableContent />
    </Screen>
  );
}
