import { moveElement } from '../../utils/moveElement';
import { getList } from '../listStore';
import { getListTricks, getStoredTrick, putTricks } from '../trickStore';
import { getEndPosition, updateTrick } from './trickRecords';

/** Moves a trick to the end of another list. If it moved, returns a function that moves it back. */
export function moveTrickToList(trickId: string, listId: string): (() => void) | undefined {
  const trick = getStoredTrick(trickId);
  const sourceListId = trick?.listId;
  if (!trick || sourceListId === undefined || sourceListId === listId || !getList(listId)) {
    return undefined;
  }
  const sourceIndex = getListTricks(sourceListId).indexOf(trick);
  updateTrick(trick, getEndPosition(listId));
  return () => {
    if (moveTrickToList(trickId, sourceListId)) {
      reorderTrick(trickId, sourceIndex);
    }
  };
}

/** Moves a trick to `toIndex` within its list. Does nothing for an index outside the list. */
export function reorderTrick(trickId: string, toIndex: number): void {
  const listId = getStoredTrick(trickId)?.listId;
  const tricks = listId === undefined ? [] : getListTricks(listId);
  if (tricks[toIndex] === undefined) {
    return;
  }
  const fromIndex = tricks.findIndex(trick => trick.id === trickId);
  // The tricks exchange their existing sort indices, so only those between the two ends change.
  putTricks(
    moveElement(tricks, fromIndex, toIndex).flatMap((trick, index) =>
      trick === tricks[index] ? [] : [{ ...trick, sortIndex: tricks[index].sortIndex }],
    ),
  );
}
