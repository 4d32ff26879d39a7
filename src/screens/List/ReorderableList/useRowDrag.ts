import { useCallback, useEffect, useState } from 'react';
import type { FlatList } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  scrollTo,
  useAnimatedRef,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../../hooks/useServices';

/** Distance from the viewport's top or bottom within which a drag scrolls the list. */
const SCROLL_ZONE_HEIGHT = 80;
const MAX_SCROLL_POINTS_PER_MS = 0.9;
const MAX_FRAME_MS = 50;
const ACTIVATION_DISTANCE = 4;
/** A touch that first moves this far sideways is left to the iOS back swipe. */
const FAILURE_DISTANCE = 10;

interface RowMove {
  fromIndex: number;
  toIndex: number;
}

/** `startY` and `pointerY` are relative to the viewport, `grabOffset` to the row's top. */
interface ActiveDrag extends RowMove {
  startY: number;
  pointerY: number;
  grabOffset: number;
}

interface RowDragOptions {
  rowCount: number;
  rowHeight: number;
  onDrop: (move: RowMove) => void;
}

interface RowDrag {
  gesture: PanGesture;
  listRef: AnimatedRef<FlatList>;
  /** The move that dropping now would make. Undefined between drags. */
  pendingMove: RowMove | undefined;
  /** Top of the dragged row within the list's content. */
  draggedTop: SharedValue<number>;
  setScrollOffset: (offset: number) => void;
  setViewportHeight: (height: number) => void;
}

/** Returns -1 to 1. A drag that starts inside a scroll zone scrolls only if it moves outward. */
function getScrollRate({ startY, pointerY }: ActiveDrag, viewportHeight: number): number {
  'worklet';
  const topDepth = Math.min(SCROLL_ZONE_HEIGHT, startY) - pointerY;
  const bottomDepth = pointerY - Math.max(viewportHeight - SCROLL_ZONE_HEIGHT, startY);
  return clamp((Math.max(0, bottomDepth) - Math.max(0, topDepth)) / SCROLL_ZONE_HEIGHT, -1, 1);
}

/**
 * Tracks a drag over rows of equal height. The dragged row and the scrolling run on the UI thread;
 * React renders only when the target index changes.
 */
export function useRowDrag({ rowCount, rowHeight, onDrop }: RowDragOptions): RowDrag {
  const { haptics } = useServices();
  const listRef = useAnimatedRef<FlatList>();
  const [pendingMove, setPendingMove] = useState<RowMove>();
  const activeDrag = useSharedValue<ActiveDrag | null>(null);
  const draggedTop = useSharedValue(0);
  const scrollOffset = useSharedValue(0);
  const viewportHeight = useSharedValue(0);
  const isDragging = pendingMove !== undefined;

  const showPendingMove = useCallback(
    function showMove(fromIndex: number, toIndex: number): void {
      haptics.playEvent('drag');
      setPendingMove({ fromIndex, toIndex });
    },
    [haptics],
  );

  function dropRow(fromIndex: number, toIndex: number): void {
    setPendingMove(undefined);
    onDrop({ fromIndex, toIndex });
  }

  const followPointer = useCallback(
    (drag: ActiveDrag, pointerY: number) => {
      'worklet';
      const unclampedTop = scrollOffset.get() + pointerY - drag.grabOffset;
      const top = clamp(unclampedTop, 0, (rowCount - 1) * rowHeight);
      const toIndex = Math.round(top / rowHeight);
      draggedTop.set(top);
      activeDrag.set({ ...drag, pointerY, toIndex });
      if (toIndex !== drag.toIndex) {
        scheduleOnRN(showPendingMove, drag.fromIndex, toIndex);
      }
    },
    [activeDrag, draggedTop, showPendingMove, rowCount, rowHeight, scrollOffset],
  );

  const scrollNearEdge = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const drag = activeDrag.get();
      if (!drag) {
        return;
      }
      const rate = getScrollRate(drag, viewportHeight.get());
      const frameMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS);
      const maxOffset = Math.max(0, rowCount * rowHeight - viewportHeight.get());
      const distance = rate * MAX_SCROLL_POINTS_PER_MS * frameMs;
      const offset = clamp(scrollOffset.get() + distance, 0, maxOffset);
      if (offset !== scrollOffset.get()) {
        scrollOffset.set(offset);
        scrollTo(listRef, 0, offset, false);
        followPointer(drag, drag.pointerY);
      }
    },
    [activeDrag, followPointer, listRef, rowCount, rowHeight, scrollOffset, viewportHeight],
  );

  const frameCallback = useFrameCallback(scrollNearEdge, false);
  useEffect(() => frameCallback.setActive(isDragging), [frameCallback, isDragging]);

  const gesture = usePanGesture({
    testID: 'row-drag',
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetX: [-FAILURE_DISTANCE, FAILURE_DISTANCE],
    maxPointers: 1,
    onBegin: ({ y }) => {
      'worklet';
      const contentY = scrollOffset.get() + y;
      const fromIndex = Math.floor(contentY / rowHeight);
      if (fromIndex < 0 || fromIndex >= rowCount) {
        return;
      }
      // The touch is outside the scroll view, so it does not stop a fling by itself.
      scrollTo(listRef, 0, scrollOffset.get(), false);
      const grabOffset = contentY - fromIndex * rowHeight;
      draggedTop.set(fromIndex * rowHeight);
      activeDrag.set({ fromIndex, toIndex: fromIndex, startY: y, pointerY: y, grabOffset });
      scheduleOnRN(showPendingMove, fromIndex, fromIndex);
    },
    onUpdate: ({ y }) => {
      'worklet';
      const drag = activeDrag.get();
      if (drag) {
        followPointer(drag, y);
      }
    },
    onFinalize: ({ canceled }) => {
      'worklet';
      const drag = activeDrag.get();
      if (drag) {
        activeDrag.set(null);
        scheduleOnRN(dropRow, drag.fromIndex, canceled ? drag.fromIndex : drag.toIndex);
      }
    },
  });

  return {
    gesture,
    listRef,
    pendingMove,
    draggedTop,
    setScrollOffset: offset => {
      // Scroll events lag behind the offset that a drag sets.
      if (!isDragging) {
        scrollOffset.set(offset);
      }
    },
    setViewportHeight: height => viewportHeight.set(height),
  };
}
