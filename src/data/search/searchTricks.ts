import { analyzeSiteswap } from '../../engine/notation/analyzeSiteswap';
import type { ParsedPattern } from '../../engine/notation/types';
import { createPatternMatcher } from './createPatternMatcher';
import {
  ALIAS_DELIMITER,
  normalizeSearchText,
  removeSpaces,
  type SearchableTrick,
  type SearchEntry,
} from './searchEntry';

interface SearchResult<Trick> {
  /** Best match first. Equal matches keep the order of the entries. */
  tricks: Trick[];
  /** Present when the query is a valid siteswap. */
  pattern?: ParsedPattern;
}

interface Query {
  compactText: string;
  /** Each word with a leading space, so that `includes` finds it only at the start of a word. */
  wordPrefixes: string[];
  isSamePattern?: (siteswap: string) => boolean;
  /** The query as part of a siteswap. Absent when it has no digit. */
  notationFragment?: string;
}

const RANK = {
  exactName: 0,
  samePattern: 1,
  samePatternWithMovement: 2,
  exactAlias: 3,
  namePrefix: 4,
  nameWords: 5,
  aliasWords: 6,
  substring: 7,
  notationFragment: 8,
  categoryWords: 9,
};

const NUMBER_WORDS = 'zero one two three four five six seven eight nine'.split(' ');
/** The digit of `5 ball` or `4 count`, also while the noun is being typed. */
const COUNT_BEFORE_NOUN = /\b\d(?= [a-z])/g;

function hasAllPrefixes(words: string, wordPrefixes: string[]): boolean {
  for (let index = 0; index < wordPrefixes.length; index++) {
    if (!words.includes(wordPrefixes[index])) {
      return false;
    }
  }
  return true;
}

function getNameRank(entry: SearchEntry<SearchableTrick>, query: Query): number | undefined {
  const { compactText, wordPrefixes } = query;
  const isInAliases = entry.compactAliases.includes(compactText);
  const isSubstring = isInAliases || entry.compactName.includes(compactText);
  if (!isSubstring && !hasAllPrefixes(entry.allWords, wordPrefixes)) {
    return undefined;
  }
  if (entry.compactName === compactText) {
    return RANK.exactName;
  }
  if (
    isInAliases &&
    entry.compactAliases.includes(ALIAS_DELIMITER + compactText + ALIAS_DELIMITER)
  ) {
    return RANK.exactAlias;
  }
  if (entry.compactName.startsWith(compactText)) {
    return RANK.namePrefix;
  }
  if (hasAllPrefixes(entry.nameWords, wordPrefixes)) {
    return RANK.nameWords;
  }
  if (hasAllPrefixes(entry.nameAndAliasWords, wordPrefixes)) {
    return RANK.aliasWords;
  }
  return isSubstring ? RANK.substring : RANK.categoryWords;
}

function getNotationRank(
  { trick, doubledNotation }: SearchEntry<SearchableTrick>,
  { isSamePattern, notationFragment }: Query,
): number | undefined {
  if (isSamePattern?.(trick.siteswap)) {
    return trick.handPreset === 'normal' ? RANK.samePattern : RANK.samePatternWithMovement;
  }
  const hasFragment =
    notationFragment !== undefined &&
    2 * notationFragment.length <= doubledNotation.length &&
    doubledNotation.includes(notationFragment);
  return hasFragment ? RANK.notationFragment : undefined;
}

function createNameQuery(normalizedText: string): Query {
  return {
    compactText: removeSpaces(normalizedText),
    wordPrefixes: normalizedText.split(' ').map(word => ` ${word}`),
  };
}

/** Finds the tricks whose name, alias, category or siteswap matches `queryText`. */
export function searchTricks<Trick extends SearchableTrick>(
  entries: readonly SearchEntry<Trick>[],
  queryText: string,
): SearchResult<Trick> {
  const normalizedText = normalizeSearchText(queryText);
  if (normalizedText === '') {
    return { tricks: [] };
  }
  const analysis = analyzeSiteswap(queryText);
  const pattern = analysis.isValid ? analysis.pattern : undefined;
  const query: Query = {
    ...createNameQuery(normalizedText),
    isSamePattern: pattern && createPatternMatcher(pattern),
    notationFragment: /\d/.test(normalizedText) ? removeSpaces(normalizedText) : undefined,
  };
  const spelledText = normalizedText.replace(
    COUNT_BEFORE_NOUN,
    digit => NUMBER_WORDS[Number(digit)],
  );
  const spelledQuery = spelledText === normalizedText ? undefined : createNameQuery(spelledText);

  const tricksByRank: Trick[][] = Object.values(RANK).map(() => []);
  for (const entry of entries) {
    const nameRank =
      getNameRank(entry, query) ?? (spelledQuery && getNameRank(entry, spelledQuery));
    const rank = Math.min(nameRank ?? Infinity, getNotationRank(entry, query) ?? Infinity);
    if (rank !== Infinity) {
      tricksByRank[rank].push(entry.trick);
    }
  }
  return { tricks: tricksByRank.flat(), pattern };
}
