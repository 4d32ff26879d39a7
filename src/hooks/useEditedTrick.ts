import { useDraftStore } from '../store/draftStore';
import { useTrickStore } from '../store/trickStore';
import type { StoredTrick } from '../types/trick';

/** Returns the stored trick that saving the draft overwrites, or undefined for a new trick. */
export function useEditedTrick(): StoredTrick | undefined {
  const editedTrickId = useDraftStore(state => state.draft.editedTrickId);
  return useTrickStore(state =>
    editedTrickId === undefined ? undefined : state.tricksById.get(editedTrickId),
  );
}
