// The props in a hand form a stack that lies along the body's x axis. Level 0 is outermost, catches
// add levels on the inner side, and throws take them from there. No two props exchange slots, so
// none passes through another.

import type { Hand } from '../notation/types';
import { getSideSign, rotateVector, toWorldSpace } from './bodySpace';
import { DWELL_BEATS } from './dimensions';
import type { HandPlan } from './planHands';
import type { BodyPlacement, Vector3 } from './poseTypes';
import { sampleBodyTrack } from './sampleBody';
import { addVectors, subtractVectors } from './vector';
import { OPPOSITE_EVENT_KIND, type EventKind, type HandEvent, type Slot } from './waypoints';

const SLOT_SPACING = 0.08;
/** A longer row would be wider than the hand. A multiplex keeps the row, which its flights need. */
const MIN_ZIGZAG_PROP_COUNT = 3;
// Neighbours stay a diameter apart while they blend between a row and a zigzag of these steps.
const ZIGZAG_WIDTH = 0.045;
const ZIGZAG_DEPTH = 0.07;

/** The world positions of a toss's prop at its throw and at its catch. */
export type TossEndpoints = Record<EventKind, Vector3>;

/** Returns the position of `level` relative to level 0, in a row or in a zigzag of triangles. */
function getSlotPosition(hand: Hand, level: number, isZigzag: boolean): Vector3 {
  return {
    x: -getSideSign(hand) * level * (isZigzag ? ZIGZAG_WIDTH : SLOT_SPACING),
    y: isZigzag ? (level % 2) * ZIGZAG_DEPTH : 0,
    z: 0,
  };
}

/** Returns the offset from the hand of the prop at `level`, with `propCount` props centred on it. */
export function getSettledSlotOffset(hand: Hand, level: number, propCount: number): Vector3 {
  const isZigzag = propCount >= MIN_ZIGZAG_PROP_COUNT;
  const { x, y } = getSlotPosition(hand, level, isZigzag);
  const innermostSlot = getSlotPosition(hand, propCount - 1, isZigzag);
  return { x: x - innermostSlot.x / 2, y: isZigzag ? y - ZIGZAG_DEPTH / 2 : 0, z: 0 };
}

/** At an event, the hand is at the mean position of the props that it throws or catches. */
export function getEventSlotOffset(
  { slots, retainedCount }: HandEvent,
  hand: Hand,
  level: number,
): Vector3 {
  const isZigzag = slots.length === 1 && retainedCount + 1 >= MIN_ZIGZAG_PROP_COUNT;
  const offset = subtractVectors(
    getSlotPosition(hand, level, isZigzag),
    getSlotPosition(hand, retainedCount + (slots.length - 1) / 2, isZigzag),
  );
  offset.y += level < retainedCount ? 0 : slots[level - retainedCount].depthOffset;
  return offset;
}

interface PositionedEvent {
  event: HandEvent;
  hand: Hand;
  placement: BodyPlacement;
  handPosition: Vector3;
}

/** Sorts the event's slots from outer to inner, and moves each endpoint to its slot. */
function assignSlots(positionedEvent: PositionedEvent, endpoints: TossEndpoints[]): void {
  const { event, hand, placement, handPosition } = positionedEvent;
  const otherKind = OPPOSITE_EVENT_KIND[event.kind];
  function getOutwardSpeed({ toss: { index, height } }: Slot): number {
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

/**
 * Returns the endpoints of each toss by its index. The slots of each multiplex event are sorted in
 * place by direction of travel, so that their flights diverge instead of crossing.
 */
export function computeTossEndpoints(plans: HandPlan[]): TossEndpoints[] {
  const endpoints: TossEndpoints[] = [];
  const multiplexEvents: Record<EventKind, PositionedEvent[]> = { throw: [], catch: [] };
  for (const { hand, body, waypoints } of plans) {
    for (const { beat, position, event } of waypoints) {
      if (event !== null) {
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
  }
  // Throws come first, so that props with equal flights are caught in the order they left in.
  for (const positionedEvent of [...multiplexEvents.throw, ...multiplexEvents.catch]) {
    assignSlots(positionedEvent, endpoints);
  }
  return endpoints;
}
