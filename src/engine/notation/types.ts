export type Hand = 'L' | 'R';
export type BounceKind = 'lift' | 'force' | 'hyperlift' | 'hyperforce';

export interface Throw {
  /** Beats until the prop is thrown again. 0 is an empty hand's turn and carries no prop. */
  height: number;
  /** Zero-based juggler index. */
  fromJuggler: number;
  fromHand: Hand;
  /** Zero-based juggler index. */
  toJuggler: number;
  toHand: Hand;
  /** True when the throw is written with `x`. */
  cross: boolean;
  /** True when the prop stays in the hand. */
  isHeld: boolean;
  bounces: number;
  bounceKind?: BounceKind;
}

export interface ParsedPattern {
  jugglers: number;
  /** Length in beats after `*` and `^` are expanded. */
  period: number;
  balls: number;
  /**
   * `period` elements, each with the throws of all jugglers on that beat. A hand that has a turn
   * has at least one throw, so the second beat of a synchronous pair is an empty array.
   */
  beats: Throw[][];
  /** True when every second repetition of `beats` exchanges left and right, as in `531`. */
  swapsHandsOnRepeat: boolean;
  /** The cleaned text, which is what gets saved and shared. */
  notation: string;
}

/** Half-open range of UTF-16 indices into the text as typed. */
export interface CharacterRange {
  start: number;
  end: number;
}

export interface SiteswapError {
  code: 'empty' | 'syntax' | 'average' | 'collision' | 'limit';
  /** Shown to the user. */
  message: string;
  ranges: CharacterRange[];
}

export interface ParseFailure {
  isValid: false;
  error: SiteswapError;
}

export type SiteswapAnalysis = { isValid: true; pattern: ParsedPattern } | ParseFailure;

/** One turn of one juggler as displayed: a throw, a multiplex or a synchronous pair. */
export interface NotationToken {
  text: string;
  beatIndex: number;
  beatCount: number;
  /** The highest throw of the turn. */
  height: number;
}
