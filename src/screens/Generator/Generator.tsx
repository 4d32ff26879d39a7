import type { ReactElement } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import { StackHeader } from '../../components/ui/Header/Header';
import { Screen } from '../../components/ui/Screen/Screen';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { GeneratorResult } from '../../store/generatorStore';
import { EmptyResults } from './EmptyResults';
import { styles } from './Generator.style';
import { GeneratorForm } from './GeneratorForm';
import { ResultRow } from './ResultRow';
import { SearchPanel } from './SearchPanel';
import { useGenerator } from './useGenerator';

/** Each row builds a thumbnail, so rows mount a few at a time. */
const ROWS_PER_BATCH = 4;
const WINDOW_SIZE = 5;

function renderResult({ item }: ListRenderItemInfo<GeneratorResult>): ReactElement {
  return <ResultRow result={item} />;
}

function getResultKey(result: GeneratorResult): string {
  return result.siteswap;
}

export function Generator(): ReactElement {
  const { form, results, scroll, generatePatterns, applyFix } = useGenerator();
  const paddingBottom = useBottomPadding();

  return (
    <Screen>
      <StackHeader title="Generator" />
      <FlatList
        ref={scroll.listRef}
        data={results}
        renderItem={renderResult}
        keyExtractor={getResultKey}
        initialNumToRender={ROWS_PER_BATCH}
        maxToRenderPerBatch={ROWS_PER_BATCH}
        windowSize={WINDOW_SIZE}
        // Detaching the header on Android would take the focus from a field in it.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onLayout={scroll.onListLayout}
        contentContainerStyle={[
          styles.content,
          { paddingBottom, minHeight: scroll.minContentHeight },
        ]}
        ListHeaderComponent={
          <View style={styles.header} onLayout={scroll.onHeaderLayout}>
            <GeneratorForm form={form} onSubmit={form.hasError ? undefined : generatePatterns} />
            <SearchPanel canGenerate={!form.hasError} onGenerate={generatePatterns} />
          </View>
        }
        ListEmptyComponent={<EmptyResults canApplyFix={!form.hasError} onApplyFix={applyFix} />}
      />
    </Screen>
  );
}
