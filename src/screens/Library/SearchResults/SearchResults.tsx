import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { TrickBrowser } from '../../../components/TrickBrowser/TrickBrowser';
import { TrickRow } from '../../../components/TrickRow/TrickRow';
import { AppText } from '../../../components/ui/AppText/AppText';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { colors } from '../../../constants/theme';
import { searchTricks } from '../../../data/search/searchTricks';
import { useTrickStore } from '../../../store/trickStore';
import type { UnsavedTrick } from '../../../types/trick';
import { formatCount } from '../../../utils/formatCount';
import { selectSearchEntries } from '../searchEntries';
import { styles } from './SearchResults.style';

function AnimateRow({ siteswap }: { siteswap: string }): ReactElement {
  const navigation = useNavigation();
  const unsavedTrick = useMemo<UnsavedTrick>(
    () => ({ name: siteswap, siteswap, handPreset: 'normal', source: 'user' }),
    [siteswap],
  );
  return (
    <TrickRow
      trick={unsavedTrick}
      aria-label={`Animate it: ${siteswap}`}
      onPress={() => navigation.navigate('Animation', { unsavedTrick })}
      style={styles.animateRow}
      accessory={
        <View style={styles.animatePill}>
          <Play size={12} color={colors.onAccent} fill={colors.onAccent} />
          <AppText variant="label" color={colors.onAccent} maxFontSizeMultiplier={1.2}>
            Animate it
          </AppText>
        </View>
      }
    />
  );
}

function NoMatches({ isSiteswap }: { isSiteswap: boolean }): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      iconColor={colors.textSecondary}
      title={isSiteswap ? 'Not in the library yet' : 'No tricks match'}
      message={
        isSiteswap
          ? 'It is a valid siteswap, though. Animate it, then save it to one of your lists.'
          : 'Check the spelling, or try part of a name, such as “mess”, or a siteswap, such as 531.'
      }
    />
  );
}

export const SearchResults = memo(function SearchResultsContent({
  query,
}: {
  query: string;
}): ReactElement {
  // A trick that is stored on a later screen must not wait for this search.
  const entries = selectSearchEntries(useDeferredValue(useTrickStore()));
  const { tricks, pattern } = useMemo(() => searchTricks(entries, query), [entries, query]);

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
          {tricks.length > 0 && <SectionTitle title={formatCount(tricks.length, 'trick')} />}
        </View>
      }
      ListFooterComponent={isProbablyName ? animateRow : undefined}
      ListEmptyComponent={<NoMatches isSiteswap={pattern !== undefined} />}
    />
  );
});
