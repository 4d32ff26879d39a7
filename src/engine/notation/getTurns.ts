import { formatThrow, joinMultiplex } from './formatThrow';
import { isHeldByDefault, type ThrowSchedule } from './hands';
import type { Hand, NotationToken, Throw } from './types';

export interface Turn extends NotationToken {
  /** Undefined for a synchronous pair. */
  hand: Hand | undefined;
  /** The text with left and right exchanged. It differs from `text` only for a pair. */
  mirroredText: string;
}

function formatHand(schedule: ThrowSchedule, beatIndex: number, throws: Throw[]): string {
  const parts = throws.map(toss =>
    formatThrow(toss, schedule.jugglers, isHeldByDefault(schedule, beatIndex, toss)),
  );
  return joinMultiplex(parts, schedule.jugglers);
}

function getTurn(schedule: ThrowSchedule, jugglerIndex: number, beatIndex: number): Turn {
  const isOwnThrow = (toss: Throw): boolean => toss.fromJuggler === jugglerIndex;
  const throws = schedule.beats[beatIndex].filter(isOwnThrow);
  const leftThrows = throws.filter(toss => toss.fromHand === 'L');
  const rightThrows = throws.filter(toss => toss.fromHand === 'R');
  const height = Math.max(0, ...throws.map(toss => toss.height));
  const isAsync = throws.length > 0 && (leftThrows.length === 0 || rightThrows.length === 0);
  if (isAsync) {
    const text = formatHand(schedule, beatIndex, throws);
    return { text, mirroredText: text, beatIndex, beatCount: 1, height, hand: throws[0].fromHand };
  }
  const leftText = formatHand(schedule, beatIndex, leftThrows);
  const rightText = formatHand(schedule, beatIndex, rightThrows);
  const isOneBeat = schedule.beats[beatIndex + 1]?.some(isOwnThrow) ?? true;
  const suffix = isOneBeat ? '!' : '';
  return {
    text: `(${leftText},${rightText})${suffix}`,
    mirroredText: `(${rightText},${leftText})${suffix}`,
    beatIndex,
    beatCount: isOneBeat ? 1 : 2,
    height,
    hand: undefined,
  };
}

/** Returns, for each juggler, the turns that cover the period. */
export function getTurns(schedule: ThrowSchedule): Turn[][] {
  return Array.from({ length: schedule.jugglers }, (_, jugglerIndex) => {
    const turns: Turn[] = [];
    let beatIndex = 0;
    while (beatIndex < schedule.period) {
      const turn = getTurn(schedule, jugglerIndex, beatIndex);
      turns.push(turn);
      beatIndex += turn.beatCount;
    }
    return turns;
  });
}
