import { useMemo } from 'react';
import { selectIdentifiedTrick, type Trick } from '../store/trickLookup';
import { useTrickStore } from '../store/trickStore';
import type { TrickReference } from '../types/trick';

/**
 * Returns the trick that `reference` denotes, or undefined when it was deleted. An unsaved trick
 * keeps its own content, and gains the id and list of its record once it has one.
 */
export function useTrick(reference: TrickReference): Trick | undefined {
  const record = useTrickStore(state => selectIdentifiedTrick(state, reference));
  const unsavedTrick = 'unsavedTrick' in reference ? reference.unsavedTrick : undefined;
  return useMemo(
    () => (record && unsavedTrick ? { ...record, ...unsavedTrick } : (record ?? unsavedTrick)),
    [record, unsavedTrick],
  );
}

/** Returns undefined for a deleted trick, and for an unsaved trick that has no record. */
export function useTrickId(reference: TrickReference): string | undefined {
  return useTrickStore(state => selectIdentifiedTrick(state, reference)?.id);
}
