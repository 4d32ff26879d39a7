import { getJugglerIndex, type Grid } from './grid';

/** A renumbering of the jugglers, with or without a left-right mirror. */
export interface Relabelling {
  /** The new lane of each lane. */
  newLanes: number[];
  /** The inverse of `newLanes`. */
  oldLanes: number[];
}

function listPermutations(values: number[]): number[][] {
  if (values.length <= 1) {
    return [values];
  }
  return values.flatMap(first =>
    listPermutations(values.filter(value => value !== first)).map(rest => [first, ...rest]),
  );
}

/** Returns every relabelling, the identity first. An asynchronous mirror is a rotation instead. */
export function listRelabellings(grid: Grid): Relabelling[] {
  const { laneCount, jugglerCount, lanesPerJuggler } = grid;
  const lanes = Array.from({ length: laneCount }, (_, lane) => lane);
  return listPermutations(lanes.slice(0, jugglerCount)).flatMap(jugglerOrder =>
    lanes.slice(0, lanesPerJuggler).map(mirrorShift => {
      const newLanes = lanes.map(
        lane =>
          jugglerOrder[getJugglerIndex(grid, lane)] * lanesPerJuggler +
          ((lane + mirrorShift) % lanesPerJuggler),
      );
      return { newLanes, oldLanes: lanes.map(lane => newLanes.indexOf(lane)) };
    }),
  );
}

/**
 * Compares a finished row with its images under `symmetries`, the relabellings that leave all
 * earlier choices unchanged. Returns those that leave this row unchanged too, or `undefined` when
 * an image is greater, because the search then reaches the same patterns through that image.
 */
export function filterSymmetries(
  symmetries: Relabelling[],
  laneCount: number,
  getCellKey: (lane: number, relabelling: Relabelling) => number,
): Relabelling[] | undefined {
  const [identity] = symmetries;
  const remainingSymmetries = [identity];
  for (let index = 1; index < symmetries.length; index++) {
    let difference = 0;
    for (let lane = 0; lane < laneCount && difference === 0; lane++) {
      difference = getCellKey(lane, symmetries[index]) - getCellKey(lane, identity);
    }
    if (difference > 0) {
      return undefined;
    }
    if (difference === 0) {
      remainingSymmetries.push(symmetries[index]);
    }
  }
  return remainingSymmetries;
}
