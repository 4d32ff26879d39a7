import { useState, type ComponentRef, type ReactElement, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '../../../constants/theme';
import { AppText } from '../AppText/AppText';
import { StatusMessage } from '../StatusMessage/StatusMessage';
import { styles } from './TextField.style';

export interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  errorMessage?: string;
  /** Uses the notation font and turns off autocorrection and automatic capitals. */
  isNotation?: boolean;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export const INPUT_COLOR_PROPS: TextInputProps = {
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.textPlaceholder,
  // Android paints this behind the text at its own opacity. iOS fades it, and uses it for the caret.
  selectionColor: Platform.select({ android: colors.textSelection, default: colors.accent }),
  cursorColor: colors.accent,
  selectionHandleColor: colors.accent,
};

export const NOTATION_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
};

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  isNotation = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="section" color={colors.textSecondary} aria-hidden>
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        {...INPUT_COLOR_PROPS}
        {...(isNotation && NOTATION_INPUT_PROPS)}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isNotation && styles.notation,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
          style,
        ]}
      />
      {errorMessage !== undefined && <StatusMessage tone="error" message={errorMessage} />}
    </View>
  );
}
