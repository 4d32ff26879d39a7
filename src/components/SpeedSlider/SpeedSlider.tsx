import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '../../constants/theme';
import { AppText } from '../ui/AppText/AppText';
import { styles } from './SpeedSlider.style';

const MIN_SPEED = 0.1;
const MAX_SPEED = 3;
const SPEED_STEP = 0.1;

interface SpeedSliderProps {
  label: string;
  speed: number;
  onChange: (speed: number) => void;
}

export function SpeedSlider({ label, speed, onChange }: SpeedSliderProps): ReactElement {
  const speedText = `${speed.toFixed(1)}×`;
  return (
    <View style={styles.row}>
      <Slider
        aria-label={label}
        aria-valuetext={speedText}
        minimumValue={MIN_SPEED}
        maximumValue={MAX_SPEED}
        step={SPEED_STEP}
        value={speed}
        tapToSeek
        thumbSize={22}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.borderStrong}
        thumbTintColor={colors.text}
        // The native sliders report single-precision values, such as 0.30000001.
        onValueChange={value => onChange(Number(value.toFixed(1)))}
        style={styles.slider}
      />
      <AppText variant="notation" maxFontSizeMultiplier={1.2} style={styles.value}>
        {speedText}
      </AppText>
    </View>
  );
}
