// A recursive-descent parser for this grammar. parseThrows.ts has the rule for `throws`.
//
// sequence = (hand | throws | pair | group | passing)* "*"?
// hand     = "R" | "L"
// pair     = "(" throws "," throws ")" "!"?
// group    = "(" sequence ("^" integer)? ")"
// passing  = "<" sequence ("|" sequence)* ">"

import { consumeCharacter, skipSpace, type Cursor } from '../cursor';
import { formatLimit, MAX_BEAT_COUNT, MAX_JUGGLER_COUNT, MAX_NESTING_DEPTH } from '../limits';
import { ParseError, throwLimitError, throwSyntaxError } from '../ParseError';
import { parseRepeatCount } from '../parseRepeatCount';
import type { CharacterRange } from '../types';
import { parseThrows, skipSeparators } from './parseThrows';
import type {
  PairNode,
  PassingNode,
  SequenceNode,
  SyntaxNode,
  SyntaxTree,
  ThrowNode,
} from './syntaxTree';
import { throwUnexpectedCharacter } from './throwUnexpectedCharacter';

interface Parser extends Cursor {
  depth: number;
  isInsidePassing: boolean;
  /** The number of sequences in the first `<>`, or 0 before it. */
  jugglerCount: number;
  /** The first throw or hand outside `<>`. */
  soloRange: CharacterRange | undefined;
}

const SEQUENCE_TERMINATORS = ')^*|>';
const PAIR_MESSAGE = 'A pair has one throw for each hand, as in (4,4).';

function sumHeights(nodes: ThrowNode[]): number {
  let heightSum = 0;
  for (let index = 0; index < nodes.length; index++) {
    heightSum += nodes[index].height;
  }
  return heightSum;
}

function checkBeatCount(beatCount: number, start: number, end: number): void {
  if (beatCount > MAX_BEAT_COUNT) {
    const message = `A pattern can be at most ${formatLimit(MAX_BEAT_COUNT)} beats long.`;
    throwLimitError(message, start, end);
  }
}

function consumeClosingBracket(parser: Parser, bracket: ')' | '>', openingIndex: number): void {
  const nextCharacter = skipSeparators(parser);
  if (
    nextCharacter === undefined ||
    (parser.isInsidePassing && bracket === ')' && '|>'.includes(nextCharacter))
  ) {
    const message = `This ${parser.text[openingIndex]} needs a ${bracket} to close it.`;
    throwSyntaxError(message, openingIndex);
  }
  if (!consumeCharacter(parser, bracket)) {
    throwUnexpectedCharacter(parser);
  }
}

/** True when the `(` at the cursor has a comma before any other round or angle bracket. */
function isAtPair({ text, index }: Cursor): boolean {
  let nextIndex = index + 1;
  while (nextIndex < text.length && !',()<>'.includes(text[nextIndex])) {
    nextIndex++;
  }
  return text[nextIndex] === ',';
}

