import { formatHeight } from '../notation/formatThrow';
import type { Profile } from './createProfile';
import { getMovementSkills } from './getMovementSkills';
import { ONE_HAND, type SkillKind } from './getSkills';
import type { CatalogProfile, PracticeIndex } from './practiceIndex';

export type SharedSkill = [skill: string, kind: SkillKind | 'movement' | 'lowerThrow'];

/** An easier catalog trick that could be a step towards a goal. */
export interface Candidate {
  profile: CatalogProfile;
  sharedSkills: SharedSkill[];
  /** The part of the score that does not depend on which skills are already taught. */
  score: number;
}

export const SAME_MOVEMENT_SKILL = 'the same movement';

/** From this height a throw is best approached through the one two beats lower. */
const MIN_HIGH_THROW_HEIGHT = 7;
const MAX_CATALOG_LEVEL = 11;
const MAX_LEVEL_GAP = 4.5;
const IDEAL_LEVEL_GAP = 1;
/** Only a beginner's goal gets steps below this level. */
const FIRST_DRILLS_LEVEL = 2;
/** A goal without a skill of one of these kinds never gets a step that has one. */
const SPECIALIST_KINDS: SkillKind[] = ['multiplex', 'bounce', 'rhythm', 'passing'];
/** A goal with a skill of one of these kinds only gets steps that have one too. */
const DISCIPLINE_KINDS: SkillKind[] = ['bounce', 'passing', 'oneHand'];

/** Tricks in written paths are the ones that jugglers know and teach. */
const WELL_KNOWN_SCORE = 1.5;
const SHARED_SKILL_SCORE = 0.5;
const SAME_MOVEMENT_SCORE = 5;
const OTHER_MOVEMENT_PENALTY = 2;
const LEVEL_GAP_PENALTY = 0.8;
const EXTRA_BEAT_PENALTY = 0.5;
/** Penalties for a skill that the candidate has and the goal does not need. */
const UNNEEDED_SKILL_PENALTIES: Record<SkillKind, number> = {
  throw: 2.5,
  sequence: 0.3,
  multiplex: 1,
  bounce: 2,
  rhythm: 3,
  passing: 3,
  oneHand: 0,
};

function getLevelGap(profile: Profile, goal: Profile): number {
  return Math.min(goal.level, MAX_CATALOG_LEVEL) - profile.level;
}

function isWithinGoal(profile: Profile, goal: Profile): boolean {
  const { level, pattern, maxHeight, skills } = profile;
  const { balls, jugglers } = goal.pattern;
  const propsPerHand = Math.ceil(goal.load / 2);
  return (
    level < goal.level &&
    (level > FIRST_DRILLS_LEVEL || goal.level < FIRST_DRILLS_LEVEL + 1) &&
    getLevelGap(profile, goal) < MAX_LEVEL_GAP &&
    pattern.jugglers <= jugglers &&
    pattern.balls <= balls &&
    pattern.balls >= Math.min(balls - 1, 2) &&
    pattern.balls / pattern.jugglers <= Math.ceil(balls / jugglers) &&
    (!skills.has(ONE_HAND) || goal.skills.has(ONE_HAND) || pattern.balls <= propsPerHand) &&
    maxHeight <= Math.max(goal.maxHeight, 3) &&
    // A left-hand drill, such as `04`, would only repeat its right-hand one.
    !pattern.notation.startsWith('0')
  );
}

function getSuitability(index: PracticeIndex, profile: CatalogProfile, goal: Profile): number {
  const extraBeatCount = profile.pattern.period - Math.max(goal.pattern.period, 4);
  return (
    (index.wellKnownIds.has(profile.trick.id) ? WELL_KNOWN_SCORE : 0) -
    LEVEL_GAP_PENALTY * Math.abs(getLevelGap(profile, goal) - IDEAL_LEVEL_GAP) -
    EXTRA_BEAT_PENALTY * Math.max(0, extraBeatCount)
  );
}

function compareThrows(
  index: PracticeIndex,
  profile: CatalogProfile,
  goal: Profile,
  goalKinds: Set<SkillKind>,
): Candidate[] {
  const sharedSkills: SharedSkill[] = [];
  const lowerThrowSkill =
    goal.maxHeight >= MIN_HIGH_THROW_HEIGHT ? formatHeight(goal.maxHeight - 2) : undefined;
  let score = getSuitability(index, profile, goal);
  for (const [skill, kind] of profile.skills) {
    if (goal.skills.has(skill)) {
      sharedSkills.push([skill, kind]);
      score += SHARED_SKILL_SCORE;
    } else if (skill === lowerThrowSkill) {
      sharedSkills.push([skill, 'lowerThrow']);
    } else if (SPECIALIST_KINDS.includes(kind) && !goalKinds.has(kind)) {
      return [];
    } else {
      score -= UNNEEDED_SKILL_PENALTIES[kind];
    }
  }
  const discipline = DISCIPLINE_KINDS.find(kind => goalKinds.has(kind));
  const isSameDiscipline = !discipline || sharedSkills.some(([, kind]) => kind === discipline);
  return isSameDiscipline ? [{ profile, sharedSkills, score }] : [];
}

/** Drops a candidate whose movement asks for anything that the goal's does not. */
function compareMovement(index: PracticeIndex, candidate: Candidate, goal: Profile): Candidate[] {
  const { profile, sharedSkills, score } = candidate;
  if (profile.movementKey === 'normal') {
    return [candidate];
  }
  const goalSkills = getMovementSkills(goal.movement);
  const isSameMovement = profile.movementKey === goal.movementKey;
  // A variation is worth learning only for its movement, because the plain trick has its throws.
  const isVariation = !isSameMovement && index.plainSiteswaps.has(profile.trick.siteswap);
  if (isVariation && goalSkills.length === 0) {
    return [];
  }
  const skills = getMovementSkills(profile.movement);
  if ((isVariation && skills.length === 0) || skills.some(skill => !goalSkills.includes(skill))) {
    return [];
  }
  const movementSkills = isSameMovement ? [...skills, SAME_MOVEMENT_SKILL] : skills;
  // Coordinates with no skill only give a trick its usual shape, as in the box and the shower.
  const penalty = skills.length > 0 ? OTHER_MOVEMENT_PENALTY : 0;
  return [
    {
      profile,
      sharedSkills: [
        ...sharedSkills,
        ...movementSkills.map((skill): SharedSkill => [skill, 'movement']),
      ],
      score: score + (isSameMovement ? SAME_MOVEMENT_SCORE : -penalty),
    },
  ];
}

export function getCandidates(index: PracticeIndex, goal: Profile): Candidate[] {
  const goalKinds = new Set(goal.skills.values());
  return index.profiles
    .filter(profile => isWithinGoal(profile, goal))
    .flatMap(profile => compareThrows(index, profile, goal, goalKinds))
    .flatMap(candidate => compareMovement(index, candidate, goal));
}
