import type { CharacterRange, SiteswapError } from './types';

/** Unwinds a recursive-descent parser. Each public entry point converts it to a result value. */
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

/** Returns the result of `parse(text)`, or the failure that its `ParseError` describes. */
export function catchParseError<Result>(
  parse: (text: string) => Result,
  text: string,
): Result | { isValid: false; error: SiteswapError } {
  try {
    return parse(text);
  } catch (error) {
    if (error instanceof ParseError) {
      return { isValid: false, error: error.details };
    }
    throw error;
  }
}
