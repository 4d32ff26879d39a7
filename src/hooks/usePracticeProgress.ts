import { useMemo } from 'react';
import { getTrickSteps } from '../data/getTrickSteps';
import type { PracticeStep } from '../engine/practice/types';
import { selectDoneStepIds, usePracticeStore } from '../store/practiceStore';
import type { Trick } from '../store/trickLookup';

export interface GoalProgress {
  steps: PracticeStep[];
  /** May include ids that are no longer steps, because the goal or the catalog has changed. */
  doneStepIds: readonly string[];
  doneCount: number;
  /** The first step that is not done. */
  nextStep?: PracticeStep;
}

/** Returns undefined when `goal` is undefined or its siteswap is invalid. */
export function usePracticeProgress(goal: Trick | undefined): GoalProgress | undefined {
  const steps = useMemo(() => goal && getTrickSteps(goal), [goal]);
  const goalId = goal && 'id' in goal ? goal.id : undefined;
  const doneStepIds = usePracticeStore(state => selectDoneStepIds(state, goalId));
  if (!steps) {
    return undefined;
  }
  const remainingSteps = steps.filter(step => !doneStepIds.includes(step.id));
  return {
    steps,
    doneStepIds,
    doneCount: steps.length - remainingSteps.length,
    nextStep: remainingSteps[0],
  };
}
