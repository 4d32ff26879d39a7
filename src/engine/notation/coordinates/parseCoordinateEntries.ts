import type { BodyEntry, HandEntry, HandPoint } from '../coordinateTypes';
import { throwSyntaxError } from '../ParseError';
import type { BeatTokens } from './groupTokens';
import type { CoordinateToken } from './tokenizeCoordinates';

/** Centimetres from the floor to the hands' rest position when `body` does not set it. */
export const DEFAULT_REST_HEIGHT = 100;

function checkAboveFloor(height: number, { start, end }: CoordinateToken): void {
  if (height < 0) {
    throwSyntaxError('This point is below the floor.', start, end);
  }
}

function parseHandPoint(token: CoordinateToken, restHeight: number): HandPoint {
  if (token.values.length > 3) {
    const message = 'A hand point has at most three numbers: outward, up and forward.';
    throwSyntaxError(message, token.start, token.end);
  }
  const [x, z = 0, y = 0] = token.values;
  checkAboveFloor(restHeight + z, token);
  return { x, y, z };
}

/** `restHeight` is the lowest rest height of the juggler, in centimetres above the floor. */
export function parseHandEntry({ tokens, start, end }: BeatTokens, restHeight: number): HandEntry {
  const points: HandEntry['points'] = [];
  let markedCatchIndex: number | undefined;
  let lastPointIndex = 0;
  tokens.forEach((token, index) => {
    const isBeforePoint = tokens[index + 1]?.kind === 'point';
    if (token.kind === 'point') {
      lastPointIndex = points.length;
      points.push(parseHandPoint(token, restHeight));
    } else if (token.kind === 'gap') {
      if (points.length === 0) {
        throwSyntaxError('A beat starts with the throw point, not with a dash.', token.start);
      }
      points.push(null);
    } else if (token.kind === 'throwMark') {
      if (index > 0 || !isBeforePoint) {
        throwSyntaxError('A T can only go before the first point of a beat.', token.start);
      }
    } else {
      if (points.length === 0 || !isBeforePoint || markedCatchIndex !== undefined) {
        throwSyntaxError('A C goes once in a beat, before a point after the throw.', token.start);
      }
      markedCatchIndex = points.length;
    }
  });
  if (lastPointIndex === 0) {
    throwSyntaxError('Each beat needs a throw point and a catch point: (10)(32).', start, end);
  }
  return { points, catchIndex: markedCatchIndex ?? lastPointIndex };
}

function parseBodySlot(token: CoordinateToken): BodyEntry[number] {
  if (token.kind === 'gap') {
    return null;
  }
  if (token.kind !== 'point') {
    throwSyntaxError('T and C mark hand points, not body points.', token.start);
  }
  if (token.values.length > 4) {
    const message = 'A body point has at most four numbers: angle, x, y and z.';
    throwSyntaxError(message, token.start, token.end);
  }
  const [angle, x = 0, y = 0, z = DEFAULT_REST_HEIGHT] = token.values;
  checkAboveFloor(z, token);
  return { angle, x, y, z };
}

/** Parses the beats of one juggler, of which at least one has a point. */
export function parseBodyEntries(beats: BeatTokens[]): BodyEntry[] {
  const entries = beats.map(({ tokens }) =>
    tokens.length > 0 ? tokens.map(parseBodySlot) : [null],
  );
  if (entries.every(entry => entry.every(point => point === null))) {
    const message = 'Each juggler needs at least one body point, as in (90,0,50).';
    throwSyntaxError(message, beats[0].start, beats[beats.length - 1].end);
  }
  return entries;
}
