import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Entrance } from '../../components/ui/Entrance/Entrance';
import { SpringPressable } from '../../components/ui/SpringPressable/SpringPressable';
import { HexField } from './HexField';
import { styles } from './Settings.style';

interface ColorPickerProps {
  label: string;
  palette: Record<string, string>;
  color: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ label, palette, color, onChange }: ColorPickerProps): ReactElement {
  // Each selection remounts the hex field, which discards text that was left in it.
  const [selectionCount, setSelectionCount] = useState(0);

  function selectColor(paletteColor: string): void {
    setSelectionCount(selectionCount + 1);
    onChange(paletteColor);
  }

  return (
    <Entrance style={styles.picker}>
      <View role="radiogroup" aria-label={`${label} colours`} style={styles.palette}>
        {Object.entries(palette).map(([name, paletteColor]) => (
          <SpringPressable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={paletteColor === color}
            pressedScale={0.88}
            onPress={() => selectColor(paletteColor)}
            style={styles.swatchCell}
          >
            <View style={[styles.swatchRing, paletteColor === color && styles.selectedSwatchRing]}>
              <View style={[styles.swatch, { backgroundColor: paletteColor }]} />
            </View>
          </SpringPressable>
        ))}
      </View>
      <HexField key={selectionCount} color={color} onChange={onChange} />
    </Entrance>
  );
}
