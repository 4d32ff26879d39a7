import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { colors, sizes } from '../../../constants/theme';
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

/**
 * Positions a row by a transform alone. Its layout does not depend on the order of the rows, so
 * React and the UI thread cannot disagree for a frame when that order changes.
 */
export function RowCell({ index, children }: { index: number; children: ReactNode }): ReactElement {
  const { rowHeight, hasHandles, draggedIndex, draggedTop } = useContext(RowLayoutContext);
  const isDragged = index === draggedIndex;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY:
          isDragged && draggedTop ? draggedTop.get() : withTiming(index * rowHeight, TIMING),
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
            <GripVertical
              size={sizes.icon}
              color={isDragged ? colors.accent : colors.textPlaceholder}
            />
          </View>
        )}
      </View>
    </Animated.View>
  );
}
