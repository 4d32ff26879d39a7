// A cell code is a turn and its targets as one number, so that patterns can be compared cell by
// cell:
//
//   throwCode = height · LANE_RADIX + targetOffset
//   cellCode  = greater throwCode · THROW_RADIX + lesser throwCode (0 for a single throw)
//
// It is greater for higher throws, then for passes and crossing throws. Targets are relative to the
// thrower, so the code is the same in every cell.

import type { Throw } from '../../notation/types';
import { getJugglerIndex, type Grid } from './grid';

/** Exceeds every lane index. */
export const LANE_RADIX = 8;
/** Exceeds every throw code. */
const THROW_RADIX = 512;

/** Returns `lanesPerJuggler * jugglerOffset`, plus 1 for a synchronous throw that changes side. */
export function getTargetOffset(grid: Grid, lane: number, targetLane: number): number {
  const { laneCount, lanesPerJuggler } = grid;
  const jugglerOffset = getJugglerIndex(grid, targetLane) - getJugglerIndex(grid, lane);
  const sideOffset = (lane + targetLane) % lanesPerJuggler;
  return ((jugglerOffset * lanesPerJuggler + laneCount) % laneCount) + sideOffset;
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

/** Returns the one or two throws that `lane` makes for `cellCode`. An empty hand throws a 0. */
export function decodeCell(grid: Grid, cellCode: number, lane: number): Throw[] {
  const firstThrow = decodeThrow(grid, Math.floor(cellCode / THROW_RADIX), lane);
  const secondCode = cellCode % THROW_RADIX;
  return secondCode === 0 ? [firstThrow] : [firstThrow, decodeThrow(grid, secondCode, lane)];
}
