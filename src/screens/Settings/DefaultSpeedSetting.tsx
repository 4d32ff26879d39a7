import type { ReactElement } from 'react';
import { SpeedSlider } from '../../components/SpeedSlider/SpeedSlider';
import { Card } from '../../components/ui/Card/Card';
import { updateSettings, useSettingsStore } from '../../store/settingsStore';
import { styles } from './Settings.style';

export function DefaultSpeedSetting(): ReactElement {
  const defaultSpeed = useSettingsStore(state => state.settings.defaultSpeed);
  return (
    <Card style={styles.speedCard}>
      <SpeedSlider
        label="Default speed"
        caption="Every trick opens at"
        speed={defaultSpeed}
        onChange={speed => updateSettings({ defaultSpeed: speed })}
      />
    </Card>
  );
}
