import { AccessibilityInfo } from 'react-native';
import { clampNumber } from '../../engine/math/scalar';
import { reorderTrick } from '../../store/trickActions/moveTricks';
import { getListTricks } from '../../store/trickStore';
import type { StoredTrick } from '../../types/trick';

/** Moves a trick up (-1) or down (1) by one row, and tells a screen reader its position. */
export function shiftTrick({ id, listId, name }: StoredTrick, indexOffset: -1 | 1): void {
  const tricks = listId === undefined ? [] : getListTricks(listId);
  const fromIndex = tricks.findIndex(trick => trick.id === id);
  const toIndex = clampNumber(fromIndex + indexOffset, 0, tricks.length - 1);
  reorderTrick(id, toIndex);
  AccessibilityInfo.announceForAccessibility(`${name} is ${toIndex + 1} of ${tricks.length}.`);
}
