import { useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, type FlatList, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { GeneratorResult } from '../../store/generatorStore';

/** Room for four results, or for the message that there are none and its button. */
const REVEALED_HEIGHT = 390;

export interface ResultsScroll {
  listRef: RefObject<FlatList<GeneratorResult> | null>;
  /** Keeps the revealed area in the list while it has few results or none. */
  minContentHeight: number;
  onListLayout: (event: LayoutChangeEvent) => void;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
  revealResults: () => void;
}

/** On a small screen the form fills the viewport, so a search scrolls its results into view. */
export function useResultsScroll(): ResultsScroll {
  const listRef = useRef<FlatList<GeneratorResult>>(null);
  const listTop = useRef(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  // The list's own height would be too small while the keyboard is still closing.
  const { height: windowHeight } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const minContentHeight = headerHeight + REVEALED_HEIGHT;

  return {
    listRef,
    minContentHeight,
    onListLayout: event => {
      listTop.current = event.nativeEvent.layout.y;
    },
    onHeaderLayout: event => setHeaderHeight(event.nativeEvent.layout.height),
    revealResults: () =>
      listRef.current?.scrollToOffset({
        offset: Math.max(0, listTop.current + minContentHeight - windowHeight),
        animated: !isMotionReduced,
      }),
  };
}
