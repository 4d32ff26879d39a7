export interface Cursor {
  text: string;
  index: number;
}

/** Advances past `character` and returns true, or returns false when another character is next. */
export function consumeCharacter(cursor: Cursor, character: string): boolean {
  if (cursor.text[cursor.index] !== character) {
    return false;
  }
  cursor.index++;
  return true;
}

/** Advances past a space and returns the next character. Normalised text has no double space. */
export function skipSpace(cursor: Cursor): string | undefined {
  if (cursor.text[cursor.index] === ' ') {
    cursor.index++;
  }
  return cursor.text[cursor.index];
}

/** Advances past a run of decimal digits and returns its value, or undefined when there is none. */
export function consumeInteger(cursor: Cursor): number | undefined {
  const { text, index: start } = cursor;
  while (text[cursor.index] >= '0' && text[cursor.index] <= '9') {
    cursor.index++;
  }
  return cursor.index > start ? Number(text.slice(start, cursor.index)) : undefined;
}

/** Returns the character at the cursor, with both code units of a surrogate pair. */
export function getCodePointText({ text, index }: Cursor): string {
  return String.fromCodePoint(text.codePointAt(index) ?? 0);
}
