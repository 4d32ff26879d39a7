/** A longer siteswap is shortened to the part around its change. */
const MAX_WHOLE_LENGTH = 18;
const CONTEXT_LENGTH = 4;

export interface ChangeExcerpt {
  before: string;
  changed: string;
  after: string;
}

function countCommonPrefix(first: string[], second: string[]): number {
  const index = first.findIndex(
    (character, characterIndex) => character !== second[characterIndex],
  );
  return index < 0 ? first.length : index;
}

/** Splits `suggestion` at the first and the last character in which it differs from `typedText`. */
export function getChangeExcerpt(typedText: string, suggestion: string): ChangeExcerpt {
  const start = countCommonPrefix(suggestion.split(''), typedText.split(''));
  const suffixLength = countCommonPrefix(
    suggestion.slice(start).split('').reverse(),
    typedText.slice(start).split('').reverse(),
  );
  const end = suggestion.length - suffixLength;
  const before = suggestion.slice(0, start);
  const after = suggestion.slice(end);
  const isCut = (context: string): boolean =>
    suggestion.length > MAX_WHOLE_LENGTH && context.length > CONTEXT_LENGTH;
  return {
    before: isCut(before) ? `…${before.slice(-CONTEXT_LENGTH)}` : before,
    changed: suggestion.slice(start, end),
    after: isCut(after) ? `${after.slice(0, CONTEXT_LENGTH)}…` : after,
  };
}
