import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { Deferred } from '../../components/Deferred/Deferred';
import { StackHeader } from '../../components/ui/Header/Header';
import { IconButton } from '../../components/ui/IconButton/IconButton';
import { Screen } from '../../components/ui/Screen/Screen';
import { useEditedTrick } from '../../hooks/useEditedTrick';
import type { RootScreenProps } from '../../navigation/routes';
import { EditorBody } from './EditorBody';
import { ReplaceDraftDialog } from './ReplaceDraftDialog';
import { useOpenedTrick } from './useOpenedTrick';
import { usePaste } from './usePaste';

export function Editor({ route }: RootScreenProps<'Editor'>): ReactElement {
  const { isDraftLoaded, pendingDraft, acceptPendingDraft, rejectPendingDraft } = useOpenedTrick(
    route.params,
  );
  const editedTrick = useEditedTrick();
  const { pasteClipboard } = usePaste();

  return (
    <Screen>
      <StackHeader
        title={editedTrick ? 'Edit trick' : 'New trick'}
        subtitle={editedTrick?.name}
        action={<IconButton icon={ClipboardPaste} label="Paste" onPress={pasteClipboard} />}
      />
      {isDraftLoaded && (
        <Deferred>
          <EditorBody />
        </Deferred>
      )}
      {pendingDraft && (
        <ReplaceDraftDialog
          pendingDraft={pendingDraft}
          onReplace={acceptPendingDraft}
          onKeep={rejectPendingDraft}
        />
      )}
    </Screen>
  );
}
