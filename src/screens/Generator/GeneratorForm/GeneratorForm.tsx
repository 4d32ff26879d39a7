import { memo, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { Chip } from '../../../components/ui/Chip/Chip';
import { StatusMessage } from '../../../components/ui/StatusMessage/StatusMessage';
import type { NumberFieldName } from '../../../engine/generator/types';
import { SearchPanel } from '../SearchPanel/SearchPanel';
import { styles } from './GeneratorForm.style';
import { InlineField } from './InlineField';
import { listFormNotes } from './listFormNotes';
import { StepperField } from './StepperField';
import { useGeneratorForm } from './useGeneratorForm';

const FLAGS = [
  { name: 'sync', label: 'Synchronous' },
  { name: 'multiplex', label: 'Multiplex' },
  { name: 'groundOnly', label: 'Ground state' },
] as const;

interface GeneratorFormProps {
  onGenerate: () => void;
  /** Reports the layout of everything above the Generate button. */
  onFieldsLayout: (event: LayoutChangeEvent) => void;
}

/** Memoised, because the list that holds it renders for each batch of results. */
export const GeneratorForm = memo(function GeneratorFormContent({
  onGenerate,
  onFieldsLayout,
}: GeneratorFormProps): ReactElement {
  const form = useGeneratorForm();
  const onSubmit = form.hasError ? undefined : onGenerate;

  function renderStepper(name: NumberFieldName, label: string): ReactElement {
    const field = form.getNumberField(name);
    return <StepperField name={name} label={label} field={field} onSubmitEditing={onSubmit} />;
  }

  return (
    <>
      <View style={styles.fields} onLayout={onFieldsLayout}>
        <View style={styles.fieldRow}>
          {renderStepper('balls', 'Balls')}
          {renderStepper('maxThrow', 'Highest throw')}
        </View>
        <View style={styles.fieldRow}>
          {renderStepper('period', 'Period')}
          {renderStepper('jugglers', 'Jugglers')}
        </View>
        <View style={styles.chipRow}>
          {FLAGS.map(({ name, label }) => (
            <Chip
              key={name}
              label={label}
              isChecked={form.prefs[name]}
              onPress={() => form.updatePrefs({ [name]: !form.prefs[name] })}
              style={styles.chip}
            />
          ))}
        </View>
        <View style={styles.fieldRow}>
          <InlineField
            label="Leave out"
            field={form.excludedField}
            onSubmitEditing={onSubmit}
            style={styles.excludedField}
          />
          <InlineField
            label="Limit"
            field={form.getNumberField('limit')}
            inputMode="numeric"
            onSubmitEditing={onSubmit}
            style={styles.limitField}
          />
        </View>
        {listFormNotes(form.prefs).map(note => (
          <StatusMessage key={note} tone="info" message={note} />
        ))}
      </View>
      <SearchPanel canGenerate={!form.hasError} onGenerate={onGenerate} />
    </>
  );
});
