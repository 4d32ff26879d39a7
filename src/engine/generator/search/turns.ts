// A turn is what one hand throws on one beat. The multiplex rule (apart from held 2s, the props
// that reach a hand on one beat come from one hand at one height) allows a hand two props in two
// ways:
//
//   stacked props   two props that are thrown, fly and are caught together, as in [33]
//   joining hold    a held 2 that stays in its hand while that hand catches a single prop
//
// A split, such as [54], throws two props apart. Only turns made of these parts are listed, so the
// search never has to test the rule.

import type { GeneratorSettings } from '../types';
import { encodeCell } from './cellCodes';
import type { Grid } from './grid';

export interface Turn {
  /** The height of each prop. A joining hold comes last. Empty for a 0. */
  heights: number[];
  heightSum: number;
  isStacked: boolean;
  hasJoiningHold: boolean;
  /** The turn's cell code in a grid with one lane, where it does not depend on a target. */
  singleLaneCode: number;
}

function createTurn(heights: number[], kind?: 'stacked' | 'joiningHold'): Turn {
  return {
    heights,
    heightSum: (heights[0] ?? 0) + (heights[1] ?? 0),
    isStacked: kind === 'stacked',
    hasJoiningHold: kind === 'joiningHold',
    singleLaneCode: encodeCell(heights, [0, 0], [0]),
  };
}

/** Returns true when the prop at `propIndex`, or its absence, counts as a hand's second prop. */
export function isSecondProp(
  { heights, isStacked, hasJoiningHold }: Turn,
  propIndex: number,
): boolean {
  return propIndex < heights.length
    ? (isStacked || hasJoiningHold) && propIndex === heights.length - 1
    : propIndex === 1;
}

function listMultiplexTurns(heights: number[], { holdHeight, laneCount }: Grid): Turn[] {
  const turns = heights.map(height => createTurn([height, height], 'stacked'));
  // The props of a split can only come together again through a joining hold.
  if (!heights.includes(holdHeight)) {
    return turns;
  }
  for (const first of heights) {
    // With one lane, two throws of one height can only be stacked props.
    const secondHeights = heights.filter(second => second !== first || laneCount > 1);
    for (const second of secondHeights) {
      if (second <= first) {
        turns.push(createTurn([first, second]));
      }
      if (second === holdHeight) {
        turns.push(createTurn([first, second], 'joiningHold'));
      }
    }
  }
  return [...turns, createTurn([holdHeight], 'joiningHold')];
}

function listAllowedTurns(settings: GeneratorSettings, grid: Grid, highestThrow: number): Turn[] {
  const heights: number[] = [];
  for (let height = highestThrow; height >= 0; height--) {
    if (!settings.excludedHeights.includes(height * grid.beatsPerRow)) {
      heights.push(height);
    }
  }
  const singleTurns = heights.map(height => createTurn(height === 0 ? [] : [height]));
  const propHeights = heights.filter(height => height > 0);
  return settings.multiplex
    ? [...singleTurns, ...listMultiplexTurns(propHeights, grid)]
    : singleTurns;
}

/**
 * Returns the usable turns in search order, with those that contain `highestThrow` last. Turns
 * near the average come first: they leave the most ways to finish, and are the easiest to juggle.
 */
export function listTurns(settings: GeneratorSettings, grid: Grid, highestThrow: number): Turn[] {
  const totalSum = settings.balls * grid.rowCount;
  const maxOtherTurnsSum = (grid.cellCount - 1) * highestThrow * (settings.multiplex ? 2 : 1);
  const averageSum = settings.balls / grid.laneCount;
  const getDeviation = (turn: Turn): number => Math.abs(turn.heightSum - averageSum);
  const turns = listAllowedTurns(settings, grid, highestThrow)
    .filter(({ heightSum }) => heightSum <= totalSum && heightSum + maxOtherTurnsSum >= totalSum)
    .sort((first, second) => getDeviation(first) - getDeviation(second));
  return [
    ...turns.filter(turn => !turn.heights.includes(highestThrow)),
    ...turns.filter(turn => turn.heights.includes(highestThrow)),
  ];
}
