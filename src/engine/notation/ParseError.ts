import { formatLimit } from './limits';
import { mapErrorToSource, type NormalizedText } from './normalizeText';
import type { CharacterRange, ParseFailure, SiteswapError } from './types';

/** Unwinds a recursive-descent parser. `runParser` converts it to a result value. */
export class ParseError extends Error {
  readonly details: SiteswapError;

  constructor(code: SiteswapError['code'], message: string, ranges: CharacterRange[]) {
    super(message);
    this.details = { code, message, ranges };
  }
}

export function throwSyntaxError(message: string, start: number, end = start + 1): never {
  throw new ParseError('syntax', message, [{ start, end }]);
}

export function throwLimitError(message: string, start: number, end = start + 1): never {
  throw new ParseError('limit', message, [{ start, end }]);
}

/**
 * Returns the failure for a `text` that is longer than `maxLength`. `subject` starts the message.
 */
export function createLengthFailure(
  subject: string,
  text: string,
  maxLength: number,
): ParseFailure {
  const message = `${subject} can be at most ${formatLimit(maxLength)} characters long.`;
  const ranges = [{ start: maxLength, end: text.length }];
  return { isValid: false, error: { code: 'limit', message, ranges } };
}

/** Returns the result of `parse`, with the ranges of any error mapped to the text as typed. */
export function runParser<Result extends { isValid: true }>(
  parse: (text: string) => Result | ParseFailure,
  normalized: NormalizedText,
): Result | ParseFailure {
  let error: SiteswapError;
  try {
    const result = parse(normalized.text);
    if (result.isValid) {
      return result;
    }
    error = result.error;
  } catch (thrownError) {
    if (!(thrownError instanceof ParseError)) {
      throw thrownError;
    }
    error = thrownError.details;
  }
  return { isValid: false, error: mapErrorToSource(error, normalized) };
}
