import { getCatalogTrick } from '../data/catalogQueries';
import type { CatalogTrick } from '../types/catalog';
import type { Movement, StoredTrick, TrickReference, UnsavedTrick } from '../types/trick';
import { getStoredTrickName } from './textRules';
import { useTrickStore, type TrickState } from './trickStore';

export type IdentifiedTrick = CatalogTrick | StoredTrick;
export type Trick = IdentifiedTrick | UnsavedTrick;

export function hasSameMovement(left: Movement, right: Movement): boolean {
  return (
    left.handPreset === right.handPreset &&
    (left.handPreset !== 'custom' || left.customHands === right.customHands)
  );
}

function getOldestTrick(tricks: StoredTrick[]): StoredTrick | undefined {
  return tricks.reduce<StoredTrick | undefined>(
    (oldest, trick) => (oldest && oldest.createdAt <= trick.createdAt ? oldest : trick),
    undefined,
  );
}

/**
 * Returns the record that holds an unsaved trick's star and progress. It has the same pattern,
 * and either the same name or no list. A listed trick with another name is a different trick.
 */
function selectStoredCounterpart(
  state: TrickState,
  unsavedTrick: UnsavedTrick,
): StoredTrick | undefined {
  const candidates = state.tricksBySiteswap
    .get(unsavedTrick.siteswap)
    ?.filter(trick => hasSameMovement(trick, unsavedTrick));
  if (!candidates) {
    return undefined;
  }
  const name = getStoredTrickName(unsavedTrick.name, unsavedTrick.siteswap);
  return (
    getOldestTrick(candidates.filter(trick => trick.name === name)) ??
    getOldestTrick(candidates.filter(trick => trick.listId === undefined))
  );
}

/** Returns undefined for a deleted trick, and for an unsaved trick that has no record. */
export function selectIdentifiedTrick(
  state: TrickState,
  reference: TrickReference,
): IdentifiedTrick | undefined {
  return 'trickId' in reference
    ? (state.tricksById.get(reference.trickId) ?? getCatalogTrick(reference.trickId))
    : selectStoredCounterpart(state, reference.unsavedTrick);
}

export function getIdentifiedTrick(reference: TrickReference): IdentifiedTrick | undefined {
  return selectIdentifiedTrick(useTrickStore.getState(), reference);
}

export function getTrickById(trickId: string): IdentifiedTrick | undefined {
  return getIdentifiedTrick({ trickId });
}
