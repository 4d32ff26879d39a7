import { useCallback, useRef, type ComponentRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** A row that starts below this fraction of the screen's height is scrolled into view. */
const MAX_ROW_TOP_FRACTION = 0.55;
/** Leaves the preceding row visible. */
const ROW_TOP_MARGIN = 100;

interface InitialScroll {
  scrollViewRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  /** The `onLayout` handler of a direct child of the scroll view. Only its first call scrolls. */
  revealRow: (event: LayoutChangeEvent) => void;
}

export function useInitialScroll(): InitialScroll {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isInitialLayoutRef = useRef(true);
  const { height } = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();

  const revealRow = useCallback(
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      if (isInitialLayoutRef.current && layout.y > MAX_ROW_TOP_FRACTION * height) {
        const y = layout.y - ROW_TOP_MARGIN;
        scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
      }
      isInitialLayoutRef.current = false;
    },
    [height, isMotionReduced],
  );
  return { scrollViewRef, revealRow };
}
