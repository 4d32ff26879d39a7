import type { TrickPattern } from '../../types/trick';

export interface SharedTrick extends TrickPattern {
  name?: string;
}

/** Messages and warnings are shown to the user. */
export type SharedTextResult =
  | { isValid: true; trick: SharedTrick; warnings: string[] }
  | { isValid: false; error: { message: string } };
