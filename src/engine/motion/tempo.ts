import { getLimitingDuration, isSingleHyperforce, type BounceProblem } from './bounce';
import { DWELL_BEATS } from './dimensions';

const TOSSING_TEMPO_FACTOR = 2.2;
const MIN_TEMPO_HEIGHT = 3.5;
/** Keeps each bounce clear of its limiting flight time, at which it is caught at its apex. */
const BOUNCE_MARGIN = 1.03;
const MAX_SHOWN_BEATS_PER_SECOND = 7.5;

export interface TimedBounce {
  /** The siteswap height. */
  height: number;
  problem: BounceProblem;
}

export interface Tempo {
  beatsPerSecond: number;
  /** Single hyperforces that fit no tempo, and have to be thrown as force bounces. */
  forcedBounces: Set<TimedBounce>;
}

/** A carry dips by a quarter of throw speed times dwell, which this tempo keeps under 13 cm. */
function getTossingTempo(highestThrow: number): number {
  return TOSSING_TEMPO_FACTOR * Math.sqrt(Math.max(highestThrow, MIN_TEMPO_HEIGHT) - DWELL_BEATS);
}

/** Returns the lowest tempo that fits a single hyperforce, or the highest for any other bounce. */
function getLimitingTempo(height: number, problem: BounceProblem): number {
  const exactTempo = (height - DWELL_BEATS) / getLimitingDuration(problem);
  return isSingleHyperforce(problem) ? exactTempo * BOUNCE_MARGIN : exactTempo / BOUNCE_MARGIN;
}

/** Returns the tempo nearest to the tossing tempo at which every bounce has a solution. */
export function chooseTempo(highestThrow: number, bounces: TimedBounce[]): Tempo {
  let maxTempo = Infinity;
  const hyperforces: { bounce: TimedBounce; minTempo: number }[] = [];
  for (const bounce of bounces) {
    const limitingTempo = getLimitingTempo(bounce.height, bounce.problem);
    if (isSingleHyperforce(bounce.problem)) {
      hyperforces.push({ bounce, minTempo: limitingTempo });
    } else {
      maxTempo = Math.min(maxTempo, limitingTempo);
    }
  }

  // A hyperforce that becomes a force bounce can lower `maxTempo`, so the fastest go first.
  hyperforces.sort((first, second) => second.minTempo - first.minTempo);
  const forcedBounces = new Set<TimedBounce>();
  let preferredTempo = getTossingTempo(highestThrow);
  for (const { bounce, minTempo } of hyperforces) {
    if (minTempo <= maxTempo) {
      preferredTempo = Math.max(preferredTempo, minTempo);
    } else {
      forcedBounces.add(bounce);
      const forceTempo = getLimitingTempo(bounce.height, { ...bounce.problem, kind: 'force' });
      maxTempo = Math.min(maxTempo, forceTempo);
    }
  }
  return { beatsPerSecond: Math.min(preferredTempo, maxTempo), forcedBounces };
}

export function getPlaybackFactor(beatsPerSecond: number): number {
  return Math.min(1, MAX_SHOWN_BEATS_PER_SECOND / beatsPerSecond);
}
