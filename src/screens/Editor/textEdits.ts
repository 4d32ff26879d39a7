import { MAX_PASTED_LENGTH } from '../../engine/notation/limits';
import type { CharacterRange } from '../../engine/notation/types';
import { containsSharedText } from '../../engine/sharing/parseSharedText';

export function replaceRange(
  text: string,
  { start, end }: CharacterRange,
  insertion: string,
): string {
  return text.slice(0, start) + insertion + text.slice(end);
}

/** Returns the text that replaced `selection`, or undefined if the edit was made elsewhere. */
function getInsertion(
  previousText: string,
  nextText: string,
  selection: CharacterRange,
): string | undefined {
  const suffixLength = previousText.length - selection.end;
  // The selection that follows an edit can be reported before the edit itself.
  if (suffixLength < 0) {
    return nextText.startsWith(previousText) ? nextText.slice(previousText.length) : undefined;
  }
  const insertion = nextText.slice(selection.start, nextText.length - suffixLength);
  return replaceRange(previousText, selection, insertion) === nextText ? insertion : undefined;
}

/**
 * Returns the pasted text when an edit inserts shared text or exceeds the paste limit, and
 * undefined for any other edit. `TextInput` has no paste event, so the texts are compared.
 */
export function findPastedText(
  previousText: string,
  nextText: string,
  selection: CharacterRange,
): string | undefined {
  const insertion = getInsertion(previousText, nextText, selection);
  if (insertion === undefined && containsSharedText(previousText)) {
    return undefined;
  }
  const pastedText = insertion ?? nextText;
  return pastedText.length > MAX_PASTED_LENGTH || containsSharedText(pastedText)
    ? pastedText
    : undefined;
}
