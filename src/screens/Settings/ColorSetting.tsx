import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MenuRow } from '../../components/ui/MenuRow/MenuRow';
import { updateSettings, useSettingsStore } from '../../store/settingsStore';
import type { ColorOption } from './colorOptions';
import { ColorPicker } from './ColorPicker';
import { styles } from './Settings.style';
import type { ViewRef } from './usePickerScroll';

interface ColorSettingProps {
  option: ColorOption;
  isExpanded: boolean;
  onToggle: () => void;
  pickerRef: ViewRef;
  onPickerLayout: () => void;
}

export function ColorSetting(props: ColorSettingProps): ReactElement {
  const { option, isExpanded, onToggle, pickerRef, onPickerLayout } = props;
  const color = useSettingsStore(state => state.settings[option.key]);
  return (
    <View>
      <MenuRow
        icon={option.icon}
        label={option.label}
        aria-label={`${option.label} colour, ${color}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        detail={color}
        trailing={<View style={[styles.currentColor, { backgroundColor: color }]} />}
      />
      {isExpanded && (
        <View ref={pickerRef} onLayout={onPickerLayout}>
          <ColorPicker
            label={option.label}
            palette={option.palette}
            color={color}
            onChange={newColor => updateSettings({ [option.key]: newColor })}
          />
        </View>
      )}
    </View>
  );
}
