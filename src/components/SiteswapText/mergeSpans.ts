import type { NotationSpan } from '../../engine/notation/splitNotation';

/** Joins neighbouring spans of one height, and the spaces after them, into one span. */
export function mergeSpans(spans: NotationSpan[]): NotationSpan[] {
  const mergedSpans: NotationSpan[] = [];
  for (const { text, height } of spans) {
    const previous = mergedSpans.at(-1);
    if (previous && (previous.height === height || text === ' ')) {
      previous.text += text;
    } else {
      mergedSpans.push({ text, height });
    }
  }
  return mergedSpans;
}
