import { useNavigation } from '@react-navigation/native';
import { useSaveDraft } from '../../hooks/useSaveDraft';
import { useSaveFeedback } from '../../hooks/useSaveFeedback';
import { getList } from '../../store/listStore';
import { saveTrickToList } from '../../store/trickActions/saveTricks';
import type { Trick } from '../../store/trickLookup';
import type { TrickReference } from '../../types/trick';
import { showToast } from '../../utils/showToast';
import { useIsEditorPreview } from './useIsEditorPreview';

interface SaveAction {
  currentListId: string | undefined;
  onSelectList: (listId: string) => void;
}

/** Saves a preview as the Editor's Save does, and any other trick without leaving the screen. */
export function useSaveAction(reference: TrickReference, trick: Trick): SaveAction {
  const navigation = useNavigation();
  const reportSave = useSaveFeedback();
  const { editedTrick, saveDraftToList } = useSaveDraft();
  const isEditorPreview = useIsEditorPreview();

  function saveToList(listId: string): void {
    const savedTrickId = saveTrickToList(reference, listId);
    if (!reportSave(savedTrickId)) {
      return;
    }
    showToast({
      tone: 'success',
      message: `Saved to “${getList(listId)?.name}”.`,
      action: {
        label: 'Open',
        onPress: () => navigation.navigate('List', { listId, savedTrickId }),
      },
    });
  }

  return isEditorPreview
    ? { currentListId: editedTrick?.listId, onSelectList: saveDraftToList }
    : { currentListId: 'listId' in trick ? trick.listId : undefined, onSelectList: saveToList };
}
