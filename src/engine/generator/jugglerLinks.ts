// A set of links between jugglers is a symmetric adjacency matrix in the bits of one number.
import { NUMBER_FIELD_RANGES } from './resolveSettings';

const BITS_PER_JUGGLER = NUMBER_FIELD_RANGES.jugglers.max;

export function createLink(firstJuggler: number, secondJuggler: number): number {
  return (
    (1 << (firstJuggler * BITS_PER_JUGGLER + secondJuggler)) |
    (1 << (secondJuggler * BITS_PER_JUGGLER + firstJuggler))
  );
}

export function connectsEveryJuggler(links: number, jugglerCount: number): boolean {
  const everyJuggler = (1 << jugglerCount) - 1;
  let reached = 1;
  let previous = 0;
  while (reached !== previous && reached !== everyJuggler) {
    previous = reached;
    for (let juggler = 0; juggler < jugglerCount; juggler++) {
      if (reached & (1 << juggler)) {
        reached |= (links >> (juggler * BITS_PER_JUGGLER)) & everyJuggler;
      }
    }
  }
  return reached === everyJuggler;
}
