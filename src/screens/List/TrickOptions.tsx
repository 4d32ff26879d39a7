import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { SaveSheet } from '../../components/SaveSheet/SaveSheet';
import { Dialog } from '../../components/ui/Dialog/Dialog';
import { MenuRow } from '../../components/ui/MenuRow/MenuRow';
import { PromptDialog } from '../../components/ui/PromptDialog/PromptDialog';
import { Sheet } from '../../components/ui/Sheet/Sheet';
import { colors } from '../../constants/theme';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { useServices } from '../../hooks/useServices';
import { getList } from '../../store/listStore';
import { getTrickNameError } from '../../store/textRules';
import { deleteTrick } from '../../store/trickActions/deleteTricks';
import { moveTrickToList } from '../../store/trickActions/moveTricks';
import { renameTrick } from '../../store/trickActions/saveTricks';
import type { StoredTrick } from '../../types/trick';
import { showToast } from '../../utils/showToast';
import { shiftTrick } from './shiftTrick';

interface TrickOptionsProps {
  trick: StoredTrick;
  canMoveUp: boolean;
  canMoveDown: boolean;
  isOpen: boolean;
  onClose: () => void;
}

/** The menu of a trick in a list, and the dialogs and sheet that it leads to. */
export function TrickOptions({
  trick,
  canMoveUp,
  canMoveDown,
  isOpen,
  onClose,
}: TrickOptionsProps): ReactElement {
  const openEditor = useOpenEditor();
  const { haptics } = useServices();
  const [overlay, setOverlay] = useState<'rename' | 'move' | 'delete'>();

  /** Returns a handler that closes the menu and runs `action`. */
  function createMenuHandler(action: () => void): () => void {
    return () => {
      onClose();
      action();
    };
  }

  function closeOverlay(): void {
    setOverlay(undefined);
  }

  function submitName(name: string): void {
    closeOverlay();
    renameTrick(trick.id, name);
  }

  function moveToList(listId: string): void {
    if (listId !== trick.listId) {
      const undoMove = moveTrickToList(trick.id, listId);
      haptics.playEvent('save');
      showToast({
        tone: 'success',
        message: `Moved to “${getList(listId)?.name}”.`,
        action: undoMove && { label: 'Undo', onPress: undoMove },
      });
    }
  }

  function confirmDeletion(): void {
    closeOverlay();
    deleteTrick(trick.id);
  }

  return (
    <>
      <Sheet isOpen={isOpen} title={trick.name} onClose={onClose}>
        <MenuRow
          icon={Pencil}
          label="Edit"
          onPress={createMenuHandler(() => openEditor({ editedTrickId: trick.id }))}
        />
        <MenuRow
          icon={TextCursorInput}
          label="Rename"
          onPress={createMenuHandler(() => setOverlay('rename'))}
        />
        <MenuRow
          icon={FolderInput}
          label="Move to another list"
          onPress={createMenuHandler(() => setOverlay('move'))}
        />
        {canMoveUp && (
          <MenuRow
            icon={ArrowUp}
            label="Move up"
            onPress={createMenuHandler(() => shiftTrick(trick, -1))}
          />
        )}
        {canMoveDown && (
          <MenuRow
            icon={ArrowDown}
            label="Move down"
            onPress={createMenuHandler(() => shiftTrick(trick, 1))}
          />
        )}
        <MenuRow
          icon={Trash}
          label="Delete trick"
          color={colors.error}
          onPress={createMenuHandler(() => setOverlay('delete'))}
        />
      </Sheet>
      <SaveSheet
        isOpen={overlay === 'move'}
        title="Move to list"
        currentListId={trick.listId}
        onSelectList={moveToList}
        onClose={closeOverlay}
      />
      {overlay === 'rename' && (
        <PromptDialog
          icon={TextCursorInput}
          title="Rename trick"
          fieldLabel="Trick name"
          initialText={trick.name}
          confirmLabel="Rename"
          findError={getTrickNameError}
          onSubmit={submitName}
          onCancel={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <Dialog
          icon={Trash}
          title="Delete this trick?"
          message={`“${trick.name}” will be deleted, along with any star and practice progress. This cannot be undone.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
