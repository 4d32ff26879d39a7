import { EMPTY_DRAFT } from '../../constants/storedDefaults';
import { normalizeSiteswap } from '../../engine/notation/normalizeSiteswap';
import type { SharedTrick } from '../../engine/sharing/types';
import { getStoredTrickName } from '../../store/textRules';
import { hasSameMovement } from '../../store/trickLookup';
import type { EditorDraft } from '../../types/storedData';
import type { TrickContent } from '../../types/trick';

export function createDraft(trick: TrickContent, editedTrickId?: string): EditorDraft {
  const { name, siteswap, description = '', handPreset, customHands = '' } = trick;
  return { name, siteswap, description, handPreset, customHands, editedTrickId };
}

/** Returns what Preview shows and Save stores: cleaned notation, and a name that is never empty. */
export function getDraftContent(draft: EditorDraft): TrickContent {
  const siteswap = normalizeSiteswap(draft.siteswap).text;
  return {
    name: getStoredTrickName(draft.name, siteswap),
    siteswap,
    description: draft.description.trim() || undefined,
    handPreset: draft.handPreset,
    customHands: draft.handPreset === 'custom' ? draft.customHands.trim() : undefined,
  };
}

export function isDraftEmpty({ name, siteswap, description, customHands }: EditorDraft): boolean {
  return [name, siteswap, description, customHands].every(text => text.trim() === '');
}

export function hasDraftContent(draft: EditorDraft, trick: TrickContent): boolean {
  const draftContent = getDraftContent(draft);
  const trickContent = getDraftContent(createDraft(trick));
  return (
    draftContent.name === trickContent.name &&
    draftContent.siteswap === trickContent.siteswap &&
    draftContent.description === trickContent.description &&
    hasSameMovement(draftContent, trickContent)
  );
}

/** A named trick starts a new draft. An unnamed one keeps the name and description as typed. */
export function applySharedTrick(draft: EditorDraft, trick: SharedTrick): EditorDraft {
  const { name, siteswap, handPreset, customHands = '' } = trick;
  const baseDraft = name === undefined ? draft : { ...EMPTY_DRAFT, name };
  return { ...baseDraft, siteswap, handPreset, customHands };
}
