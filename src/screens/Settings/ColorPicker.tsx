import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Entrance } from '../../components/ui/Entrance/Entrance';
import { SpringPressable } from '../../components/ui/SpringPressable/SpringPressable';
import { TextField } from '../../components/ui/TextField/TextField';
import { parseHexColor } from '../../utils/parseHexColor';
import { styles } from './Settings.style';

const HEX_ERROR_MESSAGE = 'Use 3 or 6 characters from 0–9 and A–F, such as F00 or #FF0000.';

interface ColorPickerProps {
  label: string;
  palette: Record<string, string>;
  color: string;
  onChange: (color: string) => void;
}

interface HexEntry {
  text: string;
  /** Applies while `text` is invalid, so that a prefix such as `#FF0` of `#FF00` is not kept. */
  previousColor: string;
  errorMessage?: string;
}

export function ColorPicker({ label, palette, color, onChange }: ColorPickerProps): ReactElement {
  const [entry, setEntry] = useState<HexEntry>();

  function selectColor(paletteColor: string): void {
    setEntry(undefined);
    onChange(paletteColor);
  }

  function changeText(text: string): void {
    const previousColor = entry?.previousColor ?? color;
    setEntry({ text, previousColor });
    onChange(parseHexColor(text) ?? previousColor);
  }

  function finishEntry(): void {
    const isInvalid = entry !== undefined && parseHexColor(entry.text) === undefined;
    setEntry(isInvalid ? { ...entry, errorMessage: HEX_ERROR_MESSAGE } : undefined);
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
      <TextField
        label="Hex code"
        isNotation
        autoCapitalize="characters"
        selectTextOnFocus
        returnKeyType="done"
        placeholder="#FF0000"
        value={entry?.text ?? color}
        errorMessage={entry?.errorMessage}
        onChangeText={changeText}
        onBlur={finishEntry}
      />
    </Entrance>
  );
}
