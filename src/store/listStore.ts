import uuid from 'react-native-uuid';
import { create } from 'zustand';
import type { PatternList, StoredData } from '../types/storedData';
import { omitKeys } from '../utils/maps';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import { cleanName, getListNameErrorAmong } from './textRules';

type ListState = Pick<StoredData, 'listsById'>;

export const useListStore = create<ListState>(() => ({ listsById: new Map() }));

/** Returns the lists in the user's order. */
export const selectLists = memoizeByIdentity(({ listsById }: ListState): readonly PatternList[] =>
  Array.from(listsById.values()).sort((left, right) => left.order - right.order),
);

export function getList(listId: string): PatternList | undefined {
  return useListStore.getState().listsById.get(listId);
}

/** Returns the message for an unusable `name`. The list `renamedListId` may keep its own name. */
export function getListNameError(name: string, renamedListId?: string): string | undefined {
  const otherLists = selectLists(useListStore.getState()).filter(list => list.id !== renamedListId);
  return getListNameErrorAmong(name, otherLists);
}

function putList(list: PatternList): void {
  useListStore.setState(({ listsById }) => ({ listsById: new Map(listsById).set(list.id, list) }));
}

/** Returns the new list's id, or undefined when `getListNameError` rejects `name`. */
export function createList(name: string): string | undefined {
  if (getListNameError(name)) {
    return undefined;
  }
  const lastList = selectLists(useListStore.getState()).at(-1);
  const id = uuid.v4();
  putList({
    id,
    name: cleanName(name),
    order: lastList ? lastList.order + 1 : 0,
    createdAt: new Date().toISOString(),
  });
  return id;
}

/** Does nothing when `getListNameError` rejects `name`. */
export function renameList(listId: string, name: string): void {
  const list = getList(listId);
  if (list && !getListNameError(name, listId)) {
    putList({ ...list, name: cleanName(name) });
  }
}

export function moveListToTop(listId: string): void {
  const list = getList(listId);
  const [firstList] = selectLists(useListStore.getState());
  if (list && list !== firstList) {
    putList({ ...list, order: firstList.order - 1 });
  }
}

/** Removes only the list's record. `deleteList` also deletes its tricks. */
export function removeList(listId: string): void {
  useListStore.setState(({ listsById }) => ({ listsById: omitKeys(listsById, [listId]) }));
}
