import { create } from 'zustand';
import type { StoredData } from '../types/storedData';
import type { StoredTrick } from '../types/trick';
import { groupValuesBy, omitKeys } from '../utils/maps';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';

export type TrickState = Pick<StoredData, 'tricksById'>;

const NO_TRICKS: readonly StoredTrick[] = [];

export const useTrickStore = create<TrickState>(() => ({ tricksById: new Map() }));

const groupTricksByListId = memoizeByIdentity(({ tricksById }: TrickState) =>
  groupValuesBy(tricksById, trick => trick.listId),
);

const sortTricks = memoizeByIdentity((tricks: readonly StoredTrick[]): readonly StoredTrick[] =>
  [...tricks].sort((left, right) => left.sortIndex - right.sortIndex),
);

/** Returns the tricks of a list in the user's order. */
export function selectListTricks(state: TrickState, listId: string): readonly StoredTrick[] {
  return sortTricks(groupTricksByListId(state).get(listId) ?? NO_TRICKS);
}

export function selectTrickCount(state: TrickState, listId: string): number {
  return groupTricksByListId(state).get(listId)?.length ?? 0;
}

export function getStoredTrick(trickId: string): StoredTrick | undefined {
  return useTrickStore.getState().tricksById.get(trickId);
}

export function getListTricks(listId: string): readonly StoredTrick[] {
  return selectListTricks(useTrickStore.getState(), listId);
}

/** Inserts or replaces records without validation. Screens use `trickActions`. */
export function putTricks(tricks: readonly StoredTrick[]): void {
  const tricksById = new Map(useTrickStore.getState().tricksById);
  tricks.forEach(trick => tricksById.set(trick.id, trick));
  useTrickStore.setState({ tricksById });
}

/** Removes only the tricks' records. `deleteTrick` also deletes what refers to them. */
export function removeTricks(trickIds: readonly string[]): void {
  useTrickStore.setState(({ tricksById }) => ({ tricksById: omitKeys(tricksById, trickIds) }));
}
