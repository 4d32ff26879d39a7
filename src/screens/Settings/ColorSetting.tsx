import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormField } from '../../components/ui/FormScrollView/FormField';
import { MenuRow } from '../../components/ui/MenuRow/MenuRow';
import { updateSettings, useSettingsStore } from '../../store/settingsStore';
import type { ColorOption } from './colorOptions';
import { ColorPicker } from './ColorPicker';
import { styles } from './Settings.style';

interface ColorSettingProps {
  option: ColorOption;
  isExpanded: boolean;
  onToggle: () => void;
}

export function ColorSetting({ option, isExpanded, onToggle }: ColorSettingProps): ReactElement {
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
        <FormField isRevealedOnMount>
          <ColorPicker
            label={option.label}
            palette={option.palette}
            color={color}
            onChange={newColor => updateSettings({ [option.key]: newColor })}
          />
        </FormField>
      )}
    </View>
  );
}
