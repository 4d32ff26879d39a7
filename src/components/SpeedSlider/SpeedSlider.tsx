import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { colors } from '../../constants/theme';
import { clampNumber } from '../../engine/motion/scalar';
import { AppText } from '../ui/AppText/AppText';
import { styles } from './SpeedSlider.style';

const MIN_SPEED = 0.1;
const MAX_SPEED = 3;
const SPEED_STEP = 0.1;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SpeedSliderProps {
  label: string;
  speed: number;
  onChange: (speed: number) => void;
}

export function SpeedSlider({ label, speed, onChange }: SpeedSliderProps): ReactElement {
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
    <View style={styles.row}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={speedText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={adjustSpeed}
        style={styles.track}
      >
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
      <AppText variant="notation" maxFontSizeMultiplier={1.2} style={styles.value}>
        {speedText}
      </AppText>
    </View>
  );
}
