import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { colors, maxFontScales } from '../../../constants/theme';
import type { GoalProgress } from '../../../hooks/usePracticeProgress';
import { ProgressRing } from '../ProgressRing/ProgressRing';
import { styles } from './GoalCard.style';

interface GoalCardProps {
  name: string;
  progress: GoalProgress;
}

function getMessage({ doneCount, nextStep }: GoalProgress): string {
  if (!nextStep) {
    return 'You’re ready for the real thing.';
  }
  return doneCount === 0 ? 'Tick a step when it feels easy.' : `Up next: ${nextStep.trick.name}`;
}

export const GoalCard = memo(function GoalCardContent({
  name,
  progress,
}: GoalCardProps): ReactElement {
  const isFinished = !progress.nextStep;
  return (
    <Card style={[styles.card, isFinished && styles.finishedCard]}>
      <View style={styles.texts}>
        <AppText
          variant="section"
          color={isFinished ? colors.success : colors.accent}
          maxFontSizeMultiplier={maxFontScales.title}
        >
          {isFinished ? 'All steps done' : 'Your goal'}
        </AppText>
        <AppText variant="heading" maxFontSizeMultiplier={maxFontScales.title}>
          {name}
        </AppText>
        <AppText variant="detail" aria-live="polite">
          {getMessage(progress)}
        </AppText>
      </View>
      <ProgressRing doneCount={progress.doneCount} stepCount={progress.steps.length} />
    </Card>
  );
});
