import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { startTransition, useState, type ReactElement } from 'react';
import { Button } from '../../components/ui/Button/Button';
import { Card } from '../../components/ui/Card/Card';
import { Dialog } from '../../components/ui/Dialog/Dialog';
import { Entrance } from '../../components/ui/Entrance/Entrance';
import { FormScrollView } from '../../components/ui/FormScrollView/FormScrollView';
import { StackHeader } from '../../components/ui/Header/Header';
import { Screen } from '../../components/ui/Screen/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle/SectionTitle';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { resetSettings } from '../../store/settingsStore';
import { About } from './About';
import { COLOR_OPTIONS, type ColorKey } from './colorOptions';
import { ColorSetting } from './ColorSetting';
import { DefaultSpeedSetting } from './DefaultSpeedSetting';
import { styles } from './Settings.style';
import { SettingsPreview } from './SettingsPreview';

export function Settings(): ReactElement {
  const paddingBottom = useBottomPadding();
  const [expandedKey, setExpandedKey] = useState<ColorKey>();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  function togglePicker(key: ColorKey): void {
    startTransition(() => setExpandedKey(openKey => (openKey === key ? undefined : key)));
  }

  function confirmReset(): void {
    resetSettings();
    setExpandedKey(undefined);
    setIsConfirmingReset(false);
  }

  return (
    <Screen>
      <StackHeader title="Settings" />
      <SettingsPreview />
      <FormScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <Entrance style={styles.section}>
          <SectionTitle title="Colours" />
          <Card style={styles.rowCard}>
            {COLOR_OPTIONS.map(option => (
              <ColorSetting
                key={option.key}
                option={option}
                isExpanded={option.key === expandedKey}
                onToggle={() => togglePicker(option.key)}
              />
            ))}
          </Card>
        </Entrance>
        <Entrance index={1} style={styles.section}>
          <SectionTitle title="Default speed" />
          <DefaultSpeedSetting />
        </Entrance>
        <Entrance index={2}>
          <Button
            label="Reset to defaults"
            icon={RotateCcw}
            variant="secondary"
            onPress={() => setIsConfirmingReset(true)}
          />
        </Entrance>
        <Entrance index={3} style={styles.section}>
          <SectionTitle title="About" />
          <About />
        </Entrance>
      </FormScrollView>
      {isConfirmingReset && (
        <Dialog
          icon={RotateCcw}
          title="Reset to defaults?"
          message="The colours and the default speed go back to how they started. Your tricks, lists and progress stay."
          confirmLabel="Reset"
          isDestructive
          onConfirm={confirmReset}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
    </Screen>
  );
}
