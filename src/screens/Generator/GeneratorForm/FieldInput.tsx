import type { ReactElement } from 'react';
import {
  AppTextInput,
  type AppTextInputProps,
} from '../../../components/ui/AppTextInput/AppTextInput';
import { maxFontScales } from '../../../constants/theme';
import type { FieldState } from './formFields';
import { styles } from './GeneratorForm.style';

export interface FieldInputProps extends AppTextInputProps {
  label: string;
  field: FieldState;
}

/** The text input of a field that draws its own label, border and error. */
export function FieldInput({ label, field, style, ...inputProps }: FieldInputProps): ReactElement {
  return (
    <AppTextInput
      aria-label={label}
      isNotation
      selectTextOnFocus={inputProps.inputMode === 'numeric'}
      // The iOS number pad has no return key. With this prop, React Native adds one in a toolbar.
      returnKeyType="go"
      maxFontSizeMultiplier={maxFontScales.title}
      value={field.text}
      placeholder={field.placeholder}
      onChangeText={field.onChangeText}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}
