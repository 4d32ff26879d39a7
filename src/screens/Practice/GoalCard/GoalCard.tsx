import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { colors } from '../../../constants/theme';
import { ProgressRing } from '../ProgressRing/ProgressRing';
import { styles } from './GoalCard.style';

interface GoalCardProps {
  name: string;
  doneCount: number;
  stepCount: number;
}

export function GoalCard({ name, doneCount, stepCount }: GoalCardProps): ReactElement {
  const isFinished = doneCount === stepCount;
  return (
    <Card style={[styles.card, isFinished && styles.finishedCard]}>
      <View style={styles.texts}>
        <AppText variant="section" color={isFinished ? colors.success : colors.accent}>
          {isFinished ? 'All steps done' : 'Your goal'}
        </AppText>
        <AppText variant="heading" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="detail" aria-live="polite">
          {isFinished ? 'You’re ready for the real thing.' : 'Tick a step when it feels easy.'}
        </AppText>
      </View>
      <ProgressRing doneCount={doneCount} stepCount={stepCount} />
    </Card>
  );
}
