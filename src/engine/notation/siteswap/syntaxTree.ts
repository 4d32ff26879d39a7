import type { BounceKind, CharacterRange, Hand } from '../types';

/** A throw as written. Its range indexes the cleaned notation. */
export interface ThrowNode extends CharacterRange {
  height: number;
  cross: boolean;
  /** Zero-based juggler index after a numbered `p`, or `next` after a bare `p`. */
  passTarget: number | 'next' | undefined;
  /** True for `H`, false for `T`, and undefined when neither is written. */
  isHeld: boolean | undefined;
  bounces: number;
  bounceKind: BounceKind | undefined;
}

/** Totals after `*` and `^`, so that limits can be checked before expansion. */
interface Totals {
  beatCount: number;
  heightSum: number;
}

interface AsyncNode extends Totals {
  kind: 'async';
  throws: ThrowNode[];
}

export interface PairNode extends Totals {
  kind: 'pair';
  leftThrows: ThrowNode[];
  rightThrows: ThrowNode[];
}

export interface HandNode extends Totals {
  kind: 'hand';
  hand: Hand;
  start: number;
}

export interface PassingNode extends Totals {
  kind: 'passing';
  jugglerSequences: SequenceNode[];
}

export interface SequenceNode extends Totals {
  kind: 'sequence';
  children: SyntaxNode[];
  /** True when `*` follows the children. */
  hasMirroredRepeat: boolean;
  repeatCount: number;
}

export type SyntaxNode = AsyncNode | PairNode | HandNode | PassingNode | SequenceNode;

export interface SyntaxTree {
  root: SequenceNode;
  jugglerCount: number;
}
