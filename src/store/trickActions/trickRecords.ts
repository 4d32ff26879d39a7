import type { StoredTrick } from '../../types/trick';
import { getDraft } from '../draftStore';
import { getFavourite } from '../favouriteStore';
import { getProgress } from '../practiceStore';
import type { IdentifiedTrick } from '../trickLookup';
import { getListTricks, putTricks } from '../trickStore';

export type ListPosition = Pick<StoredTrick, 'listId' | 'sortIndex'>;

export function getEndPosition(listId: string): ListPosition {
  const lastTrick = getListTricks(listId).at(-1);
  return { listId, sortIndex: lastTrick ? lastTrick.sortIndex + 1 : 0 };
}

export function updateTrick(trick: StoredTrick, changedFields: Partial<StoredTrick>): void {
  putTricks([{ ...trick, ...changedFields, updatedAt: new Date().toISOString() }]);
}

export function isUnlisted(trick: IdentifiedTrick | undefined): trick is StoredTrick {
  return trick !== undefined && trick.source !== 'bundled' && trick.listId === undefined;
}

export function isUnreferenced(trick: IdentifiedTrick): trick is StoredTrick {
  return (
    isUnlisted(trick) &&
    !getFavourite(trick.id) &&
    !getProgress(trick.id) &&
    getDraft().editedTrickId !== trick.id
  );
}
