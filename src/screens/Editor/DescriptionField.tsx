import { memo, type ReactElement } from 'react';
import { TextField } from '../../components/ui/TextField/TextField';
import { updateDraft, useDraftStore } from '../../store/draftStore';
import { getDescriptionError } from '../../store/textRules';
import { styles } from './Editor.style';

export const DescriptionField = memo(function DescriptionFieldContent(): ReactElement {
  const description = useDraftStore(state => state.draft.description);
  return (
    <TextField
      label="Description"
      placeholder="Optional"
      multiline
      // The iOS keyboard has no other key that closes it.
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      value={description}
      errorMessage={getDescriptionError(description)}
      style={styles.description}
      onChangeText={text => updateDraft({ description: text })}
    />
  );
});
