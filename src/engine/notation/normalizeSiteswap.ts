import { normalizeText, type NormalizedText } from './normalizeText';

/** Text that does not match needs neither `normalizeText` nor a change of case. */
const UNNORMALIZED_TEXT = /[^0-9a-zBFHLRT()[\]{}<>|,!*^/ ]|^[BFHT ]| {2}| $/;
/** `L` and `R` are excluded because they name the starting hand. */
const LEADING_CAPITAL_HEIGHT = /^[A-KM-QS-Z]/;
const ANY_CAPITAL = /[A-Z]/g;
const NON_MODIFIER_CAPITAL = /[AC-EGI-KM-QSU-Z]/g;

const SINGLE_THROW = '(?:[0-9a-z]|\\{\\d+\\})x?(?:B+H?[LF]?|[FHT])?';
const THROW_LIST = new RegExp(`^${SINGLE_THROW}(?:(?: ?(?:,|--?) ?| )${SINGLE_THROW})+$`);
const LIST_SEPARATOR = /[ ,-]/;

function normalizeLetterCase(text: string): string {
  const capitals = LEADING_CAPITAL_HEIGHT.test(text) ? ANY_CAPITAL : NON_MODIFIER_CAPITAL;
  return text.replace(capitals, capital => capital.toLowerCase());
}

/** Turns `5, 3, 1` into `531`. A space remains before height `x`, which would be a modifier. */
function removeListSeparators({ text, sourceIndices }: NormalizedText): NormalizedText {
  let joinedText = '';
  const joinedIndices: number[] = [];
  for (let index = 0; index < text.length; index++) {
    const isSeparator = LIST_SEPARATOR.test(text[index]);
    if (!isSeparator || text[index + 1] === 'x') {
      joinedText += isSeparator ? ' ' : text[index];
      joinedIndices.push(sourceIndices ? sourceIndices[index] : index);
    }
  }
  return { text: joinedText, sourceIndices: joinedIndices };
}

/** Returns the cleaned notation of `typedText`. */
export function normalizeSiteswap(typedText: string): NormalizedText {
  let normalized: NormalizedText = { text: typedText };
  if (UNNORMALIZED_TEXT.test(typedText)) {
    const { text, sourceIndices } = normalizeText(typedText);
    normalized = { text: normalizeLetterCase(text), sourceIndices };
  }
  return THROW_LIST.test(normalized.text) ? removeListSeparators(normalized) : normalized;
}
