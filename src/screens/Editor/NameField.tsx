import { memo, type ReactElement } from 'react';
import { TextField } from '../../components/ui/TextField/TextField';
import { getDraftNameError } from '../../store/draftContent';
import { useDraftField } from './useDraftField';

export const NameField = memo(function NameFieldContent(): ReactElement {
  const { inputProps } = useDraftField('name');
  return (
    <TextField
      label="Name"
      placeholder="Name your trick"
      returnKeyType="done"
      // Android's autofill would offer the user's own name for a field with this label.
      autoComplete="off"
      errorMessage={getDraftNameError(inputProps.value)}
      {...inputProps}
    />
  );
});
