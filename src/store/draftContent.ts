import { normalizeSiteswap } from '../engine/notation/normalizeSiteswap';
import type { SharedTrick } from '../engine/sharing/types';
import type { EditorDraft } from '../types/storedData';
import type { TrickContent, TrickReference } from '../types/trick';
import {
  cleanName,
  getDescriptionError,
  getStoredTrickName,
  getTrickNameError,
  hasDefaultName,
} from './textRules';
import { hasSameContent } from './trickLookup';

/** A name that only repeats the siteswap is left empty, so that it follows a changed siteswap. */
export function createDraft(trick: TrickContent, editedTrickId?: string): EditorDraft {
  const { siteswap, description = '', handPreset, customHands = '' } = trick;
  const name = hasDefaultName(trick) ? '' : trick.name;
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

export function getDraftReference(draft: EditorDraft): TrickReference {
  return { unsavedTrick: { ...getDraftContent(draft), source: 'user' } };
}

export function isDraftEmpty({ name, siteswap, description, customHands }: EditorDraft): boolean {
  return [name, siteswap, description, customHands].every(text => text.trim() === '');
}

/** An empty name is no error, because the siteswap becomes the name. */
export function getDraftNameError(name: string): string | undefined {
  return cleanName(name) === '' ? undefined : getTrickNameError(name);
}

export function hasTextError({ name, description }: EditorDraft): boolean {
  return (getDraftNameError(name) ?? getDescriptionError(description)) !== undefined;
}

export function hasDraftContent(draft: EditorDraft, trick: TrickContent): boolean {
  return hasSameContent(getDraftContent(draft), getDraftContent(createDraft(trick)));
}

/** A named trick starts a new draft. An unnamed one keeps the name and description as typed. */
export function applySharedTrick(draft: EditorDraft, trick: SharedTrick): EditorDraft {
  const { name, siteswap, handPreset, customHands = '' } = trick;
  return name === undefined
    ? { ...draft, siteswap, handPreset, customHands }
    : createDraft({ ...trick, name });
}
