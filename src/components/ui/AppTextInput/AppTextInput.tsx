import type { ComponentRef, ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { colors } from '../../../constants/theme';
import { styles } from './AppTextInput.style';

export type TextInputHandle = ComponentRef<typeof TextInput>;

export interface AppTextInputProps extends TextInputProps {
  /** Uses the notation font, and a keyboard that shows digits and changes nothing that is typed. */
  isNotation?: boolean;
  ref?: Ref<TextInputHandle>;
}

const COLOR_PROPS: TextInputProps = {
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.textPlaceholder,
  // Android paints this behind the text at its own opacity. iOS fades it, and uses it for the caret.
  selectionColor: Platform.select({ android: colors.textSelection, default: colors.accent }),
  cursorColor: colors.accent,
  selectionHandleColor: colors.accent,
};

const NOTATION_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  // iOS would add spaces around pasted text, and a space changes the meaning of `4x` or `3p`.
  smartInsertDelete: false,
  // Android has no `numbers-and-punctuation`. Its password layout has a row of digits, and disables
  // suggestions also on keyboards that ignore `autoCorrect`.
  keyboardType: Platform.select({
    android: 'visible-password',
    default: 'numbers-and-punctuation',
  }),
};

/** A text input in the app's font and colours, without a frame or a label. */
export function AppTextInput({
  isNotation = false,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  return (
    <TextInput
      {...COLOR_PROPS}
      {...(isNotation && NOTATION_PROPS)}
      {...inputProps}
      style={[
        styles.input,
        isNotation && styles.notation,
        inputProps.multiline && styles.multiline,
        style,
      ]}
    />
  );
}
