import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SaveSheet } from '../../components/SaveSheet/SaveSheet';
import { Button } from '../../components/ui/Button/Button';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useSaveDraft } from '../../hooks/useSaveDraft';
import { getDraftReference, hasTextError } from '../../store/draftContent';
import { getDraft, useDraftStore } from '../../store/draftStore';
import { hideToast } from '../../utils/showToast';
import { styles } from './Editor.style';

/** Preview and Save. They are hidden while the keyboard is open, which leaves room for the form. */
export const EditorFooter = memo(function EditorFooterContent({
  isPatternValid,
}: {
  isPatternValid: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const { editedTrick, saveDraftToList } = useSaveDraft();
  const isTextValid = useDraftStore(state => !hasTextError(state.draft));
  const isKeyboardVisible = useIsKeyboardVisible();
  const paddingBottom = useBottomPadding();
  const [isChoosingList, setIsChoosingList] = useState(false);

  function openPreview(): void {
    // A preview saves the draft, so a toast's Undo must not change the draft behind it.
    hideToast();
    navigation.navigate('Animation', getDraftReference(getDraft()));
  }

  return (
    <>
      {!isKeyboardVisible && (
        <View style={[styles.footer, { paddingBottom }]}>
          <Button
            label="Preview"
            icon={Play}
            variant="secondary"
            disabled={!isPatternValid}
            style={styles.footerButton}
            onPress={openPreview}
          />
          <Button
            label="Save"
            disabled={!isPatternValid || !isTextValid}
            style={styles.footerButton}
            onPress={() => setIsChoosingList(true)}
          />
        </View>
      )}
      <SaveSheet
        isOpen={isChoosingList}
        currentListId={editedTrick?.listId}
        onSelectList={saveDraftToList}
        onClose={() => setIsChoosingList(false)}
      />
    </>
  );
});
