import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { colors, maxFontScales } from '../../constants/theme';
import { clampNumber } from '../../engine/math/scalar';
import { AppText } from '../ui/AppText/AppText';
import { styles } from './SpeedSlider.style';

const MIN_SPEED = 0.1;
const MAX_SPEED = 3;
const SPEED_STEP = 0.1;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SpeedSliderProps {
  label: string;
  /** The text above the track. It defaults to `label`. */
  caption?: string;
  speed: number;
  onChange: (speed: number) => void;
}

export function SpeedSlider({
  label,
  caption = label,
  speed,
  onChange,
}: SpeedSliderProps): ReactElement {
  const speedText = `${speed.toFixed(1)}×`;

  // The native sliders report single-precision values, such as 0.30000001.
  function changeSpeed(value: number): void {
    onChange(Number(clampNumber(value, MIN_SPEED, MAX_SPEED).toFixed(1)));
  }

  function adjustSpeed({ nativeEvent }: AccessibilityActionEvent): void {
    changeSpeed(speed + (nativeEvent.actionName === 'increment' ? SPEED_STEP : -SPEED_STEP));
  }

  // The native slider ignores `aria-*` props, so screen readers use the view around it.
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={speedText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjustSpeed}
    >
      <View style={styles.caption}>
        <AppText
          variant="detail"
          color={colors.textSecondary}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {caption}
        </AppText>
        <AppText
          variant="notation"
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.value}
        >
          {speedText}
        </AppText>
      </View>
      <View aria-hidden>
        <Slider
          testID="speed-slider"
          minimumValue={MIN_SPEED}
          maximumValue={MAX_SPEED}
          step={SPEED_STEP}
          value={speed}
          tapToSeek
          thumbSize={22}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.borderStrong}
          thumbTintColor={colors.text}
          onValueChange={changeSpeed}
          style={styles.slider}
        />
      </View>
    </View>
  );
}
