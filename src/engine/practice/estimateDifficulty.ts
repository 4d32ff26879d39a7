// Estimates the catalog's 1 to 10 rating from a pattern alone: the rating of the base pattern for
// the props that each juggler keeps in the air, plus a term for each departure from it. Departures
// count for less near the top of the scale. The weights follow the catalog's ratings but err
// low, so that a drill is rarely rated above the trick that it simplifies. The result is
// continuous and unbounded, so that it also orders patterns that would share a rating.
import type { ParsedPattern } from '../notation/types';
import type { SkillKind, Skills } from './getSkills';

interface HeightStatistics {
  maxHeight: number;
  /** Props per juggler, counting only the highest throw of each multiplex. */
  load: number;
  /** Root mean square of the heights' excess over `load`. 0 for a cascade or a fountain. */
  spread: number;
}

/** The ratings of the base patterns, indexed by prop count. */
const BASE_DIFFICULTIES = [0, 0.6, 1.3, 2.1, 5.1, 7.1, 8.1, 9.1, 10.1];
const MAX_SCALE_DIFFICULTY = 11;
const MIN_DEPARTURE_SCALE = 0.1;
/** The weight of a multiplex's lower props, relative to a prop that is thrown alone. */
const STACKED_PROP_WEIGHT = 0.4;
/** A bounced pattern is slower, so it is easier than the same pattern tossed. */
const BOUNCE_BASE_SCALE = 0.88;
const SPREAD_WEIGHT = 0.9;
const EXCESS_HEIGHT_WEIGHT = 0.08;
/** Applies once for any movement, and again for each of its skills. */
const MOVEMENT_WEIGHT = 0.7;
const SKILL_WEIGHTS: Record<SkillKind, number> = {
  throw: 0.25,
  sequence: 0.01,
  multiplex: 0.1,
  bounce: 0.5,
  rhythm: 0.05,
  passing: 1.1,
  oneHand: 0.8,
};

export function getHeightStatistics({ beats, period, jugglers }: ParsedPattern): HeightStatistics {
  const heights: number[] = [];
  for (const beat of beats) {
    for (let index = 0; index < beat.length; index++) {
      const toss = beat[index];
      const previous = beat[index - 1];
      const isSameHand =
        index > 0 &&
        previous.fromHand === toss.fromHand &&
        previous.fromJuggler === toss.fromJuggler;
      heights.push(isSameHand ? Math.max(heights.pop() ?? 0, toss.height) : toss.height);
    }
  }
  const load = heights.reduce((sum, height) => sum + height, 0) / (period * jugglers);
  const squaredExcess = heights.reduce((sum, height) => sum + Math.max(0, height - load) ** 2, 0);
  return {
    maxHeight: Math.max(...heights),
    load,
    spread: Math.sqrt(squaredExcess / heights.length),
  };
}

function getBaseDifficulty(load: number): number {
  const lowerCount = Math.min(Math.floor(load), BASE_DIFFICULTIES.length - 2);
  const lower = BASE_DIFFICULTIES[lowerCount];
  return lower + (BASE_DIFFICULTIES[lowerCount + 1] - lower) * (load - lowerCount);
}

/** 1 at the three-ball cascade, and less towards the top of the scale. */
function getDepartureScale(difficulty: number): number {
  return Math.max(
    MIN_DEPARTURE_SCALE,
    (MAX_SCALE_DIFFICULTY - difficulty) / (MAX_SCALE_DIFFICULTY - 2),
  );
}

export function addMovementDifficulty(plainDifficulty: number, movementSkillCount: number): number {
  const departure = MOVEMENT_WEIGHT * (1 + movementSkillCount);
  return plainDifficulty + departure * getDepartureScale(plainDifficulty);
}

/** Estimates `pattern` with normal hands. */
export function estimateDifficulty(
  pattern: ParsedPattern,
  { maxHeight, load, spread }: HeightStatistics,
  skills: Skills,
): number {
  let departure = SPREAD_WEIGHT * spread + EXCESS_HEIGHT_WEIGHT * (maxHeight - load);
  let baseScale = 1;
  for (const kind of skills.values()) {
    departure += SKILL_WEIGHTS[kind];
    baseScale = kind === 'bounce' ? BOUNCE_BASE_SCALE : baseScale;
  }
  const stackedPropCount = pattern.balls / pattern.jugglers - load;
  const base = baseScale * getBaseDifficulty(load + STACKED_PROP_WEIGHT * stackedPropCount);
  // A departure counts proportionally less when `load` is below 3.
  return base + departure * getDepartureScale(base) * Math.min(1, load / 3);
}
