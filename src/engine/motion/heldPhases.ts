// A held prop is at hand + offset. The offset blends from slot to slot by smoothstep. At a multiplex
// event it also has the prop's velocity relative to the hand, which decays within a few millimetres.

import type { HandKnot } from './createHandPath';
import { createSegment, type Knot } from './createSpline';
import { DWELL_BEATS } from './dimensions';
import type { LoopPlan } from './planLoop';
import type { HandSchedule } from './schedule';
import { getEventSlotOffset, getSettledSlotOffset } from './slots';
import type { HeldPhase } from './timelineTypes';
import { getLength, subtractVectors, ZERO_VECTOR } from './vector';
import type { HandEvent } from './waypoints';

/** Two neighbouring props can each move this far without touching. */
const MAX_RESIDUAL_LENGTH = 0.005;
/** Between events further apart than this, the props settle about the centre of the hand. */
const MAX_BEATS_WITHOUT_SETTLING = 1.25;

type EventKnot = HandKnot & { event: HandEvent };

/** A prop's interval in a hand, from a catch to the next real throw of that prop. */
export interface Hold {
  caughtFlightIndex: number;
  thrownFlightIndex: number;
  duration: number;
  /** Their times are relative to the catch. */
  phases: HeldPhase[];
}

export interface HandHolds {
  holds: Hold[];
  /** One loop of phases for each prop that never leaves the hand. */
  permanentHolds: HeldPhase[][];
}

interface HandContext {
  schedule: HandSchedule;
  eventKnots: EventKnot[];
  beatDuration: number;
  loopDuration: number;
}

function createOffsetKnot(
  knot: EventKnot,
  level: number,
  time: number,
  context: HandContext,
): Knot {
  const slotIndex = level - knot.event.retainedCount;
  return {
    time,
    position: getEventSlotOffset(knot.event, context.schedule.hand, level),
    velocity:
      slotIndex < 0 ? ZERO_VECTOR : subtractVectors(knot.propVelocities[slotIndex], knot.velocity),
  };
}

function isAtHand({ position, velocity }: Knot): boolean {
  return getLength(position) === 0 && getLength(velocity) === 0;
}

function createHeldPhase(start: Knot, end: Knot, { jugglerIndex, hand }: HandSchedule): HeldPhase {
  const offset =
    isAtHand(start) && isAtHand(end) ? null : createSegment(start, end, MAX_RESIDUAL_LENGTH);
  return { kind: 'held', startTime: start.time, jugglerIndex, hand, offset };
}

/** Follows the prop at `level` from event `startIndex` until it is thrown, for one loop at most. */
function traceLevel(
  startIndex: number,
  level: number,
  context: HandContext,
): { phases: HeldPhase[]; endEvent: HandEvent; duration: number } {
  const { schedule, eventKnots, beatDuration, loopDuration } = context;
  const phases: HeldPhase[] = [];
  let knot = eventKnots[startIndex];
  const startTime = knot.time;
  let offsetKnot = createOffsetKnot(knot, level, 0, context);
  function appendPhase(nextOffsetKnot: Knot): void {
    phases.push(createHeldPhase(offsetKnot, nextOffsetKnot, schedule));
    offsetKnot = nextOffsetKnot;
  }

  for (let index = startIndex + 1; index <= startIndex + eventKnots.length; index++) {
    const { kind, slots, retainedCount } = knot.event;
    const propCount = retainedCount + (kind === 'catch' ? slots.length : 0);
    knot = eventKnots[index % eventKnots.length];
    const time = knot.time - startTime + (index < eventKnots.length ? 0 : loopDuration);
    if (time - offsetKnot.time > MAX_BEATS_WITHOUT_SETTLING * beatDuration) {
      const position = getSettledSlotOffset(schedule.hand, level, propCount);
      const settlingDuration = DWELL_BEATS * beatDuration;
      appendPhase({ time: offsetKnot.time + settlingDuration, position, velocity: ZERO_VECTOR });
      appendPhase({ time: time - settlingDuration, position, velocity: ZERO_VECTOR });
    }
    appendPhase(createOffsetKnot(knot, level, time, context));
    if (knot.event.retainedCount <= level) {
      break;
    }
  }
  return { phases, endEvent: knot.event, duration: offsetKnot.time };
}

/** Returns the phases of the props in a hand that never throws or catches. */
function createEventlessHolds(schedule: HandSchedule, loopDuration: number): HeldPhase[][] {
  const propCount = schedule.turns[0]?.retainedCount ?? 0;
  return Array.from({ length: propCount }, (_, level) => {
    const position = getSettledSlotOffset(schedule.hand, level, propCount);
    const knot = { time: 0, position, velocity: ZERO_VECTOR };
    return [createHeldPhase(knot, { ...knot, time: loopDuration }, schedule)];
  });
}

/** Returns the hold of every prop that is in the hand during a loop. */
export function traceHolds(
  schedule: HandSchedule,
  knots: HandKnot[],
  { beatsPerSecond, loopDuration }: LoopPlan,
): HandHolds {
  const eventKnots = knots.filter((knot): knot is EventKnot => knot.event !== null);
  if (eventKnots.length === 0) {
    return { holds: [], permanentHolds: createEventlessHolds(schedule, loopDuration) };
  }

  const context = { schedule, eventKnots, beatDuration: 1 / beatsPerSecond, loopDuration };
  const holds: Hold[] = [];
  let permanentCount = Infinity;
  eventKnots.forEach(({ event }, eventIndex) => {
    permanentCount = Math.min(permanentCount, event.retainedCount);
    if (event.kind === 'catch') {
      event.slots.forEach(({ toss }, slotIndex) => {
        const level = event.retainedCount + slotIndex;
        const { phases, endEvent, duration } = traceLevel(eventIndex, level, context);
        const thrownFlightIndex = endEvent.slots[level - endEvent.retainedCount].toss.index;
        holds.push({ caughtFlightIndex: toss.index, thrownFlightIndex, duration, phases });
      });
    }
  });
  const permanentHolds = Array.from({ length: permanentCount }, (_, level) => {
    const { phases } = traceLevel(0, level, context);
    delayPhases(phases, eventKnots[0].time);
    return phases;
  });
  return { holds, permanentHolds };
}

/** Adds `delay` to the times of `phases` in place. */
export function delayPhases(phases: HeldPhase[], delay: number): void {
  for (const phase of phases) {
    phase.startTime += delay;
    if (phase.offset !== null) {
      phase.offset.startTime += delay;
    }
  }
}
