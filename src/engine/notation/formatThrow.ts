import { isPass } from './throwKinds';
import type { BounceKind, Throw } from './types';

/** The index of a character is its height. */
export const HEIGHT_CHARACTERS = '0123456789abcdefghijklmnopqrstuvwxyz';

const BOUNCE_SUFFIXES: Record<BounceKind, string> = {
  lift: '',
  force: 'F',
  hyperlift: 'HL',
  hyperforce: 'HF',
};

/** Returns `0` to `z`, or the height in braces above 35. */
export function formatHeight(height: number): string {
  return HEIGHT_CHARACTERS[height] ?? `{${height}}`;
}

/** Writes `H` or `T` only where `toss.isHeld` differs from `isHeldWhenUnmarked`. */
export function formatThrow(
  toss: Throw,
  jugglerCount: number,
  isHeldWhenUnmarked: boolean,
): string {
  if (toss.height === 0) {
    return '0';
  }
  let text = formatHeight(toss.height) + (toss.cross ? 'x' : '');
  if (isPass(toss)) {
    text += jugglerCount === 2 ? 'p' : `p${toss.toJuggler + 1}`;
  }
  if (toss.bounces > 0) {
    return text + 'B'.repeat(toss.bounces) + BOUNCE_SUFFIXES[toss.bounceKind ?? 'lift'];
  }
  if (toss.isHeld !== isHeldWhenUnmarked) {
    text += toss.isHeld ? 'H' : 'T';
  }
  return text;
}

/**
 * Joins throws or turns. A space separates them in passing, where digits after `p` name a juggler,
 * and wherever a leading `x` or `L` would be read as a modifier of the previous throw.
 */
export function joinThrows(parts: string[], jugglerCount: number): string {
  const spacedText = parts.join(' ');
  return jugglerCount > 1 ? spacedText : spacedText.replace(/ (?![xL])/g, '');
}

/** Joins the throws that one hand makes on one beat. Several get brackets, and none is a 0. */
export function joinMultiplex(parts: string[], jugglerCount: number): string {
  return parts.length > 1 ? `[${joinThrows(parts, jugglerCount)}]` : (parts[0] ?? '0');
}
