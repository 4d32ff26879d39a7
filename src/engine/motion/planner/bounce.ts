// With k bounces, restitution e, drop heights h0 at the throw and h1 at the catch, and signed
// vertical catch velocity w:
//
//   u = sqrt(w² + 2g·h1) / e^k                        speed at the first contact
//   v = ±sqrt(u² − 2g·h0)                             vertical launch velocity
//   T = (v + u·(1 + 2·Σ(i = 1..k−1) e^i + e^k) − w) / g
//
// The kind fixes the signs of v and w, so T is a function of |w|. It can have several roots, and
// the one with the smallest |w| has the slowest catch.

import type { BounceKind } from '../../notation/types';
import { GRAVITY, RESTITUTION } from '../dimensions';

export interface BounceProblem {
  kind: BounceKind;
  bounceCount: number;
  /** Heights of the prop's centre above its height at floor contact. */
  throwDropHeight: number;
  catchDropHeight: number;
}

interface BounceCurve {
  /** Below this catch speed, the prop would have started lower than the throwing hand. */
  minCatchSpeed: number;
  /** The first step of a scan over catch speeds. */
  initialStep: number;
  getLaunchVelocity: (catchSpeed: number) => number;
  getDuration: (catchSpeed: number) => number;
}

const STEP_GROWTH = 1.1;
/** The first step, as a fraction of the speed of a free fall from the higher hand. */
const INITIAL_STEP_FRACTION = 0.02;
/** Reaches three times that free-fall speed. T increases from well below it. */
const DURATION_SCAN_STEP_COUNT = 30;
const BISECTION_STEP_COUNT = 48;

function createBounceCurve(problem: BounceProblem): BounceCurve {
  const { kind, bounceCount } = problem;
  const launchSign = kind === 'lift' || kind === 'hyperlift' ? 1 : -1;
  const catchSign = kind === 'lift' || kind === 'hyperforce' ? 1 : -1;
  const throwFallSpeedSquared = 2 * GRAVITY * problem.throwDropHeight;
  const catchFallSpeedSquared = 2 * GRAVITY * problem.catchDropHeight;
  const totalRestitution = RESTITUTION ** bounceCount;
  // The closed form of 1 + 2·Σ e^i + e^k.
  const impactTimeFactor = ((1 + RESTITUTION) * (1 - totalRestitution)) / (1 - RESTITUTION);

  function getImpactSpeed(catchSpeed: number): number {
    return Math.sqrt(catchSpeed * catchSpeed + catchFallSpeedSquared) / totalRestitution;
  }
  function getLaunchVelocity(catchSpeed: number): number {
    return (
      launchSign * Math.sqrt(Math.max(0, getImpactSpeed(catchSpeed) ** 2 - throwFallSpeedSquared))
    );
  }
  function getDuration(catchSpeed: number): number {
    const impactTerm = getImpactSpeed(catchSpeed) * impactTimeFactor;
    return (getLaunchVelocity(catchSpeed) + impactTerm - catchSign * catchSpeed) / GRAVITY;
  }
  return {
    minCatchSpeed: Math.sqrt(
      Math.max(0, throwFallSpeedSquared * totalRestitution ** 2 - catchFallSpeedSquared),
    ),
    initialStep:
      INITIAL_STEP_FRACTION * Math.sqrt(Math.max(throwFallSpeedSquared, catchFallSpeedSquared)),
    getLaunchVelocity,
    getDuration,
  };
}

/** A single hyperforce is the only bounce whose flight time is bounded above instead of below. */
export function isSingleHyperforce({ kind, bounceCount }: BounceProblem): boolean {
  return kind === 'hyperforce' && bounceCount === 1;
}

/** Returns the longest flight time of a single hyperforce, or the shortest of any other bounce. */
export function getLimitingDuration(problem: BounceProblem): number {
  const { minCatchSpeed, initialStep, getDuration } = createBounceCurve(problem);
  let duration = getDuration(minCatchSpeed);
  if (isSingleHyperforce(problem)) {
    return duration;
  }
  let catchSpeed = minCatchSpeed;
  let step = initialStep;
  for (let stepIndex = 0; stepIndex < DURATION_SCAN_STEP_COUNT; stepIndex++) {
    catchSpeed += step;
    step *= STEP_GROWTH;
    duration = Math.min(duration, getDuration(catchSpeed));
  }
  return duration;
}

/**
 * Returns the vertical launch velocity for a flight of `duration` seconds, which must be within
 * `getLimitingDuration`. The scan visits the same speeds as that function, so it brackets a root.
 */
export function solveLaunchVelocity(problem: BounceProblem, duration: number): number {
  const { minCatchSpeed, initialStep, getLaunchVelocity, getDuration } = createBounceCurve(problem);
  const isInitiallyTooLong = getDuration(minCatchSpeed) > duration;
  function isBeforeRoot(catchSpeed: number): boolean {
    const isTooLong = getDuration(catchSpeed) > duration;
    return isTooLong === isInitiallyTooLong;
  }

  let lowSpeed = minCatchSpeed;
  let step = initialStep;
  while (Number.isFinite(step) && isBeforeRoot(lowSpeed + step)) {
    lowSpeed += step;
    step *= STEP_GROWTH;
  }
  for (let stepIndex = 0; stepIndex < BISECTION_STEP_COUNT; stepIndex++) {
    step /= 2;
    if (isBeforeRoot(lowSpeed + step)) {
      lowSpeed += step;
    }
  }
  return getLaunchVelocity(lowSpeed);
}
