import { StyleSheet } from 'react-native';
import { TRICK_ROW_PADDING } from '../../components/TrickRow/TrickRow.style';
import { colors, radii, spacing } from '../../constants/theme';
import { HANDLE_WIDTH, ROW_GAP } from './ReorderableList/ReorderableList.style';

/** A name of two lines and the details, at the default font size. */
const TEXT_HEIGHT = 62;
const MIN_TEXT_MARGIN = 8;

/** Returns the height of the tallest `TrickRow` and its gap at the system's `fontScale`. */
export function getRowHeight(fontScale: number): number {
  return Math.ceil(TEXT_HEIGHT * Math.max(1, fontScale)) + 2 * MIN_TEXT_MARGIN + ROW_GAP;
}

export const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  row: { flex: 1 },
  rowWithHandle: { paddingLeft: HANDLE_WIDTH - TRICK_ROW_PADDING },
  savedOutline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  bottomBar: {
    paddingTop: spacing.medium,
    paddingHorizontal: spacing.screenEdge,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.tabBar,
  },
});
