import { useState } from 'react';
import { Keyboard } from 'react-native';
import { EMPTY_DRAFT } from '../../constants/storedDefaults';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { clearDraft, useDraftStore } from '../../store/draftStore';
import { cleanName, getDescriptionError, getTrickNameError } from '../../store/textRules';
import { saveEditedTrick, saveTrickToList } from '../../store/trickActions';
import { useTrickStore } from '../../store/trickStore';
import type { EditorDraft } from '../../types/storedData';
import type { StoredTrick, TrickReference } from '../../types/trick';
import { showToast } from '../../utils/showToast';
import { getDraftContent } from './draftContent';
import { replaceDraftWithUndo } from './replaceDraftWithUndo';
import { useDraftAnalysis, type DraftAnalysis } from './useDraftAnalysis';

export interface EditorState {
  draft: EditorDraft;
  analysis: DraftAnalysis;
  /** The stored trick that Save overwrites. */
  editedTrick: StoredTrick | undefined;
  nameError: string | undefined;
  descriptionError: string | undefined;
  canPreview: boolean;
  canSave: boolean;
  isChoosingList: boolean;
  setIsChoosingList: (isChoosingList: boolean) => void;
  openPreview: () => void;
  openGenerator: () => void;
  saveToList: (listId: string) => void;
  discardDraft: () => void;
}

function getDraftReference(draft: EditorDraft): TrickReference {
  return { unsavedTrick: { ...getDraftContent(draft), source: 'user' } };
}

export function useEditor(navigation: RootScreenProps<'Editor'>['navigation']): EditorState {
  const { haptics } = useServices();
  const draft = useDraftStore(state => state.draft);
  const editedTrick = useTrickStore(state => state.tricksById.get(draft.editedTrickId ?? ''));
  const analysis = useDraftAnalysis(draft);
  const [isChoosingList, setIsChoosingList] = useState(false);

  // An empty name is no error, because the siteswap becomes the name.
  const nameError = cleanName(draft.name) === '' ? undefined : getTrickNameError(draft.name);
  const descriptionError = getDescriptionError(draft.description);
  const canPreview = analysis.timeline !== undefined;

  function saveToList(listId: string): void {
    const savedTrickId = editedTrick
      ? saveEditedTrick(editedTrick.id, getDraftContent(draft), listId)
      : saveTrickToList(getDraftReference(draft), listId);
    if (savedTrickId === undefined) {
      haptics.playEvent('error');
      showToast({ tone: 'error', message: 'The trick could not be saved to that list.' });
      return;
    }
    haptics.playEvent('save');
    clearDraft();
    navigation.popTo('Tabs', { screen: 'MyLists' });
    navigation.navigate('List', { listId, savedTrickId });
  }

  return {
    draft,
    analysis,
    editedTrick,
    nameError,
    descriptionError,
    canPreview,
    canSave: canPreview && nameError === undefined && descriptionError === undefined,
    isChoosingList,
    setIsChoosingList,
    openPreview: () => {
      Keyboard.dismiss();
      navigation.navigate('Animation', getDraftReference(draft));
    },
    openGenerator: () => navigation.navigate('Generator'),
    saveToList,
    discardDraft: () => replaceDraftWithUndo(() => EMPTY_DRAFT, 'Draft cleared.'),
  };
}
