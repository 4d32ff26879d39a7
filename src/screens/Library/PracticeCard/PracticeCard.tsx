import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { PatternPreview } from '../../../components/canvas/PatternPreview';
import { AppText } from '../../../components/ui/AppText/AppText';
import { PressableCard } from '../../../components/ui/Card/Card';
import { Entrance } from '../../../components/ui/Entrance/Entrance';
import { Icon } from '../../../components/ui/Icon/Icon';
import { ProgressBar } from '../../../components/ui/ProgressBar/ProgressBar';
import { colors, maxFontScales } from '../../../constants/theme';
import { useTrickAnalysis } from '../../../hooks/useTrickAnalysis';
import { styles } from './PracticeCard.style';
import { usePracticeCard, type PracticeCardModel } from './usePracticeCard';

const ARROW_SIZE = 15;

const GoalSummary = memo(function GoalSummaryContent({
  goal,
  label,
  detail,
  progress,
}: PracticeCardModel): ReactElement {
  const navigation = useNavigation();
  const analysis = useTrickAnalysis(goal);
  const footerText = progress
    ? `${progress.doneCount}/${progress.steps.length} done`
    : 'See the steps';
  return (
    <PressableCard
      aria-label={`${label}: ${goal.name}, ${detail}, ${footerText}`}
      onPress={() => navigation.navigate('Practice', { trickId: goal.id })}
      style={styles.card}
    >
      <View style={styles.texts}>
        <AppText
          variant="section"
          color={colors.accent}
          maxFontSizeMultiplier={maxFontScales.title}
        >
          {label}
        </AppText>
        <AppText variant="heading" numberOfLines={3} maxFontSizeMultiplier={maxFontScales.title}>
          {goal.name}
        </AppText>
        <AppText variant="detail" color={colors.textSecondary}>
          {detail}
        </AppText>
        <View style={styles.footer}>
          {progress && (
            <View aria-hidden style={styles.bar}>
              <ProgressBar
                label="Steps done"
                progress={progress.doneCount / progress.steps.length}
              />
            </View>
          )}
          <AppText variant="label" color={progress ? colors.text : colors.accent}>
            {footerText}
          </AppText>
          {!progress && <Icon icon={ArrowRight} size={ARROW_SIZE} color={colors.accent} />}
        </View>
      </View>
      <View aria-hidden style={styles.preview}>
        {analysis.isValid && (
          <PatternPreview timeline={analysis.timeline} bgColor={colors.background} />
        )}
        <View style={styles.previewFade} />
      </View>
    </PressableCard>
  );
});

export function PracticeCard(): ReactElement {
  const model = usePracticeCard();
  return model ? (
    <Entrance>
      <GoalSummary {...model} />
    </Entrance>
  ) : (
    <View style={styles.placeholder} />
  );
}
