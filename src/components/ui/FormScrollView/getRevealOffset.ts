import { spacing } from '../../../constants/theme';

/** A vertical interval in the coordinates of a scroll view's content. */
export interface VerticalSpan {
  top: number;
  height: number;
}

const MARGIN = spacing.small;
/** Aligning a taller field would probably hide the caret, which the platforms keep in view. */
const MAX_FIELD_TO_VIEWPORT_RATIO = 2;

/**
 * Returns the scroll offset nearest to `viewport.top` that shows `field`. If `field` does not fit,
 * its bottom edge is shown, because the error message and usually the caret are there.
 * Returns undefined for a field that is too tall to align.
 */
export function getRevealOffset(field: VerticalSpan, viewport: VerticalSpan): number | undefined {
  if (field.height > viewport.height * MAX_FIELD_TO_VIEWPORT_RATIO) {
    return undefined;
  }
  const topAlignedOffset = field.top - MARGIN;
  const bottomAlignedOffset = field.top + field.height + MARGIN - viewport.height;
  return Math.max(Math.min(viewport.top, topAlignedOffset), bottomAlignedOffset, 0);
}
