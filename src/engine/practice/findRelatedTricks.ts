// A greedy set cover: each round takes the easier catalog trick that teaches most of the goal's
// remaining skills and asks for the fewest that the goal does not need.
import type { Profile } from './createProfile';
import type { SkillKind } from './getSkills';
import type { CatalogProfile, PracticeIndex } from './practiceIndex';

export interface RelatedTrick {
  profile: CatalogProfile;
  reason: string;
}

interface Candidate {
  profile: CatalogProfile;
  sharedSkills: [skill: string, kind: SkillKind][];
  /** The part of the score that does not depend on which skills are already taught. */
  baseScore: number;
}

const SAME_MOVEMENT_SKILL = 'the same movement';
const NEW_SKILL_SCORES: Record<SkillKind, number> = {
  throw: 4,
  sequence: 1,
  multiplex: 4,
  bounce: 4,
  rhythm: 2,
  oneHand: 2,
  passing: 3,
  movement: 4,
};
const SHARED_SKILL_SCORE = 0.5;
const FOREIGN_SKILL_PENALTIES: Record<SkillKind, number> = {
  throw: 2.5,
  sequence: 0.3,
  multiplex: 1,
  bounce: 2,
  rhythm: 3,
  oneHand: 0,
  passing: 3,
  movement: 6,
};
const SAME_MOVEMENT_SCORE = 5;
const OTHER_MOVEMENT_PENALTY = 2;
/** Tricks in written paths are the ones that jugglers know and teach. */
const WELL_KNOWN_SCORE = 1.5;
const IDEAL_LEVEL_GAP = 1;
const LEVEL_GAP_PENALTY = 0.8;
const MAX_LEVEL_GAP = 4.5;
const MAX_CATALOG_LEVEL = 11;
/** Only a beginner's goal gets steps below this level. */
const FIRST_DRILLS_LEVEL = 2;
const MIN_OPTIONAL_SCORE = 1.5;
const EXTRA_BEAT_PENALTY = 0.5;
/** A goal without a skill of one of these kinds never gets a step that has one. */
const SPECIALIST_KINDS: SkillKind[] = ['multiplex', 'bounce', 'rhythm', 'passing', 'movement'];
/** A goal with a skill of one of these kinds only gets steps that have one too. */
const DISCIPLINE_KINDS: SkillKind[] = ['bounce', 'passing', 'oneHand'];

function isWithinGoal({ level, pattern, maxHeight }: Profile, goal: Profile): boolean {
  const { balls, jugglers } = goal.pattern;
  const isLeftHandDrill = pattern.notation.startsWith('0');
  return (
    level < goal.level &&
    level > Math.min(goal.level, MAX_CATALOG_LEVEL) - MAX_LEVEL_GAP &&
    level > Math.min(goal.level - 1, FIRST_DRILLS_LEVEL) &&
    !isLeftHandDrill &&
    pattern.jugglers <= jugglers &&
    pattern.balls <= balls &&
    pattern.balls >= Math.min(balls - 1, 2) &&
    pattern.balls / pattern.jugglers <= Math.ceil(balls / jugglers) &&
    maxHeight <= Math.max(goal.maxHeight, 3)
  );
}

/** Returns the part of the score that depends on neither trick's skills. */
function getSuitability(index: PracticeIndex, profile: CatalogProfile, goal: Profile): number {
  const levelGap = Math.min(goal.level, MAX_CATALOG_LEVEL) - profile.level;
  const extraBeatCount = profile.pattern.period - Math.max(goal.pattern.period, 4);
  return (
    (index.wellKnownIds.has(profile.trick.id) ? WELL_KNOWN_SCORE : 0) -
    LEVEL_GAP_PENALTY * Math.abs(levelGap - IDEAL_LEVEL_GAP) -
    EXTRA_BEAT_PENALTY * Math.max(0, extraBeatCount)
  );
}

function getCandidates(index: PracticeIndex, goal: Profile): Candidate[] {
  const goalKinds = new Set(goal.skills.values());
  const excludedKinds = SPECIALIST_KINDS.filter(kind => !goalKinds.has(kind));
  const discipline = DISCIPLINE_KINDS.find(kind => goalKinds.has(kind));

  function createCandidate(profile: CatalogProfile): Candidate[] {
    const sharedSkills: Candidate['sharedSkills'] = [];
    let baseScore = getSuitability(index, profile, goal);
    for (const [skill, kind] of profile.skills) {
      if (goal.skills.has(skill)) {
        sharedSkills.push([skill, kind]);
        baseScore += SHARED_SKILL_SCORE;
      } else if (excludedKinds.includes(kind)) {
        return [];
      } else {
        baseScore -= FOREIGN_SKILL_PENALTIES[kind];
      }
    }
    if (discipline && !sharedSkills.some(([, kind]) => kind === discipline)) {
      return [];
    }
    if (profile.movementKey === 'normal') {
      return [{ profile, sharedSkills, baseScore }];
    }
    if (profile.movementKey === goal.movementKey) {
      sharedSkills.push([SAME_MOVEMENT_SKILL, 'movement']);
      return [{ profile, sharedSkills, baseScore: baseScore + SAME_MOVEMENT_SCORE }];
    }
    // A variation is worth learning only for its movement, because the plain trick has its throws.
    const isNeedlessVariation =
      index.plainSiteswaps.has(profile.trick.siteswap) &&
      !sharedSkills.some(([, kind]) => kind === 'movement');
    return isNeedlessVariation
      ? []
      : [{ profile, sharedSkills, baseScore: baseScore - OTHER_MOVEMENT_PENALTY }];
  }

  return index.profiles.filter(profile => isWithinGoal(profile, goal)).flatMap(createCandidate);
}

function describeSkills(newSkills: Candidate['sharedSkills']): string {
  if (newSkills.some(([skill]) => skill === SAME_MOVEMENT_SKILL)) {
    return 'The same movement in an easier pattern.';
  }
  const names = newSkills
    .filter(([, kind]) => kind !== 'sequence')
    .map(([skill]) => (/^[\d[]/.test(skill) ? `the ${skill}` : skill))
    .slice(0, 2);
  if (names.length > 0) {
    return `Teaches ${names.join(' and ')}.`;
  }
  return newSkills.length > 0
    ? 'Has some of the same throws in the same order.'
    : 'An easier pattern with similar throws.';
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
  const taughtSkills = new Set(teachingProfiles.flatMap(profile => [...profile.skills.keys()]));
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
      if (isAcceptable && candidate.baseScore + gain > bestScore) {
        best = candidate;
        bestScore = candidate.baseScore + gain;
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
