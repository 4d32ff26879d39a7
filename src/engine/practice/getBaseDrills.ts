import { formatHeight } from '../notation/formatThrow';
import { isFlight, isPass } from '../notation/throwKinds';
import type { Throw } from '../notation/types';
import type { Profile } from './createProfile';
import { parseIfValid } from './editSchedule';
import { ONE_HAND } from './getSkills';
import { NORMAL_HANDS, type Drill } from './types';

export const CASCADE_PROP_COUNT = 3;
const ONE_COUNT = '<3p|3p>';
const TWO_COUNT = '<3p 3|3p 3>';
const THREE_COUNT = '<3p 3 3|3p 3 3>';
const FOUR_COUNT = '<3p 3 3 3|3p 3 3 3>';

function createDrills(siteswaps: string[], reason: string): Drill[] {
  return siteswaps
    .flatMap(parseIfValid)
    .map(pattern => ({ pattern, movement: NORMAL_HANDS, name: pattern.notation, reason }));
}

/** Returns the cascade or fountain of `propCount` props, with `suffix` after each throw. */
function getBaseSiteswap({ pattern, skills }: Profile, propCount: number, suffix: string): string {
  if (propCount === 1) {
    return `3${suffix}00`;
  }
  if (propCount === 2) {
    return skills.has(`4${suffix}`) ? `4${suffix}0` : `3${suffix}3${suffix}0`;
  }
  const throwText = formatHeight(propCount) + suffix;
  const isSynchronous = propCount % 2 === 0 && pattern.notation.includes(',');
  return isSynchronous ? `(${throwText},${throwText})` : throwText;
}

function getBaseSiteswaps(goal: Profile, suffix: string): string[] {
  if (goal.maxHeight > 4 && goal.skills.has(ONE_HAND)) {
    const heights = goal.load >= CASCADE_PROP_COUNT ? [6, 4] : [4];
    return heights.map(height => `${height}${suffix}0`);
  }
  const propsPerJuggler = Math.floor(goal.pattern.balls / goal.pattern.jugglers);
  const topCount = Math.max(
    Math.round(goal.load),
    Math.min(propsPerJuggler, CASCADE_PROP_COUNT),
    1,
  );
  return [topCount, topCount - 1, topCount - 2]
    .filter(propCount => propCount > 0)
    .map(propCount => getBaseSiteswap(goal, propCount, suffix));
}

/** Returns the standard counts that pass with the same hands as `passes`, about as often. */
function getPassingSiteswaps({ pattern }: Profile, passes: Throw[]): string[] {
  const passingJugglers = new Set(passes.map(toss => toss.fromJuggler));
  const passingHands = new Set(passes.map(toss => toss.fromJuggler + toss.fromHand));
  const usesBothHands = passingHands.size > passingJugglers.size;
  const beatsPerPass = (pattern.period * pattern.jugglers) / passes.length;
  if (pattern.swapsHandsOnRepeat || usesBothHands) {
    return beatsPerPass > 2 ? [THREE_COUNT, ONE_COUNT] : [ONE_COUNT];
  }
  return beatsPerPass > 2 ? [FOUR_COUNT] : [TWO_COUNT, FOUR_COUNT];
}

/**
 * Returns the basic patterns that `goal` builds on. Each inner array holds alternatives, hardest
 * first, of which the first that is easier than the goal becomes a step.
 */
export function getBaseDrills(goal: Profile): Drill[][] {
  const flights = goal.pattern.beats.flat().filter(isFlight);
  const passes = flights.filter(isPass);
  const hasBounce = flights.some(toss => toss.bounces > 0);
  const hasToss = flights.some(toss => toss.bounces === 0 && toss.height > 2);
  const alternatives: Drill[][] = [];
  if (hasBounce) {
    alternatives.push(
      createDrills(getBaseSiteswaps(goal, 'B'), 'The basic bounce pattern to build on.'),
    );
  }
  if (hasToss || !hasBounce) {
    alternatives.push(createDrills(getBaseSiteswaps(goal, ''), 'The basic pattern to build on.'));
  }
  if (passes.length > 0) {
    alternatives.push(
      createDrills(getPassingSiteswaps(goal, passes), 'The basic passing pattern to build on.'),
    );
  }
  return alternatives;
}
