import type { PatternList } from '../types/storedData';
import type { TrickContent } from '../types/trick';

const MAX_LIST_NAME_LENGTH = 40;
const MAX_TRICK_NAME_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 500;

const WHITESPACE_OR_CONTROL = /[\s\p{Cc}]+/gu;
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;

/** Counts code points, so that a surrogate pair is one character. */
function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxCharacterCount: number): string {
  return text.length <= maxCharacterCount
    ? text
    : Array.from(text).slice(0, maxCharacterCount).join('');
}

/** Returns `name` as it is stored: one trimmed line with single spaces. */
export function cleanName(name: string): string {
  return name.replace(WHITESPACE_OR_CONTROL, ' ').trim();
}

/** Returns the stored name of a trick. An empty `name` becomes the siteswap. */
export function getStoredTrickName(name: string, siteswap: string): string {
  return truncateText(cleanName(name) || siteswap, MAX_TRICK_NAME_LENGTH).trimEnd();
}

export function hasDefaultName({ name, siteswap }: TrickContent): boolean {
  return name === getStoredTrickName('', siteswap);
}

/**
 * Returns a key that is equal for names that differ only in case, Unicode form or invisible
 * characters. JavaScript has no case folding; the round trip through upper case unifies
 * "ẞ", "ß" and "ss", and both forms of sigma.
 */
function foldName(name: string): string {
  const visibleName = cleanName(name.normalize('NFKC').replace(INVISIBLE_CHARACTERS, ''));
  return visibleName.toLowerCase().toUpperCase().normalize('NFKC');
}

function getNameError(name: string, maxCharacterCount: number): string | undefined {
  if (countCharacters(cleanName(name)) > maxCharacterCount) {
    return `A name can have up to ${maxCharacterCount} characters.`;
  }
  return foldName(name) === '' ? 'Enter a name.' : undefined;
}

export function getTrickNameError(name: string): string | undefined {
  return getNameError(name, MAX_TRICK_NAME_LENGTH);
}

export function getDescriptionError(description: string): string | undefined {
  return countCharacters(description.trim()) > MAX_DESCRIPTION_LENGTH
    ? `A description can have up to ${MAX_DESCRIPTION_LENGTH} characters.`
    : undefined;
}

export function getListNameErrorAmong(
  name: string,
  otherLists: readonly PatternList[],
): string | undefined {
  const nameError = getNameError(name, MAX_LIST_NAME_LENGTH);
  if (nameError) {
    return nameError;
  }
  const foldedName = foldName(name);
  const isDuplicate = otherLists.some(list => foldName(list.name) === foldedName);
  return isDuplicate ? 'A list with this name exists.' : undefined;
}
