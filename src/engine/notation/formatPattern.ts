import { joinThrows } from './formatThrow';
import { getTurns, type Turn } from './getTurns';
import type { ThrowSchedule } from './hands';

/** True when the second half is the first with the hands exchanged, as in `(4,2x)(2x,4)`. */
function hasMirroredHalves(turns: Turn[]): boolean {
  const halfLength = turns.length / 2;
  return (
    Number.isInteger(halfLength) &&
    turns.slice(0, halfLength).every((turn, index) => {
      const { text, hand } = turns[index + halfLength];
      return text === turn.mirroredText && (hand === undefined || hand !== turn.hand);
    })
  );
}

/** True when the second of two mirrored halves is written differently, unlike in `531531`. */
function hasDistinctHalves(turns: Turn[]): boolean {
  const { hand, beatIndex } = turns[turns.length / 2];
  // Even beats belong to the hand that starts, so the other hand needs an `R` or `L` there.
  const needsHandPrefix = hand !== undefined && beatIndex % 2 === 0;
  return needsHandPrefix || turns.some(turn => turn.text !== turn.mirroredText);
}

/** Writes `R` or `L` wherever the async hand departs from the alternation. */
function formatTurns(turns: Turn[], jugglerCount: number): string {
  let rightHandParity = 0;
  const parts = turns.map(({ text, hand, beatIndex }) => {
    const parity = (beatIndex + (hand === 'R' ? 0 : 1)) % 2;
    if (hand === undefined || parity === rightHandParity) {
      return text;
    }
    rightHandParity = parity;
    return hand + text;
  });
  return joinThrows(parts, jugglerCount);
}

/** Returns notation that `analyzeSiteswap` reads back to the same beats. */
export function formatPattern(pattern: ThrowSchedule): string {
  const lines = getTurns(pattern);
  const isAbbreviated = lines.every(hasMirroredHalves) && lines.some(hasDistinctHalves);
  const sequences = lines.map(turns =>
    formatTurns(isAbbreviated ? turns.slice(0, turns.length / 2) : turns, pattern.jugglers),
  );
  const text = pattern.jugglers > 1 ? `<${sequences.join('|')}>` : sequences[0];
  return isAbbreviated ? `${text}*` : text;
}
