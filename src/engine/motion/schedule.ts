import { getGreatestCommonDivisor } from '../getGreatestCommonDivisor';
import type { Coordinates } from '../notation/coordinateTypes';
import { getBeatThrows, getHandPeriod } from '../notation/hands';
import type { Hand, ParsedPattern, Throw } from '../notation/types';

export const HANDS: Hand[] = ['R', 'L'];

/** A throw of the loop that leaves the hand. */
export interface Toss {
  /** Index in `Schedule.tosses` and in `Timeline.flights`. */
  index: number;
  beat: number;
  height: number;
  fromJuggler: number;
  fromHand: Hand;
  toJuggler: number;
  toHand: Hand;
  /** True when the thrower's other hand has a turn on the same beat. */
  isSynchronous: boolean;
  /** True for a pass whose mirror image the partner throws back on the same beat. */
  hasOncomingPass: boolean;
  bounces: number;
  bounceKind: Throw['bounceKind'];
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
  startHoldCount: number;
}

export interface Schedule {
  /** In order of `beat`. */
  tosses: Toss[];
  /** One element for each juggler. */
  jugglers: Record<Hand, HandSchedule>[];
}

/** Returns the least common multiple of the lengths of the pattern and of the sequences in use. */
export function getLoopBeatCount(pattern: ParsedPattern, coordinates: Coordinates): number {
  const { hands = [], body = [] } = coordinates;
  return [...hands.slice(0, pattern.jugglers), ...body.slice(0, pattern.jugglers)].reduce(
    (beatCount, { length }) => (beatCount / getGreatestCommonDivisor(beatCount, length)) * length,
    getHandPeriod(pattern),
  );
}

export function createByHand<Value>(createValue: (hand: Hand) => Value): Record<Hand, Value> {
  return { R: createValue('R'), L: createValue('L') };
}

function isOncoming(pass: Throw, other: Throw): boolean {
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

function hasSynchronousPartner(written: Throw, beatThrows: Throw[]): boolean {
  return beatThrows.some(
    other => other.fromJuggler === written.fromJuggler && other.fromHand !== written.fromHand,
  );
}

function createToss(written: Throw, beatThrows: Throw[], turn: Turn, index: number): Toss {
  const { height, fromJuggler, fromHand, toJuggler, toHand, bounces, bounceKind } = written;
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
      fromJuggler !== toJuggler && beatThrows.some(other => isOncoming(written, other)),
    bounces,
    bounceKind,
  };
}

/** Returns the turns in order, with their `retainedCount` set. */
function listTurns({ turnByBeat, startHoldCount }: TurnTable): Turn[] {
  const turns = Array.from(turnByBeat.values());
  let heldCount = startHoldCount;
  for (const turn of turns) {
    heldCount += turn.catches.length - turn.throws.length;
    turn.retainedCount = heldCount;
  }
  return turns;
}

/** Lists each hand's turns over one loop, with the tosses that arrive and leave at each. */
export function createSchedule(pattern: ParsedPattern, loopBeatCount: number): Schedule {
  const turnTables = Array.from({ length: pattern.jugglers }, () =>
    createByHand<TurnTable>(() => ({ turnByBeat: new Map(), startHoldCount: 0 })),
  );
  const tosses: Toss[] = [];

  for (let beat = 0; beat < loopBeatCount; beat++) {
    const beatThrows = getBeatThrows(pattern, beat);
    for (const written of beatThrows) {
      const table = turnTables[written.fromJuggler][written.fromHand];
      const turn = table.turnByBeat.get(beat) ?? {
        beat,
        isSynchronous: hasSynchronousPartner(written, beatThrows),
        catches: [],
        throws: [],
        retainedCount: 0,
      };
      table.turnByBeat.set(beat, turn);
      if (written.isHeld) {
        table.startHoldCount += countPendingArrivals(beat, written.height, loopBeatCount);
      } else if (written.height > 0) {
        const toss = createToss(written, beatThrows, turn, tosses.length);
        tosses.push(toss);
        turn.throws.push(toss);
      }
    }
  }

  for (const toss of tosses) {
    const landingBeat = (toss.beat + toss.height) % loopBeatCount;
    turnTables[toss.toJuggler][toss.toHand].turnByBeat.get(landingBeat)?.catches.push(toss);
  }
  const jugglers = turnTables.map((tables, jugglerIndex) =>
    createByHand(hand => ({ jugglerIndex, hand, turns: listTurns(tables[hand]) })),
  );
  return { tosses, jugglers };
}
