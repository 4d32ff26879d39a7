import { clampNumber } from '../../engine/motion/scalar';
import type { NotationToken } from '../../engine/notation/types';

/** JetBrains Mono's advance width as a fraction of the font size. */
const CHARACTER_WIDTH = 0.6;
const MAX_LINE_HEIGHT = 38;
const MIN_LINE_HEIGHT = 18;
/** The height that the lines of a passing pattern share. */
const SHARED_HEIGHT = 92;

export const TOKEN_GAP = 4;

export interface NotationLayout {
  fontSize: number;
  lineHeight: number;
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
  const characterWidth = CHARACTER_WIDTH * fontSize * fontScale;

  const beatWidths = new Array<number>(period).fill(0);
  for (const { text, beatIndex, beatCount } of lines.flat()) {
    const tokenWidth = Math.max(lineHeight, (text.length + 1.5) * characterWidth) + TOKEN_GAP;
    for (let index = beatIndex; index < beatIndex + beatCount; index++) {
      beatWidths[index] = Math.max(beatWidths[index], Math.ceil(tokenWidth / beatCount));
    }
  }

  const beatOffsets = [0];
  beatWidths.forEach((beatWidth, index) => beatOffsets.push(beatOffsets[index] + beatWidth));
  return { fontSize, lineHeight, beatOffsets };
}
