// The state before a beat is the set of beats on which the props will next be thrown. The throws
// between two equal states repeat on their own, so they are a shorter pattern: `531441` has the
// loops `531` and `441`.
import type { ParsedPattern } from '../notation/types';
import { buildIfValid, sliceSchedule } from './editSchedule';

const MAX_SCANNED_BEAT_COUNT = 48;

/** Returns the props in flight or in a hand before each beat, as beats until their next throw. */
function getStateKeys({ beats, period, jugglers }: ParsedPattern, beatCount: number): string[] {
  const maxHeight = Math.max(...beats.flat().map(toss => toss.height));
  const landingCounts = new Array<number>((2 * maxHeight + beatCount + 1) * jugglers).fill(0);
  const stateKeys: string[] = [];
  for (let beatIndex = -maxHeight; beatIndex <= beatCount; beatIndex++) {
    const offset = (beatIndex + maxHeight) * jugglers;
    if (beatIndex >= 0) {
      stateKeys.push(landingCounts.slice(offset, offset + maxHeight * jugglers).join());
    }
    for (const toss of beats[((beatIndex % period) + period) % period]) {
      landingCounts[offset + toss.height * jugglers + toss.toJuggler]++;
    }
  }
  return stateKeys;
}

/** Returns the longest loop of at most `maxBeatCount` beats with which `pattern` starts, if any. */
export function findInitialLoop(
  pattern: ParsedPattern,
  maxBeatCount: number,
): ParsedPattern | undefined {
  const stateKeys = getStateKeys(pattern, maxBeatCount);
  for (let beatCount = maxBeatCount; beatCount > 0; beatCount--) {
    if (stateKeys[beatCount] === stateKeys[0]) {
      const [loop] = buildIfValid(sliceSchedule(pattern, 0, beatCount));
      if (loop) {
        return loop;
      }
    }
  }
  return undefined;
}

/** Returns the distinct shorter patterns that `pattern` runs through, in order. */
export function findLoops(pattern: ParsedPattern): ParsedPattern[] {
  const stateKeys = getStateKeys(pattern, Math.min(2 * pattern.period, MAX_SCANNED_BEAT_COUNT));
  const loopsByNotation = new Map<string, ParsedPattern>();
  const beatIndexByState = new Map<string, number>();
  stateKeys.forEach((stateKey, beatIndex) => {
    const startBeatIndex = beatIndexByState.get(stateKey);
    if (startBeatIndex !== undefined) {
      const beatCount = beatIndex - startBeatIndex;
      if (beatCount < pattern.period && startBeatIndex < pattern.period) {
        for (const loop of buildIfValid(sliceSchedule(pattern, startBeatIndex, beatCount))) {
          loopsByNotation.set(loop.notation, loop);
        }
      }
      beatIndexByState.clear();
    }
    beatIndexByState.set(stateKey, beatIndex);
  });
  return [...loopsByNotation.values()];
}
