import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { FormField } from '../../../components/ui/FormScrollView/FormField';
import { Icon } from '../../../components/ui/Icon/Icon';
import { SpringPressable } from '../../../components/ui/SpringPressable/SpringPressable';
import { StatusMessage } from '../../../components/ui/StatusMessage/StatusMessage';
import { colors, maxFontScales } from '../../../constants/theme';
import type { NumberFieldName } from '../../../engine/generator/types';
import { FieldInput, type FieldInputProps } from './FieldInput';
import { getSteppedValue } from './formFields';
import { styles } from './GeneratorForm.style';

const ICON_SIZE = 18;

interface StepperFieldProps extends FieldInputProps {
  name: NumberFieldName;
}

/** A number that can be typed, stepped or cleared. */
export function StepperField({ name, ...inputProps }: StepperFieldProps): ReactElement {
  const { label, field } = inputProps;
  const displayedText = field.text || field.placeholder;
  const [isFocused, setIsFocused] = useState(false);

  function renderStepButton(offset: 1 | -1): ReactElement {
    const steppedText = String(getSteppedValue(name, field.text, offset));
    return (
      <SpringPressable
        aria-label={`${offset > 0 ? 'Increase' : 'Decrease'} ${label.toLowerCase()}`}
        aria-valuetext={displayedText}
        disabled={steppedText === displayedText}
        pressedScale={0.88}
        onPress={() => field.onChangeText(steppedText)}
        style={styles.stepButton}
      >
        <View style={styles.stepTile}>
          <Icon icon={offset > 0 ? Plus : Minus} size={ICON_SIZE} color={colors.text} />
        </View>
      </SpringPressable>
    );
  }

  return (
    <FormField style={styles.stepperField} onFocusChange={setIsFocused}>
      <Card
        style={[
          styles.stepper,
          isFocused && styles.focused,
          field.errorMessage !== undefined && styles.invalid,
        ]}
      >
        <AppText
          variant="detail"
          color={colors.textSecondary}
          maxFontSizeMultiplier={maxFontScales.title}
          style={styles.stepperLabel}
          aria-hidden
        >
          {label}
        </AppText>
        <View style={styles.controlRow}>
          {renderStepButton(-1)}
          <FieldInput {...inputProps} inputMode="numeric" style={styles.stepperInput} />
          {renderStepButton(1)}
        </View>
        {field.errorMessage !== undefined && (
          <View style={styles.stepperError}>
            <StatusMessage
              tone="error"
              message={field.errorMessage}
              maxFontSizeMultiplier={maxFontScales.title}
            />
          </View>
        )}
      </Card>
    </FormField>
  );
}
