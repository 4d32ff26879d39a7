import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  type ComponentRef,
  type ReactElement,
  type Ref,
} from 'react';
import { Keyboard, ScrollView, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { FieldTrackerContext, type FieldRef, type FieldTracker } from './FieldTrackerContext';
import { getRevealOffset, type VerticalSpan } from './getRevealOffset';

const SCROLL_EVENT_INTERVAL_MS = 16;

type ScrollViewHandle = ComponentRef<typeof ScrollView>;

interface FormScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollViewHandle>;
}

/**
 * A scroll view that keeps the focused `FormField` in view as the keyboard opens and as the field
 * grows. The platforms reveal at most the text input, which leaves its error under the keyboard.
 */
export function FormScrollView({
  ref,
  onLayout,
  onScroll,
  ...scrollProps
}: FormScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollViewHandle>(null);
  const viewportRef = useRef<VerticalSpan>({ top: 0, height: 0 });
  const trackedFieldRef = useRef<FieldRef>(undefined);
  const isMotionReduced = useReducedMotion();

  useImperativeHandle(ref, () => scrollRef.current!, []);

  const revealTrackedField = useCallback(() => {
    const contentView = scrollRef.current?.getInnerViewRef();
    if (!contentView) {
      return;
    }
    trackedFieldRef.current?.current?.measureLayout(contentView, (_left, top, _width, height) => {
      const offset = getRevealOffset({ top, height }, viewportRef.current);
      // An unchanged offset is also set, which cancels a scroll to an outdated one.
      if (offset !== undefined) {
        scrollRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
      }
    });
  }, [isMotionReduced]);

  // iOS clamps a scroll to the current bounds, which shrink until the keyboard has opened.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealTrackedField);
    return () => subscription.remove();
  }, [revealTrackedField]);

  const tracker = useMemo(
    (): FieldTracker => ({
      trackField: fieldRef => {
        trackedFieldRef.current = fieldRef;
        revealTrackedField();
      },
      releaseField: fieldRef => {
        if (trackedFieldRef.current === fieldRef) {
          trackedFieldRef.current = undefined;
        }
      },
      reportResize: fieldRef => {
        if (trackedFieldRef.current === fieldRef) {
          revealTrackedField();
        }
      },
    }),
    [revealTrackedField],
  );

  return (
    <FieldTrackerContext value={tracker}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        {...scrollProps}
        onLayout={event => {
          viewportRef.current.height = event.nativeEvent.layout.height;
          revealTrackedField();
          onLayout?.(event);
        }}
        onScroll={event => {
          viewportRef.current.top = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
      />
    </FieldTrackerContext>
  );
}
