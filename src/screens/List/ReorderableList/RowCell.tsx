import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { createContext, memo, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { Deferred } from '../../../components/Deferred/Deferred';
import { Icon } from '../../../components/ui/Icon/Icon';
import { colors } from '../../../constants/theme';
import { styles } from './ReorderableList.style';

const TIMING = { duration: 180 };
const DRAGGED_SCALE = 1.03;

interface RowLayout {
  rowHeight: number;
  hasHandles: boolean;
  draggedIndex?: number;
  draggedTop?: SharedValue<number>;
}

export const RowLayoutContext = createContext<RowLayout>({ rowHeight: 0, hasHandles: false });

interface RowCellProps {
  index: number;
  children: ReactNode;
}

/**
 * Positions a row by a transform alone. Its layout does not depend on the order of the rows, so
 * React and the UI thread cannot disagree for a frame when that order changes.
 */
const PositionedRow = memo(function PositionedRowContent({
  index,
  rowHeight,
  hasHandles,
  draggedTop,
  children,
}: RowCellProps & Omit<RowLayout, 'draggedIndex'>): ReactElement {
  const isDragged = draggedTop !== undefined;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: draggedTop ? draggedTop.get() : withTiming(index * rowHeight, TIMING),
      },
      { scale: withTiming(isDragged ? DRAGGED_SCALE : 1, TIMING) },
    ],
  }));

  return (
    <Animated.View
      style={[styles.cell, { height: rowHeight }, isDragged && styles.draggedCell, animatedStyle]}
    >
      <View style={[styles.row, isDragged && styles.draggedRow]}>
        {children}
        {hasHandles && (
          <View style={styles.handle} testID="drag-handle" aria-hidden>
            <Icon icon={GripVertical} color={isDragged ? colors.accent : colors.textPlaceholder} />
          </View>
        )}
      </View>
    </Animated.View>
  );
});

/**
 * The list's cell. It mounts its row in the background, because a jump or a fling mounts a screenful
 * at once. A change of the dragged index renders only the rows that it concerns.
 */
export function RowCell({ index, children }: RowCellProps): ReactElement {
  const { draggedIndex, draggedTop, ...layout } = useContext(RowLayoutContext);
  return (
    <Deferred>
      <PositionedRow
        {...layout}
        index={index}
        draggedTop={index === draggedIndex ? draggedTop : undefined}
      >
        {children}
      </PositionedRow>
    </Deferred>
  );
}
