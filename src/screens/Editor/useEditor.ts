import { useState } from 'react';
import { Keyboard } from 'react-native';
import { EMPTY_DRAFT } from '../../constants/storedDefaults';
import type { RootScreenProps } from '../../navigation/routes';
import { useDraftStore } from '../../store/draftStore';
import { cleanName, getDescriptionError, getTrickNameError } from '../../store/textRules';
import type { EditorDraft } from '../../types/storedData';
import type { StoredTrick } from '../../types/trick';
import { getDraftReference } from './draftContent';
import { replaceDraftWithUndo } from './replaceDraftWithUndo';
import { useDraftAnalysis, type DraftAnalysis } from './useDraftAnalysis';
import { useSaveDraft } from './useSaveDraft';

export interface EditorModel {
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

export function useEditor(navigation: RootScreenProps<'Editor'>['navigation']): EditorModel {
  const draft = useDraftStore(state => state.draft);
  const { editedTrick, saveDraftToList } = useSaveDraft();
  const analysis = useDraftAnalysis(draft);
  const [isChoosingList, setIsChoosingList] = useState(false);

  // An empty name is no error, because the siteswap becomes the name.
  const nameError = cleanName(draft.name) === '' ? undefined : getTrickNameError(draft.name);
  const descriptionError = getDescriptionError(draft.description);
  const canPreview = analysis.timeline !== undefined;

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
    saveToList: saveDraftToList,
    discardDraft: () => replaceDraftWithUndo(() => EMPTY_DRAFT, 'Draft cleared.'),
  };
}
