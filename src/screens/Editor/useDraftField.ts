import { useEffect, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import type { CharacterRange } from '../../engine/notation/types';
import { updateDraft, useDraftStore } from '../../store/draftStore';
import { findPastedText, replaceRange } from './textEdits';
import { usePaste } from './usePaste';

type DraftFieldName = 'name' | 'siteswap' | 'customHands';

export interface DraftField {
  inputProps: Pick<TextInputProps, 'onChangeText' | 'onSelectionChange' | 'selection'> & {
    value: string;
  };
  /** Replaces the selection and puts the caret after `insertion`. */
  insertText: (insertion: string) => void;
}

/** Binds a text input to one field of the draft, and reads a trick that is pasted into it. */
export function useDraftField(fieldName: DraftFieldName): DraftField {
  const value = useDraftStore(state => state.draft[fieldName]);
  const { pasteText } = usePaste();
  const selectionRef = useRef<CharacterRange>({ start: value.length, end: value.length });
  const editedValueRef = useRef(value);
  // The selection is controlled for one render only, so that it never opposes the user's own.
  const [requestedSelection, setRequestedSelection] = useState<CharacterRange>();

  useEffect(() => setRequestedSelection(undefined), [requestedSelection]);

  useEffect(() => {
    const isChangedElsewhere = value !== editedValueRef.current;
    if (isChangedElsewhere) {
      editedValueRef.current = value;
      selectionRef.current = { start: value.length, end: value.length };
    }
  }, [value]);

  function setValue(nextValue: string): void {
    editedValueRef.current = nextValue;
    updateDraft({ [fieldName]: nextValue });
  }

  function changeText(nextValue: string): void {
    const pastedText = findPastedText(value, nextValue, selectionRef.current);
    if (pastedText === undefined) {
      setValue(nextValue);
    } else {
      pasteText(pastedText);
    }
  }

  function insertText(insertion: string): void {
    const text = editedValueRef.current;
    const caretIndex = Math.min(selectionRef.current.start, text.length) + insertion.length;
    setValue(replaceRange(text, selectionRef.current, insertion));
    selectionRef.current = { start: caretIndex, end: caretIndex };
    setRequestedSelection(selectionRef.current);
  }

  return {
    inputProps: {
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
