// A greedy set cover: each round takes the easier catalog trick that teaches most of the goal's
// remaining skills and asks for the fewest that the goal does not need.
import { formatHeight } from '../notation/formatThrow';
import type { Profile } from './createProfile';
import { CASCADE_PROP_COUNT } from './getBaseDrills';
import {
  getCandidates,
  SAME_MOVEMENT_SKILL,
  type Candidate,
  type SharedSkill,
} from './getCandidates';
import { getMovementSkills } from './getMovementSkills';
import type { CatalogProfile, PracticeIndex } from './practiceIndex';

interface RelatedTrick {
  profile: CatalogProfile;
  reason: string;
}

const NEW_SKILL_SCORES: Record<SharedSkill[1], number> = {
  throw: 4,
  lowerThrow: 2,
  sequence: 1,
  multiplex: 4,
  bounce: 4,
  rhythm: 2,
  oneHand: 2,
  passing: 3,
  movement: 4,
};
const MIN_OPTIONAL_SCORE = 1.5;

function describeSkills(newSkills: SharedSkill[]): string {
  if (newSkills.some(([skill]) => skill === SAME_MOVEMENT_SKILL)) {
    return 'The same movement in an easier pattern.';
  }
  const names = newSkills
    .filter(([, kind]) => kind !== 'sequence' && kind !== 'lowerThrow')
    .map(([skill, kind]) => (kind === 'throw' || skill.startsWith('[') ? `the ${skill}` : skill))
    .slice(0, 2);
  if (names.length > 0) {
    return `Teaches ${names.join(' and ')}.`;
  }
  if (newSkills.some(([, kind]) => kind === 'lowerThrow')) {
    return 'Builds up to the highest throw.';
  }
  return newSkills.length > 0
    ? 'Has some of the same throws in the same order.'
    : 'An easier pattern with similar throws.';
}

/** Returns the throws too low to need a step at the goal's prop count: 1 to 3 with five balls. */
function getAssumedSkills({ load }: Profile): string[] {
  const assumedCount = load > CASCADE_PROP_COUNT ? Math.floor(load) - 2 : 0;
  return Array.from({ length: assumedCount }, (_, index) => formatHeight(index + 1));
}

interface RelatedTrickRequest {
  /** The steps so far. None of them is returned again. */
  chosenProfiles: readonly Profile[];
  /** The steps whose skills need no further teaching. */
  teachingProfiles: readonly Profile[];
  /** Up to this many tricks are returned even if they teach nothing new. */
  minCount: number;
  maxCount: number;
}

export function findRelatedTricks(
  index: PracticeIndex,
  goal: Profile,
  { chosenProfiles, teachingProfiles, minCount, maxCount }: RelatedTrickRequest,
): RelatedTrick[] {
  const taughtSkills = new Set([
    ...getAssumedSkills(goal),
    ...teachingProfiles.flatMap(profile => [
      ...profile.skills.keys(),
      ...getMovementSkills(profile.movement),
    ]),
  ]);
  const candidates = new Set(
    getCandidates(index, goal).filter(({ profile }) => !chosenProfiles.includes(profile)),
  );
  const relatedTricks: RelatedTrick[] = [];
  while (relatedTricks.length < maxCount) {
    const isRequired = relatedTricks.length < minCount;
    let best: Candidate | undefined;
    let bestScore = isRequired ? -Infinity : MIN_OPTIONAL_SCORE;
    for (const candidate of candidates) {
      let gain = 0;
      for (const [skill, kind] of candidate.sharedSkills) {
        gain += taughtSkills.has(skill) ? 0 : NEW_SKILL_SCORES[kind];
      }
      const isAcceptable = gain > 0 || (isRequired && candidate.profile.movementKey === 'normal');
      if (isAcceptable && candidate.score + gain > bestScore) {
        best = candidate;
        bestScore = candidate.score + gain;
      }
    }
    if (!best) {
      break;
    }
    const newSkills = best.sharedSkills.filter(([skill]) => !taughtSkills.has(skill));
    newSkills.forEach(([skill]) => taughtSkills.add(skill));
    candidates.delete(best);
    relatedTricks.push({ profile: best.profile, reason: describeSkills(newSkills) });
  }
  return relatedTricks;
}
