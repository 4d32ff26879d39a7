// The props in a hand form a stack along the body's x axis. Stack index 0 is outermost; catches
// push props on the inner side, and throws pop them from there. No two props exchange slots, so
// none passes through another.

import { ZERO_VECTOR, subtractVectors, type Vector3 } from '../../math/vector';
import type { Hand } from '../../notation/types';
import { getSideSign } from '../bodySpace';
import type { HandEvent } from './waypoints';

const SLOT_SPACING = 0.08;
/** A longer row would be wider than the hand. A multiplex keeps the row, which its flights need. */
const MIN_ZIGZAG_PROP_COUNT = 3;
// Neighbours stay a diameter apart while they blend between a row and a zigzag of these steps.
const ZIGZAG_WIDTH = 0.045;
const ZIGZAG_DEPTH = 0.07;

/** Returns the position of `stackIndex` relative to index 0, in a row or in a zigzag. */
function getSlotPosition(hand: Hand, stackIndex: number, isZigzag: boolean): Vector3 {
  return {
    x: -getSideSign(hand) * stackIndex * (isZigzag ? ZIGZAG_WIDTH : SLOT_SPACING),
    y: isZigzag ? (stackIndex % 2) * ZIGZAG_DEPTH : 0,
    z: 0,
  };
}

/**
 * Returns a prop's offset between events, when the hand is at the centre of its `propCount` props.
 */
export function getCentredSlotOffset(hand: Hand, stackIndex: number, propCount: number): Vector3 {
  const isZigzag = propCount >= MIN_ZIGZAG_PROP_COUNT;
  const { x, y } = getSlotPosition(hand, stackIndex, isZigzag);
  const innermostSlot = getSlotPosition(hand, propCount - 1, isZigzag);
  return { x: x - innermostSlot.x / 2, y: isZigzag ? y - ZIGZAG_DEPTH / 2 : 0, z: 0 };
}

/** Returns a prop's offset at an event, when the hand is at the centre of the event's props. */
export function getEventSlotOffset(
  { slots, retainedCount }: HandEvent,
  hand: Hand,
  stackIndex: number,
): Vector3 {
  if (slots.length === 1 && stackIndex === retainedCount) {
    return ZERO_VECTOR;
  }
  const isZigzag = slots.length === 1 && retainedCount + 1 >= MIN_ZIGZAG_PROP_COUNT;
  const offset = subtractVectors(
    getSlotPosition(hand, stackIndex, isZigzag),
    getSlotPosition(hand, retainedCount + (slots.length - 1) / 2, isZigzag),
  );
  offset.y += stackIndex < retainedCount ? 0 : slots[stackIndex - retainedCount].depthOffset;
  return offset;
}
