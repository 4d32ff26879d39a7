import type { ReactElement } from 'react';
import { View, type TextInputProps } from 'react-native';
import { TextField } from '../../components/ui/TextField/TextField';
import type { FieldState } from './formFields';
import { styles } from './Generator.style';

export const MAX_FIELD_FONT_SCALE = 1.3;

export interface FieldInputProps extends TextInputProps {
  label: string;
  field: FieldState;
}

/** A text input without a frame, for a field that draws its own label, border and error. */
export function FieldInput({ field, style, ...inputProps }: FieldInputProps): ReactElement {
  return (
    <View style={styles.inputSlot}>
      <TextField
        isLabelHidden
        isNotation
        selectTextOnFocus={inputProps.inputMode === 'numeric'}
        returnKeyType="go"
        maxFontSizeMultiplier={MAX_FIELD_FONT_SCALE}
        value={field.text}
        placeholder={field.placeholder}
        onChangeText={field.onChangeText}
        {...inputProps}
        style={[styles.input, style]}
      />
    </View>
  );
}
