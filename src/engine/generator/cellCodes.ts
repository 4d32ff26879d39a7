// A cell code is a turn and its targets as one number. It is greater for higher throws, then for
// passes and crossing throws, and is the same wherever in the grid the turn stands.
import { formatThrow, joinThrows } from '../notation/formatThrow';
import type { Throw } from '../notation/types';
import { getJugglerIndex, type Grid } from './grid';

/** Exceeds every lane index. */
const LANE_RADIX = 8;
/** Exceeds every throw code. */
const THROW_RADIX = 512;

/** Returns `lanesPerJuggler * jugglerOffset`, plus 1 for a synchronous throw that changes side. */
export function getTargetOffset(grid: Grid, lane: number, targetLane: number): number {
  const { laneCount, lanesPerJuggler } = grid;
  const jugglerOffset = getJugglerIndex(grid, targetLane) - getJugglerIndex(grid, lane);
  return (
    ((jugglerOffset * lanesPerJuggler + laneCount) % laneCount) +
    ((lane + targetLane) % lanesPerJuggler)
  );
}

/** `targetLanes` has the lane that each prop lands in, and `targetOffsets` each lane's offset. */
export function encodeCell(
  heights: number[],
  targetLanes: number[],
  targetOffsets: number[],
): number {
  const propCount = heights.length;
  if (propCount === 0) {
    return 0;
  }
  const first = heights[0] * LANE_RADIX + targetOffsets[targetLanes[0]];
  const second = propCount === 2 ? heights[1] * LANE_RADIX + targetOffsets[targetLanes[1]] : 0;
  return first > second ? first * THROW_RADIX + second : second * THROW_RADIX + first;
}

/** The hands are placeholders, because the text of a throw does not name them. */
function decodeThrow(grid: Grid, throwCode: number, lane: number): Throw {
  const targetOffset = throwCode % LANE_RADIX;
  const fromJuggler = getJugglerIndex(grid, lane);
  return {
    height: Math.floor(throwCode / LANE_RADIX) * grid.beatsPerRow,
    fromJuggler,
    toJuggler: (fromJuggler + getJugglerIndex(grid, targetOffset)) % grid.jugglerCount,
    fromHand: 'R',
    toHand: 'R',
    cross: targetOffset % grid.lanesPerJuggler === 1,
    isHeld: false,
    bounces: 0,
  };
}

/** Returns true when shifting `codes` by `cellShift`, with hands swapped or not, changes nothing. */
function isRepeating(codes: number[], cellShift: number, handSwap: number): boolean {
  for (let cell = 0; cell < codes.length; cell++) {
    if (codes[cell] !== codes[((cell + cellShift) % codes.length) ^ handSwap]) {
      return false;
    }
  }
  return true;
}

/**
 * Returns a function that writes the cell codes of a whole grid in their shortest form. There can
 * be a shorter one only when `isSymmetric`: some rotation or relabelling leaves the codes unchanged.
 */
export function createPatternFormatter(
  grid: Grid,
): (codes: number[], isSymmetric: boolean) => string {
  const { rowCount, laneCount, jugglerCount, lanesPerJuggler } = grid;
  const isSync = lanesPerJuggler === 2;
  const isPassing = jugglerCount > 1;
  const cellTexts = new Map<number, string>();

  function formatCell(code: number, lane: number): string {
    const key = code * LANE_RADIX + lane;
    let text = cellTexts.get(key);
    if (text === undefined) {
      const [first, second] = [Math.floor(code / THROW_RADIX), code % THROW_RADIX].map(throwCode =>
        formatThrow(decodeThrow(grid, throwCode, lane), jugglerCount, false),
      );
      text = second === '0' ? first : `[${joinThrows([first, second], jugglerCount)}]`;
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

  const divisors = Array.from({ length: rowCount - 1 }, (_, index) => index + 1).filter(
    count => rowCount % count === 0,
  );

  return (codes, isSymmetric) => {
    for (let index = 0; isSymmetric && index < divisors.length; index++) {
      const cellShift = divisors[index] * laneCount;
      if (isRepeating(codes, cellShift, 0)) {
        return formatRows(codes, divisors[index]);
      }
      if (isSync && isRepeating(codes, cellShift, 1)) {
        return `${formatRows(codes, divisors[index])}*`;
      }
    }
    return formatRows(codes, rowCount);
  };
}
