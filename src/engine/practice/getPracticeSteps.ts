import type { TrickContent, UnsavedTrick } from '../../types/trick';
import { analyzeSiteswap } from '../notation/analyzeSiteswap';
import { isFlight } from '../notation/throwKinds';
import type { Profile } from './createProfile';
import { findRelatedTricks } from './findRelatedTricks';
import { CASCADE_PROP_COUNT, getBaseDrills } from './getBaseDrills';
import { getSimplifiedDrills } from './getSimplifiedDrills';
import { getTrickKey } from './getTrickKey';
import type { CatalogProfile, PracticeIndex } from './practiceIndex';
import { resolveProfile } from './resolveProfile';
import type { Drill, PracticeStep } from './types';

const MIN_STEP_COUNT = 2;
/** From this level a goal gets one step more than the minimum. */
const INTERMEDIATE_LEVEL = 4;
const MAX_STEP_COUNT = 8;
const MAX_DRILL_COUNT = 4;
const MAX_RELATED_COUNT = 3;
/** Keeps a drill's name within the 60 characters of a trick name. */
const MAX_QUOTED_NAME_LENGTH = 40;
const PROP_COUNT_IN_NAME = /\b(balls?|props?|in one hand)\b/i;

interface ProfiledStep {
  profile: Profile;
  step: PracticeStep;
}

function createCatalogStep(profile: CatalogProfile, reason?: string): ProfiledStep {
  return { profile, step: { id: profile.trick.id, trick: profile.trick, reason } };
}

function createDrillStep(index: PracticeIndex, drill: Drill): ProfiledStep[] {
  const { pattern, movement, name, reason } = drill;
  const profile = resolveProfile(index, pattern, movement);
  if ('trick' in profile) {
    return [createCatalogStep(profile, reason)];
  }
  const { handPreset, customHands } = movement;
  const siteswap = pattern.notation;
  const trick: UnsavedTrick = {
    name,
    siteswap,
    description: reason,
    handPreset,
    customHands,
    source: 'generated',
  };
  const step = { id: `drill:${handPreset}:${siteswap}`, trick, reason };
  return drill.isCatalogOnly ? [] : [{ profile, step }];
}

function removeDuplicateSteps(steps: ProfiledStep[]): ProfiledStep[] {
  const keys = steps.map(({ profile }) => getTrickKey(profile.pattern, profile.movement));
  return steps.filter((_, stepIndex) => keys.indexOf(keys[stepIndex]) === stepIndex);
}

/** A name that states a prop count would contradict the drill: "3 balls of Five-ball bounce". */
function getQuotedName({ pattern }: Profile, goalName: string): string {
  const name = PROP_COUNT_IN_NAME.test(goalName) ? pattern.notation : goalName;
  return name.length <= MAX_QUOTED_NAME_LENGTH ? name : 'the trick';
}

function deriveSteps(index: PracticeIndex, goal: Profile, goalName: string): ProfiledStep[] {
  const getEasierSteps = (drills: Drill[]): ProfiledStep[] =>
    drills
      .flatMap(drill => createDrillStep(index, drill))
      .filter(({ profile }) => profile.level < goal.level);

  const baseSteps = getBaseDrills(goal).flatMap(drills => getEasierSteps(drills).slice(0, 1));
  const drillSteps = getEasierSteps(getSimplifiedDrills(goal, getQuotedName(goal, goalName)));
  const steps = removeDuplicateSteps([...baseSteps, ...drillSteps]).slice(
    0,
    baseSteps.length + MAX_DRILL_COUNT,
  );
  const relatedSteps = findRelatedTricks(index, goal, {
    chosenProfiles: steps.map(({ profile }) => profile),
    // A drill with gaps does not teach a throw at the goal's pace, so a full pattern is still needed.
    teachingProfiles: steps
      .filter(({ step }) => step.trick.source === 'bundled')
      .map(({ profile }) => profile)
      .filter(({ pattern }) => pattern.balls >= Math.min(goal.pattern.balls, CASCADE_PROP_COUNT)),
    minCount:
      (goal.level < INTERMEDIATE_LEVEL ? MIN_STEP_COUNT : MIN_STEP_COUNT + 1) - steps.length,
    maxCount: Math.min(MAX_RELATED_COUNT, MAX_STEP_COUNT - steps.length),
  }).map(({ profile, reason }) => createCatalogStep(profile, reason));
  return removeDuplicateSteps([...steps, ...relatedSteps]).sort(
    (left, right) => left.profile.level - right.profile.level,
  );
}

/**
 * Returns the tricks to learn before `goal`, easiest first, or undefined when its siteswap is
 * invalid. A goal with the throws and movement of a catalog trick gets that trick's steps.
 */
export function getPracticeSteps(
  index: PracticeIndex,
  goal: TrickContent,
): PracticeStep[] | undefined {
  const analysis = analyzeSiteswap(goal.siteswap);
  if (!analysis.isValid) {
    return undefined;
  }
  if (!analysis.pattern.beats.some(beat => beat.some(isFlight))) {
    return [];
  }
  const profile = resolveProfile(index, analysis.pattern, goal);
  const catalogTrick = 'trick' in profile ? profile.trick : undefined;
  const writtenSteps = catalogTrick && index.writtenStepsById.get(catalogTrick.id);
  const steps =
    writtenSteps?.map(step => createCatalogStep(step)) ??
    deriveSteps(index, profile, (catalogTrick ?? goal).name);
  return steps.map(({ step }) => step);
}
