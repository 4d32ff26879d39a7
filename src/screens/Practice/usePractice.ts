import { useNavigation } from '@react-navigation/native';
import { getFollowUpTricks } from '../../data/catalogQueries';
import type { PracticeStep } from '../../engine/practice/types';
import { usePracticeProgress, type GoalProgress } from '../../hooks/usePracticeProgress';
import { useServices } from '../../hooks/useServices';
import { useTrick } from '../../hooks/useTrick';
import type { RootScreenProps } from '../../navigation/routes';
import { recordPractice, setStepDone } from '../../store/practiceStore';
import { ensureTrickId } from '../../store/trickActions';
import type { Trick } from '../../store/trickLookup';
import type { CatalogTrick } from '../../types/catalog';
import type { TrickReference } from '../../types/trick';

const MAX_FOLLOW_UP_COUNT = 4;

export interface PracticeModel {
  /** Undefined when the trick was deleted. */
  goal?: Trick;
  /** Undefined when the trick was deleted or is invalid. */
  progress?: GoalProgress;
  /** Goals that build on this one. Empty while a step remains. */
  followUpTricks: CatalogTrick[];
  toggleStep: (step: PracticeStep) => void;
  openStep: (step: PracticeStep) => void;
  openGoal: () => void;
  openFollowUp: (trick: CatalogTrick) => void;
  goBack: () => void;
}

export function usePractice(reference: TrickReference): PracticeModel {
  const navigation = useNavigation<RootScreenProps<'Practice'>['navigation']>();
  const { haptics } = useServices();
  const goal = useTrick(reference);
  const progress = usePracticeProgress(goal);

  function toggleStep(step: PracticeStep): void {
    const goalId = ensureTrickId(reference);
    if (goalId !== undefined) {
      setStepDone(goalId, step.id, !progress?.doneStepIds.includes(step.id));
      haptics.playEvent('tick');
    }
  }

  function openStep({ trick }: PracticeStep): void {
    const goalId = ensureTrickId(reference);
    if (goalId !== undefined) {
      recordPractice(goalId);
    }
    navigation.navigate(
      'Animation',
      trick.source === 'bundled' ? { trickId: trick.id } : { unsavedTrick: trick },
    );
  }

  const hasFollowUps = goal?.source === 'bundled' && !progress?.nextStep;
  return {
    goal,
    progress,
    followUpTricks: hasFollowUps ? getFollowUpTricks(goal.id).slice(0, MAX_FOLLOW_UP_COUNT) : [],
    toggleStep,
    openStep,
    openGoal: () => navigation.navigate('Animation', reference),
    openFollowUp: trick => navigation.push('Practice', { trickId: trick.id }),
    goBack: () => navigation.goBack(),
  };
}
