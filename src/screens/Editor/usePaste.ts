import { Keyboard } from 'react-native';
import { containsSharedText, parseSharedText } from '../../engine/sharing/parseSharedText';
import { useServices } from '../../hooks/useServices';
import { applySharedTrick } from '../../store/draftContent';
import { getDraft } from '../../store/draftStore';
import { showErrorToast } from '../../utils/showToast';
import { replaceDraftWithUndo } from './replaceDraftWithUndo';

interface Paste {
  pasteText: (text: string) => void;
  pasteClipboard: () => Promise<void>;
}

/** Reads a trick into the draft. Unreadable text gets a message and changes nothing. */
export function usePaste(): Paste {
  const { clipboard, haptics } = useServices();

  function pasteText(text: string): void {
    // Both platforms return '' for an empty clipboard, and iOS also when the user denies access.
    if (text.trim() === '') {
      showErrorToast(
        haptics,
        'There is nothing to paste. Copy a shared trick or a siteswap first.',
      );
      return;
    }
    const result = parseSharedText(text);
    if (!result.isValid) {
      showErrorToast(haptics, result.error.message);
      return;
    }
    const { trick, warnings } = result;
    // A bare siteswap has no hand preset, so the draft's stays.
    const isBare =
      trick.name === undefined && trick.handPreset === 'normal' && !containsSharedText(text);
    const draft = getDraft();
    // The keyboard would cover the Preview and Save buttons.
    Keyboard.dismiss();
    replaceDraftWithUndo(
      isBare ? { ...draft, siteswap: trick.siteswap } : applySharedTrick(draft, trick),
      ['Trick pasted.', ...warnings].join(' '),
      warnings.length > 0 ? 'info' : 'success',
    );
  }

  function pasteClipboard(): Promise<void> {
    return clipboard
      .readText()
      .then(pasteText, () =>
        showErrorToast(haptics, 'The clipboard could not be read. Paste into a field.'),
      );
  }

  return { pasteText, pasteClipboard };
}
