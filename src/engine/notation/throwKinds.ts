import type { Throw } from './types';

/** True when a prop leaves the hand, unlike for a hold or a 0. */
export function isFlight(toss: Throw): boolean {
  return toss.height > 0 && !toss.isHeld;
}

export function isPass(toss: Pick<Throw, 'fromJuggler' | 'toJuggler'>): boolean {
  return toss.fromJuggler !== toss.toJuggler;
}
