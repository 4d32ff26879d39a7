import { useNavigation } from '@react-navigation/native';
import { getDraftContent, getDraftReference } from '../store/draftContent';
import { clearDraft, getDraft } from '../store/draftStore';
import { getList } from '../store/listStore';
import { saveEditedTrick, saveTrickToList } from '../store/trickActions/saveTricks';
import type { StoredTrick } from '../types/trick';
import { showToast } from '../utils/showToast';
import { useEditedTrick } from './useEditedTrick';
import { useSaveFeedback } from './useSaveFeedback';

interface SaveDraft {
  /** The stored trick that saving overwrites. */
  editedTrick: StoredTrick | undefined;
  /** Saves and clears the draft, then shows the list. */
  saveDraftToList: (listId: string) => void;
}

export function useSaveDraft(): SaveDraft {
  const navigation = useNavigation();
  const reportSave = useSaveFeedback();
  const editedTrick = useEditedTrick();

  function saveDraftToList(listId: string): void {
    const draft = getDraft();
    const savedTrickId = editedTrick
      ? saveEditedTrick(editedTrick.id, getDraftContent(draft), listId)
      : saveTrickToList(getDraftReference(draft), listId);
    if (!reportSave(savedTrickId)) {
      return;
    }
    if (editedTrick?.listId !== undefined && editedTrick.listId !== listId) {
      showToast({ tone: 'success', message: `Moved to “${getList(listId)?.name}”.` });
    }
    // Saving and replacing the screens each render synchronously, so each gets its own task.
    setTimeout(() => {
      clearDraft();
      navigation.navigate('Tabs', { screen: 'MyLists' }, { pop: true });
      navigation.navigate('List', { listId, savedTrickId });
    }, 0);
  }

  return { editedTrick, saveDraftToList };
}
