import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SaveSheet } from '../../components/SaveSheet/SaveSheet';
import { Button } from '../../components/ui/Button/Button';
import { StackHeader } from '../../components/ui/Header/Header';
import { IconButton } from '../../components/ui/IconButton/IconButton';
import { Screen } from '../../components/ui/Screen/Screen';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import type { RootScreenProps } from '../../navigation/routes';
import { styles } from './Editor.style';
import { EditorForm } from './EditorForm';
import { getPreviewHeight } from './getPreviewHeight';
import { PreviewPanel } from './PreviewPanel/PreviewPanel';
import { ReplaceDraftDialog } from './ReplaceDraftDialog';
import { useEditor } from './useEditor';
import { useOpenedTrick } from './useOpenedTrick';
import { usePaste } from './usePaste';

export function Editor({ navigation, route }: RootScreenProps<'Editor'>): ReactElement {
  const { pendingDraft, acceptPendingDraft, rejectPendingDraft } = useOpenedTrick(route.params);
  const editor = useEditor(navigation);
  const { pasteClipboard } = usePaste();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomPadding = useBottomPadding();
  const { fontScale } = useWindowDimensions();
  const [bodyHeight, setBodyHeight] = useState(0);
  const { draft, editedTrick } = editor;

  return (
    <Screen>
      <StackHeader
        title={editedTrick ? 'Edit trick' : 'New trick'}
        subtitle={editedTrick?.name}
        action={<IconButton icon={ClipboardPaste} label="Paste" onPress={pasteClipboard} />}
      />
      <View style={styles.body} onLayout={event => setBodyHeight(event.nativeEvent.layout.height)}>
        <PreviewPanel
          typedSiteswap={draft.siteswap}
          analysis={editor.analysis}
          height={getPreviewHeight(bodyHeight, fontScale)}
        />
        <EditorForm editor={editor} />
      </View>
      {!isKeyboardVisible && (
        <View style={[styles.footer, { paddingBottom: bottomPadding }]}>
          <Button
            label="Preview"
            icon={Play}
            variant="secondary"
            disabled={!editor.canPreview}
            style={styles.footerButton}
            onPress={editor.openPreview}
          />
          <Button
            label="Save"
            disabled={!editor.canSave}
            style={styles.footerButton}
            onPress={() => editor.setIsChoosingList(true)}
          />
        </View>
      )}
      <SaveSheet
        isOpen={editor.isChoosingList}
        currentListId={editedTrick?.listId}
        onSelectList={editor.saveToList}
        onClose={() => editor.setIsChoosingList(false)}
      />
      {pendingDraft && (
        <ReplaceDraftDialog
          draft={draft}
          pendingDraft={pendingDraft}
          onReplace={acceptPendingDraft}
          onKeep={rejectPendingDraft}
        />
      )}
    </Screen>
  );
}
