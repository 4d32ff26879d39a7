import { consumeInteger, skipSpace, type Cursor } from './cursor';
import { throwSyntaxError } from './ParseError';

/**
 * Parses `^` and its count, or returns 1 when no `^` is next. The error message quotes `example`.
 */
export function parseRepeatCount(cursor: Cursor, example: string): number {
  if (skipSpace(cursor) !== '^') {
    return 1;
  }
  const start = cursor.index++;
  skipSpace(cursor);
  const repeatCount = consumeInteger(cursor);
  if (!repeatCount) {
    throwSyntaxError(`A ^ needs a count of 1 or more, as in ${example}.`, start, cursor.index);
  }
  return repeatCount;
}
