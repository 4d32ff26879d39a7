// Which hand throws and catches on which beat, when a pattern repeats with or without swapping
// hands.

import type { Hand, ParsedPattern, Throw } from './types';

/** The fields of a pattern that determine where each throw lands. */
export type ThrowSchedule = Pick<
  ParsedPattern,
  'jugglers' | 'period' | 'beats' | 'swapsHandsOnRepeat'
>;

export const HANDS: Hand[] = ['R', 'L'];
export const OPPOSITE_HAND: Record<Hand, Hand> = { L: 'R', R: 'L' };

export function createByHand<Value>(createValue: (hand: Hand) => Value): Record<Hand, Value> {
  return { R: createValue('R'), L: createValue('L') };
}

/** An odd height changes hands, and `x` reverses that. */
export function getTargetHand(fromHand: Hand, height: number, cross: boolean): Hand {
  const isOdd = height % 2 === 1;
  const changesHands = cross ? !isOdd : isOdd;
  return changesHands ? OPPOSITE_HAND[fromHand] : fromHand;
}

export function mirrorThrow(toss: Throw): Throw {
  return { ...toss, fromHand: OPPOSITE_HAND[toss.fromHand], toHand: OPPOSITE_HAND[toss.toHand] };
}

/** Returns the beats after which `schedule` repeats with the same hands. */
export function getHandPeriod({ period, swapsHandsOnRepeat }: ThrowSchedule): number {
  return swapsHandsOnRepeat ? 2 * period : period;
}

/** Returns the throws on `beatIndex`, which may lie past the written period. */
export function getBeatThrows(schedule: ThrowSchedule, beatIndex: number): Throw[] {
  const throws = schedule.beats[beatIndex % schedule.period];
  return beatIndex % getHandPeriod(schedule) < schedule.period ? throws : throws.map(mirrorThrow);
}

/**
 * Returns the index of a hand on a beat, from 0 to `period * jugglers * 2`. A `beatIndex` past the
 * period wraps, and the hands exchange on each wrap when the pattern swaps them.
 */
export function getSlotIndex(
  { jugglers, period, swapsHandsOnRepeat }: ThrowSchedule,
  beatIndex: number,
  jugglerIndex: number,
  hand: Hand,
): number {
  const isSwapped = swapsHandsOnRepeat && beatIndex % (2 * period) >= period;
  const isRightHand = hand === (isSwapped ? 'L' : 'R');
  return ((beatIndex % period) * jugglers + jugglerIndex) * 2 + (isRightHand ? 1 : 0);
}

/**
 * True when a throw with no `H` or `T` is held: a 1, or a 2 whose hand is idle on the next beat.
 */
export function isHeldByDefault(schedule: ThrowSchedule, beatIndex: number, toss: Throw): boolean {
  if (toss.height !== 1 && toss.height !== 2) {
    return false;
  }
  const { fromJuggler, fromHand } = toss;
  if (toss.bounces > 0 || toss.toJuggler !== fromJuggler || toss.toHand !== fromHand) {
    return false;
  }
  if (toss.height === 1) {
    return true;
  }
  const isSwapped = schedule.swapsHandsOnRepeat && beatIndex + 1 === schedule.period;
  const hand = isSwapped ? OPPOSITE_HAND[fromHand] : fromHand;
  return !schedule.beats[(beatIndex + 1) % schedule.period].some(
    next => next.height > 0 && next.fromJuggler === fromJuggler && next.fromHand === hand,
  );
}
