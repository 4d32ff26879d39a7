import { useCallback, useRef, useState, type RefObject } from 'react';
import {
  useWindowDimensions,
  type FlatList,
  type LayoutChangeEvent,
  type ScrollEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { GeneratorResult } from '../../store/generatorStore';

/** Room for the Generate button and three results, or for the message that there are none. */
const MIN_RESULTS_HEIGHT = 380;

interface ResultsScroll {
  listRef: RefObject<FlatList<GeneratorResult> | null>;
  /** Lets the list scroll past the fields while it has few results or none. */
  minContentHeight: number;
  areFieldsHidden: boolean;
  onListLayout: (event: LayoutChangeEvent) => void;
  onFieldsLayout: (event: LayoutChangeEvent) => void;
  onScroll: (event: ScrollEvent) => void;
  revealResults: () => void;
  revealFields: () => void;
}

/** Scrolls between the fields and the results, which do not both fit on a small screen. */
export function useResultsScroll(): ResultsScroll {
  const listRef = useRef<FlatList<GeneratorResult>>(null);
  const [listTop, setListTop] = useState(0);
  const [fieldsHeight, setFieldsHeight] = useState(0);
  const [areFieldsHidden, setAreFieldsHidden] = useState(false);
  const isMotionReduced = useReducedMotion();
  // The list's own height would be too small while the keyboard is still closing.
  const viewportHeight = useWindowDimensions().height - listTop;
  const resultsOffset = viewportHeight - fieldsHeight < MIN_RESULTS_HEIGHT ? fieldsHeight : 0;

  return {
    listRef,
    minContentHeight: resultsOffset > 0 ? resultsOffset + viewportHeight : 0,
    areFieldsHidden,
    onListLayout: event => setListTop(event.nativeEvent.layout.y),
    onFieldsLayout: useCallback(event => setFieldsHeight(event.nativeEvent.layout.height), []),
    onScroll: event => setAreFieldsHidden(event.nativeEvent.contentOffset.y > fieldsHeight / 2),
    revealResults: useCallback(
      () => listRef.current?.scrollToOffset({ offset: resultsOffset, animated: !isMotionReduced }),
      [resultsOffset, isMotionReduced],
    ),
    // An animation would mount every row that it passes.
    revealFields: () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
  };
}
