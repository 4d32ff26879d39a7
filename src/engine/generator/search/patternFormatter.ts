import { formatThrow, joinMultiplex } from '../../notation/formatThrow';
import { decodeCell, LANE_RADIX } from './cellCodes';
import type { Grid } from './grid';

/**
 * True when `codes` repeats after `cellShift` cells, with each juggler's lanes swapped if
 * `isMirrored`.
 */
function repeatsAfter(codes: number[], cellShift: number, isMirrored: boolean): boolean {
  return codes.every((code, cell) => {
    const shiftedCell = (cell + cellShift) % codes.length;
    // A juggler's two lanes differ in the lowest bit of their indices.
    return code === codes[isMirrored ? shiftedCell ^ 1 : shiftedCell];
  });
}

/**
 * Returns a function that writes the cell codes of a whole grid in their shortest form. There can
 * be a shorter one only when `isSymmetric`: some rotation or relabelling leaves the codes
 * unchanged.
 */
export function createPatternFormatter(
  grid: Grid,
): (codes: number[], isSymmetric: boolean) => string {
  const { rowCount, laneCount, jugglerCount, lanesPerJuggler } = grid;
  const isSync = lanesPerJuggler === 2;
  const isPassing = jugglerCount > 1;
  /** By cell code and lane. */
  const cellTexts = new Map<number, string>();

  function formatCell(code: number, lane: number): string {
    const key = code * LANE_RADIX + lane;
    let text = cellTexts.get(key);
    if (text === undefined) {
      const parts = decodeCell(grid, code, lane).map(toss =>
        formatThrow(toss, jugglerCount, false),
      );
      text = joinMultiplex(parts, jugglerCount);
      cellTexts.set(key, text);
    }
    return text;
  }

  function formatJuggler(codes: number[], lane: number, cellEnd: number): string {
    let text = '';
    for (let cell = lane; cell < cellEnd; cell += laneCount) {
      const cellText = formatCell(codes[cell], lane);
      const turnText = isSync ? `(${cellText},${formatCell(codes[cell + 1], lane + 1)})` : cellText;
      text += isPassing && cell > lane ? ` ${turnText}` : turnText;
    }
    return text;
  }

  function formatRows(codes: number[], writtenRowCount: number): string {
    const cellEnd = writtenRowCount * laneCount;
    let text = formatJuggler(codes, 0, cellEnd);
    for (let lane = lanesPerJuggler; lane < laneCount; lane += lanesPerJuggler) {
      text += `|${formatJuggler(codes, lane, cellEnd)}`;
    }
    return isPassing ? `<${text}>` : text;
  }

  const shorterRowCounts = Array.from({ length: rowCount - 1 }, (_, index) => index + 1).filter(
    count => rowCount % count === 0,
  );

  function formatShortestForm(codes: number[]): string {
    for (const count of shorterRowCounts) {
      if (repeatsAfter(codes, count * laneCount, false)) {
        return formatRows(codes, count);
      }
      if (isSync && repeatsAfter(codes, count * laneCount, true)) {
        return `${formatRows(codes, count)}*`;
      }
    }
    return formatRows(codes, rowCount);
  }

  return (codes, isSymmetric) =>
    isSymmetric ? formatShortestForm(codes) : formatRows(codes, rowCount);
}
