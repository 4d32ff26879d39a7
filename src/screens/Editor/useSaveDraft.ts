import { useNavigation } from '@react-navigation/native';
import { useSaveFeedback } from '../../hooks/useSaveFeedback';
import { clearDraft, useDraftStore } from '../../store/draftStore';
import { getList } from '../../store/listStore';
import { saveEditedTrick, saveTrickToList } from '../../store/trickActions';
import { useTrickStore } from '../../store/trickStore';
import type { StoredTrick } from '../../types/trick';
import { showToast } from '../../utils/showToast';
import { getDraftContent, getDraftReference } from './draftContent';

interface SaveDraft {
  /** The stored trick that saving overwrites. */
  editedTrick: StoredTrick | undefined;
  /** Saves and clears the draft, then shows the list. */
  saveDraftToList: (listId: string) => void;
}

export function useSaveDraft(): SaveDraft {
  const navigation = useNavigation();
  const reportSave = useSaveFeedback();
  const editedTrickId = useDraftStore(state => state.draft.editedTrickId);
  const editedTrick = useTrickStore(state => state.tricksById.get(editedTrickId ?? ''));

  function saveDraftToList(listId: string): void {
    const { draft } = useDraftStore.getState();
    const savedTrickId = editedTrick
      ? saveEditedTrick(editedTrick.id, getDraftContent(draft), listId)
      : saveTrickToList(getDraftReference(draft), listId);
    if (!reportSave(savedTrickId)) {
      return;
    }
    if (editedTrick?.listId !== undefined && editedTrick.listId !== listId) {
      showToast({ tone: 'success', message: `Moved to “${getList(listId)?.name}”.` });
    }
    clearDraft();
    navigation.navigate('Tabs', { screen: 'MyLists' }, { pop: true });
    navigation.navigate('List', { listId, savedTrickId });
  }

  return { editedTrick, saveDraftToList };
}
