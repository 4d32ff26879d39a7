import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { createList, getListNameError, renameList } from '../../store/listStore';
import type { PatternList } from '../../types/storedData';
import { PromptDialog } from '../ui/PromptDialog/PromptDialog';

interface NewListDialogProps {
  onCreate: (listId: string) => void;
  onCancel: () => void;
}

export function NewListDialog({ onCreate, onCancel }: NewListDialogProps): ReactElement {
  function submitName(name: string): void {
    const listId = createList(name);
    if (listId !== undefined) {
      onCreate(listId);
    }
  }

  return (
    <PromptDialog
      icon={ListPlus}
      title="New list"
      fieldLabel="List name"
      placeholder="Such as Warm-ups"
      confirmLabel="Create"
      findError={name => getListNameError(name)}
      onSubmit={submitName}
      onCancel={onCancel}
    />
  );
}

interface RenameListDialogProps {
  list: PatternList;
  onClose: () => void;
}

export function RenameListDialog({ list, onClose }: RenameListDialogProps): ReactElement {
  function submitName(name: string): void {
    renameList(list.id, name);
    onClose();
  }

  return (
    <PromptDialog
      icon={Pencil}
      title="Rename list"
      fieldLabel="List name"
      initialText={list.name}
      confirmLabel="Rename"
      findError={name => getListNameError(name, list.id)}
      onSubmit={submitName}
      onCancel={onClose}
    />
  );
}
