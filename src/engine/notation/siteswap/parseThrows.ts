// throws    = throw | "[" throw+ "]"
// throw     = height "x"? ("p" integer?)? modifier?
// height    = [0-9a-z] | "{" integer "}"
// modifier  = "B"+ ("H"? [LF])? | "F" | "H" | "T"

import { consumeCharacter, consumeInteger, skipSpace, type Cursor } from '../cursor';
import { HEIGHT_CHARACTERS } from '../formatThrow';
import { MAX_BOUNCE_COUNT, MAX_HEIGHT } from '../limits';
import { throwLimitError, throwSyntaxError } from '../ParseError';
import type { BounceKind } from '../types';
import type { ThrowNode } from './syntaxTree';
import { throwUnexpectedCharacter } from './throwUnexpectedCharacter';

/** The cursor is past the character at `start`. */
function parseBracedHeight(cursor: Cursor, start: number): number {
  if (cursor.text[start] !== '{') {
    throwUnexpectedCharacter({ text: cursor.text, index: start });
  }
  skipSpace(cursor);
  const height = consumeInteger(cursor);
  skipSpace(cursor);
  if (!consumeCharacter(cursor, '}') || height === undefined) {
    throwSyntaxError(
      'Curly brackets hold one height as a number, as in {49}.',
      start,
      cursor.index,
    );
  }
  if (height > MAX_HEIGHT) {
    throwLimitError(`A throw can be at most ${MAX_HEIGHT} high.`, start, cursor.index);
  }
  return height;
}

function parseBounceKind(cursor: Cursor): BounceKind {
  const isHyper = consumeCharacter(cursor, 'H');
  if (consumeCharacter(cursor, 'F')) {
    return isHyper ? 'hyperforce' : 'force';
  }
  if (!consumeCharacter(cursor, 'L') && isHyper) {
    throwSyntaxError('Write BHL for a hyperlift or BHF for a hyperforce.', cursor.index - 1);
  }
  return isHyper ? 'hyperlift' : 'lift';
}

function parseModifiers(cursor: Cursor, node: ThrowNode): void {
  const start = cursor.index;
  const modifier = cursor.text[start];
  if (modifier === 'B' || modifier === 'F') {
    while (cursor.text[cursor.index] === 'B') {
      cursor.index++;
    }
    // A bare F is short for BF.
    node.bounces = Math.max(cursor.index - start, 1);
    if (node.bounces > MAX_BOUNCE_COUNT) {
      throwLimitError(`A throw can bounce at most ${MAX_BOUNCE_COUNT} times.`, start, cursor.index);
    }
    node.bounceKind = parseBounceKind(cursor);
  } else if (modifier === 'H' || modifier === 'T') {
    node.isHeld = modifier === 'H';
    cursor.index++;
  }
}

function parseSuffixes(cursor: Cursor, node: ThrowNode, isPassAllowed: boolean): void {
  node.cross = consumeCharacter(cursor, 'x');
  if (isPassAllowed && consumeCharacter(cursor, 'p')) {
    const jugglerNumber = consumeInteger(cursor);
    node.passTarget = jugglerNumber === undefined ? 'next' : jugglerNumber - 1;
  }
  parseModifiers(cursor, node);
  if (node.height === 0 && cursor.index > node.end) {
    throwSyntaxError('A 0 is an empty hand, so it takes no modifier.', node.start, cursor.index);
  }
  node.end = cursor.index;
}

function parseThrow(cursor: Cursor, isPassAllowed: boolean): ThrowNode {
  const start = cursor.index++;
  const characterHeight = HEIGHT_CHARACTERS.indexOf(cursor.text[start]);
  const height = characterHeight >= 0 ? characterHeight : parseBracedHeight(cursor, start);
  const node: ThrowNode = {
    start,
    end: cursor.index,
    height,
    cross: false,
    passTarget: undefined,
    isHeld: undefined,
    bounces: 0,
    bounceKind: undefined,
  };
  // Every suffix starts with a letter, and letters sort after digits and most punctuation.
  if (cursor.text[cursor.index] >= 'A') {
    parseSuffixes(cursor, node, isPassAllowed);
  }
  return node;
}

/** Advances past spaces and slashes, and returns the next character. */
export function skipSeparators(cursor: Cursor): string | undefined {
  let character = cursor.text[cursor.index];
  while (character === ' ' || character === '/') {
    character = cursor.text[++cursor.index];
  }
  return character;
}

function parseMultiplex(cursor: Cursor, isPassAllowed: boolean): ThrowNode[] {
  const start = cursor.index++;
  const nodes: ThrowNode[] = [];
  // A 0 is no prop, so it is kept only when the multiplex holds nothing else.
  let emptyNode: ThrowNode | undefined;
  for (let next = skipSeparators(cursor); next !== ']'; next = skipSeparators(cursor)) {
    if (next === ',' && /^[^()[]*\]/.test(cursor.text.slice(cursor.index))) {
      throwSyntaxError('The throws of a multiplex take no comma, as in [43].', cursor.index);
    }
    if (next === undefined || ',()[|>'.includes(next)) {
      throwSyntaxError('This [ needs a ] to close it.', start);
    }
    const node = parseThrow(cursor, isPassAllowed);
    if (node.height > 0) {
      nodes.push(node);
    } else {
      emptyNode = node;
    }
  }
  cursor.index++;
  if (nodes.length > 0) {
    return nodes;
  }
  return emptyNode
    ? [emptyNode]
    : throwSyntaxError('A multiplex needs throws in it, as in [43].', start, cursor.index);
}

/** Parses what one hand throws on one beat: a single throw or a multiplex. */
export function parseThrows(cursor: Cursor, isPassAllowed: boolean): ThrowNode[] {
  return cursor.text[cursor.index] === '['
    ? parseMultiplex(cursor, isPassAllowed)
    : [parseThrow(cursor, isPassAllowed)];
}
