import { useRef, useState, type ReactElement } from 'react';
import { useServices } from '../../../hooks/useServices';
import type { TextInputHandle } from '../AppTextInput/AppTextInput';
import { Dialog, type DialogProps } from '../Dialog/Dialog';
import { TextField } from '../TextField/TextField';

interface PromptDialogProps extends Pick<
  DialogProps,
  'icon' | 'title' | 'confirmLabel' | 'onCancel'
> {
  fieldLabel: string;
  placeholder?: string;
  initialText?: string;
  /** Returns the error message for `text`, or undefined when it is valid. */
  findError: (text: string) => string | undefined;
  onSubmit: (text: string) => void;
}

/** A dialog that asks for one line of text. */
export function PromptDialog({
  fieldLabel,
  placeholder,
  initialText = '',
  findError,
  onSubmit,
  ...dialogProps
}: PromptDialogProps): ReactElement {
  const { haptics } = useServices();
  const inputRef = useRef<TextInputHandle>(null);
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  function submitText(): void {
    const error = findError(text);
    setErrorMessage(error);
    if (error === undefined) {
      onSubmit(text);
    } else {
      haptics.playEvent('error');
    }
  }

  // `autoFocus` runs before Android attaches the modal's window, which leaves the keyboard closed.
  return (
    <Dialog
      {...dialogProps}
      isAboveKeyboard
      onConfirm={submitText}
      onShow={() => inputRef.current?.focus()}
    >
      <TextField
        ref={inputRef}
        label={fieldLabel}
        placeholder={placeholder}
        value={text}
        errorMessage={errorMessage}
        autoComplete="off"
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}
