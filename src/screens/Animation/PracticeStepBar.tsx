import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText/AppText';
import { SpringPressable } from '../../components/ui/SpringPressable/SpringPressable';
import { colors, maxFontScales } from '../../constants/theme';
import { useGoal } from '../../hooks/useGoal';
import { getStepParams } from '../../navigation/getStepParams';
import type { RootScreenProps } from '../../navigation/routes';
import { blockSecondTap } from '../../store/doubleTapStore';
import type { StepReference } from '../../types/practice';
import { styles } from './PracticeStepBar.style';

const ICON_SIZE = 16;

function getButtonLabel(isDone: boolean, hasFollowingStep: boolean): string {
  if (hasFollowingStep) {
    return isDone ? 'Next step' : 'Done, next';
  }
  return isDone ? 'All steps' : 'Done';
}

/**
 * Shows which step of a goal the Animation screen is playing. Its button ticks the step and plays
 * the following one, or returns to the checklist after the last.
 */
export function PracticeStepBar({ goal: goalReference, stepId }: StepReference): ReactNode {
  const navigation = useNavigation<RootScreenProps<'Animation'>['navigation']>();
  const { goal, progress, markStep } = useGoal(goalReference);
  const stepIndex = progress?.steps.findIndex(step => step.id === stepId) ?? -1;
  if (!goal || !progress || stepIndex === -1) {
    return null;
  }
  const { steps, doneStepIds } = progress;
  const followingStep = steps.at(stepIndex + 1);
  const isDone = doneStepIds.includes(stepId);
  const Icon = isDone ? ArrowRight : Check;

  function completeStep(): void {
    blockSecondTap();
    markStep(steps[stepIndex], true);
    if (followingStep) {
      navigation.replace('Animation', getStepParams(goalReference, followingStep));
    } else {
      navigation.popTo('Practice', goalReference);
    }
  }

  return (
    <View style={styles.bar}>
      <View accessible style={styles.texts}>
        <AppText
          variant="section"
          color={colors.accent}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {`Step ${stepIndex + 1} of ${steps.length}`}
        </AppText>
        <AppText
          variant="detail"
          color={colors.textSecondary}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {`Goal: ${goal.name}`}
        </AppText>
      </View>
      <SpringPressable onPress={completeStep} style={styles.button}>
        <Icon size={ICON_SIZE} strokeWidth={3} color={colors.onAccent} />
        <AppText
          variant="label"
          color={colors.onAccent}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {getButtonLabel(isDone, followingStep !== undefined)}
        </AppText>
      </SpringPressable>
    </View>
  );
}
