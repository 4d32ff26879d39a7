import { useRef, type ComponentRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { spacing } from '../../constants/theme';

export type ViewRef = RefObject<ComponentRef<typeof View> | null>;

interface PickerScroll {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ComponentRef<typeof ScrollView> | null> };
  /** For the view that wraps the scrolled content. */
  contentRef: ViewRef;
  /** For the open colour picker, which calls `revealPicker` on each layout. */
  pickerRef: ViewRef;
  revealPicker: () => void;
}

/**
 * Scrolls the open colour picker's lower edge into view when it opens, when its error appears and
 * when the keyboard shrinks the viewport. The platforms themselves reveal at most the caret.
 */
export function usePickerScroll(): PickerScroll {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const pickerRef = useRef<ComponentRef<typeof View>>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function revealPicker(): void {
    if (contentRef.current) {
      pickerRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const offset = top + height + spacing.tiny - viewportRef.current.height;
        if (offset > viewportRef.current.offset) {
          scrollRef.current?.scrollTo({ y: offset });
        }
      });
    }
  }

  return {
    contentRef,
    pickerRef,
    revealPicker,
    scrollViewProps: {
      ref: scrollRef,
      scrollEventThrottle: 100,
      onScroll: ({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealPicker();
      },
    },
  };
}
