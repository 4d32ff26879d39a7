import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { TrickBrowser } from '../../../components/TrickBrowser/TrickBrowser';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { searchTricks } from '../../../data/search/searchTricks';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTrickStore } from '../../../store/trickStore';
import { formatCount } from '../../../utils/formatCount';
import { selectSearchEntries } from '../searchEntries';
import { AnimateRow } from './AnimateRow';
import { NoMatches } from './NoMatches';
import { styles } from './SearchResults.style';

export const SearchResults = memo(function SearchResultsContent({
  query,
}: {
  query: string;
}): ReactElement {
  // Storing a trick on a later screen must not wait for this search.
  const entries = selectSearchEntries(useDeferredValue(useTrickStore()));
  const { tricks, pattern } = useMemo(() => searchTricks(entries, query), [entries, query]);
  const countText = formatCount(tricks.length, 'trick');
  useAnnouncement(countText);

  const animateRow = pattern && <AnimateRow siteswap={pattern.notation} />;
  // Every letter is a valid siteswap, so the start of a name often is one by accident.
  const isProbablyName = tricks.length > 0 && !/\d/.test(query);
  return (
    <TrickBrowser
      scrollResetKey={query}
      tricks={tricks}
      ListHeaderComponent={
        <View style={styles.header}>
          {!isProbablyName && animateRow}
          {tricks.length > 0 && (
            <View aria-live="polite">
              <SectionTitle title={countText} />
            </View>
          )}
        </View>
      }
      ListFooterComponent={isProbablyName ? animateRow : undefined}
      ListEmptyComponent={<NoMatches query={query} />}
    />
  );
});
