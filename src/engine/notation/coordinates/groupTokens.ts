import { formatLimit, MAX_JUGGLER_COUNT, MAX_LOOP_BEAT_COUNT } from '../limits';
import { throwLimitError, throwSyntaxError } from '../ParseError';
import type { CharacterRange } from '../types';
import type { CoordinateToken } from './tokenizeCoordinates';

/** The tokens of one beat. Its range includes the closing `.`. */
export interface BeatTokens extends CharacterRange {
  tokens: CoordinateToken[];
}

function groupByBeat(tokens: CoordinateToken[], delimiter: CharacterRange): BeatTokens[] {
  const lastToken = tokens[tokens.length - 1];
  if (!lastToken) {
    const message = 'Each juggler needs at least one beat of coordinates.';
    throwSyntaxError(message, delimiter.start, delimiter.end);
  }
  if (lastToken.kind !== 'beatEnd') {
    throwSyntaxError('End each beat with a full stop.', lastToken.start, lastToken.end);
  }
  const beats: BeatTokens[] = [];
  let firstIndex = 0;
  tokens.forEach(({ kind, start, end }, index) => {
    if (kind === 'beatEnd') {
      const beatStart = Math.min(tokens[firstIndex].start, start);
      beats.push({ tokens: tokens.slice(firstIndex, index), start: beatStart, end });
      firstIndex = index + 1;
    }
  });
  if (beats.length > MAX_LOOP_BEAT_COUNT) {
    const message = `Coordinates can be at most ${formatLimit(MAX_LOOP_BEAT_COUNT)} beats long.`;
    throwLimitError(message, tokens[0].start, lastToken.end);
  }
  return beats;
}

/** Groups `tokens` by juggler and then by beat. `sectionRange` is marked when there are none. */
export function groupTokens(
  tokens: CoordinateToken[],
  sectionRange: CharacterRange,
): BeatTokens[][] {
  const jugglers: BeatTokens[][] = [];
  let delimiter = sectionRange;
  let firstIndex = 0;
  tokens.forEach((token, index) => {
    if (token.kind === 'jugglerEnd') {
      delimiter = token;
      jugglers.push(groupByBeat(tokens.slice(firstIndex, index), delimiter));
      firstIndex = index + 1;
      if (jugglers.length === MAX_JUGGLER_COUNT) {
        throwLimitError(
          `Coordinates can cover at most ${MAX_JUGGLER_COUNT} jugglers.`,
          token.start,
        );
      }
    }
  });
  return [...jugglers, groupByBeat(tokens.slice(firstIndex), delimiter)];
}
