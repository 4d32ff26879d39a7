import { useDeferredValue } from 'react';
import { requireCatalogTrick } from '../../../data/catalogQueries';
import { usePracticeProgress, type GoalProgress } from '../../../hooks/usePracticeProgress';
import { selectRecentProgress, usePracticeStore } from '../../../store/practiceStore';
import { selectIdentifiedTrick, type IdentifiedTrick } from '../../../store/trickLookup';
import { useTrickStore } from '../../../store/trickStore';
import { useBackgroundProfiling } from './useBackgroundProfiling';

const FIRST_GOAL = requireCatalogTrick('cascade');

export interface PracticeCardModel {
  goal: IdentifiedTrick;
  label: string;
  detail: string;
  /** Absent before any practice. */
  progress?: GoalProgress;
}

/** Skips progress whose goal the catalog lacks. */
function useLastGoal(): IdentifiedTrick | undefined {
  const recentProgress = usePracticeStore(selectRecentProgress);
  return useTrickStore(state => {
    const selectGoal = (trickId: string): IdentifiedTrick | undefined =>
      selectIdentifiedTrick(state, { trickId });
    const lastProgress = recentProgress.find(({ targetTrickId }) => selectGoal(targetTrickId));
    return lastProgress && selectGoal(lastProgress.targetTrickId);
  });
}

/** Describes the goal last practised, or the cascade before any. Returns undefined while loading. */
export function usePracticeCard(): PracticeCardModel | undefined {
  const isCatalogProfiled = useBackgroundProfiling();
  // A tick on a later screen must not wait for the animation of another goal.
  const lastGoal = useDeferredValue(useLastGoal());
  const progress = usePracticeProgress(isCatalogProfiled ? lastGoal : undefined);
  if (lastGoal && !isCatalogProfiled) {
    return undefined;
  }
  if (!lastGoal || !progress || progress.steps.length === 0) {
    const detail = 'Learn to juggle three balls, beginning with one.';
    return { goal: FIRST_GOAL, label: 'Start here', detail };
  }
  const { nextStep } = progress;
  return {
    goal: lastGoal,
    label: nextStep ? 'Keep practising' : 'You’re ready',
    detail: nextStep ? `Next: ${nextStep.trick.name}` : 'Every step is done. Time to try it.',
    progress,
  };
}
