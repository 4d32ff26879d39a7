import type { TrickReference } from '../types/trick';
import { usePracticeStore, type PracticeState } from './practiceStore';
import { ensureTrickId } from './trickActions/saveTricks';
import { findCatalogOriginal, type Trick } from './trickLookup';

function getOwnId(goal: Trick): string | undefined {
  return 'id' in goal ? goal.id : undefined;
}

/** A copy of a catalog trick shares that trick's progress, unless it already has its own. */
function selectOriginalId({ progressByTrickId }: PracticeState, goal: Trick): string | undefined {
  const ownId = getOwnId(goal);
  if (ownId !== undefined && progressByTrickId.has(ownId)) {
    return undefined;
  }
  return findCatalogOriginal(goal)?.id;
}

/** Returns the id under which the progress of `goal` is stored, if it has one. */
export function selectGoalId(state: PracticeState, goal: Trick): string | undefined {
  return selectOriginalId(state, goal) ?? getOwnId(goal);
}

/** Like `selectGoalId`, but stores an unsaved `goal` that has no id. `reference` denotes `goal`. */
export function ensureGoalId(goal: Trick, reference: TrickReference): string | undefined {
  return selectOriginalId(usePracticeStore.getState(), goal) ?? ensureTrickId(reference);
}
