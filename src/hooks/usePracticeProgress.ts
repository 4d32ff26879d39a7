import { useDeferredValue, useMemo } from 'react';
import { getTrickSteps } from '../data/getTrickSteps';
import type { PracticeStep } from '../engine/practice/types';
import { selectGoalId } from '../store/goalIds';
import { selectDoneStepIds, usePracticeStore } from '../store/practiceStore';
import type { Trick } from '../store/trickLookup';

export interface GoalProgress {
  /** The id under which the progress is stored. Absent until an unsaved goal is practised. */
  goalId?: string;
  steps: PracticeStep[];
  /** May include ids that are no longer steps, because the goal or the catalog has changed. */
  doneStepIds: readonly string[];
  doneCount: number;
  /** The first step that is not done. */
  nextStep?: PracticeStep;
}

/**
 * Returns undefined when `goal` is undefined or its siteswap is invalid. A tick is rendered in the
 * background.
 */
export function usePracticeProgress(goal: Trick | undefined): GoalProgress | undefined {
  const steps = useMemo(() => goal && getTrickSteps(goal), [goal]);
  const practiceState = useDeferredValue(usePracticeStore());
  const goalId = goal && selectGoalId(practiceState, goal);
  const doneStepIds = selectDoneStepIds(practiceState, goalId);
  return useMemo(() => {
    if (!steps) {
      return undefined;
    }
    const remainingSteps = steps.filter(step => !doneStepIds.includes(step.id));
    const doneCount = steps.length - remainingSteps.length;
    return { goalId, steps, doneStepIds, doneCount, nextStep: remainingSteps[0] };
  }, [goalId, steps, doneStepIds]);
}
