import { createList } from '../../src/store/listStore';
import { saveTrickToList } from '../../src/store/trickActions/saveTricks';
import { getListTricks, useTrickStore } from '../../src/store/trickStore';
import type { TrickReference, UnsavedTrick } from '../../src/types/trick';

export function requireDefined<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw new Error('Expected a defined value.');
  }
  return value;
}

/** Returns a reference to an unsaved trick that is named by its siteswap. */
export function createReference(
  siteswap: string,
  fields: Partial<UnsavedTrick> = {},
): Extract<TrickReference, { unsavedTrick: UnsavedTrick }> {
  return {
    unsavedTrick: { name: siteswap, siteswap, handPreset: 'normal', source: 'user', ...fields },
  };
}

export function addList(
  name: string,
  siteswaps: string[] = [],
): { listId: string; trickIds: string[] } {
  const listId = requireDefined(createList(name));
  const trickIds = siteswaps.map(siteswap =>
    requireDefined(saveTrickToList(createReference(siteswap), listId)),
  );
  return { listId, trickIds };
}

export function getTrickNames(listId: string): string[] {
  return getListTricks(listId).map(trick => trick.name);
}

export function getStoredTricks() {
  return Array.from(useTrickStore.getState().tricksById.values());
}
