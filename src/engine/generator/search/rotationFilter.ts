// The turn stage starts every sequence with a turn that contains the highest throw, and reaches
// sequences in lexicographic order of their turn indices. A later row that also starts with such a
// turn begins a rotation of the sequence. If that rotation sorts first, the search has already
// visited it. As in the Fredricksen–Kessler–Maiorana algorithm for necklaces, only the earliest
// rotation that still equals the start of the sequence is compared.

import type { Grid } from './grid';

// A tie is the depth at which that rotation starts, or one of these two values.
const NO_TIE = 0;
const SORTS_FIRST = -1;

/**
 * Returns a function that is true when a rotation of `turnIndices` up to `depth` sorts before the
 * sequence itself. It must have been called for each earlier depth of the same sequence.
 */
export function createRotationFilter(
  { laneCount, cellCount }: Grid,
  turnIndices: number[],
  firstHighestTurnIndex: number,
): (depth: number) => boolean {
  /** By depth: the tie among the earlier choices. */
  const ties = new Array<number>(cellCount + 1).fill(NO_TIE);

  /** Returns the tie after the choice at `depth`, which wraps around the end of the sequence. */
  function advanceTie(tie: number, depth: number): number {
    const turnIndex = turnIndices[depth % cellCount];
    if (tie === NO_TIE && (depth % laneCount !== 0 || turnIndex < firstHighestTurnIndex)) {
      return NO_TIE;
    }
    const startDepth = tie === NO_TIE ? depth : tie;
    const difference = turnIndex - turnIndices[depth - startDepth];
    if (difference === 0) {
      return startDepth;
    }
    return difference < 0 ? SORTS_FIRST : NO_TIE;
  }

  return function hasEarlierRotation(depth) {
    let tie = advanceTie(ties[depth], depth);
    ties[depth + 1] = tie;
    if (depth === cellCount - 1) {
      for (let offset = 0; offset < tie; offset++) {
        tie = advanceTie(tie, cellCount + offset);
      }
    }
    return tie === SORTS_FIRST;
  };
}
