import {
  getSlotIndex,
  getTargetHand,
  isHeldByDefault,
  OPPOSITE_HAND,
  type ThrowSchedule,
} from '../hands';
import { MAX_LOOP_THROW_COUNT, THROW_LIMIT_MESSAGE } from '../limits';
import { throwLimitError, throwSyntaxError } from '../ParseError';
import type { Hand, Throw } from '../types';
import type { HandNode, SequenceNode, SyntaxNode, SyntaxTree, ThrowNode } from './syntaxTree';

/** A throw of the expanded pattern with the text that it came from. */
export interface ScheduledThrow {
  beatIndex: number;
  toss: Throw;
  node: ThrowNode;
  /** The beat, juggler and hand of the catch, as `getSlotIndex` numbers them. */
  catchSlotIndex: number;
}

export interface Expansion extends ThrowSchedule {
  /** In order of juggler, then of beat. */
  scheduledThrows: ScheduledThrow[];
}

/** The state of the traversal for one juggler. */
interface Traversal {
  expansion: Expansion;
  jugglerIndex: number;
  beatIndex: number;
  /** The hand that makes async throws on even beats. */
  evenBeatHand: Hand;
  lastAsyncHand: Hand | undefined;
  /** True inside the second half of a `*`. */
  isMirrored: boolean;
  /** An `R` or `L` that no throw has followed yet. */
  pendingHandNode: HandNode | undefined;
}

/** A longer number would fill the error message. */
const MAX_QUOTED_JUGGLER_NUMBER = 999;

function getTargetJuggler({ expansion, jugglerIndex }: Traversal, node: ThrowNode): number {
  const { passTarget } = node;
  if (passTarget === undefined) {
    return jugglerIndex;
  }
  if (passTarget === 'next') {
    return (jugglerIndex + 1) % expansion.jugglers;
  }
  if (passTarget < 0 || passTarget >= expansion.jugglers) {
    const subject =
      passTarget < MAX_QUOTED_JUGGLER_NUMBER ? `juggler ${passTarget + 1}` : 'such juggler';
    const message = `There is no ${subject}. Digits straight after p name the juggler who catches.`;
    throwSyntaxError(message, node.start, node.end);
  }
  return passTarget;
}

function addThrows(traversal: Traversal, nodes: ThrowNode[], fromHand: Hand): void {
  const { expansion, beatIndex, jugglerIndex } = traversal;
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index];
    const toss: Throw = {
      height: node.height,
      fromJuggler: jugglerIndex,
      fromHand,
      toJuggler: getTargetJuggler(traversal, node),
      toHand: getTargetHand(fromHand, node.height, node.cross),
      cross: node.cross,
      isHeld: node.isHeld === true,
      bounces: node.bounces,
    };
    if (node.bounceKind) {
      toss.bounceKind = node.bounceKind;
    }
    if (toss.isHeld && (toss.toHand !== fromHand || toss.toJuggler !== jugglerIndex)) {
      throwSyntaxError('A held prop cannot change hands.', node.start, node.end);
    }
    if (node.cross) {
      expansion.swapsHandsOnRepeat = false;
    }
    expansion.beats[beatIndex].push(toss);
    expansion.scheduledThrows.push({ beatIndex, toss, node, catchSlotIndex: 0 });
  }
  if (expansion.scheduledThrows.length > MAX_LOOP_THROW_COUNT) {
    throwLimitError(THROW_LIMIT_MESSAGE, nodes[0].start, nodes[nodes.length - 1].end);
  }
  traversal.pendingHandNode = undefined;
}

function checkNoPendingHand({ pendingHandNode }: Traversal): void {
  if (pendingHandNode) {
    const { hand, start } = pendingHandNode;
    throwSyntaxError(`An ${hand} names the hand of the next throw, as in ${hand}3.`, start);
  }
}

function setNextHand(traversal: Traversal, node: HandNode): void {
  checkNoPendingHand(traversal);
  const hand = traversal.isMirrored ? OPPOSITE_HAND[node.hand] : node.hand;
  traversal.evenBeatHand = traversal.beatIndex % 2 === 0 ? hand : OPPOSITE_HAND[hand];
  traversal.pendingHandNode = node;
}

