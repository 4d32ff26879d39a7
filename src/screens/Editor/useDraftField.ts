import { useCallback, useEffect, useRef, useState } from 'react';
import type {
  AppTextInputProps,
  TextInputHandle,
} from '../../components/ui/AppTextInput/AppTextInput';
import type { CharacterRange } from '../../engine/notation/types';
import { updateDraft, useDraftStore } from '../../store/draftStore';
import { findPastedText, replaceRange } from './textEdits';
import { usePaste } from './usePaste';

type DraftFieldName = 'name' | 'siteswap' | 'customHands';

export interface DraftField {
  inputProps: AppTextInputProps & { value: string };
  /** Replaces the selection, puts the caret after `insertion` and focuses the input. */
  insertText: (insertion: string) => void;
}

function createCaret(index: number): CharacterRange {
  return { start: index, end: index };
}

/** Binds a text input to one field of the draft, and reads a trick that is pasted into it. */
export function useDraftField(fieldName: DraftFieldName): DraftField {
  const value = useDraftStore(state => state.draft[fieldName]);
  const { pasteText } = usePaste();
  const inputRef = useRef<TextInputHandle>(null);
  const selectionRef = useRef(createCaret(value.length));
  const editedValueRef = useRef(value);
  // The selection is controlled for one render only, so that it never opposes the user's own.
  const [requestedSelection, setRequestedSelection] = useState<CharacterRange>();

  // Focusing reports the native selection, so it has to follow the commit that sets the selection.
  useEffect(() => {
    if (requestedSelection) {
      inputRef.current?.focus();
      setRequestedSelection(undefined);
    }
  }, [requestedSelection]);

  // When code replaces the text, iOS moves the caret without an event, so the caret is set here.
  useEffect(() => {
    if (value !== editedValueRef.current) {
      editedValueRef.current = value;
      selectionRef.current = createCaret(value.length);
      if (inputRef.current?.isFocused()) {
        setRequestedSelection(selectionRef.current);
      }
    }
  }, [value]);

  const setValue = useCallback(
    (nextValue: string) => {
      editedValueRef.current = nextValue;
      updateDraft({ [fieldName]: nextValue });
    },
    [fieldName],
  );

  const insertText = useCallback(
    (insertion: string) => {
      const text = editedValueRef.current;
      const caretIndex = Math.min(selectionRef.current.start, text.length) + insertion.length;
      setValue(replaceRange(text, selectionRef.current, insertion));
      selectionRef.current = createCaret(caretIndex);
      setRequestedSelection(selectionRef.current);
    },
    [setValue],
  );

  function changeText(nextValue: string): void {
    const pastedText = findPastedText(value, nextValue, selectionRef.current);
    if (pastedText === undefined) {
      setValue(nextValue);
    } else {
      pasteText(pastedText);
    }
  }

  return {
    inputProps: {
      ref: inputRef,
      value,
      selection: requestedSelection,
      onChangeText: changeText,
      onSelectionChange: ({ nativeEvent: { selection } }) => {
        selectionRef.current = selection;
      },
    },
    insertText,
  };
}
