export const MAX_THROW_HEIGHT = 15;

const SEPARATORS = /[\s,;./、]+/;
const TWO_DIGIT_HEIGHT = /^1[0-5]$/;

interface ExcludedHeights {
  /** Distinct heights in ascending order. */
  heights: number[];
  /** The first character that is neither a separator nor a height up to `MAX_THROW_HEIGHT`. */
  invalidCharacter?: string;
}

/** A part between separators that reads 10 to 15 is one height; otherwise each character is one. */
export function readExcludedHeights(text: string): ExcludedHeights {
  const heights = new Set<number>();
  let invalidCharacter: string | undefined;
  for (const part of text.normalize('NFKC').split(SEPARATORS)) {
    if (TWO_DIGIT_HEIGHT.test(part)) {
      heights.add(Number(part));
      continue;
    }
    for (const character of part) {
      // The heights 0 to 9 and a to f are the digits of base 16.
      const height = parseInt(character, MAX_THROW_HEIGHT + 1);
      if (Number.isNaN(height)) {
        invalidCharacter ??= character;
      } else {
        heights.add(height);
      }
    }
  }
  return { heights: [...heights].sort((first, second) => first - second), invalidCharacter };
}