function expandChildren(traversal: Traversal, { children }: SequenceNode): void {
  for (let index = 0; index < children.length; index++) {
    expandNode(traversal, children[index]);
  }
}

function expandMirroredSequence(traversal: Traversal, sequence: SequenceNode): void {
  const { beatIndex: startBeatIndex, evenBeatHand: startHand } = traversal;
  expandChildren(traversal, sequence);
  const endHand = traversal.evenBeatHand;
  // After an odd number of beats the alternation has already exchanged the hands.
  const isOddLength = (traversal.beatIndex - startBeatIndex) % 2 === 1;
  traversal.evenBeatHand = isOddLength ? startHand : OPPOSITE_HAND[startHand];
  traversal.isMirrored = !traversal.isMirrored;
  expandChildren(traversal, sequence);
  traversal.isMirrored = !traversal.isMirrored;
  traversal.evenBeatHand = endHand;
}

function expandNode(traversal: Traversal, node: SyntaxNode): void {
  switch (node.kind) {
    case 'async': {
      const { beatIndex, evenBeatHand } = traversal;
      const hand = beatIndex % 2 === 0 ? evenBeatHand : OPPOSITE_HAND[evenBeatHand];
      addThrows(traversal, node.throws, hand);
      if (hand === traversal.lastAsyncHand) {
        traversal.expansion.swapsHandsOnRepeat = false;
      }
      traversal.lastAsyncHand = hand;
      traversal.beatIndex++;
      break;
    }
    case 'pair':
      addThrows(traversal, traversal.isMirrored ? node.rightThrows : node.leftThrows, 'L');
      addThrows(traversal, traversal.isMirrored ? node.leftThrows : node.rightThrows, 'R');
      traversal.beatIndex += node.beatCount;
      traversal.expansion.swapsHandsOnRepeat = false;
      break;
    case 'hand':
      setNextHand(traversal, node);
      break;
    case 'passing':
      expandNode(traversal, node.jugglerSequences[traversal.jugglerIndex]);
      break;
    case 'sequence':
      for (let repeatIndex = 0; repeatIndex < node.repeatCount; repeatIndex++) {
        if (node.hasMirroredRepeat) {
          expandMirroredSequence(traversal, node);
        } else {
          expandChildren(traversal, node);
        }
      }
      break;
  }
}

/**
 * Expands repeats and assigns each throw its beat, hands and jugglers. Hands swap on each
 * repetition when the period is odd and they alternate strictly with no `x`. Throws `ParseError`.
 */
export function expandSyntaxTree({ root, jugglerCount }: SyntaxTree): Expansion {
  const beats: Throw[][] = [];
  while (beats.length < root.beatCount) {
    beats.push([]);
  }
  const scheduledThrows: ScheduledThrow[] = [];
  const expansion: Expansion = {
    jugglers: jugglerCount,
    period: root.beatCount,
    beats,
    swapsHandsOnRepeat: root.beatCount % 2 === 1,
    scheduledThrows,
  };
  for (let jugglerIndex = 0; jugglerIndex < jugglerCount; jugglerIndex++) {
    const traversal: Traversal = {
      expansion,
      jugglerIndex,
      beatIndex: 0,
      evenBeatHand: 'R',
      lastAsyncHand: undefined,
      isMirrored: false,
      pendingHandNode: undefined,
    };
    expandNode(traversal, root);
    checkNoPendingHand(traversal);
  }
  // Holds and catch slots depend on `swapsHandsOnRepeat`, which is known only now.
  for (let index = 0; index < scheduledThrows.length; index++) {
    const scheduled = scheduledThrows[index];
    const { beatIndex, toss, node } = scheduled;
    toss.isHeld = node.isHeld ?? isHeldByDefault(expansion, beatIndex, toss);
    scheduled.catchSlotIndex = getSlotIndex(
      expansion,
      beatIndex + toss.height,
      toss.toJuggler,
      toss.toHand,
    );
  }
  return expansion;
}
