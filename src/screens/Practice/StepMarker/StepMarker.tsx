import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { SpringPressable } from '../../../components/ui/SpringPressable/SpringPressable';
import { colors, maxFontScales } from '../../../constants/theme';
import { styles } from './StepMarker.style';

const ICON_SIZE = 16;

export type StepStatus = 'done' | 'next' | 'later';

interface StepMarkerProps {
  stepNumber: number;
  stepName: string;
  status: StepStatus;
  onPress: () => void;
}

/** The step's checkbox, above a line to the next marker. */
export function StepMarker({
  stepNumber,
  stepName,
  status,
  onPress,
}: StepMarkerProps): ReactElement {
  const isDone = status === 'done';
  return (
    <View style={styles.column}>
      <View style={[styles.connector, isDone && styles.doneConnector]} />
      <SpringPressable
        role="checkbox"
        aria-checked={isDone}
        aria-label={`Step ${stepNumber}: ${stepName}`}
        pressedScale={0.85}
        onPress={onPress}
        style={styles.target}
      >
        <View style={[styles.circle, styles[status]]}>
          {isDone ? (
            <Check size={ICON_SIZE} strokeWidth={3} color={colors.onAccent} />
          ) : (
            <AppText
              variant="label"
              maxFontSizeMultiplier={maxFontScales.compact}
              color={status === 'next' ? colors.accent : colors.textSecondary}
            >
              {stepNumber}
            </AppText>
          )}
        </View>
      </SpringPressable>
    </View>
  );
}

export function GoalMarker({ isReached }: { isReached: boolean }): ReactElement {
  return (
    <View aria-hidden style={styles.column}>
      <View style={styles.target}>
        <View style={[styles.circle, isReached ? styles.reachedGoal : styles.goal]}>
          <Flag size={ICON_SIZE} color={isReached ? colors.onAccent : colors.text} />
        </View>
      </View>
    </View>
  );
}
