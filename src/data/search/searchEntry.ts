import type { TrickContent } from '../../types/trick';
import { catalog } from '../catalogQueries';

export type SearchableTrick = TrickContent & { aliases?: string[]; categoryId?: string };

/** The normalised text of one trick. "Compact" text has no spaces, so `yoyo` equals `yo-yo`. */
export interface SearchEntry<Trick extends SearchableTrick> {
  trick: Trick;
  compactName: string;
  /** Each alias between two `ALIAS_DELIMITER`s. */
  compactAliases: string;
  /** Each word of the name after a space. */
  nameWords: string;
  /** `nameWords`, then the words of the aliases. */
  nameAndAliasWords: string;
  /** `nameAndAliasWords`, then the words of the category, and "passing" for several jugglers. */
  allWords: string;
  /** The compact siteswap twice, so that it contains each of its rotations. */
  doubledNotation: string;
}

export const ALIAS_DELIMITER = '\n';

const NORMALIZED_TEXT = /^[a-z0-9]+(?: [a-z0-9]+)*$/;
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f]|['`\u02bc\u2018\u2019\u200b-\u200d]/g;
const WORD_SEPARATORS = /[\s\u2010-\u2015-]+/g;

/** Returns `text` in lower case, without accents or apostrophes, with one space between words. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (NORMALIZED_TEXT.test(lowerCaseText)) {
    return lowerCaseText;
  }
  // NFKD turns an acute accent typed as an apostrophe into a space, so it is removed beforehand.
  return lowerCaseText
    .replaceAll('\u00b4', '')
    .normalize('NFKD')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}

export function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}

const wordsByCategoryId = new Map<string | undefined, string>(
  catalog.categories.map(({ id, name }) => [id, ` ${normalizeSearchText(name)}`]),
);

export function createSearchEntry<Trick extends SearchableTrick>(trick: Trick): SearchEntry<Trick> {
  const name = normalizeSearchText(trick.name);
  const nameWords = ` ${name}`;
  let compactAliases = ALIAS_DELIMITER;
  let nameAndAliasWords = nameWords;
  for (const alias of trick.aliases ?? []) {
    const normalizedAlias = normalizeSearchText(alias);
    compactAliases += removeSpaces(normalizedAlias) + ALIAS_DELIMITER;
    nameAndAliasWords += ` ${normalizedAlias}`;
  }
  const notation = removeSpaces(trick.siteswap.toLowerCase());
  const categoryWords = wordsByCategoryId.get(trick.categoryId) ?? '';
  const passingWord = notation.includes('|') ? ' passing' : '';
  return {
    trick,
    doubledNotation: notation + notation,
    compactName: removeSpaces(name),
    compactAliases,
    nameWords,
    nameAndAliasWords,
    allWords: nameAndAliasWords + categoryWords + passingWord,
  };
}
