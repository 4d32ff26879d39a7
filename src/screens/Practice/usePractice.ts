import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { getFollowUpTricks } from '../../data/catalogQueries';
import type { PracticeStep } from '../../engine/practice/types';
import { useGoal, type GoalModel } from '../../hooks/useGoal';
import { getStepParams } from '../../navigation/getStepParams';
import type { RootScreenProps } from '../../navigation/routes';
import type { CatalogTrick } from '../../types/catalog';
import type { TrickReference } from '../../types/trick';

const MAX_FOLLOW_UP_COUNT = 4;

export interface PracticeModel extends Omit<GoalModel, 'recordGoal'> {
  /** Goals that build on this one. Empty while a step remains. */
  followUpTricks: CatalogTrick[];
  openStep: (step: PracticeStep) => void;
  openGoal: () => void;
  openFollowUp: (trick: CatalogTrick) => void;
  goBack: () => void;
}

export function usePractice(reference: TrickReference): PracticeModel {
  const navigation = useNavigation<RootScreenProps<'Practice'>['navigation']>();
  const { goal, progress, markStep, recordGoal } = useGoal(reference);

  const openStep = useCallback(
    (step: PracticeStep) => {
      recordGoal();
      navigation.navigate('Animation', getStepParams(reference, step));
    },
    [recordGoal, navigation, reference],
  );
  const openGoal = useCallback(
    () => navigation.navigate('Animation', reference),
    [navigation, reference],
  );

  const finishedGoalId = progress?.nextStep ? undefined : progress?.goalId;
  return {
    goal,
    progress,
    followUpTricks:
      finishedGoalId === undefined
        ? []
        : getFollowUpTricks(finishedGoalId).slice(0, MAX_FOLLOW_UP_COUNT),
    markStep,
    openStep,
    openGoal,
    openFollowUp: trick => navigation.push('Practice', { trickId: trick.id }),
    goBack: () => navigation.goBack(),
  };
}
