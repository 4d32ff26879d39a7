import { shallow } from 'zustand/shallow';
import { isDraftEmpty } from '../../store/draftContent';
import { getDraft, replaceDraft } from '../../store/draftStore';
import type { EditorDraft } from '../../types/storedData';
import { showToast } from '../../utils/showToast';

/** Maps each draft that a replacement produced to the draft that its Undo restores. */
const previousDraftsByReplacement = new WeakMap<EditorDraft, EditorDraft>();

/** Replaces the draft and shows `message`, with Undo when the previous draft held any text. */
export function replaceDraftWithUndo(
  nextDraft: EditorDraft,
  message: string,
  tone: 'success' | 'info' = 'success',
): void {
  const currentDraft = getDraft();
  // A repeated replacement, such as a second paste, keeps the Undo of the first.
  const isRepeat = shallow(currentDraft, nextDraft);
  const previousDraft = (isRepeat && previousDraftsByReplacement.get(currentDraft)) || currentDraft;
  previousDraftsByReplacement.set(nextDraft, previousDraft);
  replaceDraft(nextDraft);

  function undoReplacement(): void {
    if (getDraft() === nextDraft) {
      replaceDraft(previousDraft);
    } else {
      // The user has typed since, and that text gets an Undo of its own.
      replaceDraftWithUndo(previousDraft, 'Earlier draft restored.');
    }
  }

  const undoAction = { label: 'Undo', onPress: undoReplacement };
  showToast({ tone, message, action: isDraftEmpty(previousDraft) ? undefined : undoAction });
}
