import type { Movement } from '../../types/trick';
import type { ParsedPattern } from '../notation/types';
import { createProfile, type Profile } from './createProfile';
import { addMovementDifficulty } from './estimateDifficulty';
import { getMovementSkills, OUTSIDE_THROWS } from './getMovementSkills';
import { getPatternKey } from './getPatternKey';
import { getTrickKey } from './getTrickKey';
import { getSignature, type CatalogProfile, type PracticeIndex } from './practiceIndex';
import { NORMAL_HANDS } from './types';

/** The same spelling is preferred, which tells a left-hand drill from its right-hand one. */
function findEqualTrick(
  candidates: CatalogProfile[],
  profile: Profile,
): CatalogProfile | undefined {
  const sameMovement = candidates.filter(({ movementKey }) => movementKey === profile.movementKey);
  const sameSpelling = sameMovement.find(
    ({ trick }) => trick.siteswap === profile.pattern.notation,
  );
  if (sameSpelling || sameMovement.length === 0) {
    return sameSpelling;
  }
  const trickKey = getTrickKey(profile.pattern, profile.movement);
  return sameMovement.find(({ pattern, movement }) => getTrickKey(pattern, movement) === trickKey);
}

/**
 * The catalog has the box and the showers only with coordinates that give them their usual
 * shape. Such a trick stands for its plain siteswap too.
 */
function findUsualForm(
  index: PracticeIndex,
  candidates: CatalogProfile[],
  profile: Profile,
): CatalogProfile | undefined {
  const usualForms = candidates.filter(
    ({ trick }) =>
      index.writtenStepsById.has(trick.id) &&
      !index.plainSiteswaps.has(trick.siteswap) &&
      getMovementSkills(trick).every(skill => skill === OUTSIDE_THROWS),
  );
  if (usualForms.length === 0) {
    return undefined;
  }
  const patternKey = getPatternKey(profile.pattern);
  return usualForms
    .sort((left, right) => left.level - right.level)
    .find(({ pattern }) => getPatternKey(pattern) === patternKey);
}

/** Returns the profile of the catalog trick with these throws and this movement, or a new one. */
export function resolveProfile(
  index: PracticeIndex,
  pattern: ParsedPattern,
  movement: Movement,
): Profile | CatalogProfile {
  const profile = createProfile(pattern, movement);
  const candidates = index.profilesBySignature.get(getSignature(profile)) ?? [];
  const equalTrick = findEqualTrick(candidates, profile);
  if (equalTrick) {
    return equalTrick;
  }
  if (movement.handPreset === 'normal') {
    return findUsualForm(index, candidates, profile) ?? profile;
  }
  const plainLevel = resolveProfile(index, pattern, NORMAL_HANDS).level;
  return {
    ...profile,
    level: addMovementDifficulty(plainLevel, getMovementSkills(movement).length),
  };
}
