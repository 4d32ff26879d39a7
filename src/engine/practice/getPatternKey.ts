import type { ParsedPattern, Throw } from '../notation/types';

const BEAT_PREFIX = ';';

/** One of the relabellings of hands and jugglers under which a pattern is the same pattern. */
interface Symmetry {
  isMirrored: boolean;
  jugglerOffset: number;
}

function encodeThrow(toss: Throw, jugglerCount: number, symmetry: Symmetry): string {
  const fromJuggler = (toss.fromJuggler + symmetry.jugglerOffset) % jugglerCount;
  const toJuggler = (toss.toJuggler + symmetry.jugglerOffset) % jugglerCount;
  const hand = (toss.fromHand === 'R') === symmetry.isMirrored ? 'L' : 'R';
  const direction = toss.fromHand === toss.toHand ? '|' : 'x';
  const bounceCode = toss.bounces > 0 ? `${toss.bounceKind}${toss.bounces}` : '';
  return `${fromJuggler}${hand}${toss.height}${direction}${toJuggler}${toss.isHeld ? 'H' : bounceCode}`;
}

function encodeBeats(pattern: ParsedPattern, symmetry: Symmetry): string {
  let encodedBeats = '';
  for (const beat of pattern.beats) {
    const encodedThrows: string[] = [];
    for (const toss of beat) {
      if (toss.height > 0) {
        encodedThrows.push(encodeThrow(toss, pattern.jugglers, symmetry));
      }
    }
    encodedBeats += BEAT_PREFIX + encodedThrows.sort().join();
  }
  return encodedBeats;
}

/** Returns the index in `cycle` of each beat after the first. */
function getBeatOffsets(cycle: string): number[] {
  const offsets: number[] = [];
  let offset = cycle.indexOf(BEAT_PREFIX, 1);
  while (offset !== -1) {
    offsets.push(offset);
    offset = cycle.indexOf(BEAT_PREFIX, offset + 1);
  }
  return offsets;
}

/** Returns the shortest prefix of `cycle` that repeats to form it. */
function getShortestCycle(cycle: string): string {
  const length = getBeatOffsets(cycle).find(
    offset => cycle.length % offset === 0 && cycle.startsWith(cycle.slice(offset)),
  );
  return cycle.slice(0, length);
}

/** Returns the lexicographically least rotation of `cycle` that starts on a beat. */
function getLeastRotation(cycle: string): string {
  const doubledCycle = cycle + cycle;
  let leastRotation = cycle;
  for (const offset of getBeatOffsets(cycle)) {
    const rotation = doubledCycle.slice(offset, offset + cycle.length);
    if (rotation < leastRotation) {
      leastRotation = rotation;
    }
  }
  return leastRotation;
}

/** Returns the throws until the hands repeat, as written and with left and right exchanged. */
function encodeCycles(pattern: ParsedPattern, jugglerOffset: number): [string, string] {
  const written = encodeBeats(pattern, { isMirrored: false, jugglerOffset });
  const mirrored = encodeBeats(pattern, { isMirrored: true, jugglerOffset });
  return pattern.swapsHandsOnRepeat
    ? [getShortestCycle(written + mirrored), getShortestCycle(mirrored + written)]
    : [getShortestCycle(written), getShortestCycle(mirrored)];
}

/**
 * Returns a string that is equal for two patterns exactly when they have the same throws, in any
 * spelling, rotation, repetition, mirror image or cyclic order of jugglers.
 */
export function getPatternKey(pattern: ParsedPattern): string {
  const rotations: string[] = [];
  for (let jugglerOffset = 0; jugglerOffset < pattern.jugglers; jugglerOffset++) {
    rotations.push(...encodeCycles(pattern, jugglerOffset).map(getLeastRotation));
  }
  return rotations.sort()[0];
}

/**
 * Returns a string that is equal for two patterns exactly when the same hands make the same throws
 * on the same beats. Hand coordinates are tied to beats, so under them a rotation is another trick.
 */
export function getAlignedPatternKey(pattern: ParsedPattern): string {
  return encodeCycles(pattern, 0)[0];
}
