// Unrolls a pattern over one loop, in beats. A held throw and a 0 give their hand a turn but no
// toss.

import { createByHand, getBeatThrows } from '../../notation/hands';
import { isPass } from '../../notation/throwKinds';
import type { Hand, ParsedPattern, Throw } from '../../notation/types';

/** A throw of the loop that leaves the hand. */
export interface Toss extends Omit<Throw, 'cross' | 'isHeld'> {
  /** Index in `Schedule.tosses` and in `Timeline.flights`. */
  index: number;
  beat: number;
  /** True when the thrower's other hand has a turn on the same beat. */
  isSynchronous: boolean;
  /** True for a pass whose mirror image the partner throws back on the same beat. */
  hasOncomingPass: boolean;
}

/** A beat on which a hand has a throw, which may be a hold or a 0. */
export interface Turn {
  beat: number;
  isSynchronous: boolean;
  /** Tosses that the hand catches one dwell before `beat`. */
  catches: Toss[];
  throws: Toss[];
  /** Props that stay in the hand after `throws` leave. */
  retainedCount: number;
}

export interface HandSchedule {
  jugglerIndex: number;
  hand: Hand;
  turns: Turn[];
}

interface TurnTable {
  turnByBeat: Map<number, Turn>;
  /** Props that the hand holds just before the catches of beat 0. */
  initialHeldCount: number;
}

interface Schedule {
  /** In order of `beat`. */
  tosses: Toss[];
  jugglerSchedules: Record<Hand, HandSchedule>[];
}

function isOncomingPass(pass: Throw, other: Throw): boolean {
  return (
    other.fromJuggler === pass.toJuggler &&
    other.toJuggler === pass.fromJuggler &&
    other.fromHand !== pass.fromHand &&
    other.toHand !== pass.toHand &&
    other.height === pass.height
  );
}

/** Returns how many earlier repetitions of a throw on `beat` arrive on beat 0 or later. */
export function countPendingArrivals(beat: number, height: number, period: number): number {
  return Math.floor((beat + height) / period);
}

function hasOtherHandTurn(writtenThrow: Throw, beatThrows: Throw[]): boolean {
  return beatThrows.some(
    other =>
      other.fromJuggler === writtenThrow.fromJuggler && other.fromHand !== writtenThrow.fromHand,
  );
}

function createToss(writtenThrow: Throw, beatThrows: Throw[], turn: Turn, index: number): Toss {
  const { height, fromJuggler, fromHand, toJuggler, toHand, bounces, bounceKind } = writtenThrow;
  return {
    index,
    beat: turn.beat,
    height,
    fromJuggler,
    fromHand,
    toJuggler,
    toHand,
    isSynchronous: turn.isSynchronous,
    hasOncomingPass:
      isPass(writtenThrow) && beatThrows.some(other => isOncomingPass(writtenThrow, other)),
    bounces,
    bounceKind,
  };
}

/** Returns the turns in order, with their `retainedCount` set. */
function listTurns({ turnByBeat, initialHeldCount }: TurnTable): Turn[] {
  const turns = Array.from(turnByBeat.values());
  let heldCount = initialHeldCount;
  for (const turn of turns) {
    heldCount += turn.catches.length - turn.throws.length;
    turn.retainedCount = heldCount;
  }
  return turns;
}

/** Lists each hand's turns over one loop, with the tosses that arrive and leave at each. */
export function createSchedule(pattern: ParsedPattern, loopBeatCount: number): Schedule {
  const turnTables = Array.from({ length: pattern.jugglers }, () =>
    createByHand<TurnTable>(() => ({ turnByBeat: new Map(), initialHeldCount: 0 })),
  );
  const tosses: Toss[] = [];

  for (let beat = 0; beat < loopBeatCount; beat++) {
    const beatThrows = getBeatThrows(pattern, beat);
    for (const writtenThrow of beatThrows) {
      const table = turnTables[writtenThrow.fromJuggler][writtenThrow.fromHand];
      const turn = table.turnByBeat.get(beat) ?? {
        beat,
        isSynchronous: hasOtherHandTurn(writtenThrow, beatThrows),
        catches: [],
        throws: [],
        retainedCount: 0,
      };
      table.turnByBeat.set(beat, turn);
      if (writtenThrow.isHeld) {
        table.initialHeldCount += countPendingArrivals(beat, writtenThrow.height, loopBeatCount);
      } else if (writtenThrow.height > 0) {
        const toss = createToss(writtenThrow, beatThrows, turn, tosses.length);
        tosses.push(toss);
        turn.throws.push(toss);
      }
    }
  }

  for (const toss of tosses) {
    const landingBeat = (toss.beat + toss.height) % loopBeatCount;
    turnTables[toss.toJuggler][toss.toHand].turnByBeat.get(landingBeat)?.catches.push(toss);
  }
  const jugglerSchedules = turnTables.map((tables, jugglerIndex) =>
    createByHand(hand => ({ jugglerIndex, hand, turns: listTurns(tables[hand]) })),
  );
  return { tosses, jugglerSchedules };
}
