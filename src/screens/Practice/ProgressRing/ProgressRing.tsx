import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../../components/ui/AppText/AppText';
import { colors } from '../../../constants/theme';
import { RING_SIZE, styles } from './ProgressRing.style';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE_WIDTH = 7;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

interface ProgressRingProps {
  doneCount: number;
  stepCount: number;
}

export function ProgressRing({ doneCount, stepCount }: ProgressRingProps): ReactElement {
  const fraction = useSharedValue(0);
  useEffect(() => {
    fraction.set(withTiming(doneCount / stepCount, { duration: 450 }));
  }, [doneCount, stepCount, fraction]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Steps done"
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={doneCount}
      aria-valuetext={`${doneCount} of ${stepCount}`}
      style={styles.ring}
    >
      <Svg width={RING_SIZE} height={RING_SIZE} style={styles.arcs}>
        <Circle {...CIRCLE} stroke={colors.track} />
        {/* A round cap can draw an arc of no length as a dot. */}
        {doneCount > 0 && (
          <AnimatedCircle
            {...CIRCLE}
            stroke={colors.success}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
          />
        )}
      </Svg>
      <AppText variant="heading" maxFontSizeMultiplier={1} style={styles.count}>
        {`${doneCount}/${stepCount}`}
      </AppText>
    </View>
  );
}
