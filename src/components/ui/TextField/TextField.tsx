import { useState, type ReactElement } from 'react';
import { colors } from '../../../constants/theme';
import { AppText } from '../AppText/AppText';
import { AppTextInput, type AppTextInputProps } from '../AppTextInput/AppTextInput';
import { FormField } from '../FormScrollView/FormField';
import { StatusMessage } from '../StatusMessage/StatusMessage';
import { styles } from './TextField.style';

interface TextFieldProps extends AppTextInputProps {
  label: string;
  isLabelHidden?: boolean;
  errorMessage?: string;
}

/** A framed text input with its label above and its error below. */
export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField style={styles.field} onFocusChange={setIsFocused}>
      {!isLabelHidden && (
        <AppText variant="section" color={colors.textSecondary} aria-hidden>
          {label}
        </AppText>
      )}
      <AppTextInput
        aria-label={label}
        {...inputProps}
        style={[
          styles.input,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
          style,
        ]}
      />
      {errorMessage !== undefined && <StatusMessage tone="error" message={errorMessage} />}
    </FormField>
  );
}
