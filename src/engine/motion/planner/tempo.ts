// Parabolas suit any tempo, so the highest throw sets a preferred one. Each bounce then bounds the
// tempo: a single hyperforce from below, and every other bounce from above.

import { DWELL_BEATS } from '../dimensions';
import { getLimitingDuration, isSingleHyperforce, type BounceProblem } from './bounce';

const TOSSING_TEMPO_FACTOR = 2.2;
const MIN_TEMPO_HEIGHT = 3.5;
/** Keeps each bounce clear of its limiting flight time, at which it is caught at its apex. */
const BOUNCE_MARGIN = 1.03;
const MAX_SHOWN_BEATS_PER_SECOND = 7.5;

export interface BouncedThrow extends BounceProblem {
  /** The siteswap height. */
  height: number;
}

interface Tempo {
  beatsPerSecond: number;
  /** Single hyperforces that fit no tempo, and have to be thrown as force bounces. */
  replacedHyperforces: Set<BouncedThrow>;
}

/** A carry dips by a quarter of throw speed times dwell, which this tempo keeps under 13 cm. */
function getTossingTempo(highestThrow: number): number {
  return TOSSING_TEMPO_FACTOR * Math.sqrt(Math.max(highestThrow, MIN_TEMPO_HEIGHT) - DWELL_BEATS);
}

/** Returns the lowest tempo that fits a single hyperforce, or the highest for any other bounce. */
function getLimitingTempo(bounce: BouncedThrow): number {
  const exactTempo = (bounce.height - DWELL_BEATS) / getLimitingDuration(bounce);
  return isSingleHyperforce(bounce) ? exactTempo * BOUNCE_MARGIN : exactTempo / BOUNCE_MARGIN;
}

/** Returns the tempo nearest to the tossing tempo at which every bounce has a solution. */
export function chooseTempo(highestThrow: number, bounces: BouncedThrow[]): Tempo {
  let maxTempo = bounces
    .filter(bounce => !isSingleHyperforce(bounce))
    .reduce((tempo, bounce) => Math.min(tempo, getLimitingTempo(bounce)), Infinity);
  // A hyperforce that becomes a force bounce can lower `maxTempo`, so the fastest go first.
  const hyperforces = bounces
    .filter(isSingleHyperforce)
    .map(bounce => ({ bounce, minTempo: getLimitingTempo(bounce) }))
    .sort((first, second) => second.minTempo - first.minTempo);

  const replacedHyperforces = new Set<BouncedThrow>();
  let preferredTempo = getTossingTempo(highestThrow);
  for (const { bounce, minTempo } of hyperforces) {
    if (minTempo <= maxTempo) {
      preferredTempo = Math.max(preferredTempo, minTempo);
    } else {
      replacedHyperforces.add(bounce);
      maxTempo = Math.min(maxTempo, getLimitingTempo({ ...bounce, kind: 'force' }));
    }
  }
  return { beatsPerSecond: Math.min(preferredTempo, maxTempo), replacedHyperforces };
}

export function getPlaybackFactor(beatsPerSecond: number): number {
  return Math.min(1, MAX_SHOWN_BEATS_PER_SECOND / beatsPerSecond);
}
