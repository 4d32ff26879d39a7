import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactElement } from 'react';
import { Dialog } from '../../components/ui/Dialog/Dialog';
import { getDraftContent, isDraftEmpty } from '../../store/draftContent';
import { useDraftStore } from '../../store/draftStore';
import type { EditorDraft } from '../../types/storedData';

interface ReplaceDraftDialogProps {
  pendingDraft: EditorDraft;
  onReplace: () => void;
  onKeep: () => void;
}

export function ReplaceDraftDialog({
  pendingDraft,
  onReplace,
  onKeep,
}: ReplaceDraftDialogProps): ReactElement {
  const draftName = useDraftStore(state => getDraftContent(state.draft).name) || 'Untitled';
  const texts = isDraftEmpty(pendingDraft)
    ? {
        title: 'Start a new trick?',
        message: `Your changes to “${draftName}” have not been saved. A new trick will discard them.`,
        cancelLabel: 'Keep editing',
        confirmLabel: 'Discard',
      }
    : {
        title: 'Replace your draft?',
        message: `“${draftName}” has not been saved. Opening “${getDraftContent(pendingDraft).name}” will replace it.`,
        cancelLabel: 'Keep draft',
        confirmLabel: 'Replace',
      };
  return (
    <Dialog icon={FilePenLine} {...texts} isDestructive onConfirm={onReplace} onCancel={onKeep} />
  );
}
