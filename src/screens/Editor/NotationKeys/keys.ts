export interface NotationKey {
  character: string;
  /** Screen readers skip punctuation, so each key is announced by name. */
  spokenName: string;
}

const SPOKEN_NAMES: Record<string, string | undefined> = {
  '[': 'opening square bracket',
  ']': 'closing square bracket',
  '(': 'opening round bracket',
  ')': 'closing round bracket',
  '<': 'opening angle bracket',
  '>': 'closing angle bracket',
  '{': 'opening curly bracket',
  '}': 'closing curly bracket',
  ',': 'comma',
  '.': 'full stop',
  ';': 'semicolon',
  '-': 'dash',
  '=': 'equals sign',
  '*': 'asterisk',
  '|': 'vertical bar',
  '!': 'exclamation mark',
  '^': 'caret',
};

function createKeys(characters: string): NotationKey[] {
  return Array.from(characters, character => ({
    character,
    spokenName: SPOKEN_NAMES[character] ?? character,
  }));
}

export const SITESWAP_KEYS = createKeys('[](),x*<|>pBFHL!^{}');
/** The rightmost of the keys that a passing pattern needs. */
export const LAST_PASSING_CHARACTER = 'p';
export const COORDINATE_KEYS = createKeys('(),.-C|;=^');
