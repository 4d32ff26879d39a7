import { useCallback } from 'react';
import type { PracticeStep } from '../engine/practice/types';
import { ensureGoalId } from '../store/goalIds';
import { recordPractice, setStepDone } from '../store/practiceStore';
import type { Trick } from '../store/trickLookup';
import type { TrickReference } from '../types/trick';
import { usePracticeProgress, type GoalProgress } from './usePracticeProgress';
import { useServices } from './useServices';
import { useTrick } from './useTrick';

export interface GoalModel {
  /** Undefined when the trick was deleted. */
  goal?: Trick;
  /** Undefined when the trick was deleted or is invalid. */
  progress?: GoalProgress;
  markStep: (step: PracticeStep, isDone: boolean) => void;
  /** Makes this the goal last practised. */
  recordGoal: () => void;
}

export function useGoal(reference: TrickReference): GoalModel {
  const { haptics } = useServices();
  const goal = useTrick(reference);
  const progress = usePracticeProgress(goal);

  const markStep = useCallback(
    (step: PracticeStep, isDone: boolean) => {
      const goalId = goal && ensureGoalId(goal, reference);
      if (goalId !== undefined) {
        setStepDone(goalId, step.id, isDone);
        haptics.playEvent('tick');
      }
    },
    [goal, reference, haptics],
  );

  const recordGoal = useCallback(() => {
    const goalId = goal && ensureGoalId(goal, reference);
    if (goalId !== undefined) {
      recordPractice(goalId);
    }
  }, [goal, reference]);

  return { goal, progress, markStep, recordGoal };
}
