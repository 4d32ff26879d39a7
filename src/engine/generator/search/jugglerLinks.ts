// Two jugglers are linked when one passes to the other. A set of links is a symmetric adjacency
// matrix in the bits of one number, so `|` is the union of two sets.

import { NUMBER_FIELD_RANGES } from '../resolveSettings';

const BITS_PER_JUGGLER = NUMBER_FIELD_RANGES.jugglers.max;

export function createLink(firstJuggler: number, secondJuggler: number): number {
  return (
    (1 << (firstJuggler * BITS_PER_JUGGLER + secondJuggler)) |
    (1 << (secondJuggler * BITS_PER_JUGGLER + firstJuggler))
  );
}

/** Grows the set of jugglers that are reachable from the first until it stops changing. */
export function connectsEveryJuggler(links: number, jugglerCount: number): boolean {
  const allJugglersMask = (1 << jugglerCount) - 1;
  let reachedMask = 1;
  let previousMask = 0;
  while (reachedMask !== previousMask && reachedMask !== allJugglersMask) {
    previousMask = reachedMask;
    for (let juggler = 0; juggler < jugglerCount; juggler++) {
      if (reachedMask & (1 << juggler)) {
        reachedMask |= (links >> (juggler * BITS_PER_JUGGLER)) & allJugglersMask;
      }
    }
  }
  return reachedMask === allJugglersMask;
}
