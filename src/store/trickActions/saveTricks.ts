import uuid from 'react-native-uuid';
import { analyzeTrick } from '../../engine/analyzeTrick';
import type { TrickContent, TrickPattern, TrickReference, UnsavedTrick } from '../../types/trick';
import { getDraft, updateDraft } from '../draftStore';
import { getFavourite, putFavourite } from '../favouriteStore';
import { getList } from '../listStore';
import { getProgress, putProgress } from '../practiceStore';
import {
  getStoredTrickName,
  getTrickNameError,
  MAX_DESCRIPTION_LENGTH,
  truncateText,
} from '../textRules';
import { getIdentifiedTrick, hasSameContent } from '../trickLookup';
import { getListTricks, getStoredTrick, putTricks } from '../trickStore';
import { deleteTrick } from './deleteTricks';
import {
  getEndPosition,
  isUnlisted,
  isUnreferenced,
  updateTrick,
  type ListPosition,
} from './trickRecords';

const UNLISTED_POSITION: ListPosition = { listId: undefined, sortIndex: 0 };

function isValidPattern(trickPattern: TrickPattern): boolean {
  return analyzeTrick(trickPattern).isValid;
}

/** Returns exactly the content fields, in their stored form. */
function toStoredContent(content: TrickContent): TrickContent {
  const { name, siteswap, description = '', handPreset, customHands } = content;
  return {
    name: getStoredTrickName(name, siteswap),
    siteswap,
    description: truncateText(description.trim(), MAX_DESCRIPTION_LENGTH) || undefined,
    handPreset,
    customHands: handPreset === 'custom' ? customHands : undefined,
  };
}

function insertTrick(trick: UnsavedTrick, position: ListPosition): string {
  const id = uuid.v4();
  const createdAt = new Date().toISOString();
  const { source } = trick;
  putTricks([
    { ...toStoredContent(trick), ...position, id, source, createdAt, updatedAt: createdAt },
  ]);
  return id;
}

/**
 * Returns the id of `reference`, and stores an unsaved trick without a list if it has no record.
 * Returns undefined for a deleted trick or an invalid pattern.
 */
export function ensureTrickId(reference: TrickReference): string | undefined {
  const trick = getIdentifiedTrick(reference);
  if ('trickId' in reference) {
    return trick?.id;
  }
  const { unsavedTrick } = reference;
  if (!trick) {
    return isValidPattern(unsavedTrick) ? insertTrick(unsavedTrick, UNLISTED_POSITION) : undefined;
  }
  if (isUnreferenced(trick)) {
    // The record is left from an earlier star, possibly under another name.
    updateTrick(trick, { ...toStoredContent(unsavedTrick), source: unsavedTrick.source });
  }
  return trick.id;
}

/**
 * Returns the id of the saved trick, or undefined for an invalid pattern or a deleted trick or
 * list. An unlisted record moves into the list, which keeps its star and progress; any other trick
 * is copied, unless the list already has the same content.
 */
export function saveTrickToList(reference: TrickReference, listId: string): string | undefined {
  const record = getIdentifiedTrick(reference);
  const trick = 'unsavedTrick' in reference ? reference.unsavedTrick : record;
  if (!trick || !getList(listId) || !isValidPattern(trick)) {
    return undefined;
  }
  const content = toStoredContent(trick);
  if (isUnlisted(record)) {
    updateTrick(record, { ...content, ...getEndPosition(listId) });
    return record.id;
  }
  const duplicate = getListTricks(listId).find(listed => hasSameContent(listed, content));
  const source = trick.source === 'bundled' ? 'user' : trick.source;
  return duplicate?.id ?? insertTrick({ ...content, source }, getEndPosition(listId));
}

/** Gives the star and progress of `unlistedTrickId` to `trickId`, and deletes the former. */
function mergeUnlistedTrick(unlistedTrickId: string, trickId: string): void {
  const favourite = getFavourite(unlistedTrickId);
  const progress = getProgress(unlistedTrickId);
  if (favourite) {
    putFavourite({ ...favourite, trickId });
  }
  if (progress) {
    const earlierStepIds = getProgress(trickId)?.doneStepIds ?? [];
    const doneStepIds = Array.from(new Set([...earlierStepIds, ...progress.doneStepIds]));
    putProgress({ ...progress, targetTrickId: trickId, doneStepIds });
  }
  deleteTrick(unlistedTrickId);
}

/** Overwrites the trick `trickId`, or saves a new trick if that one was deleted. */
export function saveEditedTrick(
  trickId: string,
  content: TrickContent,
  listId: string,
): string | undefined {
  const trick = getStoredTrick(trickId);
  const previewReference: TrickReference = { unsavedTrick: { ...content, source: 'user' } };
  if (!trick) {
    return saveTrickToList(previewReference, listId);
  }
  if (!getList(listId) || !isValidPattern(content)) {
    return undefined;
  }
  const previewRecord = getIdentifiedTrick(previewReference);
  if (isUnlisted(previewRecord) && previewRecord.id !== trickId) {
    mergeUnlistedTrick(previewRecord.id, trickId);
  }
  const position = trick.listId === listId ? {} : getEndPosition(listId);
  updateTrick(trick, { ...toStoredContent(content), ...position });
  return trickId;
}

/** Does nothing when `getTrickNameError` rejects `name`. */
export function renameTrick(trickId: string, name: string): void {
  const trick = getStoredTrick(trickId);
  if (!trick || getTrickNameError(name)) {
    return;
  }
  const storedName = getStoredTrickName(name, trick.siteswap);
  updateTrick(trick, { name: storedName });
  if (getDraft().editedTrickId === trickId) {
    updateDraft({ name: storedName });
  }
}
