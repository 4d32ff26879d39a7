import { replaceDraft, useDraftStore } from '../../store/draftStore';
import type { EditorDraft } from '../../types/storedData';
import { showToast } from '../../utils/showToast';
import { isDraftEmpty } from './draftContent';

/** Replaces the draft and shows `message`, with Undo when the previous draft held any text. */
export function replaceDraftWithUndo(
  createNextDraft: (draft: EditorDraft) => EditorDraft,
  message: string,
  tone: 'success' | 'info' = 'success',
): void {
  const previousDraft = useDraftStore.getState().draft;
  replaceDraft(createNextDraft(previousDraft));
  const undoAction = { label: 'Undo', onPress: () => replaceDraft(previousDraft) };
  showToast({ tone, message, action: isDraftEmpty(previousDraft) ? undefined : undoAction });
}
