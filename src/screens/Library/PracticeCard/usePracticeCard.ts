import { requireCatalogTrick } from '../../../data/catalogQueries';
import { usePracticeProgress } from '../../../hooks/usePracticeProgress';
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
  counts?: { doneCount: number; stepCount: number };
}

/** Describes the goal last practised, or the cascade before any. Returns undefined while loading. */
export function usePracticeCard(): PracticeCardModel | undefined {
  const isCatalogProfiled = useBackgroundProfiling();
  const recentProgress = usePracticeStore(selectRecentProgress);
  const lastGoal = useTrickStore(state => {
    const selectGoal = (trickId: string): IdentifiedTrick | undefined =>
      selectIdentifiedTrick(state, { trickId });
    const lastProgress = recentProgress.find(({ targetTrickId }) => selectGoal(targetTrickId));
    return lastProgress && selectGoal(lastProgress.targetTrickId);
  });
  const progress = usePracticeProgress(isCatalogProfiled ? lastGoal : undefined);
  if (lastGoal && !isCatalogProfiled) {
    return undefined;
  }
  if (!lastGoal || !progress || progress.steps.length === 0) {
    const detail = 'Learn to juggle three balls, beginning with one.';
    return { goal: FIRST_GOAL, label: 'Start here', detail };
  }
  const { steps, doneCount, nextStep } = progress;
  return {
    goal: lastGoal,
    label: nextStep ? 'Keep practising' : 'You’re ready',
    detail: nextStep ? `Next: ${nextStep.trick.name}` : 'Every step is done. Time to try it.',
    counts: { doneCount, stepCount: steps.length },
  };
}
