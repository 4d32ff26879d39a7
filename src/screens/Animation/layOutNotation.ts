import { NOTATION_CHARACTER_WIDTH } from '../../constants/theme';
import { clampNumber } from '../../engine/math/scalar';
import type { NotationToken } from '../../engine/notation/types';

const MAX_LINE_HEIGHT = 38;
const MIN_LINE_HEIGHT = 18;
/** The height that the lines of a passing pattern share. */
const SHARED_HEIGHT = 92;
const PAGE_MARGIN_FRACTION = 0.25;

export const TOKEN_GAP = 4;

export interface NotationLayout {
  fontSize: number;
  lineHeight: number;
  /** `lineHeight` as the system enlarges it. */
  scaledLineHeight: number;
  /** The left edge of each beat's column, followed by the total width. All lines share the columns. */
  beatOffsets: number[];
}

/** `fontScale` is the factor by which the system enlarges `fontSize`. */
export function layOutNotation(
  lines: NotationToken[][],
  period: number,
  fontScale: number,
): NotationLayout {
  const lineHeight = Math.round(
    clampNumber(SHARED_HEIGHT / (lines.length + 1), MIN_LINE_HEIGHT, MAX_LINE_HEIGHT),
  );
  const fontSize = Math.round(4 + 0.42 * lineHeight);
  const characterWidth = NOTATION_CHARACTER_WIDTH * fontSize * fontScale;

  const beatWidths = new Array<number>(period).fill(0);
  for (const { text, beatIndex, beatCount } of lines.flat()) {
    const tokenWidth = Math.max(lineHeight, (text.length + 1.5) * characterWidth) + TOKEN_GAP;
    for (let index = beatIndex; index < beatIndex + beatCount; index++) {
      beatWidths[index] = Math.max(beatWidths[index], Math.ceil(tokenWidth / beatCount));
    }
  }

  const beatOffsets = [0];
  beatWidths.forEach((beatWidth, index) => beatOffsets.push(beatOffsets[index] + beatWidth));
  return { fontSize, lineHeight, scaledLineHeight: Math.ceil(lineHeight * fontScale), beatOffsets };
}

/** Returns the scroll offset that centres the end of a beat, as far as the line's ends allow. */
export function getScrollOffset(
  beatOffsets: number[],
  beatIndex: number,
  visibleWidth: number,
): number {
  'worklet';
  const maxOffset = Math.max(0, beatOffsets[beatOffsets.length - 1] - TOKEN_GAP - visibleWidth);
  return clampNumber(beatOffsets[beatIndex + 1] - visibleWidth / 2, 0, maxOffset);
}

/**
 * Returns the tokens that can be in view while the scroll offset is within one page, which is
 * `visibleWidth` wide. The margin covers the time that React takes to render the next page.
 */
export function selectPageTokens(
  tokens: NotationToken[],
  beatOffsets: number[],
  pageIndex: number,
  visibleWidth: number,
): NotationToken[] {
  const left = (pageIndex - PAGE_MARGIN_FRACTION) * visibleWidth;
  const right = (pageIndex + 2 + PAGE_MARGIN_FRACTION) * visibleWidth;
  return tokens.filter(
    ({ beatIndex, beatCount }) =>
      beatOffsets[beatIndex + beatCount] > left && beatOffsets[beatIndex] < right,
  );
}
