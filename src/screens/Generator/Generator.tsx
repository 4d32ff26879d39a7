import { useFocusEffect } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useCallback, type ReactElement } from 'react';
import { FlatList, Keyboard, type ListRenderItemInfo, type ScrollViewProps } from 'react-native';
import { FormScrollView } from '../../components/ui/FormScrollView/FormScrollView';
import { StackHeader } from '../../components/ui/Header/Header';
import { IconButton } from '../../components/ui/IconButton/IconButton';
import { Screen } from '../../components/ui/Screen/Screen';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { blockSecondTap } from '../../store/doubleTapStore';
import { getGeneratorPrefs } from '../../store/generatorPrefsStore';
import { cancelSearch, startSearch, type GeneratorResult } from '../../store/generatorStore';
import { EmptyResults } from './EmptyResults';
import { styles } from './Generator.style';
import { GeneratorForm } from './GeneratorForm/GeneratorForm';
import { ResultRow } from './ResultRow';
import { ResultsFooter } from './ResultsFooter';
import { useDeferredResults } from './useDeferredResults';
import { useResultsScroll } from './useResultsScroll';

/** A screenful, which renders in the background. The list renders later batches without yielding. */
const INITIAL_ROW_COUNT = 9;
const ROWS_PER_BATCH = 2;
const WINDOW_SIZE = 4;

function renderResult({ item }: ListRenderItemInfo<GeneratorResult>): ReactElement {
  return <ResultRow result={item} />;
}

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <FormScrollView {...props} />;
}

function getResultKey(result: GeneratorResult): string {
  return result.siteswap;
}

export function Generator(): ReactElement {
  const results = useDeferredResults();
  const scroll = useResultsScroll();
  const { revealResults } = scroll;
  const paddingBottom = useBottomPadding();

  useFocusEffect(useCallback(() => cancelSearch, []));

  const generatePatterns = useCallback(() => {
    blockSecondTap();
    Keyboard.dismiss();
    startSearch(getGeneratorPrefs());
    revealResults();
  }, [revealResults]);

  return (
    <Screen>
      <StackHeader
        title="Generator"
        action={
          scroll.areFieldsHidden && (
            <IconButton
              icon={SlidersHorizontal}
              label="Show settings"
              onPress={scroll.revealFields}
            />
          )
        }
      />
      <FlatList
        ref={scroll.listRef}
        data={results}
        renderItem={renderResult}
        renderScrollComponent={renderScrollView}
        keyExtractor={getResultKey}
        strictMode
        initialNumToRender={INITIAL_ROW_COUNT}
        maxToRenderPerBatch={ROWS_PER_BATCH}
        windowSize={WINDOW_SIZE}
        // Detaching the header on Android would take the focus from a field in it.
        removeClippedSubviews={false}
        onLayout={scroll.onListLayout}
        onScroll={scroll.onScroll}
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={[
          styles.content,
          { paddingBottom, minHeight: scroll.minContentHeight },
        ]}
        ListHeaderComponent={
          <GeneratorForm onGenerate={generatePatterns} onFieldsLayout={scroll.onFieldsLayout} />
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={<EmptyResults onGenerate={generatePatterns} />}
        ListFooterComponent={results.length > 0 ? ResultsFooter : undefined}
      />
    </Screen>
  );
}
