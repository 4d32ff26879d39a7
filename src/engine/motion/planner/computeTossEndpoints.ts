// A toss starts and ends at a hand's waypoint, moved to world space. The props of a multiplex event
// then get one slot each, ordered by direction of travel so that their flights diverge.

import { addVectors, subtractVectors, type Vector3 } from '../../math/vector';
import { HANDS } from '../../notation/hands';
import type { Hand } from '../../notation/types';
import { getSideSign, rotateVector, toWorldSpace } from '../bodySpace';
import { DWELL_BEATS } from '../dimensions';
import type { BodyPlacement } from '../poseTypes';
import { sampleBodyTrack } from '../sampleBody';
import type { JugglerPlan } from './planLoop';
import { getEventSlotOffset } from './slotOffsets';
import { OPPOSITE_EVENT_KIND, type EventKind, type EventSlot, type HandEvent } from './waypoints';

/** The world positions of a toss's prop at its throw and at its catch. */
export type TossEndpoints = Record<EventKind, Vector3>;

interface MultiplexEvent {
  event: HandEvent;
  hand: Hand;
  placement: BodyPlacement;
  /** In body space. */
  handPosition: Vector3;
}

/** Sorts the event's slots from outer to inner, and moves each endpoint to its slot. */
function assignSlots(
  { event, hand, placement, handPosition }: MultiplexEvent,
  endpoints: TossEndpoints[],
): void {
  const otherKind = OPPOSITE_EVENT_KIND[event.kind];
  function getOutwardSpeed({ toss: { index, height } }: EventSlot): number {
    const displacement = subtractVectors(endpoints[index][otherKind], endpoints[index][event.kind]);
    return (
      (getSideSign(hand) * rotateVector(displacement, -placement.angle).x) / (height - DWELL_BEATS)
    );
  }
  event.slots.sort((first, second) => getOutwardSpeed(second) - getOutwardSpeed(first));

  event.slots.forEach(({ toss }, slotIndex) => {
    const offset = getEventSlotOffset(event, hand, event.retainedCount + slotIndex);
    endpoints[toss.index][event.kind] = toWorldSpace(placement, addVectors(handPosition, offset));
  });
}

/** Returns the endpoints by `Toss.index`, and sorts the slots of each multiplex event in place. */
export function computeTossEndpoints(jugglers: JugglerPlan[], tossCount: number): TossEndpoints[] {
  const endpoints = new Array<TossEndpoints>(tossCount);
  const multiplexEvents: Record<EventKind, MultiplexEvent[]> = { throw: [], catch: [] };

  function addHandEndpoints({ body, hands }: JugglerPlan, hand: Hand): void {
    for (const { beat, position, event } of hands[hand].waypoints) {
      if (event === null) {
        continue;
      }
      const placement = sampleBodyTrack(body, beat);
      const worldPosition = toWorldSpace(placement, position);
      for (const { toss } of event.slots) {
        endpoints[toss.index] ??= { throw: worldPosition, catch: worldPosition };
        endpoints[toss.index][event.kind] = worldPosition;
      }
      if (event.slots.length > 1) {
        multiplexEvents[event.kind].push({ event, hand, placement, handPosition: position });
      }
    }
  }

  for (const juggler of jugglers) {
    HANDS.forEach(hand => addHandEndpoints(juggler, hand));
  }
  // Throws come first, so that props with equal flights are caught in the order they left in.
  for (const multiplexEvent of [...multiplexEvents.throw, ...multiplexEvents.catch]) {
    assignSlots(multiplexEvent, endpoints);
  }
  return endpoints;
}
