import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { SpringPressable } from '../../../components/ui/SpringPressable/SpringPressable';
import { colors } from '../../../constants/theme';
import { HAND_PRESETS, type HandPreset } from '../../../types/trick';
import { styles } from './PresetPicker.style';

const PRESET_LABELS: Record<HandPreset, string> = {
  normal: 'Normal',
  reverse: 'Reverse',
  windmill: 'Windmill',
  custom: 'Custom',
};

const MAX_SINGLE_ROW_FONT_SCALE = 1.1;

interface PresetPickerProps {
  selectedPreset: HandPreset;
  onSelect: (preset: HandPreset) => void;
}

export const PresetPicker = memo(function PresetPickerContent({
  selectedPreset,
  onSelect,
}: PresetPickerProps): ReactElement {
  const hasTwoRows = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE;
  return (
    <View role="radiogroup" aria-label="Hands" style={styles.track}>
      {HAND_PRESETS.map(preset => {
        const isSelected = preset === selectedPreset;
        return (
          <SpringPressable
            key={preset}
            role="radio"
            aria-checked={isSelected}
            style={[styles.option, hasTwoRows && styles.halfWidth, isSelected && styles.selected]}
            onPress={() => onSelect(preset)}
          >
            <AppText
              variant="label"
              color={isSelected ? colors.text : colors.textSecondary}
              style={styles.label}
            >
              {PRESET_LABELS[preset]}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
});
