import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../../constants/theme';

export const ROW_GAP = spacing.medium;
export const HANDLE_WIDTH = 34;

export const styles = StyleSheet.create({
  container: { flex: 1 },
  cell: {
    position: 'absolute',
    top: 0,
    left: spacing.screenEdge,
    right: spacing.screenEdge,
    paddingVertical: ROW_GAP / 2,
    // FlatList's spacer views overlap the cells and must not take their touches.
    zIndex: 1,
  },
  draggedCell: { zIndex: 2 },
  row: { flex: 1, borderRadius: radii.card },
  draggedRow: { backgroundColor: colors.overlaySurface, boxShadow: shadows.primary },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handleColumn: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    // The margin to the left belongs to the system's back swipe.
    left: spacing.screenEdge,
    width: sizes.touchTarget,
  },
});