function parsePairHand(parser: Parser, pairStart: number): ThrowNode[] {
  const nextCharacter = skipSpace(parser);
  if (nextCharacter === undefined || nextCharacter === ',' || nextCharacter === ')') {
    throwSyntaxError(PAIR_MESSAGE, pairStart, parser.index + 1);
  }
  const start = parser.index;
  const throws = parseThrows(parser, parser.isInsidePassing);
  const followingCharacter = skipSeparators(parser);
  if (followingCharacter !== undefined && /[0-9a-z[{]/.test(followingCharacter)) {
    throwSyntaxError(PAIR_MESSAGE, start, parser.index + 1);
  }
  return throws;
}

function parsePair(parser: Parser): PairNode {
  const start = parser.index++;
  const leftThrows = parsePairHand(parser, start);
  if (!consumeCharacter(parser, ',')) {
    throwUnexpectedCharacter(parser);
  }
  const rightThrows = parsePairHand(parser, start);
  if (parser.text[parser.index] === ',') {
    throwSyntaxError(PAIR_MESSAGE, parser.index);
  }
  consumeClosingBracket(parser, ')', start);
  skipSpace(parser);
  const beatCount = consumeCharacter(parser, '!') ? 1 : 2;
  const heightSum = sumHeights(leftThrows) + sumHeights(rightThrows);
  return { kind: 'pair', beatCount, heightSum, leftThrows, rightThrows };
}

function parseGroup(parser: Parser): SequenceNode {
  const start = parser.index++;
  if (++parser.depth > MAX_NESTING_DEPTH) {
    throwLimitError(`Groups can be nested at most ${MAX_NESTING_DEPTH} deep.`, start);
  }
  const group = parseSequence(parser);
  group.repeatCount = parseRepeatCount(parser, '(531^3)');
  consumeClosingBracket(parser, ')', start);
  parser.depth--;
  if (group.beatCount === 0) {
    throwSyntaxError('These brackets need throws in them.', start, parser.index);
  }
  group.beatCount *= group.repeatCount;
  group.heightSum *= group.repeatCount;
  checkBeatCount(group.beatCount, start, parser.index);
  return group;
}

function checkEqualLengths(sequences: SequenceNode[], ranges: CharacterRange[]): void {
  const { beatCount } = sequences[0];
  const index = sequences.findIndex(sequence => sequence.beatCount !== beatCount);
  if (index >= 0) {
    const countsClause = `juggler 1 has ${beatCount} and juggler ${index + 1} has ${sequences[index].beatCount}`;
    const message = `Each juggler needs the same number of beats, but ${countsClause}.`;
    throw new ParseError('syntax', message, [ranges[index]]);
  }
}

function parsePassing(parser: Parser): PassingNode {
  const start = parser.index;
  if (parser.isInsidePassing) {
    throwSyntaxError('Close the first < with > before opening another.', start);
  }
  const jugglerSequences: SequenceNode[] = [];
  const ranges: CharacterRange[] = [];
  let heightSum = 0;
  parser.isInsidePassing = true;
  do {
    const delimiterIndex = parser.index++;
    if (jugglerSequences.length === MAX_JUGGLER_COUNT) {
      throwLimitError(`A pattern can have at most ${MAX_JUGGLER_COUNT} jugglers.`, delimiterIndex);
    }
    const sequence = parseSequence(parser);
    jugglerSequences.push(sequence);
    heightSum += sequence.heightSum;
    const isEmpty = parser.index === delimiterIndex + 1;
    ranges.push({ start: isEmpty ? delimiterIndex : delimiterIndex + 1, end: parser.index });
  } while (parser.text[parser.index] === '|');
  consumeClosingBracket(parser, '>', start);
  parser.isInsidePassing = false;

  checkEqualLengths(jugglerSequences, ranges);
  parser.jugglerCount ||= jugglerSequences.length;
  if (jugglerSequences.length !== parser.jugglerCount) {
    const countsClause = `the first has ${parser.jugglerCount} and this one has ${jugglerSequences.length}`;
    const message = `Each < > needs the same number of jugglers, but ${countsClause}.`;
    throwSyntaxError(message, start, parser.index);
  }
  return { kind: 'passing', beatCount: jugglerSequences[0].beatCount, heightSum, jugglerSequences };
}

/** Parses a node that belongs to one juggler: a pair, a hand or a turn of single throws. */
function parseJugglerNode(parser: Parser, character: string): SyntaxNode {
  if (character === '(') {
    return parsePair(parser);
  }
  if (character === 'R' || character === 'L') {
    return { kind: 'hand', beatCount: 0, heightSum: 0, hand: character, start: parser.index++ };
  }
  const throws = parseThrows(parser, parser.isInsidePassing);
  return { kind: 'async', beatCount: 1, heightSum: sumHeights(throws), throws };
}

function parseNode(parser: Parser, character: string): SyntaxNode {
  if (character === '<') {
    return parsePassing(parser);
  }
  if (character === '(' && !isAtPair(parser)) {
    return parseGroup(parser);
  }
  const start = parser.index;
  const node = parseJugglerNode(parser, character);
  if (!parser.isInsidePassing) {
    parser.soloRange ??= { start, end: parser.index };
  }
  return node;
}

function parseSequence(parser: Parser): SequenceNode {
  const children: SyntaxNode[] = [];
  let beatCount = 0;
  let heightSum = 0;
  let nextCharacter = skipSeparators(parser);
  while (nextCharacter !== undefined && !SEQUENCE_TERMINATORS.includes(nextCharacter)) {
    const child = parseNode(parser, nextCharacter);
    children.push(child);
    beatCount += child.beatCount;
    heightSum += child.heightSum;
    nextCharacter = skipSeparators(parser);
  }
  const hasMirroredRepeat = nextCharacter === '*';
  if (hasMirroredRepeat) {
    const starIndex = parser.index++;
    nextCharacter = skipSeparators(parser);
    if (
      beatCount === 0 ||
      (nextCharacter !== undefined && !SEQUENCE_TERMINATORS.includes(nextCharacter))
    ) {
      throwUnexpectedCharacter({ text: parser.text, index: starIndex });
    }
    beatCount *= 2;
    heightSum *= 2;
  }
  return { kind: 'sequence', beatCount, heightSum, children, hasMirroredRepeat, repeatCount: 1 };
}

/** Parses cleaned notation without expanding repeats. Throws `ParseError`. */
export function parseSiteswap(text: string): SyntaxTree {
  const parser: Parser = {
    text,
    index: 0,
    depth: 0,
    isInsidePassing: false,
    jugglerCount: 0,
    soloRange: undefined,
  };
  const root = parseSequence(parser);
  if (parser.index < text.length) {
    throwUnexpectedCharacter(parser);
  }
  if (parser.jugglerCount > 0 && parser.soloRange) {
    const message = 'In a passing pattern every throw goes between < and >.';
    throw new ParseError('syntax', message, [parser.soloRange]);
  }
  if (root.beatCount === 0) {
    throwSyntaxError('A pattern needs at least one throw.', 0, text.length);
  }
  checkBeatCount(root.beatCount, 0, text.length);
  return { root, jugglerCount: parser.jugglerCount || 1 };
}
