import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { FormField } from '../../../components/ui/FormScrollView/FormField';
import { StatusMessage } from '../../../components/ui/StatusMessage/StatusMessage';
import { colors, maxFontScales } from '../../../constants/theme';
import { FieldInput, type FieldInputProps } from './FieldInput';
import { styles } from './GeneratorForm.style';

interface InlineFieldProps extends Omit<FieldInputProps, 'style'> {
  style: StyleProp<ViewStyle>;
}

/** A field with its label inside the box. */
export function InlineField({ style, ...inputProps }: InlineFieldProps): ReactElement {
  const { errorMessage } = inputProps.field;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField style={[styles.inlineField, style]} onFocusChange={setIsFocused}>
      <View
        style={[
          styles.controlRow,
          styles.inlineBox,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      >
        <AppText
          variant="detail"
          color={colors.textSecondary}
          maxFontSizeMultiplier={maxFontScales.title}
          aria-hidden
        >
          {inputProps.label}
        </AppText>
        <FieldInput {...inputProps} style={styles.inlineInput} />
      </View>
      {errorMessage !== undefined && <StatusMessage tone="error" message={errorMessage} />}
    </FormField>
  );
}
