import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { colors } from '../../constants/theme';
import { deleteList } from '../../store/trickActions/deleteTricks';
import { selectTrickCount, useTrickStore } from '../../store/trickStore';
import type { PatternList } from '../../types/storedData';
import { formatCount } from '../../utils/formatCount';
import { RenameListDialog } from '../ListNameDialog/ListNameDialog';
import { Dialog } from '../ui/Dialog/Dialog';
import { MenuRow } from '../ui/MenuRow/MenuRow';
import { Sheet } from '../ui/Sheet/Sheet';

interface ListOptionsProps {
  list: PatternList;
  isOpen: boolean;
  onClose: () => void;
  /** Adds the row "Move to top". */
  onMoveToTop?: (listId: string) => void;
}

/** The menu of a list, and the dialogs that rename and delete it. */
export function ListOptions({
  list,
  isOpen,
  onClose,
  onMoveToTop,
}: ListOptionsProps): ReactElement {
  const trickCount = useTrickStore(state => selectTrickCount(state, list.id));
  const [dialog, setDialog] = useState<'rename' | 'delete'>();

  function openDialog(nextDialog: typeof dialog): void {
    onClose();
    setDialog(nextDialog);
  }

  function closeDialog(): void {
    setDialog(undefined);
  }

  function confirmDeletion(): void {
    closeDialog();
    // A later task, so that the dialog closes before a long list's tricks are removed.
    setTimeout(() => deleteList(list.id), 0);
  }

  function moveToTop(): void {
    onClose();
    onMoveToTop?.(list.id);
  }

  const deletionMessage =
    trickCount === 0
      ? `“${list.name}” has no tricks in it.`
      : `“${list.name}” and its ${formatCount(trickCount, 'trick')} will be deleted, along with any stars and practice progress. This cannot be undone.`;

  return (
    <>
      <Sheet isOpen={isOpen} title={list.name} onClose={onClose}>
        <MenuRow icon={Pencil} label="Rename list" onPress={() => openDialog('rename')} />
        {onMoveToTop && <MenuRow icon={ArrowUpToLine} label="Move to top" onPress={moveToTop} />}
        <MenuRow
          icon={Trash}
          label="Delete list"
          color={colors.error}
          onPress={() => openDialog('delete')}
        />
      </Sheet>
      {dialog === 'rename' && <RenameListDialog list={list} onClose={closeDialog} />}
      {dialog === 'delete' && (
        <Dialog
          icon={Trash}
          title="Delete this list?"
          message={deletionMessage}
          confirmLabel="Delete"
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
