import { encodeCell } from './cellCodes';
import type { Grid } from './grid';
import type { GeneratorSettings } from './types';

/**
 * What one hand throws on one beat.
 *
 * A hand catches at most one flight, which is a single prop or stacked props: two props that travel
 * together. The only other way to hold two props is a joining hold, a held 2 that stays in the hand
 * while it catches a single prop. Building turns from these parts enforces the multiplex rule.
 */
export interface Turn {
  /** The height of each prop. A joining hold comes last. Empty for a 0. */
  heights: number[];
  heightSum: number;
  isStacked: boolean;
  hasJoiningHold: boolean;
  /** The turn's cell code in a grid with one lane, where there is only one target. */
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
  // Two props that are thrown apart can only come together again through a joining hold.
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

/**
 * Returns the usable turns in search order, with those that contain `highestThrow` last. Turns
 * near the average come first: they leave the most ways to finish, and are the easiest to juggle.
 */
export function listTurns(settings: GeneratorSettings, grid: Grid, highestThrow: number): Turn[] {
  const allowedHeights: number[] = [];
  for (let height = highestThrow; height >= 0; height--) {
    if (!settings.excludedHeights.includes(height * grid.beatsPerRow)) {
      allowedHeights.push(height);
    }
  }
  const allowedTurns = allowedHeights.map(height => createTurn(height === 0 ? [] : [height]));
  if (settings.multiplex) {
    const propHeights = allowedHeights.filter(height => height > 0);
    allowedTurns.push(...listMultiplexTurns(propHeights, grid));
  }
  const totalSum = settings.balls * grid.rowCount;
  const minSum = totalSum - (grid.cellCount - 1) * highestThrow * (settings.multiplex ? 2 : 1);
  const turns = allowedTurns.filter(
    ({ heightSum }) => heightSum >= minSum && heightSum <= totalSum,
  );
  const averageSum = settings.balls / grid.laneCount;
  const getDeviation = (turn: Turn): number => Math.abs(turn.heightSum - averageSum);
  turns.sort((left, right) => getDeviation(left) - getDeviation(right));
  return [
    ...turns.filter(turn => !turn.heights.includes(highestThrow)),
    ...turns.filter(turn => turn.heights.includes(highestThrow)),
  ];
}
