// Follows each prop from its catch to its next throw. A held prop is at hand + offset, and the
// offset blends from slot to slot as other props arrive and leave. At a multiplex event the offset
// also has the prop's velocity relative to the hand, which decays within a few millimetres.

import { isZeroVector, subtractVectors, ZERO_VECTOR } from '../../math/vector';
import { DWELL_BEATS } from '../dimensions';
import type { HeldPhase } from '../timelineTypes';
import type { HandKnot } from './createHandKnots';
import type { HandSchedule } from './createSchedule';
import { createClampedSegment, type Knot } from './createSpline';
import type { LoopPlan } from './planLoop';
import { getCentredSlotOffset, getEventSlotOffset } from './slotOffsets';
import type { HandEvent } from './waypoints';

/** Two neighbouring props can each overshoot their slots by this much without touching. */
const MAX_OFFSET_HANDLE_LENGTH = 0.005;
/** Between events further apart than this, the props move to the centre of the hand. */
const MAX_BEATS_WITHOUT_CENTRING = 1.25;

type EventKnot = HandKnot & { event: HandEvent };

/** A prop's interval in a hand, from a catch to the next toss of that prop. */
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

interface HandEvents {
  schedule: HandSchedule;
  eventKnots: EventKnot[];
  loop: LoopPlan;
}

/** Returns the offset and the relative velocity of the prop at `stackIndex` during an event. */
function createOffsetKnot(
  { event, velocity, propVelocities }: EventKnot,
  stackIndex: number,
  time: number,
  { hand }: HandSchedule,
): Knot {
  const slotIndex = stackIndex - event.retainedCount;
  const isInMultiplex = slotIndex >= 0 && event.slots.length > 1;
  return {
    time,
    position: getEventSlotOffset(event, hand, stackIndex),
    velocity: isInMultiplex ? subtractVectors(propVelocities[slotIndex], velocity) : ZERO_VECTOR,
  };
}

function isAtHand({ position, velocity }: Knot): boolean {
  return isZeroVector(position) && isZeroVector(velocity);
}

function createHeldPhases(offsetKnots: Knot[], { jugglerIndex, hand }: HandSchedule): HeldPhase[] {
  const phases: HeldPhase[] = [];
  for (let index = 1; index < offsetKnots.length; index++) {
    const start = offsetKnots[index - 1];
    const end = offsetKnots[index];
    const offset =
      isAtHand(start) && isAtHand(end)
        ? null
        : createClampedSegment(start, end, MAX_OFFSET_HANDLE_LENGTH, MAX_OFFSET_HANDLE_LENGTH);
    phases.push({ kind: 'held', startTime: start.time, jugglerIndex, hand, offset });
  }
  return phases;
}

function countPropsAfterEvent({ kind, slots, retainedCount }: HandEvent): number {
  return retainedCount + (kind === 'catch' ? slots.length : 0);
}

/** Follows the prop at `stackIndex` from an event until it is thrown, for one loop at most. */
function traceProp(
  startEventIndex: number,
  stackIndex: number,
  { schedule, eventKnots, loop }: HandEvents,
): { phases: HeldPhase[]; endEvent: HandEvent; duration: number } {
  const beatDuration = 1 / loop.beatsPerSecond;
  const startTime = eventKnots[startEventIndex].time;
  const offsetKnots = [createOffsetKnot(eventKnots[startEventIndex], stackIndex, 0, schedule)];
  let { event } = eventKnots[startEventIndex];
  let time = 0;
  for (let index = startEventIndex + 1; index <= startEventIndex + eventKnots.length; index++) {
    const nextKnot = eventKnots[index % eventKnots.length];
    const nextTime =
      nextKnot.time - startTime + (index < eventKnots.length ? 0 : loop.loopDuration);
    if (nextTime - time > MAX_BEATS_WITHOUT_CENTRING * beatDuration) {
      const position = getCentredSlotOffset(schedule.hand, stackIndex, countPropsAfterEvent(event));
      const centringDuration = DWELL_BEATS * beatDuration;
      offsetKnots.push(
        { time: time + centringDuration, position, velocity: ZERO_VECTOR },
        { time: nextTime - centringDuration, position, velocity: ZERO_VECTOR },
      );
    }
    offsetKnots.push(createOffsetKnot(nextKnot, stackIndex, nextTime, schedule));
    event = nextKnot.event;
    time = nextTime;
    const isThrown = stackIndex >= event.retainedCount;
    if (isThrown) {
      break;
    }
  }
  return { phases: createHeldPhases(offsetKnots, schedule), endEvent: event, duration: time };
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

function listHolds(handEvents: HandEvents): Hold[] {
  const holds: Hold[] = [];
  handEvents.eventKnots.forEach(({ event }, eventIndex) => {
    if (event.kind === 'catch') {
      event.slots.forEach(({ toss }, slotIndex) => {
        const stackIndex = event.retainedCount + slotIndex;
        const { phases, endEvent, duration } = traceProp(eventIndex, stackIndex, handEvents);
        const thrownFlightIndex = endEvent.slots[stackIndex - endEvent.retainedCount].toss.index;
        holds.push({ caughtFlightIndex: toss.index, thrownFlightIndex, duration, phases });
      });
    }
  });
  return holds;
}

/** The props at the bottom of the stack that every event retains never leave the hand. */
function listPermanentHolds(handEvents: HandEvents): HeldPhase[][] {
  const { eventKnots } = handEvents;
  const propCount = eventKnots.reduce(
    (count, { event }) => Math.min(count, event.retainedCount),
    Infinity,
  );
  return Array.from({ length: propCount }, (_, stackIndex) => {
    const { phases } = traceProp(0, stackIndex, handEvents);
    delayPhases(phases, eventKnots[0].time);
    return phases;
  });
}

/** Returns the phases of the props in a hand that never throws or catches. */
function listEventlessHolds(schedule: HandSchedule, loopDuration: number): HeldPhase[][] {
  const propCount = schedule.turns[0]?.retainedCount ?? 0;
  return Array.from({ length: propCount }, (_, stackIndex) => {
    const position = getCentredSlotOffset(schedule.hand, stackIndex, propCount);
    const knots = [0, loopDuration].map(time => ({ time, position, velocity: ZERO_VECTOR }));
    return createHeldPhases(knots, schedule);
  });
}

/** Returns the hold of every prop that is in the hand during a loop. */
export function traceHolds(schedule: HandSchedule, knots: HandKnot[], loop: LoopPlan): HandHolds {
  const eventKnots = knots.filter((knot): knot is EventKnot => knot.event !== null);
  if (eventKnots.length === 0) {
    return { holds: [], permanentHolds: listEventlessHolds(schedule, loop.loopDuration) };
  }
  const handEvents = { schedule, eventKnots, loop };
  return { holds: listHolds(handEvents), permanentHolds: listPermanentHolds(handEvents) };
}
