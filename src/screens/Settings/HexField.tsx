import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { TextField } from '../../components/ui/TextField/TextField';
import { normalizeHexColor } from '../../utils/normalizeHexColor';

const ERROR_MESSAGE = 'Use 3 or 6 characters from 0–9 and A–F, such as F00 or #FF0000.';

interface HexFieldProps {
  color: string;
  onChange: (color: string) => void;
}

interface HexEntry {
  text: string;
  /** Applies while `text` is invalid, so that a prefix such as `#FF0` of `#FF00` is not kept. */
  previousColor: string;
  hasError: boolean;
}

/** True when more digits would make `text` valid. */
function isHexPrefix(text: string): boolean {
  return normalizeHexColor(text.trim().replace('#', '').padEnd(6, '0')) !== undefined;
}

/** Keeps an invalid entry, with its error. A valid one has been applied, and is dropped. */
function finishEntry(entry: HexEntry | undefined): HexEntry | undefined {
  return entry && normalizeHexColor(entry.text) === undefined
    ? { ...entry, hasError: true }
    : undefined;
}

/** Applies a colour as it is typed. An incomplete code is an error only once the field is left. */
export function HexField({ color, onChange }: HexFieldProps): ReactElement {
  const [entry, setEntry] = useState<HexEntry>();

  // Android's back button hides the keyboard without a blur event.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setEntry(finishEntry));
    return () => subscription.remove();
  }, []);

  function changeText(text: string): void {
    const previousColor = entry?.previousColor ?? color;
    setEntry({ text, previousColor, hasError: !isHexPrefix(text) });
    onChange(normalizeHexColor(text) ?? previousColor);
  }

  return (
    <TextField
      label="Hex code"
      isNotation
      selectTextOnFocus
      returnKeyType="done"
      placeholder="#FF0000"
      value={entry?.text ?? color}
      errorMessage={entry?.hasError ? ERROR_MESSAGE : undefined}
      onChangeText={changeText}
      onBlur={() => setEntry(finishEntry)}
    />
  );
}
