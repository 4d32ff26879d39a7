import { getDraft, updateDraft } from '../draftStore';
import { removeFavourites } from '../favouriteStore';
import { removeList } from '../listStore';
import { removeProgress } from '../practiceStore';
import { getListTricks, getStoredTrick, removeTricks, useTrickStore } from '../trickStore';
import { isUnreferenced } from './trickRecords';

/** Also removes the tricks' favourites and progress, and the draft's reference to them. */
function deleteTricks(trickIds: readonly string[]): void {
  removeFavourites(trickIds);
  removeProgress(trickIds);
  removeTricks(trickIds);
  const { editedTrickId } = getDraft();
  if (editedTrickId !== undefined && trickIds.includes(editedTrickId)) {
    updateDraft({ editedTrickId: undefined });
  }
}

/** Deletes a stored trick with its star and progress. Does nothing for a catalog trick. */
export function deleteTrick(trickId: string): void {
  if (getStoredTrick(trickId)) {
    deleteTricks([trickId]);
  }
}

/** Deletes a list with its tricks, their stars and their progress. */
export function deleteList(listId: string): void {
  deleteTricks(getListTricks(listId).map(trick => trick.id));
  removeList(listId);
}

/** Runs only at launch: during a session an open screen or an Undo may still need the record. */
export function deleteUnreferencedTricks(): void {
  const tricks = Array.from(useTrickStore.getState().tricksById.values());
  removeTricks(tricks.filter(isUnreferenced).map(trick => trick.id));
}
