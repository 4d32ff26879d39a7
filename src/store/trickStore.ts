import { create } from 'zustand';
import type { StoredData } from '../types/storedData';
import type { StoredTrick } from '../types/trick';
import { omitKeys, updateGroups, type Groups } from '../utils/maps';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';

/** The two indices are updated with each change, because rebuilding them visits every trick. */
export interface TrickState extends Pick<StoredData, 'tricksById'> {
  tricksByListId: Groups<StoredTrick>;
  tricksBySiteswap: Groups<StoredTrick>;
}

const NO_TRICKS: readonly StoredTrick[] = [];

export const useTrickStore = create<TrickState>(() => ({
  tricksById: new Map(),
  tricksByListId: new Map(),
  tricksBySiteswap: new Map(),
}));

const sortTricks = memoizeByIdentity((tricks: readonly StoredTrick[]): readonly StoredTrick[] =>
  [...tricks].sort((left, right) => left.sortIndex - right.sortIndex),
);

/** Returns the tricks of a list in the user's order. */
export function selectListTricks(state: TrickState, listId: string): readonly StoredTrick[] {
  return sortTricks(state.tricksByListId.get(listId) ?? NO_TRICKS);
}

export function selectTrickCount(state: TrickState, listId: string): number {
  return state.tricksByListId.get(listId)?.length ?? 0;
}

export function getStoredTrick(trickId: string): StoredTrick | undefined {
  return useTrickStore.getState().tricksById.get(trickId);
}

export function getListTricks(listId: string): readonly StoredTrick[] {
  return selectListTricks(useTrickStore.getState(), listId);
}

function setTrickState(
  { tricksById, tricksByListId, tricksBySiteswap }: TrickState,
  removed: readonly StoredTrick[],
  added: readonly StoredTrick[],
): void {
  useTrickStore.setState({
    tricksById,
    tricksByListId: updateGroups(tricksByListId, removed, added, trick => trick.listId),
    tricksBySiteswap: updateGroups(tricksBySiteswap, removed, added, trick => trick.siteswap),
  });
}

export function replaceAllTricks(tricksById: TrickState['tricksById']): void {
  const unindexedState = { ...useTrickStore.getInitialState(), tricksById };
  setTrickState(unindexedState, NO_TRICKS, Array.from(tricksById.values()));
}

/** Inserts or replaces records without validation. Screens use `trickActions/`. */
export function putTricks(tricks: readonly StoredTrick[]): void {
  const state = useTrickStore.getState();
  const tricksById = new Map(state.tricksById);
  tricks.forEach(trick => tricksById.set(trick.id, trick));
  const replacedTricks = tricks.flatMap(trick => getStoredTrick(trick.id) ?? []);
  setTrickState({ ...state, tricksById }, replacedTricks, tricks);
}

/** Removes only the tricks' records. `deleteTrick` also deletes what refers to them. */
export function removeTricks(trickIds: readonly string[]): void {
  const state = useTrickStore.getState();
  const tricksById = omitKeys(state.tricksById, trickIds);
  const removedTricks = trickIds.flatMap(trickId => getStoredTrick(trickId) ?? []);
  setTrickState({ ...state, tricksById }, removedTricks, NO_TRICKS);
}
