// The props in a hand form a stack that lies along the body's x axis. Level 0 is outermost, catches
// add levels on the inner side, and throws take them from there. No two props exchange slots, so
// none passes through another.

import type { Hand } from '../notation/types';
import { getSideSign, rotateVector, toWorldSpace } from './bodySpace';
import { DWELL_BEATS } from './dimensions';
import type { HandPlan } from './planHands';
import type { BodyPlacement, Vector3 } from './poseTypes';
import { sampleBodyTrack } from './sampleBody';
import type { Toss } from './schedule';
import { addVectors, subtractVectors } from './vector';
import type { HandEvent } from './waypoints';

const SLOT_SPACING = 0.08;

/** The world positions of a toss's prop at its throw and at its catch. */
export type TossEndpoints = Record<HandEvent['kind'], Vector3>;

/** Returns the offset from the hand of the prop at `level` when the hand is at `centreLevel`. */
export function getSlotOffset(hand: Hand, level: number, centreLevel: number): Vector3 {
  return { x: getSideSign(hand) * (centreLevel - level) * SLOT_SPACING, y: 0, z: 0 };
}

/** At an event, the hand is at the mean position of the props that it throws or catches. */
export function getEventCentreLevel({ tosses, retainedCount }: HandEvent): number {
  return retainedCount + (tosses.length - 1) / 2;
}

interface PlacedEvent {
  event: HandEvent;
  hand: Hand;
  placement: BodyPlacement;
  handPosition: Vector3;
}

/** Sorts the event's tosses from the outer slot to the inner, and moves each endpoint to its slot. */
function assignSlots(placedEvent: PlacedEvent, endpoints: TossEndpoints[]): void {
  const { event, hand, placement, handPosition } = placedEvent;
  const otherKind = event.kind === 'throw' ? 'catch' : 'throw';
  function getOutwardSpeed({ index, height }: Toss): number {
    const travel = subtractVectors(endpoints[index][otherKind], endpoints[index][event.kind]);
    return (getSideSign(hand) * rotateVector(travel, -placement.angle).x) / (height - DWELL_BEATS);
  }
  event.tosses.sort((first, second) => getOutwardSpeed(second) - getOutwardSpeed(first));

  const centreLevel = getEventCentreLevel(event);
  event.tosses.forEach((toss, slotIndex) => {
    const offset = getSlotOffset(hand, event.retainedCount + slotIndex, centreLevel);
    endpoints[toss.index][event.kind] = toWorldSpace(placement, addVectors(handPosition, offset));
  });
}

/**
 * Returns the endpoints of each toss by its index. The tosses of each multiplex event are sorted in
 * place by direction of travel, so that their flights diverge instead of crossing.
 */
export function placeTosses(plans: HandPlan[]): TossEndpoints[] {
  const endpoints: TossEndpoints[] = [];
  const multiplexEvents: Record<HandEvent['kind'], PlacedEvent[]> = { throw: [], catch: [] };
  for (const { hand, body, waypoints } of plans) {
    for (const { beat, position, event } of waypoints) {
      if (event !== null) {
        const placement = sampleBodyTrack(body, beat);
        const worldPosition = toWorldSpace(placement, position);
        for (const { index } of event.tosses) {
          endpoints[index] ??= { throw: worldPosition, catch: worldPosition };
          endpoints[index][event.kind] = worldPosition;
        }
        if (event.tosses.length > 1) {
          multiplexEvents[event.kind].push({ event, hand, placement, handPosition: position });
        }
      }
    }
  }
  // Throws come first, so that props with equal flights are caught in the order they left in.
  for (const placedEvent of [...multiplexEvents.throw, ...multiplexEvents.catch]) {
    assignSlots(placedEvent, endpoints);
  }
  return endpoints;
}
