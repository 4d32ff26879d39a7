import { useLayoutEffect, useState } from 'react';
import { EMPTY_DRAFT } from '../../constants/storedDefaults';
import type { EditorParams } from '../../navigation/routes';
import { createDraft, hasDraftContent, isDraftEmpty } from '../../store/draftContent';
import { clearDraft, getDraft, replaceDraft, updateDraft } from '../../store/draftStore';
import { getStoredTrick } from '../../store/trickStore';
import type { EditorDraft } from '../../types/storedData';
import { showToast } from '../../utils/showToast';

interface OpenedTrick {
  /** False in the first render, when the store still holds the previous draft. */
  isDraftLoaded: boolean;
  /** The trick that replaces the draft if the user confirms. */
  pendingDraft: EditorDraft | undefined;
  acceptPendingDraft: () => void;
  rejectPendingDraft: () => void;
}

/** Returns undefined when the trick to edit has been deleted. */
function createOpenedDraft(params: EditorParams): EditorDraft | undefined {
  if (!params) {
    return EMPTY_DRAFT;
  }
  if ('copiedTrick' in params) {
    return createDraft(params.copiedTrick);
  }
  const trick = getStoredTrick(params.editedTrickId);
  return trick && createDraft(trick, trick.id);
}

function hasUnsavedChanges(draft: EditorDraft): boolean {
  const editedTrick = draft.editedTrickId && getStoredTrick(draft.editedTrickId);
  return editedTrick ? !hasDraftContent(draft, editedTrick) : !isDraftEmpty(draft);
}

/** True when `openedDraft` is the unsaved `draft` itself, reached through its practice steps, say. */
function isReopenedDraft(draft: EditorDraft, openedDraft: EditorDraft): boolean {
  const { editedTrickId } = openedDraft;
  const isListed =
    editedTrickId !== undefined && getStoredTrick(editedTrickId)?.listId !== undefined;
  return !isListed && hasUnsavedChanges(draft) && hasDraftContent(draft, openedDraft);
}

/** Loads the trick that `params` names into the draft, and asks first if that would discard changes. */
export function useOpenedTrick(params: EditorParams): OpenedTrick {
  const [isDraftLoaded, setIsDraftLoaded] = useState(false);
  const [pendingDraft, setPendingDraft] = useState<EditorDraft>();

  useLayoutEffect(() => {
    setIsDraftLoaded(true);
    const draft = getDraft();
    // A new trick continues the draft, unless saving that would overwrite a stored trick.
    if (!params && draft.editedTrickId === undefined) {
      return;
    }
    const openedDraft = createOpenedDraft(params);
    if (!openedDraft) {
      showToast({ tone: 'info', message: 'That trick has been deleted.' });
      return;
    }
    if (params && isReopenedDraft(draft, openedDraft)) {
      return;
    }
    const { editedTrickId } = openedDraft;
    const isSameTrick = editedTrickId !== undefined && editedTrickId === draft.editedTrickId;
    if (hasDraftContent(draft, openedDraft)) {
      updateDraft({ editedTrickId });
    } else if (!hasUnsavedChanges(draft)) {
      replaceDraft(openedDraft);
    } else if (!isSameTrick) {
      setPendingDraft(openedDraft);
    }
    return () => {
      // A trick that was opened and left unchanged leaves no draft.
      if (params && hasDraftContent(getDraft(), openedDraft)) {
        clearDraft();
      }
    };
  }, [params]);

  return {
    isDraftLoaded,
    pendingDraft,
    acceptPendingDraft: () => {
      if (pendingDraft) {
        replaceDraft(pendingDraft);
      }
      setPendingDraft(undefined);
    },
    rejectPendingDraft: () => setPendingDraft(undefined),
  };
}
