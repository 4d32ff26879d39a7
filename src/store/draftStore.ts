import { create } from 'zustand';
import { EMPTY_DRAFT } from '../constants/storedDefaults';
import type { EditorDraft, StoredData } from '../types/storedData';

export const useDraftStore = create<Pick<StoredData, 'draft'>>(() => ({ draft: EMPTY_DRAFT }));

export function getDraft(): EditorDraft {
  return useDraftStore.getState().draft;
}

export function updateDraft(changedFields: Partial<EditorDraft>): void {
  useDraftStore.setState(({ draft }) => ({ draft: { ...draft, ...changedFields } }));
}

export function replaceDraft(draft: EditorDraft): void {
  useDraftStore.setState({ draft });
}

export function clearDraft(): void {
  replaceDraft(EMPTY_DRAFT);
}
