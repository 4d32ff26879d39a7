import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { Entrance } from '../../../components/ui/Entrance/Entrance';
import { colors } from '../../../constants/theme';
import type { PracticeStep } from '../../../engine/practice/types';
import type { GoalProgress } from '../../../hooks/usePracticeProgress';
import { blockSecondTap } from '../../../store/doubleTapStore';
import type { Trick } from '../../../store/trickLookup';
import { StepCard } from '../StepCard/StepCard';
import { GoalMarker, StepMarker, type StepStatus } from '../StepMarker/StepMarker';
import { styles } from './Checklist.style';

interface AdviceProps {
  trick: Trick;
  reason?: string;
  children?: ReactNode;
}

function Advice({ trick, reason, children }: AdviceProps): ReactElement {
  return (
    <View style={styles.advice}>
      {reason !== undefined && <AppText variant="detail">{reason}</AppText>}
      {trick.source === 'bundled' && (
        <AppText variant="detail" color={colors.textSecondary}>
          {trick.tip}
        </AppText>
      )}
      {children}
    </View>
  );
}

interface StepHandlers {
  onMarkStep: (step: PracticeStep, isDone: boolean) => void;
  onOpenStep: (step: PracticeStep) => void;
  onNextStepLayout: (event: LayoutChangeEvent) => void;
}

interface StepRowProps extends StepHandlers {
  step: PracticeStep;
  stepNumber: number;
  status: StepStatus;
}

const StepRow = memo(function StepRowContent(props: StepRowProps): ReactElement {
  const { step, stepNumber, status, onMarkStep, onOpenStep, onNextStepLayout } = props;
  const isNext = status === 'next';
  const openStep = (): void => onOpenStep(step);
  const toggleStep = (): void => onMarkStep(step, status !== 'done');

  // The card collapses, which moves the following step under the finger.
  function completeStep(): void {
    blockSecondTap();
    onMarkStep(step, true);
  }
  return (
    <View onLayout={isNext ? onNextStepLayout : undefined}>
      <Entrance index={stepNumber - 1} style={styles.row}>
        <StepMarker
          stepNumber={stepNumber}
          stepName={step.trick.name}
          status={status}
          onPress={toggleStep}
        />
        <StepCard trick={step.trick} badge={isNext ? 'Next' : undefined} onPress={openStep}>
          {isNext && (
            <Advice trick={step.trick} reason={step.reason}>
              <View style={styles.actions}>
                <Button
                  isCompact
                  icon={Play}
                  label="Watch"
                  onPress={openStep}
                  style={styles.action}
                />
                <Button
                  isCompact
                  variant="secondary"
                  icon={Check}
                  label="Done"
                  aria-label="Mark as done"
                  onPress={completeStep}
                  style={styles.action}
                />
              </View>
            </Advice>
          )}
        </StepCard>
      </Entrance>
    </View>
  );
});

function getStatus(step: PracticeStep, { doneStepIds, nextStep }: GoalProgress): StepStatus {
  if (doneStepIds.includes(step.id)) {
    return 'done';
  }
  return step === nextStep ? 'next' : 'later';
}

interface ChecklistProps extends StepHandlers {
  goal: Trick;
  progress: GoalProgress;
  onOpenGoal: () => void;
}

/** The steps in order, ending with the goal itself. The rows are direct children of the parent. */
export const Checklist = memo(function ChecklistContent({
  goal,
  progress,
  onOpenGoal,
  ...stepHandlers
}: ChecklistProps): ReactElement {
  const { steps, nextStep } = progress;
  return (
    <>
      {steps.map((step, index) => (
        <StepRow
          key={step.id}
          step={step}
          stepNumber={index + 1}
          status={getStatus(step, progress)}
          {...stepHandlers}
        />
      ))}
      <Entrance index={steps.length} style={styles.row}>
        <GoalMarker isReached={!nextStep} />
        <StepCard trick={goal} badge={nextStep ? undefined : 'Ready'} onPress={onOpenGoal}>
          {!nextStep && goal.source === 'bundled' && <Advice trick={goal} />}
        </StepCard>
      </Entrance>
    </>
  );
});
