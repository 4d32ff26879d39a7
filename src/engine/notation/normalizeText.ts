import type { CharacterRange, SiteswapError } from './types';

export interface NormalizedText {
  text: string;
  /** For each character of `text`, its index in the typed text. Absent when they are equal. */
  sourceIndices?: number[];
}

/** Zero-width characters, soft hyphens, direction marks and variation selectors. */
const INVISIBLE_CHARACTER = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0f/;
const FULL_WIDTH_CHARACTER = /[\uff01-\uff5e]/;
const FULL_WIDTH_OFFSET = 0xfee0;
/** Includes the substitutions that phone keyboards make for `--` and `...`. */
const ASCII_EQUIVALENTS: Record<string, string | undefined> = {
  '×': 'x',
  '‐': '-',
  '‑': '-',
  '–': '-',
  '−': '-',
  '—': '--',
  '…': '...',
};

function normalizeCharacter(character: string): string {
  if (character >= ' ' && character <= '~') {
    return character;
  }
  if (INVISIBLE_CHARACTER.test(character)) {
    return '';
  }
  if (FULL_WIDTH_CHARACTER.test(character)) {
    return String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET);
  }
  return /\s/.test(character) ? ' ' : (ASCII_EQUIVALENTS[character] ?? character);
}

/**
 * Maps typographic variants to ASCII, collapses whitespace and trims. NFKC is unsuitable because it
 * maps superscripts to digits, which turns `5³1` into the different pattern `531`.
 */
export function normalizeText(typedText: string): Required<NormalizedText> {
  const characters: string[] = [];
  const sourceIndices: number[] = [];
  let previousCharacter = ' ';
  for (let index = 0; index < typedText.length; index++) {
    const replacement = normalizeCharacter(typedText[index]);
    for (let offset = 0; offset < replacement.length; offset++) {
      const character = replacement[offset];
      if (character !== ' ' || previousCharacter !== ' ') {
        characters.push(character);
        sourceIndices.push(index);
        previousCharacter = character;
      }
    }
  }
  if (previousCharacter === ' ') {
    characters.pop();
    sourceIndices.pop();
  }
  return { text: characters.join(''), sourceIndices };
}

/** Converts the ranges of `error` from indices into `text` to sorted ones into the typed text. */
export function mapErrorToSource(
  error: SiteswapError,
  { text, sourceIndices }: NormalizedText,
): SiteswapError {
  const mapRange = (range: CharacterRange): CharacterRange => {
    const end = Math.min(range.end, text.length);
    const start = Math.min(range.start, end - 1);
    return sourceIndices
      ? { start: sourceIndices[start], end: sourceIndices[end - 1] + 1 }
      : { start, end };
  };
  const ranges = error.ranges.map(mapRange).sort((first, second) => first.start - second.start);
  return { ...error, ranges };
}
