import { catalog, getCatalogTrick } from '../data/catalogQueries';
import type { CatalogTrick } from '../types/catalog';
import type {
  Movement,
  StoredTrick,
  TrickContent,
  TrickPattern,
  TrickReference,
  UnsavedTrick,
} from '../types/trick';
import { getStoredTrickName, hasDefaultName } from './textRules';
import { useTrickStore, type TrickState } from './trickStore';

export type IdentifiedTrick = CatalogTrick | StoredTrick;
export type Trick = IdentifiedTrick | UnsavedTrick;

function hasSameMovement(left: Movement, right: Movement): boolean {
  return (
    left.handPreset === right.handPreset &&
    (left.handPreset !== 'custom' || left.customHands === right.customHands)
  );
}

export function hasSameContent(left: TrickContent, right: TrickContent): boolean {
  return (
    left.name === right.name &&
    left.siteswap === right.siteswap &&
    left.description === right.description &&
    hasSameMovement(left, right)
  );
}

/** Returns the catalog trick that has the siteswap and the movement of `trickPattern`. */
export function findCatalogOriginal(trickPattern: TrickPattern): CatalogTrick | undefined {
  return catalog.tricks.find(
    trick => trick.siteswap === trickPattern.siteswap && hasSameMovement(trick, trickPattern),
  );
}

/** False for a record that only holds a star or progress: it has no list and no text of the user's. */
export function isUserOwnedTrick(trick: StoredTrick): boolean {
  const hasOwnText = !hasDefaultName(trick) || trick.description !== undefined;
  return trick.listId !== undefined || (trick.source === 'user' && hasOwnText);
}

function getOldestTrick(tricks: StoredTrick[]): StoredTrick | undefined {
  return tricks.reduce<StoredTrick | undefined>(
    (oldest, trick) => (oldest && oldest.createdAt <= trick.createdAt ? oldest : trick),
    undefined,
  );
}

/**
 * Returns the record that holds an unsaved trick's star and progress. It has the same pattern,
 * and either the same name or nothing of the user's own that saving could overwrite.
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
    getOldestTrick(candidates.filter(trick => !isUserOwnedTrick(trick)))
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
