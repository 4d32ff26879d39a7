import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { Entrance } from '../../../components/ui/Entrance/Entrance';
import { colors } from '../../../constants/theme';
import type { PracticeStep } from '../../../engine/practice/types';
import type { GoalProgress } from '../../../hooks/usePracticeProgress';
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

function getStatus(step: PracticeStep, { doneStepIds, nextStep }: GoalProgress): StepStatus {
  if (doneStepIds.includes(step.id)) {
    return 'done';
  }
  return step === nextStep ? 'next' : 'later';
}

interface ChecklistProps {
  goal: Trick;
  progress: GoalProgress;
  onToggleStep: (step: PracticeStep) => void;
  onOpenStep: (step: PracticeStep) => void;
  onOpenGoal: () => void;
}

/** The steps in order, ending with the goal itself. */
export function Checklist({
  goal,
  progress,
  onToggleStep,
  onOpenStep,
  onOpenGoal,
}: ChecklistProps): ReactElement {
  const { steps, nextStep } = progress;
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <Entrance key={step.id} index={index} style={styles.row}>
          <StepMarker
            stepNumber={index + 1}
            stepName={step.trick.name}
            status={getStatus(step, progress)}
            onPress={() => onToggleStep(step)}
          />
          <StepCard
            trick={step.trick}
            badge={step === nextStep ? 'Next' : undefined}
            onPress={() => onOpenStep(step)}
          >
            {step === nextStep && (
              <Advice trick={step.trick} reason={step.reason}>
                <Button
                  isCompact
                  variant="secondary"
                  icon={Check}
                  label="Mark as done"
                  onPress={() => onToggleStep(step)}
                />
              </Advice>
            )}
          </StepCard>
        </Entrance>
      ))}
      <Entrance index={steps.length} style={styles.row}>
        <GoalMarker isReached={!nextStep} />
        <StepCard trick={goal} badge={nextStep ? undefined : 'Ready'} onPress={onOpenGoal}>
          {!nextStep && goal.source === 'bundled' && <Advice trick={goal} />}
        </StepCard>
      </Entrance>
    </View>
  );
}
