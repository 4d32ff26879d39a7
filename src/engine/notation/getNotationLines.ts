import { getTurns } from './getTurns';
import type { NotationToken, ParsedPattern } from './types';

/** Returns one line of tokens per juggler. The tokens of a line cover the period without gaps. */
export function getNotationLines(pattern: ParsedPattern): NotationToken[][] {
  return getTurns(pattern).map(turns =>
    turns.map(({ text, beatIndex, beatCount, height }) => ({ text, beatIndex, beatCount, height })),
  );
}
