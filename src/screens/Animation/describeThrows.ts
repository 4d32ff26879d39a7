import { formatThrow } from '../../engine/notation/formatThrow';
import { isPass } from '../../engine/notation/throwKinds';
import type { ParsedPattern, Throw } from '../../engine/notation/types';
import { formatCount } from '../../utils/formatCount';

interface ThrowDescription {
  notation: string;
  height: number;
  text: string;
}

function describeDestination(toss: Throw, jugglerCount: number): string {
  const changesHand = toss.fromHand !== toss.toHand;
  if (isPass(toss)) {
    // Partners face each other, so a right hand is opposite a left hand.
    const pass = changesHand ? 'A straight pass' : 'A diagonal pass';
    return jugglerCount > 2 ? `${pass} to juggler ${toss.toJuggler + 1}` : pass;
  }
  if (!changesHand) {
    return 'Comes back to the same hand';
  }
  return toss.height === 1 && toss.bounces === 0
    ? 'Handed straight across'
    : 'Crosses to the other hand';
}

function describeThrow(toss: Throw, jugglerCount: number): string {
  if (toss.height === 0) {
    return 'The hand is empty';
  }
  if (toss.isHeld) {
    return 'Stays in the hand';
  }
  const destination = describeDestination(toss, jugglerCount);
  return toss.bounces > 0
    ? `${destination}, with ${formatCount(toss.bounces, 'bounce')}`
    : destination;
}

/** Describes each distinct throw of `pattern` in a learner's words, from the highest to the lowest. */
export function describeThrows({ beats, jugglers }: ParsedPattern): ThrowDescription[] {
  const descriptionsByKey = new Map<string, ThrowDescription>();
  for (const toss of beats.flat()) {
    const notation = formatThrow(toss, jugglers, toss.isHeld);
    const text = describeThrow(toss, jugglers);
    descriptionsByKey.set(`${notation} ${text}`, { notation, height: toss.height, text });
  }
  return [...descriptionsByKey.values()].sort((first, second) => second.height - first.height);
}
