// The search represents every kind of pattern as a grid that repeats:
//
//   row    a beat on which throws are made; every second beat in a synchronous pattern
//   lane   a juggler, or one hand of a juggler in a synchronous pattern
//   cell   one lane on one row, at index `row * laneCount + lane`
//   turn   what is thrown from a cell (see turns.ts)
//
// Heights in the search count rows, not beats.

import type { GeneratorSettings } from '../types';

const HELD_THROW_BEATS = 2;

export interface Grid {
  rowCount: number;
  laneCount: number;
  cellCount: number;
  jugglerCount: number;
  lanesPerJuggler: number;
  beatsPerRow: number;
  /** The height of a held 2. */
  holdHeight: number;
}

export function createGrid({ period, jugglers, sync }: GeneratorSettings): Grid {
  const beatsPerRow = sync ? 2 : 1;
  const lanesPerJuggler = sync ? 2 : 1;
  const rowCount = period / beatsPerRow;
  const laneCount = jugglers * lanesPerJuggler;
  return {
    rowCount,
    laneCount,
    cellCount: rowCount * laneCount,
    jugglerCount: jugglers,
    lanesPerJuggler,
    beatsPerRow,
    holdHeight: HELD_THROW_BEATS / beatsPerRow,
  };
}

export function getJugglerIndex(grid: Grid, lane: number): number {
  return Math.floor(lane / grid.lanesPerJuggler);
}

/** Returns the height, in rows, below which the props do not fit into the hands. */
export function getMinHighestThrow(settings: GeneratorSettings, grid: Grid): number {
  const propsPerHand = settings.multiplex && !settings.groundOnly ? 2 : 1;
  return Math.ceil(settings.balls / (grid.laneCount * propsPerHand));
}
