import type { CharacterRange } from '../../../engine/notation/types';

interface TextSpan {
  text: string;
  isMarked: boolean;
}

/** Splits `text` at the sorted `ranges`. */
export function splitMarkedText(text: string, ranges: CharacterRange[]): TextSpan[] {
  const spans: TextSpan[] = [];
  let index = 0;
  for (const { start, end } of ranges) {
    spans.push(
      { text: text.slice(index, start), isMarked: false },
      { text: text.slice(Math.max(start, index), end), isMarked: true },
    );
    index = Math.max(index, end);
  }
  return [...spans, { text: text.slice(index), isMarked: false }];
}
